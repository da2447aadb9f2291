import { useColorScheme } from "react-native";

import palette from "@/data/palette.json";

export type Palette = typeof palette.light;
export type ColorToken = keyof Palette;

/** For props that take a color value. Use the token's class name everywhere else. */
export function usePalette(): Palette {
  return useColorScheme() === "dark" ? palette.dark : palette.light;
}
