import { settingsSchema } from "@/types/settings";

import { createDocumentReader, type DocumentReader } from "./documentReader";
import {
  createEmptyState,
  indexByPassId,
  indexSchema,
  listDocuments,
  type RepositoryServices,
  type Root,
  type StoredDocument,
  type StoredState,
} from "./documents";
import { readLedgers } from "./readLedgers";
import { salvageState } from "./salvageState";

export interface LoadResult {
  state: StoredState;
  /** True if no stored root describes `state`, which was rebuilt from the surviving documents. */
  isSalvaged: boolean;
  /** The documents of `state` that are damaged or missing in the primary store. */
  snapshotDocuments: StoredDocument[];
}

/** Resolves to `undefined` if any document of `root` is unreadable in both stores. */
async function readRevision(
  reader: DocumentReader,
  root: Root,
  cache: StoredState | undefined,
): Promise<StoredState | undefined> {
  if (root.indexKey === undefined) return createEmptyState(root.revision);
  const indexDocument = await reader.readDocument(root.indexKey, indexSchema);
  if (!indexDocument) return undefined;

  const { settingsKey, passKeys, damage } = indexDocument.content;
  const [settingsDocument, ledgers] = await Promise.all([
    cache?.settingsDocument?.key === settingsKey
      ? cache.settingsDocument
      : reader.readDocument(settingsKey, settingsSchema),
    readLedgers(reader, passKeys, cache?.storedLedgers),
  ]);
  if (!settingsDocument || !ledgers.every((ledger) => ledger !== undefined)) return undefined;
  return { root, indexDocument, settingsDocument, storedLedgers: indexByPassId(ledgers), damage };
}

/** Reads the best available state and writes nothing. `root` is undefined if it is unreadable. */
export async function loadState(
  services: RepositoryServices,
  root: Root | undefined,
  cache: StoredState | undefined,
): Promise<LoadResult> {
  const reader = createDocumentReader(services);
  const intactState = root && (await readRevision(reader, root, cache));
  const state = intactState ?? (await salvageState(services, reader, root));
  return {
    state,
    isSalvaged: !intactState,
    snapshotDocuments: listDocuments(state).filter(({ key }) => reader.snapshotKeys.has(key)),
  };
}
