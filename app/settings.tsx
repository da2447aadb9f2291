import Constants from "expo-constants";
import type { ReactNode } from "react";

import { ScrollScreen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";

export default function SettingsRoute(): ReactNode {
  return (
    <ScrollScreen title="Settings">
      <Text variant="caption" color="quiet" className="pt-4 text-center">
        Punchbook {Constants.expoConfig?.version}
      </Text>
    </ScrollScreen>
  );
}
