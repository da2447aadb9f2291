import { isExists } from "date-fns/isExists";
import * as v from "valibot";

export const MAX_COUNT = 999;
export const COUNT_STEP = 0.5;
export const MAX_NAME_LENGTH = 40;

/** `yyyy-MM-dd`. Lexicographic order is chronological order. */
export type CalendarDate = string;
/** `HH:mm`, 24-hour. */
export type ClockTime = string;
/** `yyyy-MM-ddTHH:mm:ss.SSS` wall-clock time with no zone. Lexicographic order is chronological. */
export type LocalDateTime = string;
/** ISO 8601 instant in UTC, for bookkeeping fields. No figure depends on one. */
export type UtcTimestamp = string;

const DATE_SOURCE = /\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])/.source;
const TIME_SOURCE = /([01]\d|2[0-3]):[0-5]\d/.source;
const SECONDS_SOURCE = /(:[0-5]\d(\.\d{1,3})?)?/.source;
const DATE_PATTERN = new RegExp(`^${DATE_SOURCE}$`);
const TIME_PATTERN = new RegExp(`^${TIME_SOURCE}$`);
const DATE_TIME_PATTERN = new RegExp(`^${DATE_SOURCE}T${TIME_SOURCE}${SECONDS_SOURCE}$`);
const DATE_TIME_PADDING = "0000-00-00T00:00:00.000";

/** Expects a `text` that matches `DATE_SOURCE`. Every month has 28 days, which saves most `Date`s. */
function startsWithExistingDate(text: string): boolean {
  const day = Number(text.slice(8, 10));
  return day <= 28 || isExists(Number(text.slice(0, 4)), Number(text.slice(5, 7)) - 1, day);
}

export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,128}$/));

export const calendarDateSchema = v.pipe(
  v.string(),
  v.regex(DATE_PATTERN),
  v.check(startsWithExistingDate),
);

export const clockTimeSchema = v.pipe(v.string(), v.regex(TIME_PATTERN));

/** Accepts omitted seconds and milliseconds, and outputs the full-length form. */
export const localDateTimeSchema = v.pipe(
  v.string(),
  v.regex(DATE_TIME_PATTERN),
  v.check(startsWithExistingDate),
  v.transform((text) => text + DATE_TIME_PADDING.slice(text.length)),
);

export const utcTimestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const signedCountSchema = v.pipe(v.number(), v.multipleOf(COUNT_STEP));

export const countSchema = v.pipe(signedCountSchema, v.minValue(0), v.maxValue(MAX_COUNT));

/** 0 is Sunday. */
export const weekdaySchema = v.picklist([0, 1, 2, 3, 4, 5, 6]);
export type Weekday = v.InferOutput<typeof weekdaySchema>;

/** The length limit counts code points, so an emoji is one character. */
export const nameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty("Enter a name."),
  v.check(
    (name) => [...name].length <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  ),
);
