import type { AppData } from "@/types/appData";
import {
  BACKUP_APP_ID,
  BACKUP_FILES_DIRECTORY,
  BACKUP_FORMAT_VERSION,
  BACKUP_JSON_NAME,
} from "@/types/backup";
import type { UtcTimestamp } from "@/types/primitives";
import type { ChunkProducer, FileStore } from "@/types/services/files";
import type { KeyValueStore } from "@/types/services/storage";

import type { RepositoryServices } from "../documents";
import { RECORD_KINDS, ROOT_KEY } from "../keys";
import { listDocumentKeys, readValues } from "../storeAccess";
import { assertByteLimits, assertRecordLimit } from "./limits";
import { createZipProducer } from "./zipEntries";

function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value, undefined, 1));
}

/** Rejects for `data` beyond the limits, so that every backup that is written can be restored. */
export function createBackupProducer(
  fileStore: FileStore,
  data: AppData,
  exportedAt: UtcTimestamp,
): ChunkProducer {
  return createZipProducer(async (addEntry) => {
    let totalBytes = 0;
    function addCheckedEntry(name: string, bytes: Uint8Array): void {
      totalBytes += bytes.length;
      assertByteLimits(bytes.length, totalBytes);
      addEntry(name, bytes);
    }

    const ledgers = [...data.ledgers.values()];
    const backupJson = {
      app: BACKUP_APP_ID,
      formatVersion: BACKUP_FORMAT_VERSION,
      exportedAt,
      passes: ledgers.map(({ pass }) => pass),
      ...Object.fromEntries(
        RECORD_KINDS.map((kind) => [kind, ledgers.flatMap<unknown>((ledger) => ledger[kind])]),
      ),
      settings: data.settings,
    };
    assertRecordLimit(backupJson);
    addCheckedEntry(BACKUP_JSON_NAME, encodeJson(backupJson));

    for (const { uri } of ledgers.flatMap(({ contractFiles }) => contractFiles)) {
      const bytes = await fileStore.readFile(uri);
      if (bytes) addCheckedEntry(BACKUP_FILES_DIRECTORY + uri, bytes);
    }
  });
}

/** Resolves to the unvalidated values of `store`, or to the error that listing them gave. */
async function dumpStore(store: KeyValueStore): Promise<Record<string, string>> {
  try {
    const keys = [ROOT_KEY, ...(await listDocumentKeys(store))];
    return Object.fromEntries(await readValues(store, keys));
  } catch (error) {
    return { error: String(error) };
  }
}

/** Archives both stores and every file exactly as they are, for manual recovery. */
export function createRawDataProducer(services: RepositoryServices): ChunkProducer {
  const { primaryStore, snapshotStore, fileStore } = services;
  return createZipProducer(async (addEntry) => {
    addEntry("primary.json", encodeJson(await dumpStore(primaryStore)));
    addEntry("snapshot.json", encodeJson(await dumpStore(snapshotStore)));
    for (const name of await fileStore.listFileNames().catch(() => [])) {
      const bytes = await fileStore.readFile(name);
      if (bytes) addEntry(BACKUP_FILES_DIRECTORY + name, bytes);
    }
  });
}
