import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "./IconButton";
import { goBack } from "./navigation";
import { Text } from "./Text";

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** Text above the title. Marks a tab's root screen: a larger title and no Back button. */
  overline?: string;
  actions?: ReactNode;
}

export function TitleBar({ title, subtitle, overline, actions }: TitleBarProps): ReactNode {
  if (overline !== undefined) {
    return (
      <View className="px-gutter pb-2 pt-4">
        <Text variant="label" color="quiet">
          {overline}
        </Text>
        <View className="min-h-touch flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="display" headingLevel={1} className="shrink">
            {title}
          </Text>
          <View className="flex-row items-center gap-1">{actions}</View>
        </View>
      </View>
    );
  }

  return (
    <View className="flex-row items-start pb-2 pl-[2px] pr-[6px] pt-3">
      <IconButton icon="chevron-left" label="Back" onPress={goBack} />
      <View className="min-h-touch flex-1 pr-2 pt-[7px]">
        <Text variant="title" headingLevel={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="quiet">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
