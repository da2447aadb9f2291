import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";
import { type Tone, TONES } from "./tones";

interface Props {
  tone?: Tone;
  /** Emphasized start of the text. */
  title?: ReactNode;
  /** Follows `title` after a space, or directly if it starts with a comma. */
  message?: string;
  testID?: string;
  /** Actions or details below the text. */
  children?: ReactNode;
}

export function Notice({ tone = "neutral", title, message, testID, children }: Props): ReactNode {
  const { backgroundClass, color } = TONES[tone];
  const needsSpace = title !== undefined && message !== undefined && !message.startsWith(",");
  return (
    <View className={`gap-2.5 rounded-control px-3 py-2.5 ${backgroundClass}`}>
      <Text variant="caption" color={color} testID={testID}>
        <Text variant="captionStrong" color={color}>
          {title}
        </Text>
        {needsSpace && " "}
        {message}
      </Text>
      {children}
    </View>
  );
}
