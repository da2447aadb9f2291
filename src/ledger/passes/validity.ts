import type { Pass } from "@/types/pass";
import type { CalendarDate } from "@/types/primitives";
import { getDayDifference, getDayOfMonth, shiftDays, shiftMonths } from "@/utils/calendar";

import { getEffectiveExpiry } from "./holds";

export interface Validity {
  status: "notStarted" | "running" | "expired";
  /** The expiry with holds applied. The pass is valid through the whole of this date. */
  expiryDate: CalendarDate;
  /** 0 on the expiry date, negative after it. */
  daysLeft: number;
}

export function getValidity(pass: Pass, today: CalendarDate): Validity {
  const expiryDate = getEffectiveExpiry(pass);
  const daysLeft = getDayDifference(today, expiryDate);
  if (daysLeft < 0) return { status: "expired", expiryDate, daysLeft };
  return { status: today < pass.startDate ? "notStarted" : "running", expiryDate, daysLeft };
}

export function isWithinValidity(pass: Pass, date: CalendarDate): boolean {
  return date >= pass.startDate && date <= getEffectiveExpiry(pass);
}

/**
 * Returns the last day of a term: the day before the same day of the month, or the month's last
 * day when it has no such day (one month from January 31 ends on February 28).
 */
export function getTermEnd(startDate: CalendarDate, monthCount: number): CalendarDate {
  const anniversary = shiftMonths(startDate, monthCount);
  const isClamped = getDayOfMonth(anniversary) !== getDayOfMonth(startDate);
  return isClamped ? anniversary : shiftDays(anniversary, -1);
}
