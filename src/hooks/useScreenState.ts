import { useIsFocused } from "expo-router";
import noop from "lodash/noop";
import { useCallback, useSyncExternalStore } from "react";

import { useAppStore } from "@/context/AppContext";
import type { AppState } from "@/store/appStore";

/** Returns the app state. A covered screen skips updates and catches up when it regains focus. */
export function useScreenState(): AppState {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? store.subscribe(listener) : noop),
    [isFocused, store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}
