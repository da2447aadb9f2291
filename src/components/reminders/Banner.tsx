import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

const ROW_CLASSES =
  "min-h-touch flex-row items-center gap-2.5 rounded-control bg-attention-tint px-3 py-2";

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** Makes the whole banner a button. */
  onPress?: () => void;
}

export function Banner({ icon, title, message, onPress }: Props): ReactNode {
  const content = (
    <>
      <Icon name={icon} size={16} color="attention" />
      <Text variant="caption" color="attention" className="flex-1">
        <Text variant="captionStrong" color="attention">
          {title}
        </Text>{" "}
        {message}
      </Text>
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:opacity-60 ${ROW_CLASSES}`}
    >
      {content}
      <Icon name="chevron-right" color="attention" />
    </Pressable>
  );
}
