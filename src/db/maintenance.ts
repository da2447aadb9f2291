import difference from "lodash/difference";

import type { KeyValueStore } from "@/types/services/storage";

import {
  listContractFileNames,
  listDocuments,
  listPreviousRevisionKeys,
  type RepositoryServices,
  type StoredState,
} from "./documents";
import { decodeValue } from "./envelope";
import { listDocumentKeys, readValues, removeKeys, writeDocuments } from "./storeAccess";

function listRequiredKeys(state: StoredState): string[] {
  return [...listDocuments(state).map(({ key }) => key), ...(state.damage?.retainedKeys ?? [])];
}

export async function removeUnreferencedDocuments(
  { primaryStore }: RepositoryServices,
  state: StoredState,
): Promise<void> {
  const storedKeys = await listDocumentKeys(primaryStore);
  await removeKeys(
    primaryStore,
    difference(storedKeys, listRequiredKeys(state), listPreviousRevisionKeys(state)),
  );
}

export async function removeUnreferencedFiles(
  { fileStore }: RepositoryServices,
  state: StoredState,
): Promise<void> {
  const unreferencedNames = difference(
    await fileStore.listFileNames(),
    listContractFileNames(state),
    state.damage?.retainedFileNames ?? [],
  );
  for (const name of unreferencedNames) await fileStore.removeFile(name);
}

/** Writes the documents that the snapshot lacks, index last, and only then removes the old ones. */
export async function updateSnapshot(
  { snapshotStore }: RepositoryServices,
  state: StoredState,
): Promise<void> {
  const storedKeys = await listDocumentKeys(snapshotStore);
  const storedKeySet = new Set(storedKeys);
  const missingDocuments = listDocuments(state).filter(({ key }) => !storedKeySet.has(key));
  await writeDocuments(snapshotStore, missingDocuments);
  await removeKeys(snapshotStore, difference(storedKeys, listRequiredKeys(state)));
}

/** Rewrites the documents of `state` that are missing from `store` or fail their checksum. */
export async function rewriteDamagedDocuments(
  store: KeyValueStore,
  state: StoredState,
): Promise<void> {
  const documents = listDocuments(state);
  const values = await readValues(
    store,
    documents.map(({ key }) => key),
  );
  await writeDocuments(
    store,
    documents.filter(({ key }) => decodeValue(values.get(key)) === undefined),
  );
}
