import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

interface Props {
  label: string;
  value: string;
  isTotal?: boolean;
  testID?: string;
}

export function CalculationRow({ label, value, isTotal, testID }: Props): ReactNode {
  return (
    <View accessible className="flex-row items-start justify-between gap-3">
      <Text
        variant={isTotal ? "bodyStrong" : "body"}
        color={isTotal ? "strong" : "soft"}
        className="shrink"
      >
        {label}
      </Text>
      <Text variant="figure" className="max-w-[70%] shrink-0 text-right" testID={testID}>
        {value}
      </Text>
    </View>
  );
}
