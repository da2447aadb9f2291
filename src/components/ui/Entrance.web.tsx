import type { ReactNode } from "react";
import { View } from "react-native";

import type { EntranceProps } from "./Entrance";

// CSS animations keep Reanimated out of the web bundle.
const ANIMATION_CLASSES = {
  rise: "motion-safe:animate-rise-in",
  slide: "motion-safe:animate-slide-in",
};

export function Entrance({ animation, style, children }: EntranceProps): ReactNode {
  return (
    <View className={ANIMATION_CLASSES[animation]} style={style}>
      {children}
    </View>
  );
}
