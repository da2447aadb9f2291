import { parseContent } from "./documentReader";
import { type RepositoryServices, type Root, rootSchema } from "./documents";
import { decodeValue, encodeValue } from "./envelope";
import { ROOT_KEY } from "./keys";
import { readRootValue } from "./storeAccess";

const PROPAGATION_TIMEOUT_MS = 3000;

/** Call both methods under the storage lock. */
export interface RootStore {
  /** Resolves to the committed root, or `undefined` if it is absent or damaged. */
  readRoot(): Promise<Root | undefined>;
  /** Commits `root`. If it rejects, the previous root stays the committed one. */
  writeRoot(root: Root): Promise<void>;
}

export function createRootStore(services: RepositoryServices): RootStore {
  const { primaryStore, storageCoordinator } = services;
  let committedValue: string | undefined;
  let failedValue: string | undefined;
  /** An announced revision that never arrived, as after the user has cleared the site's data. */
  let timedOutRevision: number | undefined;

  /** iOS keeps a failed write readable, and persists it together with the next successful one. */
  async function rollBackFailedWrite(): Promise<void> {
    if (failedValue === undefined) return;
    if ((await readRootValue(primaryStore)) === failedValue) {
      if (committedValue === undefined) await primaryStore.multiRemove([ROOT_KEY]);
      else await primaryStore.multiSet([[ROOT_KEY, committedValue]]);
    }
    failedValue = undefined;
  }

  async function readVisibleRoot(): Promise<Root | undefined> {
    committedValue = await readRootValue(primaryStore);
    return parseContent(rootSchema, decodeValue(committedValue));
  }

  /** Resolves to false on timeout. */
  function waitForRootChange(): Promise<boolean> {
    return new Promise((resolve) => {
      const unsubscribe = storageCoordinator.subscribeToKey(ROOT_KEY, () => finishWaiting(true));
      const timer = setTimeout(() => finishWaiting(false), PROPAGATION_TIMEOUT_MS);
      function finishWaiting(hasChanged: boolean): void {
        unsubscribe();
        clearTimeout(timer);
        resolve(hasChanged);
      }
    });
  }

  return {
    async readRoot() {
      await rollBackFailedWrite();
      // A browser can grant the lock before the last holder's localStorage writes reach this tab.
      const announcedRevision = await storageCoordinator.getAnnouncedRevision();
      let root = await readVisibleRoot();
      while (root && root.revision < announcedRevision && announcedRevision !== timedOutRevision) {
        if (!(await waitForRootChange())) timedOutRevision = announcedRevision;
        root = await readVisibleRoot();
      }
      return root;
    },

    async writeRoot(root) {
      const value = encodeValue(root);
      try {
        await primaryStore.multiSet([[ROOT_KEY, value]]);
      } catch (error) {
        failedValue = value;
        await rollBackFailedWrite();
        throw error;
      }
      committedValue = value;
      await storageCoordinator.announceRevision(root.revision);
    },
  };
}
