import noop from "lodash/noop";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { CalculationRow } from "@/components/ui/CalculationRow";
import { Figure } from "@/components/ui/Figure";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import { useBusyTask } from "@/hooks/useBusyTask";
import { useToast } from "@/hooks/useToast";
import { useWrite } from "@/hooks/useWrite";
import type { RestorePreview, RestoreSource } from "@/types/backup";

import { formatTimestamp } from "./backupText";
import { ConflictChoice } from "./ConflictChoice";

interface Props {
  preview: RestorePreview;
  onClose: () => void;
}

export function RestoreSheet({ preview, onClose }: Props): ReactNode {
  const formatter = useFormatter();
  const { formatCount, formatQuantity } = formatter;
  const runWrite = useWrite();
  const showToast = useToast();
  const [isBusy, runTask] = useBusyTask();
  const [sourceByPassId, setSourceByPassId] = useState(new Map<string, RestoreSource>());
  const [settingsSource, setSettingsSource] = useState(preview.defaultSettingsSource);

  async function applyRestore(): Promise<void> {
    await runWrite(async () => {
      const passCount = await preview.applyRestore({ sourceByPassId, settingsSource });
      onClose();
      showToast({
        message:
          passCount > 0
            ? `Restored ${formatQuantity(passCount, "pass", "passes")}`
            : "Restored. No pass needed to change.",
      });
    });
  }

  const passGroups = [
    { label: "New passes to add", count: preview.newLedgers.length },
    { label: "Already on this device", count: preview.identicalPassCount },
    { label: "Different on this device", count: preview.conflicts.length },
  ].filter(({ count }) => count > 0);

  return (
    <Sheet
      title="In this backup"
      subtitle={`Made ${formatTimestamp(formatter, preview.exportedAt)}`}
      onClose={isBusy ? noop : onClose}
      footer={
        <Button
          variant="primary"
          label={isBusy ? "Restoring…" : "Restore"}
          aria-busy={isBusy}
          onPress={() => runTask(applyRestore)}
        />
      }
    >
      <View className="flex-row flex-wrap gap-x-8 gap-y-2">
        <Figure label="Passes" value={formatCount(preview.passCount)} />
        <Figure label="Sessions" value={formatCount(preview.sessionCount)} />
        <Figure label="Contract files" value={formatCount(preview.contractFileCount)} />
      </View>
      <View className="gap-1 border-t border-divider pt-3">
        {passGroups.map(({ label, count }) => (
          <CalculationRow key={label} label={label} value={formatCount(count)} />
        ))}
        <Text variant="caption" color="quiet">
          Any other pass on this device stays as it is.
        </Text>
      </View>
      {preview.missingFileCount > 0 && (
        <Notice
          tone="attention"
          title={`${formatQuantity(preview.missingFileCount, "contract file is", "contract files are")} missing from this backup.`}
          message="Recognized text still comes back, without the picture or PDF."
        />
      )}
      {preview.conflicts.map((conflict) => {
        const passId = conflict.device.pass.id;
        return (
          <ConflictChoice
            key={passId}
            conflict={conflict}
            source={sourceByPassId.get(passId) ?? conflict.defaultSource}
            onChange={(source) => setSourceByPassId(new Map(sourceByPassId).set(passId, source))}
          />
        );
      })}
      {settingsSource && (
        <SwitchRow
          label="Use the backup's reminder settings"
          value={settingsSource === "backup"}
          onChange={(isOn) => setSettingsSource(isOn ? "backup" : "device")}
        />
      )}
    </Sheet>
  );
}
