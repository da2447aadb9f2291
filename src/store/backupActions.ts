/** Load this module with `import()`: it brings in the zip code, which start-up does not need. */
import sumBy from "lodash/sumBy";

import { compareBackup } from "@/db/backup/compareBackup";
import { mergeBackup } from "@/db/backup/mergeBackup";
import { readBackupArchive } from "@/db/backup/readArchive";
import { resolveIdCollisions } from "@/db/backup/resolveIdCollisions";
import { createBackupProducer, createRawDataProducer } from "@/db/backup/writeArchive";
import type { RestorePreview } from "@/types/backup";
import type { Services } from "@/types/services";
import type { ChunkProducer, PickedFile } from "@/types/services/files";
import { getDatePart } from "@/utils/calendar";

import type { AppStore } from "./appStore";
import { updateSettings } from "./settingsActions";

function exportZip(services: Services, baseName: string, content: ChunkProducer): Promise<void> {
  const name = `${baseName}-${getDatePart(services.clock.getLocalTime())}.zip`;
  return services.fileExporter.exportFile({ name, mime: "application/zip", content });
}

export async function createBackup(store: AppStore, services: Services): Promise<void> {
  const exportedAt = services.clock.getUtcTime();
  const producer = createBackupProducer(services.fileStore, store.getState().data, exportedAt);
  await exportZip(services, "punchbook-backup", producer);
  // The backup exists even if a full store cannot record its time.
  await updateSettings(store, { lastBackupAt: exportedAt }).catch((error: unknown) =>
    console.warn("Storing lastBackupAt failed.", error),
  );
}

export function exportRawData(services: Services): Promise<void> {
  return exportZip(services, "punchbook-raw-data", createRawDataProducer(services));
}

/** Rejects with `BackupError` if `file` is invalid. `file` must stay readable until it is applied. */
export async function previewRestore(
  store: AppStore,
  services: Services,
  file: PickedFile,
): Promise<RestorePreview> {
  const archive = await readBackupArchive(file);
  const previewedData = store.getState().data;

  return {
    ...compareBackup(previewedData, resolveIdCollisions(previewedData, archive)),
    exportedAt: archive.exportedAt,
    passCount: archive.ledgers.length,
    sessionCount: sumBy(archive.ledgers, ({ sessions }) => sessions.length),
    contractFileCount: sumBy(archive.ledgers, ({ contractFiles }) => contractFiles.length),
    missingFileCount: archive.missingFileCount,
    async applyRestore(choices) {
      let restoredPassCount = 0;
      // The merge compares again, because another tab may have written since the preview.
      await store.commit(async (data) => {
        const result = await mergeBackup(
          services,
          data,
          resolveIdCollisions(data, archive),
          choices,
        );
        restoredPassCount = result.restoredPassCount;
        return result.mergedData;
      });
      return restoredPassCount;
    },
  };
}
