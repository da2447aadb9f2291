import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useAppStore, useFormatter } from "@/context/AppContext";
import { useDialog } from "@/hooks/useDialog";
import { useWrite } from "@/hooks/useWrite";
import type { AppData } from "@/types/appData";
import type { StorageDamage } from "@/types/storageDamage";

import { RawDataButton } from "./ExportButtons";
import { RestoreButton } from "./RestoreButton";

interface Props {
  damage: StorageDamage;
  ledgers: AppData["ledgers"];
}

export function DamageNotice({ damage, ledgers }: Props): ReactNode {
  const store = useAppStore();
  const { formatQuantity } = useFormatter();
  const { askConfirmation } = useDialog();
  const runWrite = useWrite();

  async function discardDamage(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: "Discard the damaged data?",
      message:
        "The passes that you can see stay. What couldn't be read is deleted for good, with its contracts.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) await runWrite(store.discardDamage);
  }

  const missingPassCount = damage.unreadablePassIds.filter((id) => !ledgers.has(id)).length;
  const outdatedNames = damage.outdatedPassIds.flatMap((id) => ledgers.get(id)?.pass.name ?? []);
  const sentences = [
    missingPassCount > 0 &&
      `${formatQuantity(missingPassCount, "pass", "passes")} couldn't be read.`,
    outdatedNames.length > 0 && `The latest change to ${outdatedNames.join(", ")} is missing.`,
    "The damaged data is kept until you discard it.",
  ];

  return (
    <Notice
      tone="attention"
      title="Some saved data is damaged."
      message={sentences.filter(Boolean).join(" ")}
    >
      <View className="flex-row flex-wrap gap-2">
        <RestoreButton isCompact className="grow" />
        <RawDataButton isCompact className="grow" />
        <Button
          variant="plain"
          label="Discard damaged data"
          isCompact
          className="grow"
          onPress={discardDamage}
        />
      </View>
    </Notice>
  );
}
