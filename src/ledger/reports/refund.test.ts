import { ledgerArbitrary } from "@test/arbitraries";
import { buildAdjustment, buildLedger, NOW } from "@test/builders";
import { buildCheckOn, buildDisputedLedger, buildVisits } from "@test/reportBuilders";
import * as fc from "fast-check";

import { summarizePass } from "@/ledger/summary";
import type { PassLedger } from "@/types/appData";
import type { Pass, RefundTerms } from "@/types/pass";

import { estimateRefund, isRefundable, type RefundableSummary } from "./refund";

const WON_PRICE = { amount: 1_000_000, currency: "KRW" };

function estimateLedgerRefund(ledger: PassLedger, terms: RefundTerms = { feePercent: 0 }) {
  return estimateRefund(summarizePass(ledger, NOW) as RefundableSummary, terms);
}

function buildPartUsedLedger(leftCount: number, pass: Partial<Pass> = { price: WON_PRICE }) {
  return buildLedger({
    pass,
    balanceChecks: [buildCheckOn("2027-01-05", leftCount, { isOpening: true })],
  });
}

test("₩1,000,000 for 10 with 5 used and a 10% fee gives ₩400,000", () => {
  expect(estimateLedgerRefund(buildPartUsedLedger(5), { feePercent: 10 })).toMatchObject({
    feeAmount: 100_000,
    calculations: [{ usedCount: 5, usedAmount: 500_000, refundAmount: 400_000 }],
  });
});

test("an edited unit price replaces the price per count", () => {
  const { calculations } = estimateLedgerRefund(buildPartUsedLedger(5), {
    unitPrice: 120_000,
    feePercent: 0,
  });

  expect(calculations).toMatchObject([{ refundAmount: 400_000 }]);
});

test("the refund is never below 0", () => {
  const { calculations } = estimateLedgerRefund(buildPartUsedLedger(0), { feePercent: 10 });

  expect(calculations).toMatchObject([{ refundAmount: 0, isClamped: true }]);
});

test("a bonus does not reduce the used count", () => {
  const ledger = buildLedger({
    pass: { price: WON_PRICE },
    sessions: buildVisits("2027-01-02", "2027-01-03", "2027-01-04"),
    adjustments: [buildAdjustment({ countDelta: 2 })],
  });

  expect(estimateLedgerRefund(ledger).calculations).toMatchObject([{ usedCount: 3 }]);
});

test("a balance above the total means that nothing is used", () => {
  expect(estimateLedgerRefund(buildPartUsedLedger(12)).calculations).toMatchObject([
    { usedCount: 0, refundAmount: 1_000_000 },
  ]);
});

test("a dispute gives the refund by both counts", () => {
  expect(
    estimateLedgerRefund(buildDisputedLedger(), { feePercent: 10 }).calculations,
  ).toMatchObject([
    { basis: "ledger", usedCount: 7, refundAmount: 200_000 },
    { basis: "ownCount", usedCount: 5, refundAmount: 400_000 },
  ]);
});

test.each([
  ["USD", 1, 33.33],
  ["JPY", 1, 33],
  ["USD", 0, 0],
])("100 %s for 3 with %d left gives %d", (currency, leftCount, refundAmount) => {
  const ledger = buildPartUsedLedger(leftCount, {
    totalCount: 3,
    price: { amount: 100, currency },
  });

  expect(estimateLedgerRefund(ledger).calculations).toMatchObject([{ refundAmount }]);
});

test.each<[string, Partial<Pass>]>([
  ["a pass with no price", {}],
  ["a period pass", { kind: "period", price: WON_PRICE }],
])("%s is not refundable", (_name, pass) => {
  expect(isRefundable(summarizePass(buildLedger({ pass }), NOW))).toBe(false);
});

test("for any ledger, the rounded steps add up to the refund to the cent", () => {
  const toCents = (amount: number) => Math.round(amount * 100);
  fc.assert(
    fc.property(ledgerArbitrary, fc.nat(1e8), fc.nat(100), (ledger, paidCents, feePercent) => {
      const pass = { ...ledger.pass, price: { amount: paidCents / 100, currency: "USD" } };
      const { feeAmount, calculations } = estimateLedgerRefund({ ...ledger, pass }, { feePercent });

      for (const { usedAmount, refundAmount } of calculations) {
        const expectedCents = Math.max(0, paidCents - toCents(usedAmount) - toCents(feeAmount));
        expect(refundAmount).toBe(expectedCents / 100);
      }
    }),
  );
});
