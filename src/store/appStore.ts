import { createStore, type StoreApi } from "zustand/vanilla";

import { EMPTY_APP_DATA } from "@/data/defaults";
import { ROOT_KEY } from "@/db/keys";
import { createRepository, type Repository } from "@/db/repository";
import type { AppData, WriteContext } from "@/types/appData";
import type { LocalDateTime } from "@/types/primitives";
import type { Services } from "@/types/services";
import type { Unsubscribe } from "@/types/services/core";
import type { StorageDamage } from "@/types/storageDamage";
import { NewerFormatError } from "@/types/storageErrors";
import { truncateToMinute } from "@/utils/calendar";

export type LoadFailure = "newerFormat" | "unavailable";

export interface AppState {
  /** `data` is meaningful only while this is "ready". */
  loadStatus: "loading" | "ready" | LoadFailure;
  data: AppData;
  /** The current minute. Sessions start on whole minutes, so screens need no finer value. */
  now: LocalDateTime;
  damage?: StorageDamage;
  /** True from an automatic repair until the user dismisses its notice. */
  isRepairNoticeVisible: boolean;
}

/** Returns `data` itself when nothing changes. */
export type DataUpdate = (data: AppData, context: WriteContext) => AppData | Promise<AppData>;

export interface AppStore
  extends
    Pick<StoreApi<AppState>, "getState" | "getInitialState" | "subscribe">,
    Pick<Repository, "discardDamage" | "eraseAll"> {
  /** Reads the stored data. Never rejects: a failure is published as `loadStatus`. */
  load(): Promise<void>;
  /** Loads now, and again whenever another browser tab commits. */
  connect(): Unsubscribe;
  /**
   * Queues `update`, runs it on the latest data, stores the result and then publishes it. Rejects,
   * with nothing changed, if `update` throws or the write fails. `update` runs under the storage
   * lock, so it must not await another commit.
   */
  commit(update: DataUpdate): Promise<void>;
  createWriteContext(): WriteContext;
  refreshNow(): void;
  dismissRepairNotice(): void;
}

export function createAppStore(services: Services): AppStore {
  const { clock, createId, storageCoordinator } = services;
  const getCurrentMinute = (): LocalDateTime => truncateToMinute(clock.getLocalTime());
  const { setState, ...readApi } = createStore<AppState>(() => ({
    loadStatus: "loading",
    data: EMPTY_APP_DATA,
    now: getCurrentMinute(),
    isRepairNoticeVisible: false,
  }));
  const repository = createRepository(services, {
    onChange: (data, damage) =>
      setState({ loadStatus: "ready", data, damage, now: getCurrentMinute() }),
    onRepair: () => setState({ isRepairNoticeVisible: true }),
  });

  function createWriteContext(): WriteContext {
    return { now: clock.getLocalTime(), nowUtc: clock.getUtcTime(), createId };
  }

  async function load(): Promise<void> {
    try {
      await repository.load();
      if (readApi.getState().loadStatus !== "ready") setState({ loadStatus: "ready" });
    } catch (error) {
      console.warn("Loading the stored data failed.", error);
      setState({ loadStatus: error instanceof NewerFormatError ? "newerFormat" : "unavailable" });
    }
  }

  return {
    ...readApi,
    load,
    connect() {
      load();
      return storageCoordinator.subscribeToKey(ROOT_KEY, load);
    },
    createWriteContext,
    commit: (update) => repository.commit((data) => update(data, createWriteContext())),
    discardDamage: repository.discardDamage,
    eraseAll: repository.eraseAll,
    refreshNow() {
      const now = getCurrentMinute();
      if (now !== readApi.getState().now) setState({ now });
    },
    dismissRepairNotice: () => setState({ isRepairNoticeVisible: false }),
  };
}
