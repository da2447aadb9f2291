import { buildAdjustment, buildLedger, buildSession, NOW } from "@test/builders";
import { buildVisits } from "@test/reportBuilders";

import { computeLosses } from "./losses";

const START_DATE = "2027-01-01";
const EXPIRED_PASS = { expiryDate: "2027-01-06" };

test("losses are split into late cancellations, no-shows and expiry", () => {
  const ledger = buildLedger({
    pass: EXPIRED_PASS,
    sessions: [
      ...buildVisits("2027-01-02"),
      buildSession({ date: "2027-01-03", state: "cancelled" }),
      buildSession({ date: "2027-01-04", state: "cancelled", appliedCount: 0 }),
      buildSession({ date: "2027-01-05", state: "noShow", appliedCount: 0.5 }),
    ],
  });

  expect(computeLosses([ledger], START_DATE, NOW).byCause).toMatchObject([
    { cause: "cancelled", count: 1 },
    { cause: "noShow", count: 0.5 },
    { cause: "expiry", count: 7.5 },
  ]);
});

test("nothing has expired on the last day", () => {
  const ledger = buildLedger({ pass: { expiryDate: "2027-01-07" } });

  expect(computeLosses([ledger], START_DATE, NOW).total.count).toBe(0);
});

test("counts that were carried over have not expired", () => {
  const adjustments = [buildAdjustment({ reason: "carryOver", countDelta: -10 })];
  const ledger = buildLedger({ pass: EXPIRED_PASS, adjustments });

  expect(computeLosses([ledger], START_DATE, NOW).total.count).toBe(0);
});

test("losses before the start date are left out", () => {
  const sessions = [buildSession({ date: "2027-01-05", state: "noShow" })];
  const ledger = buildLedger({ pass: EXPIRED_PASS, sessions });

  expect(computeLosses([ledger], "2027-01-07", NOW).total.count).toBe(0);
});

test("each currency has its own total", () => {
  const ledgers = [
    { amount: 100, currency: "USD" },
    { amount: 50, currency: "USD" },
    { amount: 500_000, currency: "KRW" },
    undefined,
  ].map((price) => buildLedger({ pass: { ...EXPIRED_PASS, price } }));

  expect(computeLosses(ledgers, START_DATE, NOW).total).toEqual({
    count: 40,
    values: [
      { amount: 500_000, currency: "KRW" },
      { amount: 150, currency: "USD" },
    ],
  });
});
