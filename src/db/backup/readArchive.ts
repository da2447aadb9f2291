import { BACKUP_FILES_DIRECTORY, BACKUP_JSON_NAME, BackupError } from "@/types/backup";
import type { PickedFile } from "@/types/services/files";

import { assertByteLimits } from "./limits";
import { type BackupContent, parseBackupJson } from "./parseBackupJson";
import { listZipEntries, type ZipEntry } from "./zipDirectory";
import { readZipEntry } from "./zipEntries";

export interface BackupArchive extends BackupContent {
  /** The number of contract records whose bytes are not in the archive. */
  missingFileCount: number;
  readContractBytes(uri: string): Promise<Uint8Array | undefined>;
}

const ZIP_SIGNATURE = "PK";

function findJsonEntry(entries: ZipEntry[]): ZipEntry {
  const [jsonEntry, ...otherEntries] = entries.filter(
    ({ name }) => name.split("/").at(-1) === BACKUP_JSON_NAME && !name.includes("__MACOSX/"),
  );
  if (!jsonEntry) throw new BackupError({ type: "missingJson" });
  if (otherEntries.length > 0) throw new BackupError({ type: "multipleBackups" });
  return jsonEntry;
}

type ArchiveReader = Pick<BackupArchive, "readContractBytes"> & { jsonBytes: Uint8Array };

async function openZip(file: PickedFile): Promise<ArchiveReader> {
  const entries = await listZipEntries(file);
  const jsonEntry = findJsonEntry(entries);
  const baseDirectory = jsonEntry.name.slice(0, -BACKUP_JSON_NAME.length);
  // macOS decomposes accented and Korean file names.
  const entriesByName = new Map(entries.map((entry) => [entry.name.normalize(), entry]));

  return {
    jsonBytes: await readZipEntry(file, jsonEntry),
    async readContractBytes(uri) {
      const path = uri.startsWith(BACKUP_FILES_DIRECTORY) ? uri : BACKUP_FILES_DIRECTORY + uri;
      const entry = entriesByName.get((baseDirectory + path).normalize());
      return entry && readZipEntry(file, entry);
    },
  };
}

async function openFile(file: PickedFile): Promise<ArchiveReader> {
  if (file.sizeBytes === 0) throw new BackupError({ type: "empty" });
  const signature = String.fromCharCode(...(await file.readBytes(0, ZIP_SIGNATURE.length)));
  if (signature === ZIP_SIGNATURE) return openZip(file);
  if (/\.csv$/i.test(file.name)) throw new BackupError({ type: "csv" });
  if (!/\.json$/i.test(file.name)) throw new BackupError({ type: "notZip" });

  // Safari unzips a download, which leaves `backup.json` as the only file to pick.
  assertByteLimits(file.sizeBytes, file.sizeBytes);
  return { jsonBytes: await file.readBytes(), readContractBytes: async () => undefined };
}

/** Validates every record and, one at a time, every contract file. Rejects with `BackupError`. */
export async function readBackupArchive(file: PickedFile): Promise<BackupArchive> {
  const { jsonBytes, readContractBytes } = await openFile(file);
  const content = parseBackupJson(jsonBytes);
  let missingFileCount = 0;
  for (const { uri } of content.ledgers.flatMap(({ contractFiles }) => contractFiles))
    if (!(await readContractBytes(uri))) missingFileCount += 1;
  return { ...content, missingFileCount, readContractBytes };
}
