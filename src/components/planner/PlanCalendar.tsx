import uniq from "lodash/uniq";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import type { LedgerProps } from "@/components/pass/createPassRoute";
import { CalendarGrid } from "@/components/ui/CalendarGrid";
import { Card } from "@/components/ui/Card";
import { Text, type TextColor } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import { getEffectiveExpiry, isHeldDate } from "@/ledger/passes/holds";
import { getOccupiedDates, type Plan } from "@/ledger/planning/planner";
import type { CalendarDate } from "@/types/primitives";
import {
  DAYS_PER_WEEK,
  getDatePart,
  getDayOfMonth,
  getEarliest,
  getLatest,
  getStartOfWeek,
  listDates,
  shiftDays,
} from "@/utils/calendar";
import { joinDetails } from "@/utils/formatter";

const PAGE_DAY_COUNT = 6 * DAYS_PER_WEEK;

interface DayMark {
  label: string;
  className: string;
  color: TextColor;
}

const MARKS = {
  visit: { label: "Visit", className: "bg-strong", color: "page" },
  booked: { label: "Already booked", className: "border-2 border-good", color: "good" },
  spare: { label: "Spare", className: "border border-outline", color: "strong" },
  held: { label: "On hold", className: "bg-attention-tint", color: "attention" },
  expiry: { label: "Expiry", className: "border border-dashed border-problem", color: "problem" },
  today: { label: "Today", className: "bg-well", color: "strong" },
} satisfies Record<string, DayMark>;

interface Props extends LedgerProps {
  plan: Plan | undefined;
}

export function PlanCalendar({ ledger, now, plan }: Props): ReactNode {
  const { pass } = ledger;
  const { locale, formatMonth, formatLongDate } = useFormatter();
  const [pageIndex, setPageIndex] = useState(0);
  const today = getDatePart(now);
  const expiryDate = getEffectiveExpiry(pass);
  const occupiedDates = getOccupiedDates(ledger, now);
  const startDate = shiftDays(
    getStartOfWeek(getLatest(today, pass.startDate), locale.firstWeekday),
    pageIndex * PAGE_DAY_COUNT,
  );
  const endDate = getEarliest(expiryDate, shiftDays(startDate, PAGE_DAY_COUNT - 1));

  function findMark(date: CalendarDate): DayMark | undefined {
    if (plan?.visitDates.includes(date)) return MARKS.visit;
    if (date >= today && occupiedDates.has(date)) return MARKS.booked;
    if (date === expiryDate) return MARKS.expiry;
    if (plan?.spareDates.includes(date)) return MARKS.spare;
    if (isHeldDate(pass, date)) return MARKS.held;
    return date === today ? MARKS.today : undefined;
  }

  function renderDay(date: CalendarDate): ReactNode {
    const mark = findMark(date);
    return (
      <View
        accessible
        role="img"
        aria-label={joinDetails(formatLongDate(date), mark?.label)}
        className={`min-h-[34px] items-center justify-center rounded-[10px] ${mark?.className ?? ""}`}
      >
        <Text
          variant={mark ? "captionStrong" : "caption"}
          color={mark?.color ?? (date < today ? "quiet" : "strong")}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
    );
  }

  const visibleMarks = new Set(listDates(startDate, endDate).map(findMark));
  return (
    <Card className="gap-3 px-[8px] pb-3">
      <CalendarGrid
        title={uniq([formatMonth(startDate), formatMonth(endDate)]).join(" – ")}
        startDate={startDate}
        endDate={endDate}
        renderDay={renderDay}
        onPrevious={pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined}
        onNext={endDate < expiryDate ? () => setPageIndex(pageIndex + 1) : undefined}
      />
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
        {Object.values(MARKS)
          .filter((mark) => visibleMarks.has(mark))
          .map(({ label, className }) => (
            <View key={label} className="flex-row items-center gap-1">
              <View className={`h-[12px] w-[12px] rounded-[4px] ${className}`} />
              <Text variant="caption" color="soft">
                {label}
              </Text>
            </View>
          ))}
      </View>
    </Card>
  );
}
