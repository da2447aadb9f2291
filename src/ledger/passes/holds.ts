import sortBy from "lodash/sortBy";

import type { PassLedger } from "@/types/appData";
import type { Hold, Pass } from "@/types/pass";
import type { CalendarDate } from "@/types/primitives";
import { countDays, getEarliest, getLatest, shiftDays } from "@/utils/calendar";
import { removeById, upsertById } from "@/utils/records";

type DateRange = Pick<Hold, "startDate" | "endDate">;

/** Returns disjoint ranges in ascending order, so that an overlapping day counts once. */
function mergeRanges(ranges: readonly DateRange[]): DateRange[] {
  const merged: DateRange[] = [];
  for (const { startDate, endDate } of sortBy(ranges, (range) => range.startDate)) {
    const last = merged.at(-1);
    if (last && startDate <= last.endDate) last.endDate = getLatest(last.endDate, endDate);
    else merged.push({ startDate, endDate });
  }
  return merged;
}

/** Moves `expiryDate` by every day of each extending hold that starts while the pass is valid. */
export function getEffectiveExpiry(pass: Pass): CalendarDate {
  let expiryDate = pass.expiryDate;
  for (const range of mergeRanges(pass.holds?.filter((hold) => hold.extendsExpiry) ?? [])) {
    if (range.startDate > expiryDate) break;
    expiryDate = shiftDays(
      expiryDate,
      countDays(getLatest(range.startDate, pass.startDate), range.endDate),
    );
  }
  return expiryDate;
}

export function isHeldDate(pass: Pass, date: CalendarDate): boolean {
  return pass.holds?.some((hold) => hold.startDate <= date && date <= hold.endDate) ?? false;
}

/** Counts the days from `start` through `end` that no hold covers. */
export function countUsableDays(pass: Pass, start: CalendarDate, end: CalendarDate): number {
  let dayCount = countDays(start, end);
  for (const range of mergeRanges(pass.holds ?? [])) {
    dayCount -= countDays(getLatest(start, range.startDate), getEarliest(end, range.endDate));
  }
  return dayCount;
}

export function saveHold(ledger: PassLedger, hold: Hold): PassLedger {
  const holds = [...upsertById(ledger.pass.holds ?? [], [hold])];
  return { ...ledger, pass: { ...ledger.pass, holds } };
}

export function deleteHold(ledger: PassLedger, holdId: string): PassLedger {
  const holds = [...removeById(ledger.pass.holds ?? [], [holdId])];
  return { ...ledger, pass: { ...ledger.pass, holds } };
}
