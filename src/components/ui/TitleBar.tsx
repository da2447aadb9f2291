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

/** Aligns with the title. A screen with a long subtitle renders it in its scroller instead. */
export function Subtitle({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="quiet" className="pl-[30px]">
      {text}
    </Text>
  );
}

export function TitleBar({ title, subtitle, overline, actions }: TitleBarProps): ReactNode {
  if (overline !== undefined) {
    return (
      <View className="px-gutter pb-2 pt-4">
        <Text variant="label" color="quiet">
          {overline}
        </Text>
        <View className="min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-2">
          <Text variant="display" headingLevel={1} className="shrink">
            {title}
          </Text>
          <View className="ml-auto flex-row items-center gap-1">{actions}</View>
        </View>
      </View>
    );
  }

  return (
    <View className="pt-[12px]">
      <View className="flex-row items-start pl-[2px] pr-[6px]">
        <IconButton icon="chevron-left" label="Back" onPress={goBack} />
        <Text variant="title" headingLevel={1} className="min-w-0 flex-1 pb-[7px] pr-2 pt-[7px]">
          {title}
        </Text>
        {actions}
      </View>
      {subtitle ? (
        <View className="pointer-events-none -mt-[5px] px-gutter pb-2">
          <Subtitle text={subtitle} />
        </View>
      ) : null}
    </View>
  );
}
