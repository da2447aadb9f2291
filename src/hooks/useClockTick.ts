import { millisecondsInMinute } from "date-fns/constants";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useAppStore } from "@/context/AppContext";

/** Refreshes `AppState.now` on every minute boundary and when the app returns to the foreground. */
export function useClockTick(): void {
  const store = useAppStore();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function handleTick(): void {
      store.refreshNow();
      clearTimeout(timer);
      timer = setTimeout(handleTick, millisecondsInMinute - (Date.now() % millisecondsInMinute));
    }

    handleTick();
    const subscription = AppState.addEventListener("change", handleTick);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [store]);
}
