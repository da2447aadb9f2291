import memoize from "lodash/memoize";
import once from "lodash/once";

import type { Price } from "@/types/pass";
import type { CalendarDate, ClockTime, LocalDateTime, Weekday } from "@/types/primitives";
import type { LocaleInfo } from "@/types/services/core";

import {
  combineDateTime,
  DAYS_PER_WEEK,
  getDatePart,
  getDayDifference,
  getTimePart,
  shiftDays,
  toUtcDate,
} from "./calendar";

/** Turns values into display text for one locale. Examples are for `en-US`. */
export interface Formatter {
  locale: LocaleInfo;
  /** `8.5` */
  formatCount(count: number): string;
  /** `+2`, `-1` or `0` */
  formatSignedCount(count: number): string;
  /** `1 session`, `2 sessions`. `plural` defaults to `singular` plus "s". */
  formatQuantity(count: number, singular: string, plural?: string): string;
  /** `$84`, `$84.50` */
  formatPrice(price: Price): string;
  /** `Feb 7`. Includes the year unless `referenceDate` implies it. */
  formatDate(date: CalendarDate, referenceDate?: CalendarDate): string;
  /** `Feb 7` */
  formatMonthDay(date: CalendarDate): string;
  /** `Sun, Feb 7` */
  formatWeekdayDate(date: CalendarDate): string;
  /** `Sunday, February 7` */
  formatLongDate(date: CalendarDate): string;
  /** `Feb` */
  formatMonth(date: CalendarDate): string;
  /** `February 2027` */
  formatMonthYear(date: CalendarDate): string;
  /** `Sunday`, `Sun` or `S` */
  formatWeekday(weekday: Weekday, width: "long" | "short" | "narrow"): string;
  /** `7:00 PM` */
  formatTime(time: ClockTime): string;
  /** `today 7:00 PM`, `Sun 7:00 PM` within the next six days, else `Feb 7, 7:00 PM` */
  formatRelativeDateTime(dateTime: LocalDateTime, today: CalendarDate): string;
  /** `50 min`, `1 h 30 min`, `2 days` */
  formatDuration(durationMin: number): string;
}

const REFERENCE_SUNDAY = "2023-01-01";
const IMPLIED_YEAR_RANGE_DAYS = 90;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1440;

export function createFormatter(locale: LocaleInfo): Formatter {
  // Intl constructors are slow, so each is created on first use and its results are cached.
  function createDateFormat(options: Intl.DateTimeFormatOptions): (value: string) => string {
    const getFormat = once(
      () =>
        new Intl.DateTimeFormat(locale.languageTag, {
          ...options,
          calendar: "gregory",
          timeZone: "UTC",
        }),
    );
    return memoize((value: string) => getFormat().format(toUtcDate(value)));
  }

  const getCountFormat = once(
    () => new Intl.NumberFormat(locale.languageTag, { maximumFractionDigits: 1 }),
  );
  const getWholePriceFormat = memoize(
    (currency: string) =>
      new Intl.NumberFormat(locale.languageTag, {
        style: "currency",
        currency,
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      }),
  );
  const getFractionalPriceFormat = memoize(
    (currency: string) =>
      new Intl.NumberFormat(locale.languageTag, { style: "currency", currency }),
  );

  // Adding 0 turns -0 into 0.
  const formatCount = memoize((count: number) => getCountFormat().format(count + 0));
  const formatMonthDay = createDateFormat({ month: "short", day: "numeric" });
  const formatFullDate = createDateFormat({ year: "numeric", month: "short", day: "numeric" });
  const formatClock = createDateFormat({
    hour: "numeric",
    minute: "2-digit",
    hourCycle: getHourCycle(locale),
  });
  const weekdayFormats = {
    long: createDateFormat({ weekday: "long" }),
    short: createDateFormat({ weekday: "short" }),
    narrow: createDateFormat({ weekday: "narrow" }),
  };

  function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatCount(count)} ${count === 1 ? singular : plural}`;
  }

  function formatTime(time: ClockTime): string {
    return formatClock(combineDateTime(REFERENCE_SUNDAY, time));
  }

  return {
    locale,
    formatCount,
    formatQuantity,
    formatMonthDay,
    formatTime,
    formatWeekdayDate: createDateFormat({ weekday: "short", month: "short", day: "numeric" }),
    formatLongDate: createDateFormat({ weekday: "long", month: "long", day: "numeric" }),
    formatMonth: createDateFormat({ month: "short" }),
    formatMonthYear: createDateFormat({ year: "numeric", month: "long" }),
    formatSignedCount: (count) => (count > 0 ? "+" : "") + formatCount(count),
    formatWeekday: (weekday, width) => weekdayFormats[width](shiftDays(REFERENCE_SUNDAY, weekday)),
    formatPrice({ amount, currency }) {
      const getFormat = Number.isInteger(amount) ? getWholePriceFormat : getFractionalPriceFormat;
      return getFormat(currency).format(amount);
    },
    formatDate(date, referenceDate) {
      const format =
        referenceDate && isYearImplied(date, referenceDate) ? formatMonthDay : formatFullDate;
      // An abbreviation such as "7. Jan." would double the period that ends a sentence.
      return format(date).replace(/\.$/, "");
    },
    formatRelativeDateTime(dateTime, today) {
      const date = getDatePart(dateTime);
      const time = formatTime(getTimePart(dateTime));
      const dayOffset = getDayDifference(today, date);
      if (dayOffset === 0) return `today ${time}`;
      if (dayOffset > 0 && dayOffset < DAYS_PER_WEEK)
        return `${weekdayFormats.short(date)} ${time}`;
      return `${formatMonthDay(date)}, ${time}`;
    },
    formatDuration(durationMin) {
      if (durationMin < MINUTES_PER_HOUR) return `${durationMin} min`;
      if (durationMin === MINUTES_PER_DAY || durationMin >= 2 * MINUTES_PER_DAY) {
        return formatQuantity(Math.floor(durationMin / MINUTES_PER_DAY), "day");
      }
      const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
      const minutes = durationMin % MINUTES_PER_HOUR;
      return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
    },
  };
}

/** True if `date` is in the year of `referenceDate`, or close enough to be unambiguous. */
export function isYearImplied(date: CalendarDate, referenceDate: CalendarDate): boolean {
  return (
    date.slice(0, 4) === referenceDate.slice(0, 4) ||
    Math.abs(getDayDifference(referenceDate, date)) <= IMPLIED_YEAR_RANGE_DAYS
  );
}

function getHourCycle({ uses24HourClock }: LocaleInfo): "h23" | "h12" | undefined {
  if (uses24HourClock === undefined) return undefined;
  return uses24HourClock ? "h23" : "h12";
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
