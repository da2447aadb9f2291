import { Mutex } from "async-mutex";
import noop from "lodash/noop";

import type { StorageCoordinator } from "@/types/services/storage";

/** A phone runs one instance of the app, so only the lock has any work to do. */
export function createStorageCoordinator(): StorageCoordinator {
  const mutex = new Mutex();
  return {
    runExclusive: (task) => mutex.runExclusive(task),
    announceRevision: () => Promise.resolve(),
    getAnnouncedRevision: () => Promise.resolve(0),
    subscribeToKey: () => noop,
  };
}
