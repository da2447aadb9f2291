import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

interface Props {
  value: string;
  label: string;
  testID?: string;
  className?: string;
}

export function Figure({ value, label, testID, className }: Props): ReactNode {
  return (
    <View accessible className={className}>
      <Text variant="figureLarge" testID={testID}>
        {value}
      </Text>
      <Text variant="label" color="quiet">
        {label}
      </Text>
    </View>
  );
}
