import { buildHold, buildLedger, buildSession, NOW } from "@test/builders";

import { listOccurrences, MAX_REPEAT_COUNT } from "./repeat";

/** Repeats on Mondays and Wednesdays from January 11, and lists the days that have `flag`. */
function listDays(ledgerFields, ruleFields, flag = "isIncluded") {
  const rule = {
    firstDate: "2027-01-11",
    startTime: "19:00",
    weekdays: [1, 3],
    end: { type: "balance" },
    toggledDates: [],
    ...ruleFields,
  };
  return listOccurrences(buildLedger(ledgerFields), rule, NOW)
    .filter((occurrence) => occurrence[flag])
    .map(({ date }) => date.slice(5));
}

const THREE_CLASSES = { pass: { totalCount: 3 } };
const THREE_TIMES = { end: { type: "count", count: 3 } };

test.each([
  ["a date", {}, { end: { type: "date", date: "2027-01-18" } }],
  ["a number", {}, THREE_TIMES],
  ["the last whole count", { pass: { totalCount: 3.5 } }, {}],
  ["the expiry of a period pass", { pass: { kind: "period", expiryDate: "2027-01-19" } }, {}],
])("a repeat ends at %s", (_description, ledgerFields, ruleFields) => {
  expect(listDays(ledgerFields, ruleFields)).toEqual(["01-11", "01-13", "01-18"]);
});

test("a date that already has a session is left out by default", () => {
  expect(listDays({ sessions: [buildSession({ date: "2027-01-13" })] }, THREE_TIMES)).toEqual([
    "01-11",
    "01-18",
  ]);
});

test("dropping a date extends a repeat that runs until the count is used", () => {
  expect(listDays(THREE_CLASSES, { toggledDates: ["2027-01-13"] })).toEqual([
    "01-11",
    "01-18",
    "01-20",
  ]);
});

test("held days are skipped", () => {
  expect(
    listDays({ pass: { holds: [buildHold("2027-01-12", "2027-01-19")] } }, THREE_TIMES),
  ).toEqual(["01-11", "01-20", "01-25"]);
});

test("dates past the balance are flagged", () => {
  expect(listDays({ pass: { totalCount: 2 } }, THREE_TIMES, "isPastBalance")).toEqual(["01-18"]);
});

test("dates past the expiry are flagged", () => {
  expect(listDays({}, {}, "isPastExpiry")).toEqual(["02-08", "02-10"]);
});

test("listing stops just past the limit", () => {
  expect(listDays({}, { end: { type: "date", date: "2099-01-01" } })).toHaveLength(
    MAX_REPEAT_COUNT + 1,
  );
});
