import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  trailing?: ReactNode;
  testID?: string;
  onPress: () => void;
}

export function ListRow({
  label,
  description,
  icon,
  isDestructive,
  trailing,
  testID,
  onPress,
}: ListRowProps): ReactNode {
  const color = isDestructive ? "problem" : "strong";
  return (
    <Pressable
      role="button"
      testID={testID}
      onPress={() => onPress()}
      className="min-h-[48px] flex-row items-center gap-3 rounded-control py-1.5 active:opacity-60"
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <View className="flex-1">
        <Text variant="bodyStrong" color={color}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="quiet">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Pressable>
  );
}
