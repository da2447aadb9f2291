import {
  applyUpdate,
  buildAdjustment,
  buildCheck,
  buildLedger,
  buildSession,
  buildWriteContext,
  NOW,
} from "@test/builders";
import {
  addAttended,
  addCheck,
  addSession,
  applyUpdates,
  applyWithAnswer,
  buildPassInput,
  changeFirstSession,
} from "@test/ledgerUpdates";

import { createLedger } from "@/ledger/passes/passUpdates";

import { computeBalance, listDisputeCandidates } from "./balance";
import { acceptLastCheck } from "./checkUpdates";

const replayUpdates = (...updates) => applyUpdates(buildLedger(), updates);

const TWO_BOOKINGS = [addSession({ date: "2027-01-11" }), addSession({ date: "2027-01-14" })];
const DISPUTE = [addAttended("2027-01-06"), addCheck(8)];

const EXAMPLES = [
  {
    situation: "two future bookings",
    ledger: replayUpdates(...TWO_BOOKINGS),
    expected: [10, 10, 8, 0],
  },
  {
    situation: "two future bookings and one attended",
    ledger: replayUpdates(...TWO_BOOKINGS, addAttended("2027-01-06")),
    expected: [10, 9, 7, 0],
  },
  {
    situation: "one attended and the center says 8",
    ledger: replayUpdates(...DISPUTE),
    expected: [8, 8, 8, 1],
  },
  {
    situation: "a dispute, then a forgotten class is logged",
    ledger: replayUpdates(...DISPUTE, addAttended("2027-01-04")),
    expected: [8, 8, 8, 0],
  },
  {
    situation: "a dispute, then the center corrects itself",
    ledger: replayUpdates(...DISPUTE, addCheck(9)),
    expected: [9, 9, 9, 0],
  },
  {
    situation: "entered part-used with 4 left",
    ledger: createLedger(buildPassInput({}, 4), buildWriteContext()),
    expected: [4, 4, 4, 0],
  },
  {
    situation: "a check at 08:00 and attended at 10:00",
    ledger: replayUpdates(
      addCheck(10, "2027-01-07T08:00:00.000"),
      addAttended("2027-01-07", "10:00"),
    ),
    expected: [10, 9, 9, 0],
  },
  {
    situation: "tomorrow's class cancelled late at 09:00 and a check at 11:00",
    ledger: replayUpdates(
      addSession({
        date: "2027-01-08",
        customDeadline: "2027-01-07T08:00:00.000",
        result: { state: "cancelled", settledAt: "2027-01-07T09:00:00.000" },
      }),
      addCheck(9, "2027-01-07T11:00:00.000"),
    ),
    expected: [9, 9, 9, 0],
  },
  {
    situation: "a past session still confirmed and another still waitlisted",
    ledger: replayUpdates(
      addSession({ date: "2027-01-05" }),
      addSession({ date: "2027-01-06", result: { state: "waitlisted" } }),
    ),
    expected: [10, 10, 9, 0],
  },
  {
    situation: "one attended and a no-show confirmed at 0.5",
    ledger: replayUpdates(
      addAttended("2027-01-05"),
      addSession({
        date: "2027-01-06",
        result: { state: "noShow", appliedCount: 0.5, outcome: "confirmed" },
      }),
    ),
    expected: [10, 8.5, 8.5, 0],
  },
  {
    situation: "a check at check-in that already includes the class",
    ledger: applyWithAnswer(
      replayUpdates(addCheck(9, "2027-01-07T09:50:00.000")),
      addAttended("2027-01-07", "10:00"),
      "already in",
    ),
    expected: [9, 9, 9, 0],
  },
  {
    situation: "a covered no-show changed to 0.5 after the check",
    ledger: applyWithAnswer(
      replayUpdates(
        addSession({ date: "2027-01-04", result: { state: "noShow" } }),
        addCheck(9, "2027-01-05T23:59:59.999"),
      ),
      changeFirstSession({ state: "noShow", appliedCount: 0.5 }),
      "not in",
    ),
    expected: [9, 9.5, 9.5, 0],
  },
];

test.each(EXAMPLES)(
  "confirmed, ledger, bookable and disputed for $situation",
  ({ ledger, expected }) => {
    const { confirmedCount, ledgerCount, bookableCount, disputedCount } = computeBalance(
      ledger,
      NOW,
    );
    expect([confirmedCount, ledgerCount, bookableCount, disputedCount]).toEqual(expected);
  },
);

test("a future waitlisted session holds a count and a planned one does not", () => {
  const ledger = buildLedger({
    sessions: [buildSession({ state: "waitlisted" }), buildSession({ state: "planned" })],
  });
  expect(computeBalance(ledger, NOW).bookableCount).toBe(9);
});

test("overbooking keeps bookable at 0 and reports the excess", () => {
  const ledger = buildLedger({
    pass: { totalCount: 1 },
    sessions: [buildSession(), buildSession()],
  });
  expect(computeBalance(ledger, NOW)).toMatchObject({ bookableCount: 0, unbookedCount: -1 });
});

test("a pass is bookable through the whole of its expiry date", () => {
  expect(computeBalance(buildLedger(), "2027-02-07T23:59:00.000").bookableCount).toBe(10);
});

test("nothing is bookable after expiry", () => {
  expect(computeBalance(buildLedger(), "2027-02-08T00:00:00.000")).toMatchObject({
    bookableCount: 0,
    remainingCount: 10,
  });
});

test("the last check is the one with the latest time, whenever it was entered", () => {
  const ledger = replayUpdates(addCheck(7), addCheck(9, "2027-01-03T10:00:00.000"));
  expect(computeBalance(ledger, NOW).confirmedCount).toBe(7);
});

test("among checks at the same time, the one entered later is the last", () => {
  const checkedAt = "2027-01-03T23:59:59.999";
  expect(
    computeBalance(replayUpdates(addCheck(7, checkedAt), addCheck(9, checkedAt)), NOW)
      .confirmedCount,
  ).toBe(9);
});

test("a dispute survives a later check that repeats the center's figure", () => {
  expect(computeBalance(replayUpdates(...DISPUTE, addCheck(8)), NOW).disputedCount).toBe(1);
});

test("accepting the center's figure ends the dispute", () => {
  const ledger = applyUpdate(replayUpdates(...DISPUTE), acceptLastCheck);
  expect(computeBalance(ledger, NOW)).toMatchObject({ ownCount: 8, disputedCount: 0 });
});

test("only adjustments after the last check change the ledger", () => {
  const ledger = buildLedger({
    balanceChecks: [buildCheck({ confirmedBalance: 12, checkedAt: "2027-01-05T10:00:00.000" })],
    adjustments: [
      buildAdjustment({ countDelta: 2, effectiveAt: "2027-01-04T10:00:00.000" }),
      buildAdjustment({ countDelta: -0.5, effectiveAt: "2027-01-06T10:00:00.000" }),
    ],
  });
  expect(computeBalance(ledger, NOW)).toMatchObject({ ledgerCount: 11.5, disputedCount: 0 });
});

test("dispute candidates are the unlogged, unchecked and freely cancelled sessions", () => {
  const ledger = buildLedger({
    balanceChecks: [buildCheck({ confirmedBalance: 6 })],
    sessions: [
      buildSession({ id: "attended", date: "2027-01-02", state: "attended" }),
      buildSession({ id: "unlogged", date: "2027-01-03" }),
      buildSession({ id: "unchecked", date: "2027-01-04", state: "noShow", outcome: "needsCheck" }),
      buildSession({ id: "free", date: "2027-01-05", state: "cancelled", appliedCount: 0 }),
      buildSession({ id: "upcoming" }),
    ],
  });
  expect(listDisputeCandidates(ledger, NOW).map(({ id }) => id)).toEqual([
    "unlogged",
    "unchecked",
    "free",
  ]);
});
