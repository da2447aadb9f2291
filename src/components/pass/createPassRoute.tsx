import { useLocalSearchParams } from "expo-router";
import { type ComponentType, memo, type ReactNode, useDeferredValue } from "react";

import { NotFoundScreen } from "@/components/ui/NotFoundScreen";
import { useScreenState } from "@/hooks/useScreenState";
import type { PassLedger } from "@/types/appData";
import type { PassKind } from "@/types/pass";
import type { LocalDateTime } from "@/types/primitives";

export interface LedgerProps {
  ledger: PassLedger;
  now: LocalDateTime;
}

/** Creates a `/pass/[id]` route that renders `PassScreen`, or the not-found screen. */
export function createPassRoute(
  PassScreen: ComponentType<LedgerProps>,
  { requiredKind }: { requiredKind?: PassKind } = {},
): ComponentType {
  // The router re-renders every mounted route on each navigation.
  const MemoizedScreen = memo(PassScreen);

  return function PassRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const { data, now } = useScreenState();
    // After a deletion, the previous ledger keeps "Not found" off the closing screen.
    const previousLedger = useDeferredValue(data.ledgers.get(id));
    const ledger = data.ledgers.get(id) ?? previousLedger;
    if (!ledger) return <NotFoundScreen subject="pass" />;
    if (requiredKind && ledger.pass.kind !== requiredKind) return <NotFoundScreen subject="page" />;
    return <MemoizedScreen key={id} ledger={ledger} now={now} />;
  };
}
