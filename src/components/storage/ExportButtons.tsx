import type { ComponentProps, ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useAppStore, useFormatter, useServices } from "@/context/AppContext";
import { useBusyTask } from "@/hooks/useBusyTask";
import { useToast } from "@/hooks/useToast";
import { BackupError } from "@/types/backup";

import { describeBackupProblem } from "./backupText";

export type ButtonStyle = Pick<
  ComponentProps<typeof Button>,
  "variant" | "icon" | "isCompact" | "className"
>;

interface Props extends ButtonStyle {
  label: string;
  onExport: (actions: typeof import("@/store/backupActions")) => Promise<void>;
}

function ExportButton({ label, onExport, ...style }: Props): ReactNode {
  const formatter = useFormatter();
  const showToast = useToast();
  const [isBusy, runTask] = useBusyTask();

  async function runExport(): Promise<void> {
    try {
      await onExport(await import("@/store/backupActions"));
    } catch (error) {
      console.warn("Export failed.", error);
      const message =
        error instanceof BackupError
          ? describeBackupProblem(formatter, error.problem)
          : "Couldn't make the file. Free up some storage and try again.";
      showToast({ message, isError: true });
    }
  }

  return (
    <Button
      {...style}
      label={isBusy ? "Making the file…" : label}
      aria-busy={isBusy}
      onPress={() => runTask(runExport)}
    />
  );
}

export function BackupButton(style: ButtonStyle): ReactNode {
  const store = useAppStore();
  const services = useServices();
  return (
    <ExportButton
      {...style}
      label="Back up"
      onExport={({ createBackup }) => createBackup(store, services)}
    />
  );
}

export function RawDataButton(style: ButtonStyle): ReactNode {
  const services = useServices();
  return (
    <ExportButton
      {...style}
      label="Export raw data"
      onExport={({ exportRawData }) => exportRawData(services)}
    />
  );
}
