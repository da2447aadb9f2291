import { router } from "expo-router";
import type { ReactNode } from "react";

import { RestoreButton } from "@/components/storage/RestoreButton";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { PassFilter } from "@/ledger/passes/passList";

const FILTER_MESSAGES: Record<PassFilter, string> = {
  active: "Add a pass with +, or renew one from Expired.",
  expired: "A pass moves here after its last day.",
  archived: "Archive a pass from its menu to put it away without deleting it.",
};

interface Props {
  /** Undefined when there is no pass under any filter. */
  filter: PassFilter | undefined;
  /** True if stored data is unreadable, so that passes may exist although none is listed. */
  hasDamage: boolean;
}

export function EmptyPassList({ filter, hasDamage }: Props): ReactNode {
  if (filter) return <EmptyState title={`No ${filter} passes`} message={FILTER_MESSAGES[filter]} />;

  const addButton = (
    <Button
      variant="primary"
      icon="plus"
      label="Add pass"
      onPress={() => router.navigate("/pass/new")}
    />
  );
  if (hasDamage) {
    return (
      <EmptyState
        title="No pass could be opened"
        message="A backup brings your passes back. Adding a new pass leaves the damaged data as it is."
      >
        {addButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="credit-card"
      title="No passes yet"
      message="Add the classes you have paid for. Punchbook counts what is left and helps you use it before it expires."
    >
      {addButton}
      <RestoreButton variant="plain" />
    </EmptyState>
  );
}
