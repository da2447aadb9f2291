import { buildHold, buildLedger, buildSession, NOW, TODAY } from "@test/builders";

import { computePlan } from "./planner";

function planWeekdays(ledgerFields, weekdays = [1, 3], time = "19:00") {
  return computePlan(
    buildLedger(ledgerFields),
    { slots: weekdays.map((weekday) => ({ weekday, time })), fromDate: TODAY },
    NOW,
  );
}

test.each([
  ["bookable 8", { pass: { totalCount: 8 } }, [8, 8, 0, "2027-02-03"]],
  [
    "bookable 8 with January 11 confirmed",
    { pass: { totalCount: 9 }, sessions: [buildSession({ date: "2027-01-11" })] },
    [7, 7, 1, undefined],
  ],
  ["bookable 3.5", { pass: { totalCount: 3.5 } }, [8, 3, 0.5, "2027-01-18"]],
  [
    "bookable 8 from January 20",
    { pass: { totalCount: 8, startDate: "2027-01-20" } },
    [5, 5, 3, undefined],
  ],
])("candidates, visits, left over and run-out date for %s", (_description, fields, expected) => {
  const { visitDates, spareDates, leftOverCount, runOutDate } = planWeekdays(fields);
  expect([
    visitDates.length + spareDates.length,
    visitDates.length,
    leftOverCount,
    runOutDate,
  ]).toEqual(expected);
});

test.each([
  ["11:59", "2027-01-14"],
  ["12:01", TODAY],
])("at noon, a slot at %s today first falls on %s", (time, expected) => {
  expect(planWeekdays({}, [4], time).visitDates[0]).toBe(expected);
});

test("the expiry date is a candidate", () => {
  expect(planWeekdays({}, [0]).visitDates.at(-1)).toBe("2027-02-07");
});

test.each([
  ["confirmed", false],
  ["waitlisted", false],
  ["attended", false],
  ["planned", true],
  ["cancelled", true],
])("a date with a %s session is a candidate: %s", (state, expected) => {
  const { visitDates } = planWeekdays({ sessions: [buildSession({ date: "2027-01-11", state })] });
  expect(visitDates.includes("2027-01-11")).toBe(expected);
});

test("held days are skipped and the extension is used", () => {
  const { visitDates } = planWeekdays(
    { pass: { holds: [buildHold("2027-01-11", "2027-01-24")] } },
    [1],
  );
  expect(visitDates).toEqual(["2027-01-25", "2027-02-01", "2027-02-08", "2027-02-15"]);
});

test("a booking after the run-out date is reported", () => {
  const plan = planWeekdays({
    pass: { totalCount: 2 },
    sessions: [buildSession({ date: "2027-01-29" })],
  });
  expect(plan).toMatchObject({ runOutDate: "2027-01-11", laterBookingDate: "2027-01-29" });
});

test("half a count plans no visit", () => {
  expect(planWeekdays({ pass: { totalCount: 0.5 } })).toMatchObject({
    targetVisitCount: 0,
    visitDates: [],
    runOutDate: undefined,
  });
});
