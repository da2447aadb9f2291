import { ledgerArbitrary } from "@test/arbitraries";
import { buildHold, buildLedger, NOW } from "@test/builders";
import { buildCheckOn, buildVisits } from "@test/reportBuilders";
import * as fc from "fast-check";
import sortBy from "lodash/sortBy";

import { summarizePass } from "@/ledger/summary";
import { listDates } from "@/utils/calendar";

import { buildBalanceTimeline } from "./balanceTimeline";

test("the history has one point for each day with a change", () => {
  const ledger = buildLedger({ sessions: buildVisits("2027-01-03", "2027-01-03", "2027-01-05") });

  expect(buildBalanceTimeline(ledger, NOW).history).toEqual([
    { dayIndex: 0, count: 10 },
    { dayIndex: 2, count: 8 },
    { dayIndex: 4, count: 7 },
    { dayIndex: 6, count: 7 },
  ]);
});

test("a pass entered part-used starts at its opening balance", () => {
  const ledger = buildLedger({
    balanceChecks: [buildCheckOn("2027-01-05", 4, { isOpening: true })],
  });
  const { startDate, history } = buildBalanceTimeline(ledger, NOW);

  expect([startDate, history[0]?.count]).toEqual(["2027-01-05", 4]);
});

test("the projection is level during a hold", () => {
  const ledger = buildLedger({ pass: { holds: [buildHold("2027-01-11", "2027-01-20")] } });
  const counts = buildBalanceTimeline(ledger, NOW)
    .projection.filter(({ dayIndex }) => dayIndex >= 10 && dayIndex <= 20)
    .map(({ count }) => count);

  expect(new Set(counts).size).toBe(1);
});

test("a fast pace reaches 0 before the expiry", () => {
  const ledger = buildLedger({
    pass: { startDate: "2026-12-24", totalCount: 20 },
    sessions: buildVisits(...listDates("2026-12-24", "2027-01-06")),
  });
  const runOut = buildBalanceTimeline(ledger, NOW).projection.find(({ count }) => count === 0);

  expect(runOut?.dayIndex).toBe(20);
});

test("an expired pass has no projection", () => {
  const ledger = buildLedger({ pass: { expiryDate: "2027-01-06" } });

  expect(buildBalanceTimeline(ledger, NOW).projection).toEqual([]);
});

describe("for any ledger", () => {
  test("the history ends at the ledger count", () => {
    fc.assert(
      fc.property(ledgerArbitrary, (ledger) => {
        const { history } = buildBalanceTimeline(ledger, NOW);
        expect(history.at(-1)?.count).toBe(summarizePass(ledger, NOW).balance?.ledgerCount);
      }),
    );
  });

  test("the projection ends at the forecast", () => {
    fc.assert(
      fc.property(ledgerArbitrary, (ledger) => {
        const { forecast, balance } = summarizePass(ledger, NOW);
        fc.pre(forecast?.unusedCount !== undefined);
        // The forecast is rounded to a whole count, so it can exceed the remaining count by 0.5.
        const expected = Math.min(forecast.unusedCount, balance!.remainingCount);
        expect(buildBalanceTimeline(ledger, NOW).projection.at(-1)?.count).toBeCloseTo(expected);
      }),
    );
  });

  test("the points run in order within the date range", () => {
    fc.assert(
      fc.property(ledgerArbitrary, (ledger) => {
        const { history, projection, dayCount } = buildBalanceTimeline(ledger, NOW);
        const pointIndexes = [...history, ...projection].map(({ dayIndex }) => dayIndex);
        const dayIndexes = [0, ...pointIndexes, dayCount];
        expect(dayIndexes).toEqual(sortBy(dayIndexes));
      }),
    );
  });
});
