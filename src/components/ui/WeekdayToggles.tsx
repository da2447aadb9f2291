import xor from "lodash/xor";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { useFormatter } from "@/context/AppContext";
import type { Weekday } from "@/types/primitives";
import { listWeekdays } from "@/utils/calendar";

import { Text } from "./Text";
import { getToggleProps } from "./toggleProps";

interface Props {
  value: readonly Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayToggles({ value, onChange }: Props): ReactNode {
  const { locale, formatWeekday } = useFormatter();
  return (
    <View role="group" aria-label="Weekdays" className="-mx-0.5 flex-row flex-wrap">
      {listWeekdays(locale.firstWeekday).map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Pressable
            key={weekday}
            {...getToggleProps(isSelected)}
            aria-label={formatWeekday(weekday, "long")}
            onPress={() => onChange(xor(value, [weekday]))}
            className="min-w-[2.5rem] flex-1 rounded-control p-0.5 active:opacity-60"
          >
            <View
              className={`min-h-touch items-center justify-center rounded-control border ${isSelected ? "border-strong bg-strong" : "border-divider bg-card"}`}
            >
              <Text variant="captionStrong" color={isSelected ? "page" : "strong"}>
                {formatWeekday(weekday, "short")}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
