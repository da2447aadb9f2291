import { getCancelDeadline, getSettledAt } from "@/ledger/sessions/sessionStatus";
import type { PassLedger } from "@/types/appData";
import type { Pass } from "@/types/pass";
import type { CalendarDate, Weekday } from "@/types/primitives";
import type { Session } from "@/types/session";
import {
  DAYS_PER_WEEK,
  getStartOfMonth,
  getStartOfWeek,
  shiftDays,
  shiftMonths,
} from "@/utils/calendar";

export type IntervalUnit = "week" | "month" | "year";

export const INTERVAL_COUNTS: Record<IntervalUnit, number> = { week: 12, month: 12, year: 5 };
const MONTHS_PER_YEAR = 12;

export interface VisitInterval {
  startDate: CalendarDate;
  visitCount: number;
}

export interface Attendance {
  /** The start of the first interval. */
  startDate: CalendarDate;
  /** In ascending order. The last one contains today and any later session that has a result. */
  intervals: VisitInterval[];
  visitCount: number;
  lateCancellationCount: number;
  noShowCount: number;
  /** Visits as a whole percentage of the three counts above. Undefined when all are 0. */
  attendedPercent: number | undefined;
}

function getIntervalStart(
  unit: IntervalUnit,
  intervalOffset: number,
  today: CalendarDate,
  firstWeekday: Weekday,
): CalendarDate {
  switch (unit) {
    case "week":
      return shiftDays(getStartOfWeek(today, firstWeekday), intervalOffset * DAYS_PER_WEEK);
    case "month":
      return shiftMonths(getStartOfMonth(today), intervalOffset);
    case "year":
      return shiftMonths(`${today.slice(0, 4)}-01-01`, intervalOffset * MONTHS_PER_YEAR);
  }
}

/** A period pass deducts nothing, so only the time tells whether its cancellation was late. */
function isLateCancellation(pass: Pass, session: Session): boolean {
  if (session.state !== "cancelled") return false;
  if (pass.kind === "count") return session.appliedCount > 0;
  return getSettledAt(session) >= getCancelDeadline(session);
}

/** Returns 100 only when `missedCount` is 0. */
function getAttendedPercent(visitCount: number, missedCount: number): number | undefined {
  if (missedCount === 0) return visitCount === 0 ? undefined : 100;
  return Math.min(99, Math.round((100 * visitCount) / (visitCount + missedCount)));
}

/** Counts results by session date. The loop compares strings and creates no `Date`. */
export function computeAttendance(
  ledgers: readonly PassLedger[],
  unit: IntervalUnit,
  today: CalendarDate,
  firstWeekday: Weekday,
): Attendance {
  const firstOffset = 1 - INTERVAL_COUNTS[unit];
  const startDate = getIntervalStart(unit, firstOffset, today, firstWeekday);
  const intervals = Array.from({ length: INTERVAL_COUNTS[unit] }, (_, index) => ({
    startDate: getIntervalStart(unit, firstOffset + index, today, firstWeekday),
    visitCount: 0,
  }));
  let visitCount = 0;
  let lateCancellationCount = 0;
  let noShowCount = 0;

  for (const { pass, sessions } of ledgers) {
    for (const session of sessions) {
      if (session.date < startDate) continue;
      if (session.state === "attended") {
        const interval = intervals.findLast((candidate) => candidate.startDate <= session.date);
        if (interval) interval.visitCount += 1;
        visitCount += 1;
      }
      if (session.state === "noShow") noShowCount += 1;
      if (isLateCancellation(pass, session)) lateCancellationCount += 1;
    }
  }

  return {
    startDate,
    intervals,
    visitCount,
    lateCancellationCount,
    noShowCount,
    attendedPercent: getAttendedPercent(visitCount, lateCancellationCount + noShowCount),
  };
}
