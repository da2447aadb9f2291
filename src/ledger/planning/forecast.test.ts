import { ledgerArbitrary } from "@test/arbitraries";
import { buildCheck, buildHold, buildLedger, buildSession, NOW, TODAY } from "@test/builders";
import * as fc from "fast-check";
import range from "lodash/range";

import { summarizePass } from "@/ledger/summary";
import { shiftDays } from "@/utils/calendar";

function buildSessions(dayOffsets, state = "attended") {
  return dayOffsets.map((offset) => buildSession({ date: shiftDays(TODAY, offset), state }));
}

/** 11 left, 7 used in the last 28 days, 32 usable days: the pace uses 8. */
function getForecast({ pass = {}, sessions = [], balanceChecks = [] } = {}) {
  const ledger = buildLedger({
    pass: { totalCount: 20, startDate: "2026-11-08", ...pass },
    sessions: [...buildSessions([-45, -38, -24, -21, -17, -14, -10, -3, -1]), ...sessions],
    balanceChecks,
  });
  return summarizePass(ledger, NOW).forecast;
}

test("the pace of the last 28 days predicts the unused count", () => {
  expect(getForecast()).toMatchObject({ unusedCount: 3, requiredWeeklyVisits: 3 });
});

test("bookings replace the pace when they are more", () => {
  expect(getForecast({ sessions: buildSessions(range(1, 11), "confirmed") }).unusedCount).toBe(1);
});

test("bookings after expiry do not count", () => {
  expect(getForecast({ sessions: buildSessions(range(40, 50), "confirmed") }).unusedCount).toBe(3);
});

test("an unlogged session is not counted as unused", () => {
  expect(getForecast({ sessions: buildSessions([-2], "confirmed") }).unusedCount).toBe(2);
});

test("past held days do not lower the pace", () => {
  expect(
    getForecast({ pass: { holds: [buildHold("2026-12-29", "2027-01-03", false)] } }).unusedCount,
  ).toBe(1);
});

test("future days away are not usable", () => {
  expect(
    getForecast({ pass: { holds: [buildHold("2027-01-10", "2027-01-25", false)] } }).unusedCount,
  ).toBe(7);
});

test.each([
  [13, false],
  [14, true],
])("with %d days since the start, the unused count is known: %s", (dayCount, expected) => {
  expect(
    getForecast({ pass: { startDate: shiftDays(TODAY, -dayCount) } }).unusedCount !== undefined,
  ).toBe(expected);
});

test("days before the opening balance are left out", () => {
  const opening = buildCheck({
    isOpening: true,
    confirmedBalance: 13,
    checkedAt: "2026-12-30T09:00:00.000",
  });
  expect(getForecast({ balanceChecks: [opening] })).toMatchObject({
    unusedCount: undefined,
    requiredWeeklyVisits: 3,
  });
});

test("there is no required pace when daily visits are too few", () => {
  expect(getForecast({ pass: { expiryDate: "2027-01-10" } }).requiredWeeklyVisits).toBeUndefined();
});

test("an expired pass has no forecast", () => {
  expect(getForecast({ pass: { expiryDate: "2027-01-06" } })).toBeUndefined();
});

test("the unused count is a whole number or all that remains, and never more", () => {
  fc.assert(
    fc.property(ledgerArbitrary, (ledger) => {
      const { forecast, balance } = summarizePass(ledger, NOW);
      expect([...range(balance.remainingCount), balance.remainingCount]).toContain(
        forecast?.unusedCount ?? 0,
      );
    }),
  );
});
