import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

interface Props {
  label: string;
  /** From 0 to 100. */
  percent: number;
}

export function ProgressBar({ label, percent }: Props): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <Text variant="caption" color="quiet">
        {label}
      </Text>
      <View className="h-[8px] overflow-hidden rounded-full bg-well">
        <View className="h-full bg-strong" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
