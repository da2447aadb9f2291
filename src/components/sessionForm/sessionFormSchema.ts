import type { UseFormReturn } from "react-hook-form";
import * as v from "valibot";

import {
  listOccurrences,
  MAX_REPEAT_COUNT,
  type RepeatEnd,
  type RepeatRule,
} from "@/ledger/sessions/repeat";
import { getSessionStart } from "@/ledger/sessions/sessionStatus";
import type { SessionInput } from "@/ledger/sessions/sessionUpdates";
import { type CalendarDate, weekdaySchema } from "@/types/primitives";
import { appliedCountSchema, MAX_DURATION_MIN, sessionStateSchema } from "@/types/session";
import {
  createFieldIssue,
  createIntegerInputSchema,
  createOptionalTextSchema,
  createPastOverrideSchema,
  dateInputSchema,
  MAX_NOTE_LENGTH,
  overrideInputSchema,
  timeInputSchema,
} from "@/utils/inputSchemas";

import {
  resolveWeekdays,
  type SessionFormContext,
  type SessionFormValues,
} from "./sessionFormValues";

export interface SessionFormOutput extends SessionInput {
  /** Defined for a weekly repeat. */
  repeatDates?: CalendarDate[];
}

/** What the sections of the session form receive. */
export interface SessionFieldsProps extends SessionFormContext {
  form: UseFormReturn<SessionFormValues, unknown, SessionFormOutput>;
}

export const slotSchema = v.object({ date: dateInputSchema, startTime: timeInputSchema });

export const timeSpanSchema = v.object({
  ...slotSchema.entries,
  durationMin: createIntegerInputSchema(1, MAX_DURATION_MIN),
});

const detailsSchema = v.pipe(
  v.object({
    ...timeSpanSchema.entries,
    customDeadline: overrideInputSchema,
    note: createOptionalTextSchema(MAX_NOTE_LENGTH),
    remindStart: v.boolean(),
    remindDeadline: v.boolean(),
    remindMorning: v.boolean(),
  }),
  v.forward(
    v.check(
      (details) => !details.customDeadline || details.customDeadline <= getSessionStart(details),
      "The deadline can't be after the start.",
    ),
    ["customDeadline"],
  ),
);

const repeatEndSchema = v.pipe(
  v.variant("repeatEnd", [
    v.object({ repeatEnd: v.literal("none") }),
    v.object({ repeatEnd: v.literal("balance") }),
    v.object({ repeatEnd: v.literal("date"), repeatUntil: dateInputSchema }),
    v.object({
      repeatEnd: v.literal("count"),
      repeatCount: createIntegerInputSchema(1, MAX_REPEAT_COUNT),
    }),
  ]),
  v.transform((values): { end?: RepeatEnd } => {
    if (values.repeatEnd === "date") return { end: { type: "date", date: values.repeatUntil } };
    if (values.repeatEnd === "count") return { end: { type: "count", count: values.repeatCount } };
    return values.repeatEnd === "balance" ? { end: { type: "balance" } } : {};
  }),
);

/** Outputs `undefined` when the session does not repeat. */
export const repeatRuleSchema = v.pipe(
  v.intersect([
    slotSchema,
    repeatEndSchema,
    v.object({ weekdays: v.nullable(v.array(weekdaySchema)), toggledDates: v.array(v.string()) }),
  ]),
  v.transform(
    ({ date, startTime, end, weekdays, toggledDates }): RepeatRule | undefined =>
      end && {
        firstDate: date,
        startTime,
        end,
        toggledDates,
        weekdays: resolveWeekdays({ weekdays, date }),
      },
  ),
);

export function getRepeatError(rule: RepeatRule, dateCount: number): string | undefined {
  if (rule.weekdays.length === 0) return "Pick at least one day";
  if (dateCount > MAX_REPEAT_COUNT)
    return `A repeat can add up to ${MAX_REPEAT_COUNT} sessions. Choose an earlier end.`;
  if (dateCount > 0) return undefined;
  return rule.end.type === "balance"
    ? "Nothing is left to book. Choose another end."
    : "No dates to add.";
}

export function createSessionFormSchema({
  ledger,
  now,
}: SessionFormContext): v.GenericSchema<SessionFormValues, SessionFormOutput> {
  const resultSchema = v.pipe(
    v.object({
      state: sessionStateSchema,
      appliedCount: v.nullable(appliedCountSchema),
      outcome: v.nullable(v.picklist(["confirmed", "needsCheck"])),
      cancelledAt: createPastOverrideSchema(now),
    }),
    v.transform(({ state, appliedCount, outcome, cancelledAt }) => ({
      result: {
        state,
        appliedCount: appliedCount ?? undefined,
        outcome: outcome ?? undefined,
        settledAt: cancelledAt,
      },
    })),
  );

  const repeatDatesSchema = v.pipe(
    repeatRuleSchema,
    v.rawTransform(
      ({ dataset: { value: rule }, addIssue }): Pick<SessionFormOutput, "repeatDates"> => {
        if (!rule) return {};
        const repeatDates = listOccurrences(ledger, rule, now).flatMap(({ date, isIncluded }) =>
          isIncluded ? [date] : [],
        );
        const error = getRepeatError(rule, repeatDates.length);
        if (error) addIssue(createFieldIssue("weekdays", error));
        return { repeatDates };
      },
    ),
  );

  return v.pipe(v.any(), v.intersect([detailsSchema, resultSchema, repeatDatesSchema]));
}
