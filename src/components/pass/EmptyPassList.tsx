import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { PassFilter } from "@/ledger/passList";

const FILTER_MESSAGES: Record<PassFilter, string> = {
  active: "Add a pass with +, or renew one from Expired.",
  expired: "A pass moves here after its last day.",
  archived: "Archive a pass from its menu to put it away without deleting it.",
};

interface Props {
  /** Undefined when there is no pass under any filter. */
  filter: PassFilter | undefined;
}

export function EmptyPassList({ filter }: Props): ReactNode {
  if (filter) return <EmptyState title={`No ${filter} passes`} message={FILTER_MESSAGES[filter]} />;
  return (
    <EmptyState
      icon="credit-card"
      title="No passes yet"
      message="Add the classes you have paid for. Punchbook counts what is left and helps you use it before it expires."
    >
      <Button
        variant="primary"
        icon="plus"
        label="Add pass"
        onPress={() => router.navigate("/pass/new")}
      />
    </EmptyState>
  );
}
