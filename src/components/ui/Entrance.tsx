import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

// Reanimated skips layout animations when the system's reduced-motion setting is on.
const ANIMATIONS = {
  rise: FadeInDown.duration(180),
  // Not SlideInDown: it ends at the position measured on mount, before an Android modal has grown.
  slide: FadeInDown.duration(240).withInitialValues({ translateY: 160 }),
};

export interface EntranceProps {
  animation: keyof typeof ANIMATIONS;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Animates `children` in on mount. */
export function Entrance({ animation, style, children }: EntranceProps): ReactNode {
  return (
    <Animated.View entering={ANIMATIONS[animation]} style={style}>
      {children}
    </Animated.View>
  );
}
