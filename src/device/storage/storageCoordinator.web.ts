import type { StorageCoordinator } from "@/types/services/storage";

const STORAGE_LOCK_NAME = "punchbook.storage";
const REVISION_LOCK_PREFIX = "punchbook.revision.";

/** Resolves, once the lock is held, to the function that releases it. */
function acquireSharedLock(name: string): Promise<() => void> {
  return new Promise((resolve) => {
    navigator.locks.request(
      name,
      { mode: "shared" },
      () => new Promise<void>((release) => resolve(release)),
    );
  });
}

/**
 * A tab announces its last revision by holding a shared lock of that name. Unlike localStorage,
 * which each tab caches, the lock manager has one state for all tabs.
 */
export function createStorageCoordinator(): StorageCoordinator {
  let releaseRevisionLock: (() => void) | undefined;

  return {
    runExclusive: async (task) => navigator.locks.request(STORAGE_LOCK_NAME, task),

    async announceRevision(revision) {
      const releaseLock = await acquireSharedLock(`${REVISION_LOCK_PREFIX}${revision}`);
      releaseRevisionLock?.();
      releaseRevisionLock = releaseLock;
    },

    async getAnnouncedRevision() {
      const { held = [] } = await navigator.locks.query();
      const revisions = held
        .filter(({ name }) => name?.startsWith(REVISION_LOCK_PREFIX))
        .map(({ name }) => Number(name?.slice(REVISION_LOCK_PREFIX.length)));
      return Math.max(0, ...revisions);
    },

    subscribeToKey(key, listener) {
      function handleStorageEvent(event: StorageEvent): void {
        // `event.key` is null when the storage is cleared.
        if (event.key === key || event.key === null) listener();
      }
      window.addEventListener("storage", handleStorageEvent);
      return () => window.removeEventListener("storage", handleStorageEvent);
    },
  };
}
