import { File, Paths } from "expo-file-system";
import once from "lodash/once";

import { ensureDirectory, removeIfExists } from "@/device/files/fileSystem";
import type { KeyValueStore } from "@/types/services/storage";

/** Stores each key as a file. A partly written file fails its checksum and is rewritten. */
export function createSnapshotStore(): KeyValueStore {
  const getDirectory = once(() => ensureDirectory(Paths.document, "snapshot"));
  // Listing creates a native object per file, which is too slow to repeat after every save.
  const getKeySet = once(
    () =>
      new Set(
        getDirectory()
          .list()
          .map((entry) => entry.name),
      ),
  );
  const getFile = (key: string): File => new File(getDirectory(), key);

  return {
    getAllKeys: async () => [...getKeySet()],
    multiGet: (keys) =>
      Promise.all(
        keys.map(
          async (key) => [key, getKeySet().has(key) ? await getFile(key).text() : null] as const,
        ),
      ),
    async multiSet(entries) {
      for (const [key, value] of entries) {
        getFile(key).write(value);
        getKeySet().add(key);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        removeIfExists(getFile(key));
        getKeySet().delete(key);
      }
    },
  };
}
