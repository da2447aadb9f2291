import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";
import { type Tone, TONES } from "./tones";

interface Props {
  tone?: Tone;
  children: ReactNode;
}

export function Pill({ tone = "neutral", children }: Props): ReactNode {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className={`max-w-full rounded-card px-2.5 py-1 ${backgroundClass}`}>
      <Text variant="captionStrong" color={color}>
        {children}
      </Text>
    </View>
  );
}
