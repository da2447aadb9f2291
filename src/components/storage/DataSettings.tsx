import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import { useScreenState } from "@/hooks/useScreenState";

import { formatTimestamp } from "./backupText";
import { BackupButton } from "./ExportButtons";
import { PrivacySettings } from "./PrivacySettings";
import { RestoreButton } from "./RestoreButton";

export function DataSettings(): ReactNode {
  const formatter = useFormatter();
  const { lastBackupAt } = useScreenState().data.settings;

  return (
    <>
      <SectionLabel title="Backup" />
      <Card className="gap-2 p-gutter">
        <Text variant="bodyStrong" aria-live="polite" testID="last-backup">
          {lastBackupAt
            ? `Last backup made ${formatTimestamp(formatter, lastBackupAt)}`
            : "No backup yet"}
        </Text>
        <Text variant="caption" color="soft" className="pb-1">
          One zip file holds your passes, sessions, contracts and settings. It has no password, so
          keep it somewhere private, off this device.
        </Text>
        <BackupButton variant="primary" icon="download" />
        <RestoreButton icon="upload" />
      </Card>
      <PrivacySettings />
    </>
  );
}
