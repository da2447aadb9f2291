import Feather from "@expo/vector-icons/Feather";
import type { ReactNode } from "react";

import { type ColorToken, usePalette } from "@/hooks/usePalette";

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the enclosing control supplies the accessible name. */
export function Icon({ name, size = 18, color = "strong" }: Props): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
