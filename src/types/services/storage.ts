import type { Unsubscribe } from "./core";

/** The part of AsyncStorage that the repository uses. No call is assumed to be atomic. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Coordinates the app instances that share one `KeyValueStore`: browser tabs, or the phone app. */
export interface StorageCoordinator {
  /** Runs `task` under a lock that all instances share. The lock is not reentrant. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Publishes a committed `revision` to `getAnnouncedRevision` in every instance. */
  announceRevision(revision: number): Promise<void>;
  /** Resolves to the highest revision that a running instance has announced, or 0. */
  getAnnouncedRevision(): Promise<number>;
  /** Calls `listener` when another instance's change to `key` becomes readable. */
  subscribeToKey(key: string, listener: () => void): Unsubscribe;
}

export interface StorageServices {
  primaryStore: KeyValueStore;
  /** Holds a copy of the last committed documents, outside AsyncStorage. */
  snapshotStore: KeyValueStore;
  storageCoordinator: StorageCoordinator;
  /** Resolves after pending input and rendering. */
  waitForIdle: () => Promise<void>;
}
