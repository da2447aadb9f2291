import type { ReactNode } from "react";
import { Pressable, Switch, View } from "react-native";

import palettes from "@/data/palette.json";
import { usePalette } from "@/hooks/usePalette";

import { Text } from "./Text";

// The thumb is light in both themes. `activeThumbColor` is an untyped prop of react-native-web.
const THUMB_COLORS = { thumbColor: palettes.light.card, activeThumbColor: palettes.light.card };

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        className="min-h-touch flex-1 justify-center active:opacity-60"
      >
        <Text aria-hidden>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="quiet">
            {description}
          </Text>
        )}
      </Pressable>
      <Switch
        // Unlike View, React Native's Switch does not translate `aria-label`.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: palette.outline, true: palette.good }}
        ios_backgroundColor={palette.outline}
        {...THUMB_COLORS}
      />
    </View>
  );
}
