import clamp from "lodash/clamp";
import sumBy from "lodash/sumBy";

import type { Balance } from "@/ledger/balance/balance";
import { countUsableDays, getEffectiveExpiry, isHeldDate } from "@/ledger/passes/holds";
import { isBookedAhead } from "@/ledger/sessions/sessionStatus";
import type { PassLedger } from "@/types/appData";
import type { Pass, Price } from "@/types/pass";
import type { CalendarDate, LocalDateTime } from "@/types/primitives";
import { DAYS_PER_WEEK, getDatePart, getLatest, shiftDays } from "@/utils/calendar";

const PACE_WINDOW_DAYS = 28;
const MIN_PACE_DAYS = 14;

export interface Forecast {
  usableDayCount: number;
  /** Visits a week that would use the remaining count. Undefined if daily visits would not. */
  requiredWeeklyVisits: number | undefined;
  /** Whole counts expected to expire. Undefined with fewer than `MIN_PACE_DAYS` of history. */
  unusedCount: number | undefined;
}

/**
 * Returns counts used per day. The window ends yesterday: including today would lower the pace
 * every morning until that day's class is logged.
 */
export function computeDailyPace(
  { pass, sessions, balanceChecks }: PassLedger,
  today: CalendarDate,
): number | undefined {
  const openingDate = balanceChecks.find((check) => check.isOpening)?.checkedOn ?? pass.startDate;
  const windowStart = getLatest(shiftDays(today, -PACE_WINDOW_DAYS), pass.startDate, openingDate);
  const dayCount = countUsableDays(pass, windowStart, shiftDays(today, -1));
  if (dayCount < MIN_PACE_DAYS) return undefined;

  const windowSessions = sessions.filter(
    ({ date }) => date >= windowStart && date < today && !isHeldDate(pass, date),
  );
  return sumBy(windowSessions, (session) => session.appliedCount) / dayCount;
}

/** Returns `undefined` for a pass that has expired or has no count left. */
export function computeForecast(
  ledger: PassLedger,
  { remainingCount }: Balance,
  now: LocalDateTime,
): Forecast | undefined {
  const { pass, sessions } = ledger;
  const today = getDatePart(now);
  const expiryDate = getEffectiveExpiry(pass);
  if (today > expiryDate || remainingCount === 0) return undefined;

  const usableDayCount = countUsableDays(pass, getLatest(today, pass.startDate), expiryDate);
  const bookingCount = sessions.filter(
    (session) => isBookedAhead(session, now) && session.date <= expiryDate,
  ).length;
  const dailyPace = computeDailyPace(ledger, today);

  return {
    usableDayCount,
    requiredWeeklyVisits:
      remainingCount <= usableDayCount
        ? Math.ceil((remainingCount * DAYS_PER_WEEK) / usableDayCount)
        : undefined,
    unusedCount:
      dailyPace === undefined
        ? undefined
        : clamp(
            Math.round(remainingCount - Math.max(bookingCount, dailyPace * usableDayCount)),
            0,
            remainingCount,
          ),
  };
}

/** Returns the share of the price that `count` represents, if the pass has a price and a total. */
export function getCountValue({ price, totalCount }: Pass, count: number): Price | undefined {
  if (!price || !totalCount) return undefined;
  return { currency: price.currency, amount: (price.amount * count) / totalCount };
}
