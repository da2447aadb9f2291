import clamp from "lodash/clamp";

import { getInitialCounts, listBalanceSteps } from "@/ledger/balance/runningBalance";
import { countUsableDays } from "@/ledger/passes/holds";
import { computeDailyPace } from "@/ledger/planning/forecast";
import { summarizePass } from "@/ledger/summary";
import type { PassLedger } from "@/types/appData";
import type { CalendarDate, LocalDateTime } from "@/types/primitives";
import {
  countDays,
  getDatePart,
  getDayDifference,
  getEarliest,
  getLatest,
  shiftDays,
} from "@/utils/calendar";

const MAX_PROJECTION_SEGMENTS = 60;

/** `dayIndex` 0 is the start of `BalanceTimeline.startDate`. */
export interface TimelinePoint {
  dayIndex: number;
  count: number;
}

export interface BalanceTimeline {
  startDate: CalendarDate;
  /** The expiry, or the date of a later change. */
  endDate: CalendarDate;
  /** The `dayIndex` of the end of `endDate`. */
  dayCount: number;
  /** The initial count, the count after each day with a change, and the current ledger count. */
  history: TimelinePoint[];
  /** From today to expiry: the forecast, or the pace needed while there is none. May be empty. */
  projection: TimelinePoint[];
  holdSpans: { startIndex: number; endIndex: number }[];
}

/** Returns the counts used per usable day, such that the projection ends at the forecast. */
function getProjectedDailyUse(ledger: PassLedger, now: LocalDateTime): number | undefined {
  const { balance, forecast } = summarizePass(ledger, now);
  if (!balance || !forecast) return undefined;
  const { unusedCount, usableDayCount, requiredWeeklyVisits } = forecast;
  if (unusedCount === undefined && requiredWeeklyVisits === undefined) return undefined;
  if (usableDayCount === 0) return 0;

  const dailyUse = Math.max(0, balance.remainingCount - (unusedCount ?? 0)) / usableDayCount;
  if (unusedCount !== 0) return dailyUse;
  // A pass that is on track can run out before it expires.
  return Math.max(dailyUse, computeDailyPace(ledger, getDatePart(now)) ?? 0);
}

function listProjectionPoints(
  ledger: PassLedger,
  startDate: CalendarDate,
  now: LocalDateTime,
): TimelinePoint[] {
  const { pass, balance, validity } = summarizePass(ledger, now);
  const dailyUse = getProjectedDailyUse(ledger, now);
  if (!balance || dailyUse === undefined) return [];

  const firstDate = getLatest(getDatePart(now), pass.startDate);
  const firstIndex = getDayDifference(startDate, firstDate);
  const dayCount = countDays(firstDate, validity.expiryDate);
  const segmentCount = Math.min(dayCount, MAX_PROJECTION_SEGMENTS);
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const elapsedDayCount = Math.round((index * dayCount) / segmentCount);
    const lastDate = shiftDays(firstDate, elapsedDayCount - 1);
    const usedCount = dailyUse * countUsableDays(pass, firstDate, lastDate);
    return {
      dayIndex: firstIndex + elapsedDayCount,
      count: Math.max(0, balance.remainingCount - usedCount),
    };
  });
}

/** Returns the ledger count of a count pass over time. */
export function buildBalanceTimeline(ledger: PassLedger, now: LocalDateTime): BalanceTimeline {
  const { pass, validity } = summarizePass(ledger, now);
  const today = getDatePart(now);
  const steps = listBalanceSteps(ledger);
  // The history of a pass entered part-used is unknown before its opening check.
  const openingStep = steps.find(
    (step) => step.kind === "check" && step.check.isOpening && step.countDelta !== 0,
  );
  const knownSteps = openingStep ? steps.slice(steps.indexOf(openingStep)) : steps;
  const initialCount = (openingStep ?? getInitialCounts(ledger)).ledgerCount;
  const countsByDate = new Map(
    knownSteps.map((step) => [getEarliest(getDatePart(step.effectiveAt), today), step.ledgerCount]),
  );

  const changeDates = [...countsByDate.keys()];
  const firstChangeDate = changeDates[0] ?? pass.startDate;
  const startDate = openingStep ? firstChangeDate : getEarliest(pass.startDate, firstChangeDate);
  const endDate = getLatest(validity.expiryDate, changeDates.at(-1) ?? startDate);
  const dayCount = countDays(startDate, endDate);
  const getDayIndex = (date: CalendarDate): number =>
    clamp(getDayDifference(startDate, date), 0, dayCount);

  return {
    startDate,
    endDate,
    dayCount,
    history: [
      { dayIndex: 0, count: initialCount },
      ...[...countsByDate].map(([date, count]) => ({ dayIndex: getDayIndex(date), count })),
      { dayIndex: getDayIndex(today), count: steps.at(-1)?.ledgerCount ?? initialCount },
    ],
    projection: listProjectionPoints(ledger, startDate, now),
    holdSpans: (pass.holds ?? [])
      .map((hold) => ({
        startIndex: getDayIndex(hold.startDate),
        endIndex: getDayIndex(shiftDays(hold.endDate, 1)),
      }))
      .filter((span) => span.endIndex > span.startIndex),
  };
}
