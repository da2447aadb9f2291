import { buildLedger, buildSession, NOW } from "@test/builders";

import { computeBalance } from "./balance";
import { listPunches, listPunchSegments } from "./punches";

function getSegments(sessions, expiringCount) {
  return listPunchSegments(
    computeBalance(buildLedger({ pass: { totalCount: 4 }, sessions }), NOW),
    expiringCount,
  );
}

test("punches run from used through booked and bookable to expiring", () => {
  const punches = listPunches(
    getSegments([buildSession({ state: "attended" }), buildSession()], 1),
  );
  expect(punches.map(({ kind }) => kind)).toEqual(["used", "booked", "bookable", "expiring"]);
});

test("a deduction of 0.5 half-fills one punch", () => {
  const punches = listPunches(
    getSegments([buildSession({ state: "noShow", appliedCount: 0.5 })], 0),
  );
  expect(punches.map(({ isHalfUsed }) => isHalfUsed)).toEqual([true, false, false, false]);
});

test("a booked count is never shown as expiring", () => {
  expect(getSegments([buildSession()], 4)).toEqual([
    { kind: "booked", count: 1 },
    { kind: "expiring", count: 3 },
  ]);
});
