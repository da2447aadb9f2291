import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";

import palette from "@/data/palette.json";

export type Palette = typeof palette.light;
export type ColorToken = keyof Palette;

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

function getPalette(): Palette {
  return Appearance.getColorScheme() === "dark" ? palette.dark : palette.light;
}

/** For props that take a color value. Use the token's class name everywhere else. */
export function usePalette(): Palette {
  // Not `useColorScheme`: react-native-web's resubscribes on every render and can miss a change.
  return useSyncExternalStore(subscribeToAppearance, getPalette);
}
