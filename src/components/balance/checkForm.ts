import * as v from "valibot";

import { countBookingsAt } from "@/ledger/balance/checkPreview";
import {
  type CheckInput,
  getConfirmedBalance,
  getDefaultCheckTime,
  getQuotedBalance,
} from "@/ledger/balance/checkUpdates";
import { summarizePass } from "@/ledger/summary";
import type { PassLedger } from "@/types/appData";
import type { BalanceCheck } from "@/types/balanceCheck";
import { type LocalDateTime, MAX_COUNT } from "@/types/primitives";
import { combineDateTime, getDatePart, getTimePart } from "@/utils/calendar";
import {
  allowBlank,
  countInputSchema,
  createIntegerInputSchema,
  createPastDateSchema,
  FUTURE_MESSAGE,
  timeInputSchema,
} from "@/utils/inputSchemas";
import { toInputText } from "@/utils/parseNumber";

export interface CheckFormValues {
  quotedBalance: string;
  date: string;
  /** `null` until the user picks a time. */
  time: string | null;
  isNetOfBookings: boolean;
  /** Blank means the result of `countAddBack`. */
  addedBackCount: string;
}

export interface CheckFormContext {
  ledger: PassLedger;
  /** The check being edited, if any. */
  check?: BalanceCheck;
  now: LocalDateTime;
}

type CheckTime = Pick<CheckFormValues, "date" | "time">;

/** Returns the time that the fields denote, or `undefined` for "now". */
export function resolveCheckedAt(
  { date, time }: CheckTime,
  { check, now }: CheckFormContext,
): LocalDateTime | undefined {
  const defaultTime = check?.checkedOn === date ? check.checkedAt : getDefaultCheckTime(date, now);
  return time === null || time === getTimePart(defaultTime ?? now)
    ? defaultTime
    : combineDateTime(date, time);
}

/** Returns how many bookings the "already taken off" switch would add back. */
export function countAddBack(values: CheckTime, context: CheckFormContext): number {
  return (
    context.check?.addedBackCount ??
    countBookingsAt(context.ledger, resolveCheckedAt(values, context), context.now)
  );
}

export function createCheckFormSchema(
  context: CheckFormContext,
): v.GenericSchema<CheckFormValues, CheckInput> {
  const { now, check } = context;
  return v.pipe(
    v.object({
      quotedBalance: countInputSchema,
      date: createPastDateSchema(getDatePart(now)),
      time: v.nullable(timeInputSchema),
      isNetOfBookings: v.boolean(),
      addedBackCount: allowBlank(createIntegerInputSchema(0, MAX_COUNT)),
    }),
    v.forward(
      v.check((values) => {
        const checkedAt = resolveCheckedAt(values, context);
        return checkedAt === undefined || checkedAt <= now || checkedAt === check?.checkedAt;
      }, FUTURE_MESSAGE),
      ["time"],
    ),
    v.transform((values): CheckInput => {
      const bookingCount = countAddBack(values, context);
      const addedBackCount = values.isNetOfBookings ? (values.addedBackCount ?? bookingCount) : 0;
      return {
        quotedBalance: values.quotedBalance,
        checkedAt: resolveCheckedAt(values, context),
        addedBackCount: bookingCount > 0 ? addedBackCount : undefined,
      };
    }),
    v.forward(
      v.check(
        (input) => getConfirmedBalance(input) <= MAX_COUNT,
        `With the bookings added back, this is over ${MAX_COUNT}.`,
      ),
      ["quotedBalance"],
    ),
  );
}

/** A new check starts from the figure that the center should quote. */
export function getCheckFormDefaults(
  { ledger, check, now }: CheckFormContext,
  decimalSeparator: string,
): CheckFormValues {
  const isNetOfBookings = check
    ? check.addedBackCount !== undefined
    : ledger.pass.quotesNetOfBookings === true;
  const ledgerCount = summarizePass(ledger, now).balance?.ledgerCount ?? 0;
  const expectedQuote = Math.max(
    0,
    ledgerCount - (isNetOfBookings ? countBookingsAt(ledger, undefined, now) : 0),
  );
  return {
    quotedBalance: toInputText(check ? getQuotedBalance(check) : expectedQuote, decimalSeparator),
    date: check?.checkedOn ?? getDatePart(now),
    time: null,
    isNetOfBookings,
    addedBackCount: "",
  };
}
