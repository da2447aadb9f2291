import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { waitForModalDismissal } from "@/components/ui/modalTiming";
import { Notice } from "@/components/ui/Notice";
import { useAppStore, useFormatter, useServices } from "@/context/AppContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { BackupError, type RestorePreview } from "@/types/backup";
import type { PickedFile } from "@/types/services/files";

import { describeBackupProblem } from "./backupText";
import type { ButtonStyle } from "./ExportButtons";
import { RestoreSheet } from "./RestoreSheet";

type RestoreState =
  | { step: "idle" | "reading" }
  | { step: "rejected"; message: string }
  | { step: "preview"; file: PickedFile; preview: RestorePreview };

/** Picks and validates a backup, then shows its preview or the reason that it was rejected. */
export function RestoreButton(style: ButtonStyle): ReactNode {
  const store = useAppStore();
  const services = useServices();
  const formatter = useFormatter();
  const [state, setState] = useState<RestoreState>({ step: "idle" });
  useAnnouncement(state.step === "rejected" ? state.message : undefined);

  async function pickBackup(): Promise<void> {
    if (state.step === "reading") return;
    let file: PickedFile | undefined;
    try {
      // Providers disagree on the MIME type of a zip, and a filter would make some unpickable.
      [file] = await services.filePicker.pickFiles({ mimeTypes: ["*/*"], multiple: false });
      if (!file) return;
      setState({ step: "reading" });
      const { previewRestore } = await import("@/store/backupActions");
      const preview = await previewRestore(store, services, file);
      await waitForModalDismissal();
      setState({ step: "preview", file, preview });
    } catch (error) {
      file?.release();
      const isInvalidBackup = error instanceof BackupError;
      if (!isInvalidBackup) console.warn("Reading the backup failed.", error);
      const message = isInvalidBackup
        ? describeBackupProblem(formatter, error.problem)
        : "This file couldn't be opened. Save it to this device and pick it again.";
      setState({ step: "rejected", message });
    }
  }

  function closePreview(file: PickedFile): void {
    file.release();
    setState({ step: "idle" });
  }

  return (
    <>
      <Button
        {...style}
        label={state.step === "reading" ? "Checking the backup…" : "Restore from backup"}
        aria-busy={state.step === "reading"}
        aria-hidden={state.step === "preview"}
        onPress={pickBackup}
      />
      {state.step === "rejected" && (
        <View role="alert" className="w-full">
          <Notice tone="problem" title="Nothing was changed." message={state.message} />
        </View>
      )}
      {state.step === "preview" && (
        <RestoreSheet preview={state.preview} onClose={() => closePreview(state.file)} />
      )}
    </>
  );
}
