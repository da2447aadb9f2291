import type { AppData } from "@/types/appData";
import type { RestoreChoices, RestoreSource } from "@/types/backup";
import { CONTRACT_EXTENSIONS, type ContractFile } from "@/types/contractFile";
import type { Settings } from "@/types/settings";
import { findById } from "@/utils/records";

import type { RepositoryServices } from "../documents";
import { combineSettings, compareBackup } from "./compareBackup";
import type { BackupArchive } from "./readArchive";

type FileImporter = (file: ContractFile, deviceFile?: ContractFile) => Promise<ContractFile>;

/** An unknown type is stored as binary: a browser would run HTML or SVG with the app's origin. */
function getStoredType(mime: string): { mime: string; extension: string | undefined } {
  return Object.hasOwn(CONTRACT_EXTENSIONS, mime)
    ? { mime, extension: CONTRACT_EXTENSIONS[mime] }
    : { mime: "application/octet-stream", extension: "bin" };
}

/** The importer names a file after its validated id and type, and never replaces a stored file. */
async function createFileImporter(
  { fileStore, createId }: RepositoryServices,
  archive: BackupArchive,
): Promise<FileImporter> {
  const storedNames = new Set(await fileStore.listFileNames());

  return async (file, deviceFile) => {
    const { mime, extension } = getStoredType(file.mime);
    const baseName = storedNames.has(`${file.id}.${extension}`) ? createId() : file.id;
    const uri = deviceFile?.uri ?? `${baseName}.${extension}`;
    if (!storedNames.has(uri)) {
      const bytes = await archive.readContractBytes(file.uri);
      if (bytes) await fileStore.writeFile(uri, bytes, mime);
    }
    return { ...file, uri };
  };
}

function mergeSettings(
  { ledgers, settings }: AppData,
  archive: BackupArchive,
  source: RestoreSource | undefined,
): Settings {
  const preferences = source === "backup" ? archive.settings : settings;
  // The archive is a complete backup of a device that had no passes.
  if (ledgers.size === 0 && archive.ledgers.length > 0)
    return combineSettings(preferences, { ...archive.settings, lastBackupAt: archive.exportedAt });
  return preferences === settings ? settings : combineSettings(preferences, settings);
}

/**
 * Writes the needed contract files and returns `data` with `archive` merged in, or `data` itself
 * if no record changes. Call it inside a commit.
 */
export async function mergeBackup(
  services: RepositoryServices,
  data: AppData,
  archive: BackupArchive,
  { sourceByPassId, settingsSource }: RestoreChoices,
): Promise<{ mergedData: AppData; restoredPassCount: number }> {
  const { newLedgers, conflicts, defaultSettingsSource } = compareBackup(data, archive);
  const replacements = conflicts
    .filter(
      ({ backup, defaultSource }) =>
        (sourceByPassId?.get(backup.pass.id) ?? defaultSource) === "backup",
    )
    .map(({ backup }) => backup);
  const selectedLedgers = new Set([...newLedgers, ...replacements]);

  const importFile = await createFileImporter(services, archive);
  const ledgers = new Map(data.ledgers);
  for (const ledger of archive.ledgers) {
    const deviceFiles = data.ledgers.get(ledger.pass.id)?.contractFiles ?? [];
    const isSelected = selectedLedgers.has(ledger);
    const contractFiles: ContractFile[] = [];
    for (const file of ledger.contractFiles) {
      const deviceFile = findById(deviceFiles, file.id);
      // A pass that is kept still gets back any bytes that the device has lost.
      if (isSelected || deviceFile) contractFiles.push(await importFile(file, deviceFile));
    }
    if (isSelected) ledgers.set(ledger.pass.id, { ...ledger, contractFiles });
  }

  const settings = mergeSettings(data, archive, settingsSource ?? defaultSettingsSource);
  const hasChanges = selectedLedgers.size > 0 || settings !== data.settings;
  return {
    mergedData: hasChanges ? { ledgers, settings } : data,
    restoredPassCount: selectedLedgers.size,
  };
}
