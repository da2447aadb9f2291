import difference from "lodash/difference";
import groupBy from "lodash/groupBy";

import { settingsSchema } from "@/types/settings";

import type { DocumentReader } from "./documentReader";
import {
  createEmptyState,
  indexByPassId,
  indexSchema,
  listContractFileNames,
  listDocuments,
  type RepositoryServices,
  type Root,
  type StoredLedger,
  type StoredState,
} from "./documents";
import { APP_OWNER_ID, getOwnerId, getRevision, listNewestFirst } from "./keys";
import { readLedgers } from "./readLedgers";
import { listDocumentKeys } from "./storeAccess";

interface SalvagedPasses {
  ledgers: StoredLedger[];
  unreadablePassIds: string[];
  outdatedPassIds: string[];
}

/** Returns the pass documents to try for each pass id, best first. */
function listCandidateKeys(
  storedKeys: string[],
  indexedPassKeys: string[] | undefined,
): [string, string[]][] {
  const keysByOwnerId = groupBy(storedKeys, getOwnerId);
  const listPassKeys = (passId: string): string[] =>
    listNewestFirst(keysByOwnerId[passId] ?? [], "pass");

  if (!indexedPassKeys) {
    const passIds = Object.keys(keysByOwnerId).filter((ownerId) => ownerId !== APP_OWNER_ID);
    return passIds.map((passId) => [passId, listPassKeys(passId)]);
  }
  return indexedPassKeys.map((indexedKey) => {
    const passId = getOwnerId(indexedKey);
    const olderKeys = listPassKeys(passId).filter(
      (key) => getRevision(key) < getRevision(indexedKey),
    );
    return [passId, [indexedKey, ...olderKeys]];
  });
}

async function salvagePasses(
  reader: DocumentReader,
  candidates: [string, string[]][],
): Promise<SalvagedPasses> {
  const result: SalvagedPasses = { ledgers: [], unreadablePassIds: [], outdatedPassIds: [] };
  for (const [passId, passKeys] of candidates) {
    const revisions = await readLedgers(reader, passKeys);
    const ledger = revisions.find((revision) => revision !== undefined);
    if (!ledger) {
      result.unreadablePassIds.push(passId);
      continue;
    }
    result.ledgers.push(ledger);
    if (ledger !== revisions[0]) result.outdatedPassIds.push(passId);
  }
  return result;
}

/**
 * Rebuilds a state from the documents that survive in either store. Unless the result is provably
 * complete, its `damage` retains every key and file that it does not reference.
 */
export async function salvageState(
  { primaryStore, snapshotStore, fileStore }: RepositoryServices,
  reader: DocumentReader,
  root: Root | undefined,
): Promise<StoredState> {
  const [primaryKeys, snapshotKeys, fileNames] = await Promise.all([
    listDocumentKeys(primaryStore),
    listDocumentKeys(snapshotStore),
    fileStore.listFileNames(),
  ]);
  const storedKeys = [...new Set([...primaryKeys, ...snapshotKeys])];
  const isFreshInstall = !root && storedKeys.length === 0 && fileNames.length === 0;
  if (isFreshInstall) return createEmptyState(0);

  const indexKey = root?.indexKey ?? listNewestFirst(storedKeys, "index")[0];
  const index = (await reader.readDocument(indexKey, indexSchema))?.content;
  const settingsKey = index?.settingsKey ?? listNewestFirst(storedKeys, "settings")[0];
  const { ledgers, unreadablePassIds, outdatedPassIds } = await salvagePasses(
    reader,
    listCandidateKeys(storedKeys, index?.passKeys),
  );
  const state: StoredState = {
    ...createEmptyState(Math.max(root?.revision ?? 0, ...storedKeys.map(getRevision))),
    settingsDocument: await reader.readDocument(settingsKey, settingsSchema),
    storedLedgers: indexByPassId(ledgers),
    damage: index?.damage,
  };

  const retainedFileNames = difference(fileNames, listContractFileNames(state));
  const isComplete =
    state.settingsDocument !== undefined &&
    unreadablePassIds.length + outdatedPassIds.length === 0 &&
    (index !== undefined || retainedFileNames.length === 0);
  if (isComplete) return state;

  const referencedKeys = listDocuments(state).map(({ key }) => key);
  const damage = {
    unreadablePassIds: [...(state.damage?.unreadablePassIds ?? []), ...unreadablePassIds],
    outdatedPassIds: [...(state.damage?.outdatedPassIds ?? []), ...outdatedPassIds],
    retainedKeys: difference(storedKeys, referencedKeys),
    retainedFileNames,
  };
  return { ...state, damage };
}
