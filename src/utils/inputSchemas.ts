/** Schemas that turn typed text into values. Their messages are shown beside the field. */
import * as v from "valibot";

import {
  type CalendarDate,
  calendarDateSchema,
  clockTimeSchema,
  countSchema,
  type LocalDateTime,
  MAX_COUNT,
} from "@/types/primitives";

import { combineDateTime } from "./calendar";
import { parseAmount, parseDecimal } from "./parseNumber";

export const MIN_INPUT_DATE = "2000-01-01";
export const MAX_INPUT_DATE = "2099-12-31";
export const MAX_NOTE_LENGTH = 2000;
const MAX_AMOUNT = 1e12;

type InputSchema<Output> = v.GenericSchema<string, Output>;

/** Creates a schema that reports `message` when `parseText` returns `undefined`. */
export function createInputSchema<Output>(
  parseText: (text: string) => Output | undefined,
  message: string,
): InputSchema<Output> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const value = parseText(dataset.value);
      if (value !== undefined) return value;
      addIssue({ message });
      return NEVER;
    }),
  );
}

const blankInputSchema = v.pipe(
  v.string(),
  v.transform(() => undefined),
);

/** Outputs `undefined` for blank text, and applies `schema` to any other text. */
export function allowBlank<Output>(schema: InputSchema<Output>): InputSchema<Output | undefined> {
  return v.lazy((text) => (String(text).trim() === "" ? blankInputSchema : schema));
}

export function parseCount(text: string): number | undefined {
  const count = parseDecimal(text);
  return v.is(countSchema, count) ? count : undefined;
}

export const countInputSchema = createInputSchema(
  parseCount,
  `Enter a number from 0 to ${MAX_COUNT}, in steps of 0.5.`,
);

export function isInputDate(text: string): boolean {
  return v.is(calendarDateSchema, text) && text >= MIN_INPUT_DATE && text <= MAX_INPUT_DATE;
}

export const dateInputSchema = v.pipe(
  v.string(),
  v.check(isInputDate, "Enter a date between 2000 and 2099."),
);

export function isInputTime(text: string): boolean {
  return v.is(clockTimeSchema, text);
}

export const timeInputSchema = v.pipe(v.string(), v.check(isInputTime, "Enter a time."));

/** The two inputs of a date and time, or `null` while the default applies. */
export type DateTimeOverride = { date: string; time: string } | null;

/** Returns `undefined` for `null` and for an incomplete value. */
export function parseOverride(override: DateTimeOverride): LocalDateTime | undefined {
  if (!override || !isInputDate(override.date) || !isInputTime(override.time)) return undefined;
  return combineDateTime(override.date, override.time);
}

export const overrideInputSchema = v.pipe(
  v.nullable(v.object({ date: v.string(), time: v.string() })),
  v.check(
    (override) => override === null || parseOverride(override) !== undefined,
    "Enter a date and a time.",
  ),
  v.transform(parseOverride),
);

export const FUTURE_MESSAGE = "This can't be in the future.";

export function createPastOverrideSchema(
  now: LocalDateTime,
): v.GenericSchema<DateTimeOverride, LocalDateTime | undefined> {
  return v.pipe(
    overrideInputSchema,
    v.check((dateTime) => dateTime === undefined || dateTime <= now, FUTURE_MESSAGE),
  );
}

export function createPastDateSchema(today: CalendarDate): InputSchema<CalendarDate> {
  return v.pipe(dateInputSchema, v.maxValue(today, FUTURE_MESSAGE));
}

export function createIntegerInputSchema(min: number, max: number): InputSchema<number> {
  return createInputSchema((text) => {
    const value = parseDecimal(text) ?? NaN;
    return Number.isInteger(value) && value >= min && value <= max ? value : undefined;
  }, `Enter a whole number from ${min} to ${max}.`);
}

export function createAmountInputSchema(decimalSeparator: string): InputSchema<number> {
  return createInputSchema((text) => {
    const amount = parseAmount(text, decimalSeparator);
    return amount !== undefined && amount < MAX_AMOUNT ? amount : undefined;
  }, `Enter an amount such as 1250 or 1250${decimalSeparator}50, with at most two decimals.`);
}

/** Trims the text and outputs `undefined` if it is blank. `maxLength` counts code points. */
export function createOptionalTextSchema(maxLength: number): InputSchema<string | undefined> {
  return allowBlank(
    v.pipe(
      v.string(),
      v.trim(),
      v.normalize(),
      v.check((text) => [...text].length <= maxLength, `Use ${maxLength} characters or fewer.`),
    ),
  );
}

/** Creates the argument of `addIssue` for a message beside the form field `fieldName`. */
export function createFieldIssue(
  fieldName: string,
  message: string,
): { message: string; path: [v.UnknownPathItem] } {
  return {
    message,
    path: [
      { type: "unknown", origin: "value", key: fieldName, input: undefined, value: undefined },
    ],
  };
}
