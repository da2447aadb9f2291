import { useSyncExternalStore } from "react";

// Chromium skips the change event of a list whose `matches` is read in the frame of the change.
// react-native-web reads and listens on one list, and so can stay in the previous theme.
const readQuery = matchMedia("(prefers-color-scheme: dark)");
const eventQuery = matchMedia(readQuery.media);

function subscribeToTheme(listener: () => void): () => void {
  eventQuery.addEventListener("change", listener);
  return () => eventQuery.removeEventListener("change", listener);
}

export function useIsDarkTheme(): boolean {
  return useSyncExternalStore(subscribeToTheme, () => readQuery.matches);
}
