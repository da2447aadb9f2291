import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

interface Props {
  title: string;
  action?: ReactNode;
}

export function SectionLabel({ title, action }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-2">
      <View className="max-w-full border-l-2 border-strong pl-2">
        <Text variant="label" color="quiet" headingLevel={2}>
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}
