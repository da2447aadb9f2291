import { ledgerArbitrary } from "@test/arbitraries";
import { buildAdjustment, buildHold, buildLedger, buildSession, NOW } from "@test/builders";
import { buildCheckOn, buildDisputedLedger, buildVisits } from "@test/reportBuilders";
import * as fc from "fast-check";

import { computeBalance } from "@/ledger/balance/balance";
import type { PassLedger } from "@/types/appData";

import { buildStatement } from "./statement";

function listRunningBalance(ledger: PassLedger) {
  return buildStatement(ledger, NOW).lines.map((line) => `${line.kind} ${line.ledgerCount}`);
}

describe("lines", () => {
  test("every kind of record appears in order of effect", () => {
    const ledger = buildLedger({
      pass: { holds: [buildHold("2027-01-20", "2027-01-22")] },
      sessions: [buildSession({ date: "2027-01-11" }), ...buildVisits("2027-01-02")],
      adjustments: [buildAdjustment({ countDelta: 2 })],
      balanceChecks: [buildCheckOn("2027-01-03", 8)],
    });

    expect(listRunningBalance(ledger)).toEqual([
      "purchase 10",
      "session 9",
      "check 8",
      "adjustment 10",
      "unsettledSession 10",
      "hold 10",
      "closing 10",
    ]);
  });

  test("a cancellation is listed when it was made, not when the class was due", () => {
    const ledger = buildLedger({
      sessions: [buildSession({ state: "cancelled", settledAt: "2027-01-05T09:00:00.000" })],
      balanceChecks: [buildCheckOn("2027-01-06", 9)],
    });

    expect(listRunningBalance(ledger)).toEqual([
      "purchase 10",
      "session 9",
      "check 9",
      "closing 9",
    ]);
  });

  test("a later session that a check already includes precedes that check", () => {
    const check = buildCheckOn("2027-01-05", 9);
    const session = buildSession({
      date: "2027-01-05",
      startTime: "21:10",
      state: "attended",
      includedInCheckId: check.id,
    });
    const ledger = buildLedger({ sessions: [session], balanceChecks: [check] });

    expect(listRunningBalance(ledger)).toEqual([
      "purchase 10",
      "session 9",
      "check 9",
      "closing 9",
    ]);
  });

  test("a count correction is its own line", () => {
    const noShow = buildSession({
      date: "2027-01-04",
      state: "noShow",
      appliedCount: 0.5,
      corrections: [{ effectiveAt: NOW, appliedCountDelta: -0.5 }],
    });
    const ledger = buildLedger({
      sessions: [noShow],
      balanceChecks: [buildCheckOn("2027-01-05", 9)],
    });

    expect(listRunningBalance(ledger)).toEqual([
      "purchase 10",
      "session 9",
      "check 9",
      "correction 9.5",
      "closing 9.5",
    ]);
  });

  test("a period pass has no purchase or closing line", () => {
    const ledger = buildLedger({ pass: { kind: "period" }, sessions: [buildSession()] });

    expect(buildStatement(ledger, NOW).lines.map((line) => line.kind)).toEqual([
      "unsettledSession",
    ]);
  });
});

describe("divergences", () => {
  function listDivergences(...balanceChecks: PassLedger["balanceChecks"]) {
    return buildStatement(buildLedger({ balanceChecks }), NOW).divergences;
  }

  test("the period runs from the last matching check to the first differing one", () => {
    expect(buildStatement(buildDisputedLedger(), NOW).divergences).toEqual([
      { startDate: "2026-12-15", endDate: "2027-01-06" },
    ]);
  });

  test("a difference that persists keeps its first period", () => {
    expect(listDivergences(buildCheckOn("2027-01-03", 9), buildCheckOn("2027-01-05", 8))).toEqual([
      { startDate: "2027-01-01", endDate: "2027-01-03" },
    ]);
  });

  test("a difference after a resolved one has its own period", () => {
    const divergences = listDivergences(
      buildCheckOn("2027-01-02", 9),
      buildCheckOn("2027-01-04", 10),
      buildCheckOn("2027-01-06", 8),
    );

    expect(divergences).toEqual([
      { startDate: "2027-01-01", endDate: "2027-01-02", resolvedOn: "2027-01-04" },
      { startDate: "2027-01-04", endDate: "2027-01-06" },
    ]);
  });

  test("accepting the center's figure resolves the difference", () => {
    const [divergence] = listDivergences(buildCheckOn("2027-01-03", 9, { agreed: true }));

    expect(divergence?.resolvedOn).toBe("2027-01-03");
  });

  test("an opening balance is not a difference", () => {
    expect(listDivergences(buildCheckOn("2027-01-03", 4, { isOpening: true }))).toEqual([]);
  });
});

describe("for any ledger", () => {
  test("the last line equals the ledger and the own count", () => {
    fc.assert(
      fc.property(ledgerArbitrary, (ledger) => {
        const { ledgerCount, ownCount } = computeBalance(ledger, NOW);
        expect(buildStatement(ledger, NOW).lines.at(-1)).toMatchObject({ ledgerCount, ownCount });
      }),
    );
  });

  test("each balance is the previous balance plus the line's change", () => {
    fc.assert(
      fc.property(ledgerArbitrary, (ledger) => {
        let expectedCount = ledger.pass.totalCount!;
        for (const line of buildStatement(ledger, NOW).lines) {
          expectedCount += "countDelta" in line ? line.countDelta : 0;
          expect(line.ledgerCount).toBe(expectedCount);
        }
      }),
    );
  });

  test("every session is listed once", () => {
    fc.assert(
      fc.property(ledgerArbitrary, (ledger) => {
        const listedIds = buildStatement(ledger, NOW).lines.flatMap((line) =>
          line.kind === "session" || line.kind === "unsettledSession" ? line.session.id : [],
        );
        expect(listedIds.sort()).toEqual(ledger.sessions.map(({ id }) => id).sort());
      }),
    );
  });

  test("a divergence is unresolved exactly when the pass has a dispute", () => {
    fc.assert(
      fc.property(ledgerArbitrary, (ledger) => {
        const { divergences } = buildStatement(ledger, NOW);
        expect(divergences.some(({ resolvedOn }) => !resolvedOn)).toBe(
          computeBalance(ledger, NOW).disputedCount !== 0,
        );
      }),
    );
  });

  test("the order of the stored records does not matter", () => {
    fc.assert(
      fc.property(ledgerArbitrary, (ledger) => {
        const reversed = {
          ...ledger,
          sessions: ledger.sessions.toReversed(),
          adjustments: ledger.adjustments.toReversed(),
          balanceChecks: ledger.balanceChecks.toReversed(),
        };
        expect(buildStatement(reversed, NOW).lines).toEqual(buildStatement(ledger, NOW).lines);
      }),
    );
  });
});
