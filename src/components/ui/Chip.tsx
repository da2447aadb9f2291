import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Text } from "./Text";
import { getToggleProps } from "./toggleProps";

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: Props): ReactNode {
  return (
    <Pressable
      {...getToggleProps(isSelected)}
      onPress={() => onPress()}
      className="min-h-touch min-w-touch max-w-full justify-center rounded-full py-1 active:opacity-60"
    >
      <View
        className={`items-center rounded-[20px] border px-3 py-2 ${isSelected ? "border-strong bg-strong" : "border-divider"}`}
      >
        <Text
          variant={isSelected ? "captionStrong" : "caption"}
          color={isSelected ? "page" : "soft"}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
