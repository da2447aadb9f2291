import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";

import { EMPTY_APP_DATA } from "@/data/defaults";
import type { AppData, WriteContext } from "@/types/appData";
import type { LocalDateTime } from "@/types/primitives";
import type { Services } from "@/types/services";
import { truncateToMinute } from "@/utils/calendar";

export interface AppState {
  data: AppData;
  /** The current minute. Sessions start on whole minutes, so screens need no finer value. */
  now: LocalDateTime;
}

/** Returns `data` itself when nothing changes. */
export type DataUpdate = (data: AppData, context: WriteContext) => AppData | Promise<AppData>;

export interface AppStore extends Pick<
  StoreApi<AppState>,
  "getState" | "getInitialState" | "subscribe"
> {
  /**
   * Queues `update`, runs it on the latest data, stores the result and then publishes it. Rejects,
   * with nothing changed, if `update` throws or the write fails.
   */
  commit(update: DataUpdate): Promise<void>;
  createWriteContext(): WriteContext;
  refreshNow(): void;
}

export function createAppStore(services: Services): AppStore {
  const { clock, createId } = services;
  const writeQueue = new Mutex();
  const getCurrentMinute = (): LocalDateTime => truncateToMinute(clock.getLocalTime());
  const { setState, ...readApi } = createStore<AppState>(() => ({
    data: EMPTY_APP_DATA,
    now: getCurrentMinute(),
  }));

  function createWriteContext(): WriteContext {
    return { now: clock.getLocalTime(), nowUtc: clock.getUtcTime(), createId };
  }

  return {
    ...readApi,
    createWriteContext,
    commit: (update) =>
      writeQueue.runExclusive(async () => {
        const data = await update(readApi.getState().data, createWriteContext());
        setState({ data, now: getCurrentMinute() });
      }),
    refreshNow() {
      const now = getCurrentMinute();
      if (now !== readApi.getState().now) setState({ now });
    },
  };
}
