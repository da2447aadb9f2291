import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Card } from "@/components/ui/Card";
import { Field } from "@/components/ui/Field";
import { type Option, OptionGroup } from "@/components/ui/OptionGroup";
import { Pill } from "@/components/ui/Pill";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import {
  useAppStore,
  useFormatter,
  useReminderPermissionStore,
  useServices,
} from "@/context/AppContext";
import { useScreenState } from "@/hooks/useScreenState";
import { useWrite } from "@/hooks/useWrite";
import { EXPIRY_OFFSETS_DAYS } from "@/ledger/reminders/reminders";
import { updateSettings } from "@/store/settingsActions";
import type { ReminderPermission } from "@/types/services/reminders";
import { DEADLINE_OFFSETS_MIN, type Settings, START_OFFSETS_MIN } from "@/types/settings";

import { MorningTimeField } from "./MorningTimeField";
import { PermissionBanner } from "./PermissionBanner";

const START_LABEL = "Before a class starts";
const DEADLINE_LABEL = "Before free cancellation ends";

const PERMISSION_LABELS: Record<ReminderPermission, string> = {
  granted: "Allowed",
  denied: "Denied",
  undetermined: "Not allowed yet",
  unsupported: "Not available",
};

export function ReminderSettings(): ReactNode {
  const store = useAppStore();
  const { settings } = useScreenState().data;
  const { permission } = useStore(useReminderPermissionStore());
  const { requiresOpenApp } = useServices().notificationCenter;
  const { formatDuration } = useFormatter();
  const runWrite = useWrite();

  function saveSettings(changes: Partial<Settings>): Promise<boolean> {
    return runWrite(() => updateSettings(store, changes));
  }

  function toOffsetOption<Offset extends number>(offsetMin: Offset): Option<Offset> {
    return { value: offsetMin, label: formatDuration(offsetMin) };
  }

  return (
    <>
      <SectionLabel title="Reminders" />
      <Card className="gap-2.5 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="bodyStrong">Notification permission</Text>
          {permission && (
            <Pill tone={permission === "granted" ? "good" : "attention"}>
              {PERMISSION_LABELS[permission]}
            </Pill>
          )}
        </View>
        <PermissionBanner />
        {requiresOpenApp && (
          <Text variant="caption" color="quiet">
            In a browser, reminders arrive only while Punchbook is open in a tab. To be reminded
            when it is closed, use Add to calendar on the Agenda tab.
          </Text>
        )}
      </Card>
      <Card className="gap-3 p-4">
        <Field label={START_LABEL}>
          <OptionGroup
            label={START_LABEL}
            options={START_OFFSETS_MIN.map(toOffsetOption)}
            value={settings.startOffsetMin}
            onChange={(startOffsetMin) => saveSettings({ startOffsetMin })}
          />
        </Field>
        <Field label={DEADLINE_LABEL}>
          <OptionGroup
            label={DEADLINE_LABEL}
            options={DEADLINE_OFFSETS_MIN.map(toOffsetOption)}
            value={settings.deadlineOffsetMin}
            onChange={(deadlineOffsetMin) => saveSettings({ deadlineOffsetMin })}
          />
        </Field>
        <SwitchRow
          label="Morning reminder"
          description="One reminder that lists the day's classes."
          value={settings.morningEnabled}
          onChange={(morningEnabled) => saveSettings({ morningEnabled })}
        />
        {settings.morningEnabled && (
          <MorningTimeField
            savedTime={settings.morningTime}
            onSave={(morningTime) => saveSettings({ morningTime })}
          />
        )}
        <SwitchRow
          label="Expiry reminders"
          description={`${EXPIRY_OFFSETS_DAYS.join(" and ")} days before a pass expires with classes not booked.`}
          value={settings.expiryEnabled}
          onChange={(expiryEnabled) => saveSettings({ expiryEnabled })}
        />
      </Card>
    </>
  );
}
