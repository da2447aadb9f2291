import {
  applyUpdate,
  buildCheck,
  buildLedger,
  buildSession,
  buildWriteContext,
  NOW,
  TODAY,
} from "@test/builders";
import { addAttended, buildPassInput } from "@test/ledgerUpdates";

import { computeBalance } from "@/ledger/balance/balance";

import { createLedger, editPass } from "./passUpdates";

function createWithBalance(balance) {
  return createLedger(
    { ...buildPassInput(), balance: { confirmedOn: TODAY, ...balance } },
    buildWriteContext(),
  );
}

function applyEdit(ledger, terms, quotedBalance?) {
  return applyUpdate(ledger, (current, context) =>
    editPass(current, buildPassInput(terms, quotedBalance), context),
  );
}

const PART_USED = createWithBalance({ quotedBalance: 4 });

test("a balance equal to the total gets no opening check", () => {
  expect(createWithBalance({ quotedBalance: 10 }).balanceChecks).toEqual([]);
});

test("a different balance gets an agreed opening check", () => {
  expect(PART_USED.balanceChecks).toMatchObject([
    { confirmedBalance: 4, checkedAt: NOW, agreed: true, isOpening: true },
  ]);
});

test("the pass mirrors its last check", () => {
  expect(PART_USED.pass).toMatchObject({ confirmedBalance: 4, confirmedAt: TODAY });
});

test("an opening balance from an earlier date holds from the end of that day", () => {
  const [check] = createWithBalance({ quotedBalance: 4, confirmedOn: "2027-01-03" }).balanceChecks;
  expect(check.checkedAt).toBe("2027-01-03T23:59:59.999");
});

test("bookings already taken off an opening balance are added back", () => {
  const { balanceChecks } = createWithBalance({ quotedBalance: 4, addedBackCount: 2 });
  expect(balanceChecks).toMatchObject([{ confirmedBalance: 6, addedBackCount: 2 }]);
});

test("editing the balance corrects the opening check while nothing is settled", () => {
  expect(applyEdit(PART_USED, {}, 5).balanceChecks).toMatchObject([
    { confirmedBalance: 5, agreed: true, checkedAt: NOW },
  ]);
});

test("correcting the opening balance to the total removes the check", () => {
  expect(applyEdit(PART_USED, {}, 10).balanceChecks).toEqual([]);
});

test("editing the balance records a check once a session is settled", () => {
  const { balanceChecks } = applyEdit(applyUpdate(PART_USED, addAttended(TODAY)), {}, 2);
  expect(balanceChecks).toMatchObject([
    { confirmedBalance: 4 },
    { confirmedBalance: 2, agreed: false },
  ]);
});

test("editing another field records no check", () => {
  expect(
    applyEdit(applyUpdate(PART_USED, addAttended(TODAY)), { name: "Renamed" }, 4).balanceChecks,
  ).toHaveLength(1);
});

test("with no check, the balance follows a corrected total", () => {
  const ledger = applyEdit(applyUpdate(buildLedger(), addAttended(TODAY)), { totalCount: 20 });
  expect(computeBalance(ledger, NOW)).toMatchObject({
    confirmedCount: 20,
    ledgerCount: 19,
    disputedCount: 0,
  });
});

test("changing to a period pass clears the counts and keeps the sessions", () => {
  const ledger = buildLedger({
    sessions: [buildSession({ state: "noShow" })],
    balanceChecks: [buildCheck()],
  });
  expect(applyEdit(ledger, { kind: "period" })).toMatchObject({
    pass: { totalCount: undefined, confirmedBalance: undefined },
    sessions: [{ state: "noShow", appliedCount: 0, outcome: "na" }],
    balanceChecks: [],
  });
});

test("changing to a count pass deducts the classes already attended", () => {
  const ledger = applyUpdate(buildLedger({ pass: { kind: "period" } }), addAttended("2027-01-05"));
  expect(computeBalance(applyEdit(ledger, { kind: "count" }), NOW).ledgerCount).toBe(9);
});

test("editing only the confirmation date moves the last check", () => {
  const input = { ...buildPassInput(), balance: { quotedBalance: 4, confirmedOn: "2027-01-02" } };
  const attended = applyUpdate(PART_USED, addAttended("2027-01-05"));
  const ledger = applyUpdate(attended, (current, context) => editPass(current, input, context));
  expect(computeBalance(ledger, NOW)).toMatchObject({ ledgerCount: 3, disputedCount: 0 });
});
