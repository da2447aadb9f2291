import { applyUpdate, buildCheck, buildLedger, buildSession, NOW, TODAY } from "@test/builders";
import {
  addAttended,
  addSession,
  applyWithAnswer,
  changeFirstSession,
  isQuestionAsked,
} from "@test/ledgerUpdates";

import { saveAdjustment } from "./adjustmentUpdates";
import { computeBalance } from "./balance";

function buildCheckedLedger(confirmedBalance, sessions = []) {
  return buildLedger({
    sessions,
    balanceChecks: [buildCheck({ confirmedBalance, checkedAt: "2027-01-07T09:50:00.000" })],
  });
}

function addBonus(countDelta) {
  return (ledger, context) =>
    saveAdjustment(ledger, undefined, { countDelta, reason: "bonus", date: TODAY }, context);
}

const NO_SHOW = buildSession({ date: "2027-01-04", state: "noShow" });
const HALVE_NO_SHOW = changeFirstSession({ state: "noShow", appliedCount: 0.5 });

test("asks about a session on the check's day that would settle the dispute", () => {
  expect(isQuestionAsked(buildCheckedLedger(9), addAttended(TODAY, "10:00"))).toBe(true);
});

test("does not ask when the clock's order leaves no dispute", () => {
  expect(isQuestionAsked(buildCheckedLedger(10), addAttended(TODAY, "10:00"))).toBe(false);
});

test("does not ask when a dispute remains with either answer", () => {
  expect(isQuestionAsked(buildCheckedLedger(7), addAttended(TODAY, "10:00"))).toBe(false);
});

test("does not ask about a session attended on a later day", () => {
  expect(isQuestionAsked(buildCheckedLedger(9), addAttended("2027-01-08"))).toBe(false);
});

test("asks about a later session's cancellation logged on the check's day", () => {
  const cancelLate = addSession({
    date: "2027-01-08",
    result: { state: "cancelled", appliedCount: 1 },
  });
  expect(isQuestionAsked(buildCheckedLedger(9), cancelLate)).toBe(true);
});

test("'not in' deducts the session and keeps the dispute", () => {
  const ledger = applyWithAnswer(buildCheckedLedger(9), addAttended(TODAY, "10:00"), "not in");
  expect(computeBalance(ledger, NOW)).toMatchObject({ ledgerCount: 8, disputedCount: 1 });
});

test("does not ask again when a session is saved with the same result", () => {
  const ledger = applyWithAnswer(buildCheckedLedger(9), addAttended(TODAY, "10:00"), "not in");
  expect(isQuestionAsked(ledger, changeFirstSession({ state: "attended" }))).toBe(false);
});

test("does not ask when correcting a covered session settles the dispute", () => {
  expect(isQuestionAsked(buildCheckedLedger(9.5, [NO_SHOW]), HALVE_NO_SHOW)).toBe(false);
});

test("a changed count that is 'already in' leaves the ledger and opens a dispute", () => {
  const ledger = applyWithAnswer(buildCheckedLedger(9, [NO_SHOW]), HALVE_NO_SHOW, "already in");
  expect(computeBalance(ledger, NOW)).toMatchObject({ ledgerCount: 9, disputedCount: 0.5 });
});

test("a changed count that is 'not in' becomes its own entry", () => {
  const ledger = applyWithAnswer(buildCheckedLedger(9, [NO_SHOW]), HALVE_NO_SHOW, "not in");
  expect(computeBalance(ledger, NOW).entriesSinceCheck).toMatchObject([
    { kind: "correction", countDelta: 0.5, effectiveAt: NOW },
  ]);
});

test("changing a corrected count back removes the correction", () => {
  const corrected = applyWithAnswer(buildCheckedLedger(9, [NO_SHOW]), HALVE_NO_SHOW, "not in");
  const ledger = applyUpdate(corrected, changeFirstSession({ state: "noShow", appliedCount: 1 }));
  expect(computeBalance(ledger, NOW)).toMatchObject({
    ledgerCount: 9,
    disputedCount: 0,
    entriesSinceCheck: [],
  });
});

test("a bonus that explains the center's higher figure counts once", () => {
  const ledger = applyWithAnswer(buildCheckedLedger(12), addBonus(2), "already in");
  expect(computeBalance(ledger, NOW)).toMatchObject({ ledgerCount: 12, disputedCount: 0 });
});

test("a bonus that explains part of the higher figure counts once", () => {
  const ledger = applyWithAnswer(buildCheckedLedger(12), addBonus(1), "already in");
  expect(computeBalance(ledger, NOW)).toMatchObject({ ledgerCount: 12, disputedCount: -1 });
});

test("asks when an earlier unlogged class can explain the rest of the dispute", () => {
  const ledger = buildCheckedLedger(8, [buildSession({ date: "2027-01-05" })]);
  expect(isQuestionAsked(ledger, addAttended(TODAY, "10:00"))).toBe(true);
});
