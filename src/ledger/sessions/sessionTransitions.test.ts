import { buildSession, buildWriteContext, NOW } from "@test/builders";

import { transitionSession } from "./sessionTransitions";

const EARLIER = "2027-01-06T08:00:00.000";

function applyResult(sessionFields, result, passKind = "count") {
  return transitionSession(buildSession(sessionFields), result, passKind, {
    ...buildWriteContext(),
    stamp: NOW,
  });
}

test.each([
  ["attended", 1, "confirmed"],
  ["noShow", 1, "needsCheck"],
  ["cancelled", 0, "needsCheck"],
  ["planned", 0, "na"],
  ["waitlisted", 0, "na"],
])("%s defaults to applied count %d and outcome %s", (state, appliedCount, outcome) => {
  expect(applyResult({}, { state })).toMatchObject({ appliedCount, outcome });
});

test.each([
  ["one millisecond before the deadline", { cancelDeadline: "2027-01-07T12:00:00.001" }, 0],
  ["exactly at the deadline", { cancelDeadline: NOW }, 1],
  ["after the start, with no deadline", { date: "2027-01-06" }, 1],
  ["a planned session late", { state: "planned", cancelDeadline: EARLIER }, 0],
  ["a waitlisted session late", { state: "waitlisted", cancelDeadline: EARLIER }, 0],
])("cancelling %s", (_description, fields, expectedCount) => {
  expect(applyResult(fields, { state: "cancelled" }).appliedCount).toBe(expectedCount);
});

test("a cancellation logged later is judged by its own time", () => {
  expect(
    applyResult({ date: "2027-01-06" }, { state: "cancelled", settledAt: EARLIER }).appliedCount,
  ).toBe(0);
});

test("an unconfirmed count follows a corrected time of cancelling", () => {
  const fields = { date: "2027-01-06", state: "cancelled", outcome: "needsCheck", settledAt: NOW };
  expect(applyResult(fields, { state: "cancelled", settledAt: EARLIER }).appliedCount).toBe(0);
});

test("saving a confirmed result again keeps it", () => {
  const result = { state: "noShow", appliedCount: 0.5, outcome: "confirmed", settledAt: EARLIER };
  expect(applyResult(result, { state: "noShow" })).toMatchObject(result);
});

test("leaving a settled state clears the result", () => {
  const session = applyResult({ state: "attended", settledAt: EARLIER }, { state: "confirmed" });
  expect(session).toMatchObject({ appliedCount: 0, outcome: "na", settledAt: undefined });
});

test("a period pass deducts nothing and needs no check", () => {
  expect(applyResult({}, { state: "noShow", appliedCount: 1 }, "period")).toMatchObject({
    appliedCount: 0,
    outcome: "na",
  });
});

test("a time corrected on the same side of the deadline keeps the count", () => {
  const fields = {
    date: "2027-01-05",
    state: "cancelled",
    appliedCount: 0,
    outcome: "needsCheck",
    settledAt: NOW,
  };
  expect(applyResult(fields, { state: "cancelled", settledAt: EARLIER }).appliedCount).toBe(0);
});
