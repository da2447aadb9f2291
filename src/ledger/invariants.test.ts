import {
  createDateArbitrary,
  ledgerArbitrary,
  planInputArbitrary,
  timeArbitrary,
} from "@test/arbitraries";
import { applyUpdate, NOW } from "@test/builders";
import { addCheck, addSession } from "@test/ledgerUpdates";
import * as fc from "fast-check";
import omit from "lodash/omit";
import sortBy from "lodash/sortBy";

import { computeBalance } from "@/ledger/balance/balance";
import { acceptLastCheck } from "@/ledger/balance/checkUpdates";
import { computePlan, saveScenarios } from "@/ledger/planning/planner";
import { settleSessions } from "@/ledger/sessions/sessionUpdates";
import { combineDateTime } from "@/utils/calendar";

import { summarizePass } from "./summary";
import { revertLedgerChange } from "./update";

function getFigures(ledger) {
  const { balance, forecast, validity } = summarizePass(ledger, NOW);
  return { balance: omit(balance, "entriesSinceCheck"), forecast, validity };
}

test("bookable is never negative", () => {
  fc.assert(
    fc.property(ledgerArbitrary, (ledger) => {
      expect(computeBalance(ledger, NOW).bookableCount).toBeGreaterThanOrEqual(0);
    }),
  );
});

test("a confirmed class holds its count, before and after it starts, unless a check covers it", () => {
  fc.assert(
    fc.property(
      ledgerArbitrary,
      createDateArbitrary(-20, 20),
      timeArbitrary,
      (ledger, date, startTime) => {
        const { unbookedCount, lastCheck } = computeBalance(ledger, NOW);
        const isCovered =
          lastCheck !== undefined && combineDateTime(date, startTime) <= lastCheck.checkedAt;

        const booked = applyUpdate(ledger, addSession({ date, startTime }));

        expect(computeBalance(booked, NOW).unbookedCount).toBe(
          isCovered ? unbookedCount : unbookedCount - 1,
        );
      },
    ),
  );
});

test("the order of stored records does not matter", () => {
  fc.assert(
    fc.property(ledgerArbitrary, fc.gen(), (ledger, generate) => {
      const shuffleRecords = (records) =>
        generate(fc.shuffledSubarray, records, { minLength: records.length });
      const shuffled = {
        ...ledger,
        pass: { ...ledger.pass, holds: shuffleRecords(ledger.pass.holds) },
        sessions: shuffleRecords(ledger.sessions),
        balanceChecks: shuffleRecords(ledger.balanceChecks),
        adjustments: shuffleRecords(ledger.adjustments),
      };
      expect(getFigures(shuffled)).toEqual(getFigures(ledger));
    }),
  );
});

test("planning changes no pass or session", () => {
  fc.assert(
    fc.property(ledgerArbitrary, planInputArbitrary, (ledger, input) => {
      const snapshot = JSON.stringify(ledger);

      computePlan(ledger, input, NOW);
      const saved = saveScenarios(ledger, [
        { ...input, id: "plan", passId: ledger.pass.id, label: "", createdAt: `${NOW}Z` },
      ]);

      expect(JSON.stringify({ ...saved, planScenarios: [] })).toBe(snapshot);
    }),
  );
});

test("a plan's visits and left-over count add up to the bookable count", () => {
  fc.assert(
    fc.property(ledgerArbitrary, planInputArbitrary, (ledger, input) => {
      const { visitDates, leftOverCount } = computePlan(ledger, input, NOW);
      expect(visitDates.length + leftOverCount).toBe(computeBalance(ledger, NOW).bookableCount);
    }),
  );
});

test("a check made now sets the ledger to its figure", () => {
  fc.assert(
    fc.property(ledgerArbitrary, fc.nat(30), (ledger, balance) => {
      expect(computeBalance(applyUpdate(ledger, addCheck(balance)), NOW).ledgerCount).toBe(balance);
    }),
  );
});

test("accepting the last check leaves no dispute", () => {
  fc.assert(
    fc.property(ledgerArbitrary, (ledger) => {
      expect(computeBalance(acceptLastCheck(ledger), NOW).disputedCount).toBe(0);
    }),
  );
});

test("undo restores every session", () => {
  fc.assert(
    fc.property(ledgerArbitrary, (before) => {
      const sessionIds = before.sessions.map(({ id }) => id);
      const after = applyUpdate(before, (ledger, context) =>
        settleSessions(ledger, sessionIds, { state: "attended" }, context),
      );

      const reverted = revertLedgerChange(after, { before, after });

      expect(sortBy(reverted.sessions, "id")).toEqual(sortBy(before.sessions, "id"));
    }),
  );
});
