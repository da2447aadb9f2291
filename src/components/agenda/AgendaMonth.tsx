import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { CalendarGrid } from "@/components/ui/CalendarGrid";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { getToggleProps } from "@/components/ui/toggleProps";
import { useFormatter } from "@/context/AppContext";
import { isSettled } from "@/ledger/sessions/sessionStatus";
import type { CalendarDate } from "@/types/primitives";
import type { Session } from "@/types/session";
import { getDayOfMonth, getStartOfMonth, shiftDays, shiftMonths } from "@/utils/calendar";

const MAX_MARKER_COUNT = 3;

/** As in the punch strip, a dot is attended and a ring is booked. A dash did not take place. */
function getMarkerClasses(session: Session): string {
  if (session.state === "attended") return "h-[7px] bg-strong";
  return isSettled(session) ? "h-[2px] bg-outline" : "h-[7px] border-[1.5px] border-good";
}

interface Props {
  sessionsByDate: Record<CalendarDate, Session[] | undefined>;
  today: CalendarDate;
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function AgendaMonth({ sessionsByDate, today, selectedDate, onSelect }: Props): ReactNode {
  const { formatMonthYear, formatLongDate, formatQuantity } = useFormatter();
  const monthStart = getStartOfMonth(selectedDate);

  function renderDay(date: CalendarDate): ReactNode {
    const sessions = sessionsByDate[date] ?? [];
    const isSelected = date === selectedDate;
    return (
      <Pressable
        {...getToggleProps(isSelected)}
        aria-label={`${formatLongDate(date)}, ${formatQuantity(sessions.length, "session")}`}
        onPress={() => onSelect(date)}
        className={`min-h-touch items-center justify-center rounded-control border-[1.5px] active:opacity-60 ${isSelected ? "border-strong" : "border-transparent"} ${date === today ? "bg-well" : "bg-card"}`}
      >
        <Text variant={sessions.length > 0 ? "captionStrong" : "caption"}>
          {getDayOfMonth(date)}
        </Text>
        <View className="h-[10px] flex-row items-center gap-[2px]">
          {sessions.slice(0, MAX_MARKER_COUNT).map((session) => (
            <View
              key={session.id}
              className={`w-[7px] rounded-full ${getMarkerClasses(session)}`}
            />
          ))}
        </View>
      </Pressable>
    );
  }

  return (
    <Card className="p-[8px]">
      <CalendarGrid
        title={formatMonthYear(monthStart)}
        startDate={monthStart}
        endDate={shiftDays(shiftMonths(monthStart, 1), -1)}
        renderDay={renderDay}
        onPrevious={() => onSelect(shiftMonths(selectedDate, -1))}
        onNext={() => onSelect(shiftMonths(selectedDate, 1))}
      />
    </Card>
  );
}
