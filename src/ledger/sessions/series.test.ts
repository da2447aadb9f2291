import { applyUpdate, buildLedger } from "@test/builders";
import { buildSessionInput } from "@test/ledgerUpdates";

import { addSeries, canApplyToFollowing, editWithFollowing, listFollowingSessions } from "./series";
import { recordResult } from "./sessionUpdates";

/** Mondays and Wednesdays around the daylight-saving change of March 14. */
const DATES = ["2027-03-08", "2027-03-10", "2027-03-15", "2027-03-17"];

function buildSeries(fields = {}) {
  return applyUpdate(buildLedger(), (ledger, context) =>
    addSeries(ledger, buildSessionInput({ date: DATES[0], ...fields }), DATES, context),
  );
}

function editFromSecond(fields) {
  const input = buildSessionInput({ date: DATES[1], ...fields });
  return applyUpdate(buildSeries(), (ledger, context) =>
    editWithFollowing(ledger, ledger.sessions[1], input, context),
  ).sessions;
}

test("a custom deadline keeps its clock time on every date of a series", () => {
  const { sessions } = buildSeries({ customDeadline: "2027-03-07T21:00:00.000" });
  expect(sessions.map(({ cancelDeadline }) => cancelDeadline.slice(5, 16))).toEqual([
    "03-07T21:00",
    "03-09T21:00",
    "03-14T21:00",
    "03-16T21:00",
  ]);
});

test("a new time applies to this and the following sessions", () => {
  expect(editFromSecond({ startTime: "08:00" }).map(({ startTime }) => startTime)).toEqual([
    "19:00",
    "08:00",
    "08:00",
    "08:00",
  ]);
});

test("a new date moves only the following sessions on the same weekday", () => {
  expect(editFromSecond({ date: "2027-03-11" }).map(({ date }) => date)).toEqual([
    "2027-03-08",
    "2027-03-11",
    "2027-03-15",
    "2027-03-18",
  ]);
});

test("cancelling applies to the following sessions", () => {
  expect(editFromSecond({ result: { state: "cancelled" } }).map(({ state }) => state)).toEqual([
    "confirmed",
    "cancelled",
    "cancelled",
    "cancelled",
  ]);
});

test.each([
  ["attending", { result: { state: "attended" } }],
  ["a note", { note: "Bring socks" }],
])("%s concerns one session only", (_description, fields) => {
  expect(
    canApplyToFollowing(
      buildSeries().sessions[0],
      buildSessionInput({ date: DATES[0], ...fields }),
    ),
  ).toBe(false);
});

test("following sessions exclude those with a result", () => {
  const ledger = applyUpdate(buildSeries(), (current, context) =>
    recordResult(current, [current.sessions[2].id], { state: "cancelled" }, context),
  );
  expect(listFollowingSessions(ledger, ledger.sessions[1])).toMatchObject([{ date: DATES[3] }]);
});

test("a confirmed cancellation leaves no following session to check", () => {
  const sessions = editFromSecond({ result: { state: "cancelled", outcome: "confirmed" } });
  expect(sessions.at(-1)).toMatchObject({ appliedCount: 0, outcome: "confirmed" });
});
