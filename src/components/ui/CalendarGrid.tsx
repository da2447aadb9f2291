import chunk from "lodash/chunk";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useFormatter } from "@/context/AppContext";
import type { CalendarDate } from "@/types/primitives";
import {
  DAYS_PER_WEEK,
  getStartOfWeek,
  listDates,
  listWeekdays,
  shiftDays,
} from "@/utils/calendar";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface Props {
  title: string;
  /** The grid shows the weeks that contain `startDate` through `endDate`. */
  startDate: CalendarDate;
  endDate: CalendarDate;
  /** Called for the dates from `startDate` through `endDate`. The other cells stay empty. */
  renderDay: (date: CalendarDate) => ReactNode;
  /** An omitted handler disables its button. With neither, no buttons show. */
  onPrevious?: () => void;
  onNext?: () => void;
}

export function CalendarGrid({
  title,
  startDate,
  endDate,
  renderDay,
  onPrevious,
  onNext,
}: Props): ReactNode {
  const { locale, formatWeekday } = useFormatter();
  const gridStart = getStartOfWeek(startDate, locale.firstWeekday);
  const gridEnd = shiftDays(getStartOfWeek(endDate, locale.firstWeekday), DAYS_PER_WEEK - 1);

  return (
    <View className="gap-1">
      <View className="min-h-touch flex-row items-center pl-1.5">
        <Text variant="bodyStrong" aria-live="polite" className="flex-1">
          {title}
        </Text>
        {(onPrevious ?? onNext) && (
          <>
            <IconButton
              icon="chevron-left"
              label="Earlier"
              disabled={!onPrevious}
              onPress={() => onPrevious?.()}
            />
            <IconButton
              icon="chevron-right"
              label="Later"
              disabled={!onNext}
              onPress={() => onNext?.()}
            />
          </>
        )}
      </View>
      <View aria-hidden className="flex-row">
        {listWeekdays(locale.firstWeekday).map((weekday) => (
          <Text key={weekday} variant="caption" color="quiet" className="flex-1 text-center">
            {formatWeekday(weekday, "narrow")}
          </Text>
        ))}
      </View>
      {chunk(listDates(gridStart, gridEnd), DAYS_PER_WEEK).map((week) => (
        <View key={week[0]} className="flex-row gap-[3px]">
          {week.map((date) => (
            <View key={date} className="flex-1">
              {date >= startDate && date <= endDate && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
