import type { ReactNode } from "react";
import { View } from "react-native";

import { useFormatter } from "@/context/AppContext";
import type { CalendarDate } from "@/types/primitives";
import { getDayOfMonth, getWeekday } from "@/utils/calendar";

import { Text } from "./Text";

interface Props {
  date: CalendarDate;
}

export function DateRail({ date }: Props): ReactNode {
  const { formatWeekday, formatMonth } = useFormatter();
  return (
    <View className="min-w-[2.25rem]">
      <Text variant="label" color="quiet">
        {formatWeekday(getWeekday(date), "short")}
      </Text>
      <Text variant="title" className="-my-0.5">
        {getDayOfMonth(date)}
      </Text>
      <Text variant="label" color="quiet">
        {formatMonth(date)}
      </Text>
    </View>
  );
}
