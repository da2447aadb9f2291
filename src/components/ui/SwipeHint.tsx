import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { type Tone, TONES } from "./tones";

export const SWIPE_HINT_WIDTH = 104;
export const SWIPE_THRESHOLD = 72;

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onTrigger: () => void;
}

/** What a swipe uncovers. Hidden from screen readers, which use the row's buttons. */
export function SwipeHint({ label, icon, tone }: SwipeAction): ReactNode {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      aria-hidden
      className={`items-center justify-center gap-1 rounded-card ${backgroundClass}`}
      style={{ width: SWIPE_HINT_WIDTH }}
    >
      <Icon name={icon} color={color} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}
