import { ledgerArbitrary } from "@test/arbitraries";
import { buildLedger, buildSession, TODAY } from "@test/builders";
import { buildVisits } from "@test/reportBuilders";
import * as fc from "fast-check";
import sumBy from "lodash/sumBy";

import type { Weekday } from "@/types/primitives";
import type { Session } from "@/types/session";

import { computeAttendance, type IntervalUnit } from "./attendance";

function computeSessionAttendance(
  sessions: Session[],
  unit: IntervalUnit = "week",
  firstWeekday: Weekday = 0,
) {
  return computeAttendance([buildLedger({ sessions })], unit, TODAY, firstWeekday);
}

test.each<[IntervalUnit, string]>([
  ["week", "2026-10-18"],
  ["month", "2026-02-01"],
  ["year", "2023-01-01"],
])("the range by %s starts on %s", (unit, expected) => {
  expect(computeSessionAttendance([], unit).startDate).toBe(expected);
});

test("a visit before the range is left out", () => {
  expect(computeSessionAttendance(buildVisits("2026-10-17", "2026-10-18")).visitCount).toBe(1);
});

test.each<[Weekday, string]>([
  [0, "2027-01-03"],
  [1, "2026-12-28"],
])("with firstWeekday %d, a Sunday visit is in the week of %s", (firstWeekday, expected) => {
  const { intervals } = computeSessionAttendance(buildVisits("2027-01-03"), "week", firstWeekday);

  expect(intervals.find(({ visitCount }) => visitCount === 1)?.startDate).toBe(expected);
});

test("no-shows and charged cancellations lower the attendance", () => {
  const sessions = [
    ...buildVisits("2027-01-02", "2027-01-03"),
    buildSession({ date: "2027-01-04", state: "noShow" }),
    buildSession({ date: "2027-01-05", state: "cancelled" }),
  ];

  expect(computeSessionAttendance(sessions).attendedPercent).toBe(50);
});

test("free cancellations and unlogged sessions give no attendance figure", () => {
  const sessions = [
    buildSession({ date: "2027-01-04", state: "cancelled", appliedCount: 0 }),
    buildSession({ date: "2027-01-05" }),
  ];

  expect(computeSessionAttendance(sessions).attendedPercent).toBeUndefined();
});

test("one miss among many visits does not round to 100%", () => {
  const sessions = [
    ...buildVisits(...Array(300).fill("2027-01-02")),
    buildSession({ date: "2027-01-04", state: "noShow" }),
  ];

  expect(computeSessionAttendance(sessions).attendedPercent).toBe(99);
});

test("on a period pass, a cancellation is late from its deadline on", () => {
  const cancelDeadline = "2027-01-04T19:00:00.000";
  const sessions = ["2027-01-04T18:59:00.000", cancelDeadline].map((settledAt) =>
    buildSession({ state: "cancelled", appliedCount: 0, cancelDeadline, settledAt }),
  );
  const ledger = buildLedger({ pass: { kind: "period" }, sessions });

  expect(computeAttendance([ledger], "week", TODAY, 0).lateCancellationCount).toBe(1);
});

test("for any recent ledger, the intervals hold every visit once", () => {
  const unitArbitrary = fc.constantFrom<IntervalUnit>("week", "month", "year");
  fc.assert(
    fc.property(ledgerArbitrary, unitArbitrary, (ledger, unit) => {
      const { intervals } = computeAttendance([ledger], unit, TODAY, 0);
      const visits = ledger.sessions.filter(({ state }) => state === "attended");
      expect(sumBy(intervals, "visitCount")).toBe(visits.length);
    }),
  );
});
