import { createStore, delMany, getMany, keys as listKeys, setMany } from "idb-keyval";
import once from "lodash/once";

import type { KeyValueStore } from "@/types/services/storage";

export function createSnapshotStore(): KeyValueStore {
  const getStore = once(() => createStore("punchbook-snapshot", "documents"));
  // Firefox prompts the user, so the request waits until there is something to keep.
  const requestPersistence = once(() => navigator.storage.persist());

  return {
    getAllKeys: async () => listKeys<string>(getStore()),
    async multiGet(keys) {
      const values = await getMany<unknown>(keys, getStore());
      return keys.map((key, index) => {
        const value = values[index];
        return [key, typeof value === "string" ? value : null];
      });
    },
    async multiSet(entries) {
      await setMany(entries, getStore());
      requestPersistence();
    },
    multiRemove: async (keys) => delMany(keys, getStore()),
  };
}
