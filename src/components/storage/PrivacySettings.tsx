import { router } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { useAppStore, useServices } from "@/context/AppContext";
import { useDialog } from "@/hooks/useDialog";
import { useToast } from "@/hooks/useToast";

const PRIVACY_STATEMENTS = [
  "Your passes, sessions, contracts and settings are stored on this device. Contract text is recognized here too.",
  "Punchbook has no account and no tracking, and sends nothing. A file leaves only when you share or save it.",
  Platform.select({
    ios: "If you back up this iPhone to iCloud or a computer, that backup includes Punchbook's data.",
    android: "Punchbook is left out of Google's cloud backup. Uninstalling it deletes its data.",
    default:
      "Clearing this site's data in your browser deletes everything. Safari may do so by itself after seven days without a visit, unless Punchbook is on your home screen.",
  }),
];

export function PrivacySettings(): ReactNode {
  const store = useAppStore();
  const { removeTemporaryFiles } = useServices();
  const { askConfirmation } = useDialog();
  const showToast = useToast();

  async function deleteAllData(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: "Delete all data?",
      message:
        "Every pass, session, contract and setting is deleted from this device. Only a backup can bring them back.",
      confirmLabel: "Delete everything",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await store.eraseAll();
      await removeTemporaryFiles();
    } catch (error) {
      console.warn("Deleting all data failed.", error);
      showToast({ message: "Couldn't delete everything. Try again.", isError: true });
      return;
    }
    router.dismissTo("/");
    showToast({ message: "All data deleted" });
  }

  return (
    <>
      <SectionLabel title="Privacy" />
      <Card className="gap-2 px-gutter pb-2 pt-gutter">
        {PRIVACY_STATEMENTS.map((statement) => (
          <Text key={statement} variant="caption" color="soft">
            {statement}
          </Text>
        ))}
        <Button
          variant="plainDanger"
          icon="trash-2"
          label="Delete all data"
          onPress={deleteAllData}
        />
      </Card>
    </>
  );
}
