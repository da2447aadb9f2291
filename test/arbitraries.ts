/** fast-check generators. Dates cluster around `TODAY` so that records often share a day or time. */
import * as fc from "fast-check";

import { isSettledState } from "@/ledger/sessions/sessionStatus";
import { adjustmentReasonSchema } from "@/types/adjustment";
import { weekdaySchema } from "@/types/primitives";
import { appliedCountSchema, sessionStateSchema } from "@/types/session";
import { combineDateTime, shiftDays } from "@/utils/calendar";

import {
  buildAdjustment,
  buildCheck,
  buildHold,
  buildLedger,
  buildSession,
  NOW,
  TODAY,
} from "./builders";

export function createDateArbitrary(minDayOffset: number, maxDayOffset: number) {
  return fc
    .integer({ min: minDayOffset, max: maxDayOffset })
    .map((offset) => shiftDays(TODAY, offset));
}

function createCountArbitrary(min: number, max: number) {
  return fc.integer({ min: min * 2, max: max * 2 }).map((halfCount) => halfCount / 2);
}

export const timeArbitrary = fc.constantFrom("00:00", "02:30", "08:00", "12:00", "19:00", "23:59");

const pastDateTimeArbitrary = fc
  .tuple(createDateArbitrary(-30, 0), timeArbitrary)
  .map(([date, time]) => combineDateTime(date, time))
  .filter((dateTime) => dateTime <= NOW);

export const sessionArbitrary = fc
  .record({
    date: createDateArbitrary(-30, 30),
    startTime: timeArbitrary,
    state: fc.constantFrom(...sessionStateSchema.options),
    result: fc.record({
      settledAt: pastDateTimeArbitrary,
      appliedCount: fc.constantFrom(...appliedCountSchema.options),
      outcome: fc.constantFrom("confirmed" as const, "needsCheck" as const),
    }),
  })
  .map(({ result, ...fields }) =>
    buildSession(isSettledState(fields.state) ? { ...fields, ...result } : fields),
  );

const checkArbitrary = fc
  .record({
    confirmedBalance: createCountArbitrary(0, 30),
    checkedAt: pastDateTimeArbitrary,
    agreed: fc.boolean(),
  })
  .map(buildCheck);

const adjustmentArbitrary = fc
  .record({
    countDelta: createCountArbitrary(-3, 3).filter((count) => count !== 0),
    reason: fc.constantFrom(...adjustmentReasonSchema.options),
    effectiveAt: pastDateTimeArbitrary,
  })
  .map(buildAdjustment);

export const holdArbitrary = fc
  .tuple(createDateArbitrary(-30, 30), fc.nat(14), fc.boolean())
  .map(([startDate, dayOffset, extendsExpiry]) =>
    buildHold(startDate, shiftDays(startDate, dayOffset), extendsExpiry),
  );

const passFieldsArbitrary = fc
  .record({
    totalCount: createCountArbitrary(0, 30),
    startDate: createDateArbitrary(-45, 10),
    termDayCount: fc.nat(120),
    holds: fc.array(holdArbitrary, { maxLength: 3 }),
  })
  .map(({ termDayCount, ...fields }) => ({
    ...fields,
    expiryDate: shiftDays(fields.startDate, termDayCount),
  }));

/** A count pass with sessions, checks, adjustments and holds. It may be expired or not started. */
export const ledgerArbitrary = fc
  .record({
    pass: passFieldsArbitrary,
    sessions: fc.array(sessionArbitrary, { maxLength: 15 }),
    balanceChecks: fc.array(checkArbitrary, { maxLength: 3 }),
    adjustments: fc.array(adjustmentArbitrary, { maxLength: 3 }),
  })
  .map(buildLedger);

export const planInputArbitrary = fc.record({
  fromDate: createDateArbitrary(-5, 20),
  slots: fc
    .tuple(fc.subarray([...weekdaySchema.options]), timeArbitrary)
    .map(([weekdays, time]) => weekdays.map((weekday) => ({ weekday, time }))),
});
