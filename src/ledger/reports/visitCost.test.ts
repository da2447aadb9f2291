import { ledgerArbitrary } from "@test/arbitraries";
import { buildAdjustment, buildHold, buildLedger, buildSession, NOW } from "@test/builders";
import { buildCheckOn, buildVisits } from "@test/reportBuilders";
import * as fc from "fast-check";

import { clearCounts } from "@/ledger/sessions/sessionTransitions";

import { computeVisitCost } from "./visitCost";

const PRICE = { amount: 100, currency: "USD" };
const AFTER_EXPIRY = "2028-01-01T12:00:00.000";
const TWO_VISITS = buildVisits("2027-01-03", "2027-01-04");

/** Defaults to $100 for 10, with two visits. */
function computeCost(fields: Parameters<typeof buildLedger>[0] = {}, now = NOW) {
  const pass = { price: PRICE, ...fields.pass };
  return computeVisitCost(buildLedger({ sessions: TWO_VISITS, ...fields, pass }), now);
}

describe("a count pass", () => {
  test("while running, only the counts used so far are spent", () => {
    expect(computeCost()).toMatchObject({ isFinal: false, pricePerVisit: { amount: 10 } });
  });

  test("after expiry, the unused counts are spent too", () => {
    expect(computeCost({}, AFTER_EXPIRY)).toMatchObject({
      isFinal: true,
      pricePerVisit: { amount: 50 },
    });
  });

  test("a no-show raises the cost", () => {
    const sessions = [...TWO_VISITS, buildSession({ date: "2027-01-05", state: "noShow" })];

    expect(computeCost({ sessions }).pricePerVisit?.amount).toBe(15);
  });

  test("an extra charge raises the cost", () => {
    const adjustments = [buildAdjustment({ reason: "extraCharge", countDelta: -1 })];

    expect(computeCost({ adjustments }).pricePerVisit?.amount).toBe(15);
  });

  test("a bonus spreads the price over more counts", () => {
    const adjustments = [buildAdjustment({ countDelta: 2 })];

    expect(computeCost({ adjustments }).pricePerVisit?.amount).toBe(8.33);
  });

  test("counts used before an opening balance are left out", () => {
    const balanceChecks = [buildCheckOn("2027-01-02", 2, { isOpening: true })];

    expect(computeCost({ balanceChecks })).toMatchObject({
      untrackedCount: 8,
      pricePerVisit: { amount: 10 },
    });
  });

  test("counts taken by an accepted check are left out", () => {
    const balanceChecks = [buildCheckOn("2027-01-06", 5, { agreed: true })];

    expect(computeCost({ balanceChecks })).toMatchObject({
      untrackedCount: 3,
      pricePerVisit: { amount: 10 },
    });
  });

  test("counts carried over to another pass are not spent", () => {
    const adjustments = [buildAdjustment({ reason: "carryOver", countDelta: -8 })];

    expect(computeCost({ adjustments }, AFTER_EXPIRY).pricePerVisit?.amount).toBe(10);
  });

  test("counts carried over from another pass are not free", () => {
    const adjustments = [buildAdjustment({ reason: "carryOver", countDelta: 8 })];

    expect(computeCost({ adjustments }).pricePerVisit?.amount).toBe(10);
  });

  test("without carry-overs, no more than the price is ever spent", () => {
    fc.assert(
      fc.property(ledgerArbitrary, (ledger) => {
        const adjustments = ledger.adjustments.filter(({ reason }) => reason !== "carryOver");
        const cost = computeVisitCost({ ...ledger, adjustments }, NOW);
        expect(cost.spentUnitCount).toBeLessThanOrEqual(cost.pricedUnitCount);
      }),
    );
  });
});

describe("a period pass of 20 days", () => {
  const pass = { kind: "period", expiryDate: "2027-01-20" } as const;
  const sessions = TWO_VISITS.map(clearCounts);

  test("while running, only the days so far are spent", () => {
    expect(computeCost({ pass, sessions })).toMatchObject({
      spentUnitCount: 7,
      pricePerVisit: { amount: 17.5 },
    });
  });

  test("after expiry, the whole price is spent", () => {
    expect(computeCost({ pass, sessions }, AFTER_EXPIRY).pricePerVisit?.amount).toBe(50);
  });

  test.each([
    [true, 5],
    [false, 7],
  ])("a 2-day hold with extendsExpiry %s leaves %d spent days", (extendsExpiry, expected) => {
    const holds = [buildHold("2027-01-05", "2027-01-06", extendsExpiry)];

    expect(computeCost({ pass: { ...pass, holds }, sessions }).spentUnitCount).toBe(expected);
  });
});

test("there is no cost per visit without a visit", () => {
  expect(computeCost({ sessions: [] }, AFTER_EXPIRY).pricePerVisit).toBeUndefined();
});

test("there is no cost per visit without a price", () => {
  expect(computeCost({ pass: { price: undefined } }).pricePerVisit).toBeUndefined();
});
