import { useNavigation } from "expo-router";
import { useCallback, useDeferredValue, useSyncExternalStore } from "react";

import { useAppStore } from "@/context/AppContext";
import type { AppState } from "@/store/appStore";

/** Returns the app state. A covered screen skips updates and catches up when it regains focus. */
export function useScreenState(): AppState {
  const store = useAppStore();
  const navigation = useNavigation();

  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromFocus = navigation.addListener("focus", listener);
      const unsubscribeFromStore = store.subscribe(() => navigation.isFocused() && listener());
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}

/** Deferred, so that a form closes without first re-rendering with the result of its own save. */
export function useFormScreenState(): AppState {
  return useDeferredValue(useScreenState());
}
