import { applyUpdate, buildCheck, buildLedger, buildSession, NOW } from "@test/builders";
import { addAttended, addCheck, applyUpdates } from "@test/ledgerUpdates";

import { countBookingsAt, previewCheck } from "./checkPreview";
import { deleteCheck, saveCheck } from "./checkUpdates";

function applyCheck(ledger, checkId, input) {
  return applyUpdate(ledger, (current, context) => saveCheck(current, checkId, input, context));
}

test("a backdated check records the ledger as of its own time", () => {
  const ledger = applyUpdates(buildLedger(), [
    addAttended("2027-01-03"),
    addAttended("2027-01-06"),
    addCheck(9, "2027-01-04T10:00:00.000"),
  ]);
  expect(ledger.balanceChecks[0].ledgerBalanceAtCheck).toBe(9);
});

test("the pass remembers that its center quotes net of bookings", () => {
  expect(
    applyCheck(buildLedger(), undefined, { quotedBalance: 8, addedBackCount: 2 }).pass,
  ).toMatchObject({ confirmedBalance: 10, quotesNetOfBookings: true });
});

test("changing an accepted check's figure withdraws the acceptance", () => {
  const ledger = buildLedger({
    balanceChecks: [buildCheck({ id: "check", confirmedBalance: 8, agreed: true })],
  });
  expect(applyCheck(ledger, "check", { quotedBalance: 7 }).balanceChecks).toMatchObject([
    { confirmedBalance: 7, agreed: false },
  ]);
});

test("deleting the only check returns the confirmed balance to the total", () => {
  const ledger = buildLedger({ balanceChecks: [buildCheck({ id: "check", confirmedBalance: 8 })] });
  expect(applyUpdate(ledger, (current) => deleteCheck(current, "check")).pass).toMatchObject({
    confirmedBalance: 10,
    confirmedAt: undefined,
  });
});

test("the preview shows that a corrected figure settles the dispute", () => {
  const ledger = applyUpdates(buildLedger(), [addAttended("2027-01-06"), addCheck(8)]);
  expect(previewCheck(ledger, undefined, { quotedBalance: 9 }, NOW)).toMatchObject({
    ledgerBalanceAtCheck: 8,
    disputedBefore: 1,
    disputedAfter: 0,
    isLastCheck: true,
  });
});

test("only confirmed upcoming bookings are added back", () => {
  const sessions = [
    buildSession(),
    buildSession({ state: "waitlisted" }),
    buildSession({ date: "2027-01-05" }),
  ];
  expect(countBookingsAt(buildLedger({ sessions }), undefined, NOW)).toBe(1);
});

test("a backdated check adds back the bookings that were upcoming then", () => {
  const sessions = [buildSession({ date: "2027-01-05", state: "attended" })];
  expect(countBookingsAt(buildLedger({ sessions }), "2027-01-04T10:00:00.000", NOW)).toBe(1);
});

test("a check made now replaces one that holds until the end of today", () => {
  const ledger = buildLedger({
    balanceChecks: [buildCheck({ checkedAt: "2027-01-07T23:59:59.999" })],
  });
  expect(applyUpdate(ledger, addCheck(7)).pass.confirmedBalance).toBe(7);
});
