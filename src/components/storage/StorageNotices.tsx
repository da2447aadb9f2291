import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useAppStore, useServices } from "@/context/AppContext";
import { useScreenState } from "@/hooks/useScreenState";
import { useWrite } from "@/hooks/useWrite";
import { BACKUP_INTERVAL_DAYS, shouldSuggestBackup } from "@/ledger/backupSuggestion";
import { updateSettings } from "@/store/settingsActions";

import { DamageNotice } from "./DamageNotice";
import { BackupButton } from "./ExportButtons";

/** Shows the most urgent of: unreadable data, a completed repair, and an overdue backup. */
export function StorageNotices(): ReactNode {
  const store = useAppStore();
  const { clock } = useServices();
  const runWrite = useWrite();
  const { data, damage, isRepairNoticeVisible } = useScreenState();

  function dismissSuggestion(): void {
    runWrite(() => updateSettings(store, { backupSuggestionDismissedAt: clock.getUtcTime() }));
  }

  if (damage) return <DamageNotice damage={damage} ledgers={data.ledgers} />;

  if (isRepairNoticeVisible) {
    return (
      <Notice
        tone="attention"
        title="Your data was repaired."
        message="Some of it was damaged or missing, so Punchbook recovered it from its second copy on this device. Check that your latest change is there."
      >
        <Button
          label="Got it"
          isCompact
          className="self-start"
          onPress={store.dismissRepairNotice}
        />
      </Notice>
    );
  }

  if (!shouldSuggestBackup(data, clock.getUtcTime())) return null;
  return (
    <Notice
      title={`No backup in the last ${BACKUP_INTERVAL_DAYS} days.`}
      message="Your latest changes are only on this device."
    >
      <View className="flex-row flex-wrap gap-2">
        <BackupButton isCompact />
        <Button variant="plain" label="Not now" isCompact onPress={dismissSuggestion} />
      </View>
    </Notice>
  );
}
