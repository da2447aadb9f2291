import { isHeldDate } from "@/ledger/passes/holds";
import { summarizePass } from "@/ledger/summary";
import type { PassLedger } from "@/types/appData";
import type { CalendarDate, ClockTime, LocalDateTime, Weekday } from "@/types/primitives";
import { combineDateTime, getWeekday, shiftDays } from "@/utils/calendar";

export const MAX_REPEAT_COUNT = 200;

export type RepeatEnd =
  { type: "date"; date: CalendarDate } | { type: "count"; count: number } | { type: "balance" };

export interface RepeatRule {
  firstDate: CalendarDate;
  startTime: ClockTime;
  weekdays: readonly Weekday[];
  end: RepeatEnd;
  /** Dates on which the user inverted the default of `Occurrence.isIncluded`. */
  toggledDates: readonly CalendarDate[];
}

export interface Occurrence {
  date: CalendarDate;
  /** By default, every occurrence except a duplicate. */
  isIncluded: boolean;
  isDuplicate: boolean;
  isPastBalance: boolean;
  isBeforeStart: boolean;
  isPastExpiry: boolean;
}

/**
 * Lists the dates of a weekly repeat, skipping held days. Stops after `MAX_REPEAT_COUNT + 1`
 * included dates, so that the caller can detect a rule that exceeds the limit.
 */
export function listOccurrences(
  ledger: PassLedger,
  rule: RepeatRule,
  now: LocalDateTime,
): Occurrence[] {
  if (rule.weekdays.length === 0) return [];
  const { pass, balance, validity } = summarizePass(ledger, now);
  const occupiedDates = new Set(
    ledger.sessions.filter(({ state }) => state !== "cancelled").map(({ date }) => date),
  );
  const occurrences: Occurrence[] = [];
  let includedCount = 0;
  let availableCount = balance?.unbookedCount ?? Infinity;

  function hasEnded(date: CalendarDate): boolean {
    if (rule.end.type === "date") return date > rule.end.date;
    if (rule.end.type === "count") return occurrences.length >= rule.end.count;
    return availableCount < 1 || (!balance && date > validity.expiryDate);
  }

  for (
    let date = rule.firstDate;
    !hasEnded(date) && includedCount <= MAX_REPEAT_COUNT;
    date = shiftDays(date, 1)
  ) {
    if (!rule.weekdays.includes(getWeekday(date)) || isHeldDate(pass, date)) continue;
    const isDuplicate = occupiedDates.has(date);
    const isIncluded = rule.toggledDates.includes(date) ? isDuplicate : !isDuplicate;
    const isCoveredByCheck =
      balance?.lastCheck !== undefined &&
      combineDateTime(date, rule.startTime) <= balance.lastCheck.checkedAt;
    const takesCount = isIncluded && !isCoveredByCheck;

    occurrences.push({
      date,
      isIncluded,
      isDuplicate,
      isPastBalance: takesCount && availableCount < 1,
      isBeforeStart: date < pass.startDate,
      isPastExpiry: date > validity.expiryDate,
    });
    if (isIncluded) includedCount += 1;
    if (takesCount) availableCount -= 1;
  }
  return occurrences;
}
