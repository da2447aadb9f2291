import Constants from "expo-constants";
import type { ReactNode } from "react";

import { ReminderSettings } from "@/components/reminders/ReminderSettings";
import { DataSettings } from "@/components/storage/DataSettings";
import { ScrollScreen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";

export default function SettingsRoute(): ReactNode {
  return (
    <ScrollScreen title="Settings">
      <ReminderSettings />
      <DataSettings />
      <Text variant="caption" color="quiet" className="pt-4 text-center">
        Punchbook {Constants.expoConfig?.version}
      </Text>
    </ScrollScreen>
  );
}
