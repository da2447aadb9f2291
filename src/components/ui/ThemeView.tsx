import { vars } from "nativewind";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { usePalette } from "@/hooks/usePalette";

interface Props {
  className: string;
  children: ReactNode;
}

/** Defines the color variables. Required at the root and again inside every modal. */
export function ThemeView({ className, children }: Props): ReactNode {
  const palette = usePalette();
  const style = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(palette).map(([token, color]) => [`--color-${token}`, color]),
        ),
      ),
    [palette],
  );
  return (
    <View className={className} style={style}>
      {children}
    </View>
  );
}
