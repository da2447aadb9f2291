import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  icon?: IconName;
  title: string;
  message: string;
  /** Actions below the text. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  return (
    <View className="w-full max-w-[22rem] items-center gap-2 self-center px-2 py-8">
      {icon && (
        <View className="mb-2 h-[56px] w-[56px] items-center justify-center rounded-full bg-well">
          <Icon name={icon} size={24} color="soft" />
        </View>
      )}
      <Text variant="title" headingLevel={2} className="text-center">
        {title}
      </Text>
      <Text color="soft" className="text-center">
        {message}
      </Text>
      {children && <View className="mt-3 gap-2 self-stretch">{children}</View>}
    </View>
  );
}
