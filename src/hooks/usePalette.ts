import palette from "@/data/palette.json";

import { useIsDarkTheme } from "./useIsDarkTheme";

export type Palette = typeof palette.light;
export type ColorToken = keyof Palette;

/** For props that take a color value. Use the token's class name everywhere else. */
export function usePalette(): Palette {
  return useIsDarkTheme() ? palette.dark : palette.light;
}
