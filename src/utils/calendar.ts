/**
 * Arithmetic on zone-less dates and times. Every value is evaluated as UTC, so neither the device's
 * zone nor a daylight-saving change can affect a result. That rules out `addDays` and `addMonths`
 * of date-fns, which use the device's zone.
 */
import { addMilliseconds } from "date-fns/addMilliseconds";
import { addMinutes } from "date-fns/addMinutes";
import { millisecondsInDay } from "date-fns/constants";
import { differenceInMinutes } from "date-fns/differenceInMinutes";

import type { CalendarDate, ClockTime, LocalDateTime, Weekday } from "@/types/primitives";

export const DAYS_PER_WEEK = 7;
const DATE_LENGTH = "yyyy-MM-dd".length;

/** Returns a `Date` whose UTC fields equal the fields of `value`. */
export function toUtcDate(value: CalendarDate | LocalDateTime): Date {
  return new Date(value.length === DATE_LENGTH ? value : `${value}Z`);
}

/** The inverse of `toUtcDate`. */
export function fromUtcDate(date: Date): LocalDateTime {
  return date.toISOString().slice(0, -1);
}

export function getDatePart(dateTime: LocalDateTime): CalendarDate {
  return dateTime.slice(0, DATE_LENGTH);
}

export function getTimePart(dateTime: LocalDateTime): ClockTime {
  return dateTime.slice(11, 16);
}

export function combineDateTime(date: CalendarDate, time: ClockTime): LocalDateTime {
  return `${date}T${time}:00.000`;
}

export function truncateToMinute(dateTime: LocalDateTime): LocalDateTime {
  return combineDateTime(getDatePart(dateTime), getTimePart(dateTime));
}

export function getEndOfDay(date: CalendarDate): LocalDateTime {
  return `${date}T23:59:59.999`;
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

export function getWeekday(date: CalendarDate): Weekday {
  return toUtcDate(date).getUTCDay() as Weekday;
}

export function shiftDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getDatePart(fromUtcDate(addMilliseconds(toUtcDate(date), dayCount * millisecondsInDay)));
}

/** Clamps to the last day of a shorter month. */
export function shiftMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const shifted = toUtcDate(date);
  // Day 0 of the next month is the last day of the target month.
  shifted.setUTCMonth(shifted.getUTCMonth() + monthCount + 1, 0);
  shifted.setUTCDate(Math.min(getDayOfMonth(date), shifted.getUTCDate()));
  return getDatePart(fromUtcDate(shifted));
}

export function shiftMinutes(dateTime: LocalDateTime, minuteCount: number): LocalDateTime {
  return fromUtcDate(addMinutes(toUtcDate(dateTime), minuteCount));
}

export function shiftMilliseconds(dateTime: LocalDateTime, durationMs: number): LocalDateTime {
  return fromUtcDate(addMilliseconds(toUtcDate(dateTime), durationMs));
}

/** Returns `end` minus `start` in days. */
export function getDayDifference(start: CalendarDate, end: CalendarDate): number {
  return (toUtcDate(end).getTime() - toUtcDate(start).getTime()) / millisecondsInDay;
}

/** Returns `end` minus `start` in whole minutes. */
export function getMinuteDifference(start: LocalDateTime, end: LocalDateTime): number {
  return differenceInMinutes(toUtcDate(end), toUtcDate(start));
}

/** Counts the days from `start` through `end`. Returns 0 if `end` is before `start`. */
export function countDays(start: CalendarDate, end: CalendarDate): number {
  return Math.max(0, getDayDifference(start, end) + 1);
}

/** Lists the dates from `start` through `end`. Empty if `end` is before `start`. */
export function listDates(start: CalendarDate, end: CalendarDate): CalendarDate[] {
  return Array.from({ length: countDays(start, end) }, (_, index) => shiftDays(start, index));
}

export function getStartOfMonth(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 8)}01`;
}

export function getStartOfWeek(date: CalendarDate, firstWeekday: Weekday): CalendarDate {
  return shiftDays(date, -listWeekdays(firstWeekday).indexOf(getWeekday(date)));
}

/** Lists the seven weekdays in display order. */
export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => ((firstWeekday + index) % DAYS_PER_WEEK) as Weekday,
  );
}

export function getEarliest(first: string, ...rest: string[]): string {
  return rest.reduce((earliest, value) => (value < earliest ? value : earliest), first);
}

export function getLatest(first: string, ...rest: string[]): string {
  return rest.reduce((latest, value) => (value > latest ? value : latest), first);
}
