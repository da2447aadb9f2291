import { EMPTY_APP_DATA } from "@/data/defaults";
import type { AppData } from "@/types/appData";
import type { StorageDamage } from "@/types/storageDamage";

import {
  createEmptyState,
  listPreviousRevisionKeys,
  type RepositoryServices,
  type Root,
  toAppData,
} from "./documents";
import { type LoadResult, loadState } from "./loadState";
import {
  removeUnreferencedDocuments,
  removeUnreferencedFiles,
  rewriteDamagedDocuments,
  updateSnapshot,
} from "./maintenance";
import { planRevision } from "./planRevision";
import { createRootStore } from "./rootStore";
import { removeKeys, writeDocuments } from "./storeAccess";

export interface RepositoryListener {
  onChange(data: AppData, damage: StorageDamage | undefined): void;
  /** Reports that damaged or missing data was recovered in full. */
  onRepair(): void;
}

/** Every method runs under the storage lock, on the latest data of any app instance. */
export interface Repository {
  /** Loads the stored data. Rejects with `NewerFormatError`, or if a store cannot be listed. */
  load(): Promise<void>;
  commit(update: (data: AppData) => AppData | Promise<AppData>): Promise<void>;
  /** Releases the keys and files that `StorageDamage` retains. */
  discardDamage(): Promise<void>;
  /** Resolves once the documents, the snapshot and the contract files are all removed. */
  eraseAll(): Promise<void>;
}

const MAINTENANCE_STEPS = [updateSnapshot, removeUnreferencedDocuments, removeUnreferencedFiles];

function logFailure(error: unknown): void {
  console.warn("Storage maintenance failed.", error);
}

export function createRepository(
  services: RepositoryServices,
  listener: RepositoryListener,
): Repository {
  const { primaryStore, snapshotStore, storageCoordinator } = services;
  const rootStore = createRootStore(services);
  let state = createEmptyState(0);
  let data = EMPTY_APP_DATA;
  /** The stored root that `state` came from. It is not `state.root` while a salvage is unsaved. */
  let storedRoot: Root | undefined;
  let isLoaded = false;
  let isSnapshotVerified = false;
  let isMaintenanceScheduled = false;

  async function writeRevision(nextData: AppData, previous = state): Promise<void> {
    const plan = planRevision(previous, nextData, services.createId());
    // Frees space first, so that a deletion can succeed when the store is full.
    if (plan.hasDeletions) await removeKeys(primaryStore, listPreviousRevisionKeys(state));
    await writeDocuments(primaryStore, plan.newDocuments);
    await rootStore.writeRoot(plan.state.root);
    state = plan.state;
    storedRoot = state.root;
    data = nextData;
  }

  async function writeEmptyRevision(revision: number): Promise<void> {
    const emptyState = createEmptyState(revision);
    await rootStore.writeRoot(emptyState.root);
    state = emptyState;
    storedRoot = state.root;
    data = EMPTY_APP_DATA;
  }

  async function repairPrimaryStore({ snapshotDocuments, isSalvaged }: LoadResult): Promise<void> {
    await writeDocuments(primaryStore, snapshotDocuments);
    if (isSalvaged) await writeRevision(data);
  }

  function isFreshInstall(): boolean {
    return !storedRoot && state.root.revision === 0 && !state.damage;
  }

  /** With no root, the leftovers of an interrupted first commit would look like damaged data. */
  async function initializeRoot(): Promise<void> {
    if (isFreshInstall()) await writeEmptyRevision(0);
  }

  async function synchronizeState(): Promise<void> {
    const root = await rootStore.readRoot();
    if (isLoaded && JSON.stringify(root) === JSON.stringify(storedRoot)) return;

    const result = await loadState(services, root, state);
    state = result.state;
    storedRoot = result.isSalvaged ? root : state.root;
    data = toAppData(state);
    isLoaded = true;

    const isRepairable = result.isSalvaged
      ? !state.damage && !isFreshInstall()
      : result.snapshotDocuments.length > 0;
    if (isRepairable) {
      // After a failure, the next start recovers from the same sources.
      await repairPrimaryStore(result).catch(logFailure);
      listener.onRepair();
    }
    listener.onChange(data, state.damage);
  }

  async function runMaintenance(): Promise<void> {
    isMaintenanceScheduled = false;
    await synchronizeState();
    await initializeRoot();
    if (storedRoot !== state.root) return;
    for (const runStep of MAINTENANCE_STEPS) await runStep(services, state).catch(logFailure);
    if (isSnapshotVerified) return;
    isSnapshotVerified = true;
    await rewriteDamagedDocuments(snapshotStore, state);
  }

  function scheduleMaintenance(): void {
    if (isMaintenanceScheduled) return;
    isMaintenanceScheduled = true;
    services
      .waitForIdle()
      .then(() => storageCoordinator.runExclusive(runMaintenance))
      .catch(logFailure);
  }

  function runSynchronized(task: () => void | Promise<void>): Promise<void> {
    return storageCoordinator.runExclusive(async () => {
      await synchronizeState();
      await task();
    });
  }

  return {
    load: () => runSynchronized(scheduleMaintenance),

    commit: (update) =>
      runSynchronized(async () => {
        try {
          await initializeRoot();
          const nextData = await update(data);
          if (nextData === data) return;
          await writeRevision(nextData);
        } catch (error) {
          scheduleMaintenance();
          throw error;
        }
        listener.onChange(data, state.damage);
        scheduleMaintenance();
      }),

    discardDamage: () =>
      runSynchronized(async () => {
        await writeRevision(data, { ...state, damage: undefined });
        listener.onChange(data, undefined);
        scheduleMaintenance();
      }),

    eraseAll: () =>
      runSynchronized(async () => {
        await writeEmptyRevision(state.root.revision + 1);
        listener.onChange(data, undefined);
        await Promise.all(MAINTENANCE_STEPS.map((runStep) => runStep(services, state)));
      }),
  };
}
