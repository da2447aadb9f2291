import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";

interface Props {
  text: string;
}

export function SourceLine({ text }: Props): ReactNode {
  return (
    <View className="border-l-2 border-good pl-2">
      <Text variant="caption" color="soft" testID="source-line">
        <Text variant="captionStrong" color="good">
          Contract:
        </Text>{" "}
        “{text}”
      </Text>
    </View>
  );
}
