import { Mutex } from "async-mutex";

import type { KeyValueStore, StorageCoordinator } from "@/types/services/storage";

export interface MemoryStore extends KeyValueStore {
  values: Map<string, string>;
  /** While true, `multiSet` and `multiRemove` reject. */
  failWrites: boolean;
}

export function createMemoryStore(values = new Map<string, string>()): MemoryStore {
  function assertWritable() {
    if (store.failWrites) throw new Error("Write rejected: failWrites is true.");
  }

  const store: MemoryStore = {
    values,
    failWrites: false,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(entries) {
      assertWritable();
      for (const [key, value] of entries) values.set(key, value);
    },
    async multiRemove(keys) {
      assertWritable();
      for (const key of keys) values.delete(key);
    },
  };
  return store;
}

function createMemoryCoordinator(): StorageCoordinator {
  const mutex = new Mutex();
  return {
    runExclusive: (task) => mutex.runExclusive(task),
    announceRevision: async () => {},
    getAnnouncedRevision: async () => 0,
    subscribeToKey: () => () => {},
  };
}

export function createStorageStandIns() {
  return {
    primaryStore: createMemoryStore(),
    snapshotStore: createMemoryStore(),
    storageCoordinator: createMemoryCoordinator(),
    waitForIdle: async () => {},
  };
}
