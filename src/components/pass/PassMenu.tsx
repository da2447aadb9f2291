import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { useLedgerCommit } from "@/hooks/useLedgerCommit";
import { usePassDeletion } from "@/hooks/usePassDeletion";
import { setArchived } from "@/ledger/passes/passUpdates";
import type { PassLedger } from "@/types/appData";

interface Props {
  ledger: PassLedger;
}

/** The pass's less frequent actions. */
export function PassMenu({ ledger }: Props): ReactNode {
  const { id, name, kind, archived } = ledger.pass;
  const [isOpen, setIsOpen] = useState(false);
  const { commitUpdate } = useLedgerCommit();
  const confirmDeletion = usePassDeletion();
  const isCountPass = kind === "count";

  return (
    <>
      <IconButton icon="more-horizontal" label="More" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title={name}
          onClose={() => setIsOpen(false)}
          items={[
            {
              icon: "edit-2",
              label: "Edit pass",
              onPress: () => router.navigate(`/pass/${id}/edit`),
            },
            isCountPass && {
              icon: "list",
              label: "Balance history",
              onPress: () => router.navigate(`/pass/${id}/checks`),
            },
            isCountPass && {
              icon: "plus-square",
              label: "Adjustments",
              onPress: () => router.navigate(`/pass/${id}/adjustments`),
            },
            {
              icon: "pause-circle",
              label: "Holds and extensions",
              onPress: () => router.navigate(`/pass/${id}/holds`),
            },
            {
              icon: "printer",
              label: "Statement",
              onPress: () => router.navigate(`/pass/${id}/statement`),
            },
            isCountPass && {
              icon: "percent",
              label: "Refund estimate",
              onPress: () => router.navigate(`/pass/${id}/refund`),
            },
            {
              icon: "refresh-cw",
              label: "Renew",
              onPress: () => router.navigate(`/pass/${id}/renew`),
            },
            {
              icon: "archive",
              label: archived ? "Unarchive" : "Archive",
              onPress: () => commitUpdate(id, (current) => setArchived(current, !archived)),
            },
            {
              icon: "trash-2",
              label: "Delete pass",
              isDestructive: true,
              onPress: () => confirmDeletion(ledger.pass),
            },
          ]}
        />
      )}
    </>
  );
}
