import { ledgerArbitrary, planInputArbitrary } from "@test/arbitraries";
import { buildLedger, buildSession, NOW, TODAY } from "@test/builders";
import * as fc from "fast-check";

import { computePlan } from "./planner";
import { suggestSlots } from "./planSuggestion";

const TOMORROW = "2027-01-08";

test("prefers the weekdays and times that the user goes", () => {
  const sessions = [
    buildSession({ date: "2027-01-02", startTime: "10:00", state: "attended" }),
    buildSession({ date: "2027-01-05", startTime: "07:30", state: "attended" }),
  ];
  expect(suggestSlots(buildLedger({ sessions }), TODAY, NOW)).toEqual([
    { weekday: 2, time: "07:30" },
    { weekday: 6, time: "10:00" },
  ]);
});

test("suggests every day when even that falls short", () => {
  expect(suggestSlots(buildLedger({ pass: { totalCount: 40 } }), TODAY, NOW)).toHaveLength(7);
});

test("if any plan uses the pass up, the suggestion does too, with no more weekdays", () => {
  fc.assert(
    fc.property(ledgerArbitrary, planInputArbitrary, (ledger, { slots }) => {
      fc.pre(computePlan(ledger, { slots, fromDate: TOMORROW }, NOW).runOutDate !== undefined);

      const suggested = suggestSlots(ledger, TOMORROW, NOW);

      expect(
        computePlan(ledger, { slots: suggested, fromDate: TOMORROW }, NOW).runOutDate,
      ).toBeDefined();
      expect(suggested.length).toBeLessThanOrEqual(slots.length);
    }),
    { numRuns: 40 },
  );
});
