import type { KeyValueStore } from "@/types/services/storage";
import { ValueTooLargeError } from "@/types/storageErrors";

import type { StoredDocument } from "./documents";
import { encodeValue, exceedsValueLimit, MAX_VALUE_BYTES } from "./envelope";
import { isDocumentKey, ROOT_KEY } from "./keys";

/** Resolves to the values of `keys`. A key that is absent or fails to read is left out. */
export async function readValues(
  store: KeyValueStore,
  keys: string[],
): Promise<Map<string, string>> {
  if (keys.length === 0) return new Map();
  // One unreadable value rejects a whole `multiGet`, so the fallback reads the keys one by one.
  const entries = await store.multiGet(keys).catch(async () => {
    const results = await Promise.all(keys.map((key) => store.multiGet([key]).catch(() => [])));
    return results.flat();
  });
  return new Map(entries.flatMap(([key, value]) => (value ? [[key, value]] : [])));
}

export async function readRootValue(store: KeyValueStore): Promise<string | undefined> {
  return (await readValues(store, [ROOT_KEY])).get(ROOT_KEY);
}

export async function listDocumentKeys(store: KeyValueStore): Promise<string[]> {
  return (await store.getAllKeys()).filter(isDocumentKey);
}

export async function writeDocuments(
  store: KeyValueStore,
  documents: readonly StoredDocument[],
): Promise<void> {
  const entries = documents.map(({ key, content }): [string, string] => {
    const value = encodeValue(content);
    if (exceedsValueLimit(value)) throw new ValueTooLargeError(key, MAX_VALUE_BYTES);
    return [key, value];
  });
  // AsyncStorage rejects an empty list.
  if (entries.length > 0) await store.multiSet(entries);
}

export async function removeKeys(store: KeyValueStore, keys: string[]): Promise<void> {
  if (keys.length > 0) await store.multiRemove(keys);
}
