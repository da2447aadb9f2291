import groupBy from "lodash/groupBy";

import type { PlanScenario, PlanSlot } from "@/types/planScenario";
import { type CalendarDate, MAX_NAME_LENGTH } from "@/types/primitives";
import { DAYS_PER_WEEK, getDayOfMonth, getStartOfMonth, listWeekdays } from "@/utils/calendar";
import type { Formatter } from "@/utils/formatter";
import { isInputDate, isInputTime } from "@/utils/inputSchemas";

export function sortSlots(slots: readonly PlanSlot[], { locale }: Formatter): PlanSlot[] {
  return listWeekdays(locale.firstWeekday).flatMap(
    (weekday) => slots.find((slot) => slot.weekday === weekday) ?? [],
  );
}

/** A scenario with no label is named after its weekdays. */
export function getScenarioTitle({ label, slots }: PlanScenario, formatter: Formatter): string {
  if (label.trim() !== "") return label.trim();
  if (slots.length === DAYS_PER_WEEK) return "Every day";
  return (
    sortSlots(slots, formatter)
      .map((slot) => formatter.formatWeekday(slot.weekday, "short"))
      .join(" + ") || "New plan"
  );
}

/** Returns what keeps `scenario` from being computed and saved, if anything. */
export function getScenarioError({ label, slots, fromDate }: PlanScenario): string | undefined {
  if (slots.length === 0) return "Pick at least one day";
  if (!slots.every((slot) => isInputTime(slot.time))) return "Enter a time for each day";
  if (!isInputDate(fromDate)) return "Enter the date to start from";
  return [...label.trim()].length > MAX_NAME_LENGTH
    ? `Use a title of ${MAX_NAME_LENGTH} characters or fewer`
    : undefined;
}

/** One line per month: `Jan 13, 18, 20`. */
export function formatDateList(dates: readonly CalendarDate[], { formatMonth }: Formatter): string {
  return Object.entries(groupBy(dates, getStartOfMonth))
    .map(
      ([monthStart, monthDates]) =>
        `${formatMonth(monthStart)} ${monthDates.map(getDayOfMonth).join(", ")}`,
    )
    .join("\n");
}
