import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SessionForm } from "@/components/sessionForm/SessionForm";
import { NotFoundScreen } from "@/components/ui/NotFoundScreen";
import { useFormScreenState } from "@/hooks/useScreenState";

export default function NewSessionRoute(): ReactNode {
  const { passId } = useLocalSearchParams<{ passId: string }>();
  const { data, now } = useFormScreenState();
  const ledger = data.ledgers.get(passId);
  if (!ledger) return <NotFoundScreen subject="pass" />;
  return (
    <SessionForm
      key={passId}
      data={data}
      ledger={ledger}
      now={now}
      onDone={() => router.dismissTo(`/pass/${passId}`)}
    />
  );
}
