import { buildLedger, buildPass, buildSession, buildWriteContext, NOW } from "@test/builders";
import { buildPassInput } from "@test/ledgerUpdates";

import { computeBalance } from "@/ledger/balance/balance";

import { getRenewalExpiry, renewWithCarryOver } from "./renewal";

/** Renews a pass with 4 left, of which 1 is booked. */
function renewPass(input = buildPassInput()) {
  return renewWithCarryOver(
    buildLedger({ pass: { totalCount: 4 }, sessions: [buildSession()] }),
    input,
    buildWriteContext(),
  );
}

test("the old pass keeps only what is booked", () => {
  expect(computeBalance(renewPass().previous, NOW)).toMatchObject({
    ledgerCount: 1,
    unbookedCount: 0,
  });
});

test("the new pass gains the unbooked rest", () => {
  expect(computeBalance(renewPass().created, NOW).ledgerCount).toBe(13);
});

test.each(["2027-01-07", "2027-01-05"])(
  "an opening balance dated %s already includes the carry-over",
  (confirmedOn) => {
    const { created } = renewPass({
      ...buildPassInput(),
      balance: { quotedBalance: 13, confirmedOn },
    });
    expect(computeBalance(created, NOW)).toMatchObject({ ledgerCount: 13, disputedCount: 0 });
  },
);

test("nothing leaves the old pass when the new one is a period pass", () => {
  expect(renewPass(buildPassInput({ kind: "period" })).previous.adjustments).toEqual([]);
});

test.each([
  ["whole months", "2027-02-28", "2027-08-31"],
  ["days", "2027-01-10", "2027-07-10"],
])("a renewal keeps a term of %s", (_description, expiryDate, expected) => {
  expect(getRenewalExpiry(buildPass({ expiryDate }), "2027-07-01")).toBe(expected);
});
