import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Platform, Pressable, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

// iOS has no trait for "tab" or "tablist". VoiceOver announces the buttons of a "tabbar" as tabs.
const ROLES =
  Platform.OS === "ios"
    ? ({ list: { accessibilityRole: "tabbar" }, tab: { role: "button" } } as const)
    : ({ list: { role: "tablist" }, tab: { role: "tab" } } as const);

export interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
}

interface Props extends BottomTabBarProps {
  tabs: readonly Tab[];
}

export function TabBar({ tabs, state, navigation, insets }: Props): ReactNode {
  return (
    <View
      role="navigation"
      className="items-center border-t border-divider bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      <View {...ROLES.list} className="w-full max-w-column flex-row">
        {tabs.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? "strong" : "quiet";
          return (
            <Pressable
              key={routeName}
              {...ROLES.tab}
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              className="flex-1 items-center gap-0.5 py-[7px] active:opacity-60"
            >
              <View
                className={`rounded-card px-[18px] py-[4px] ${isSelected ? "bg-well" : "bg-card"}`}
              >
                <Icon name={icon} size={20} color={color} />
              </View>
              <Text variant={isSelected ? "captionStrong" : "caption"} color={color}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
