import sortBy from "lodash/sortBy";

import { getSessionStart } from "@/ledger/sessions/sessionStatus";
import type { PassLedger } from "@/types/appData";
import type { BalanceCheck } from "@/types/balanceCheck";
import type { LocalDateTime } from "@/types/primitives";

import { sortChecks } from "./balance";
import { type LedgerEntry, listEntries } from "./entries";

/** `Balance.ledgerCount` and `Balance.ownCount` at one point in time. */
export interface RunningCounts {
  ledgerCount: number;
  ownCount: number;
}

export interface CheckStep extends RunningCounts {
  kind: "check";
  check: BalanceCheck;
  effectiveAt: LocalDateTime;
  /** The center's figure minus the ledger count before the check. */
  countDelta: number;
  /** The own count before the check minus the center's figure. */
  differenceCount: number;
}

/** An entry or a check, with the counts after it. */
export type BalanceStep = (LedgerEntry & RunningCounts) | CheckStep;

export function getInitialCounts({ pass }: PassLedger): RunningCounts {
  const totalCount = pass.totalCount ?? 0;
  return { ledgerCount: totalCount, ownCount: totalCount };
}

function getTieBreaker(entry: LedgerEntry): string {
  return entry.kind === "adjustment"
    ? entry.adjustment.effectiveAt + entry.adjustment.id
    : getSessionStart(entry.session) + entry.session.id;
}

/** Replays the entries and checks of `ledger` in the order in which they take effect. */
export function listBalanceSteps(ledger: PassLedger): BalanceStep[] {
  const entries = sortBy(listEntries(ledger), getTieBreaker);
  const checkEvents = sortChecks(ledger.balanceChecks).map((check) => ({
    kind: "check" as const,
    check,
    effectiveAt: check.checkedAt,
  }));
  // The sort is stable, so a check follows the entries with the same time, which it covers.
  const events = sortBy([...entries, ...checkEvents], (event) => event.effectiveAt);

  const steps: BalanceStep[] = [];
  let { ledgerCount, ownCount } = getInitialCounts(ledger);
  for (const event of events) {
    if (event.kind === "check") {
      const { confirmedBalance, agreed } = event.check;
      const countDelta = confirmedBalance - ledgerCount;
      const differenceCount = ownCount - confirmedBalance;
      ledgerCount = confirmedBalance;
      if (agreed) ownCount = confirmedBalance;
      steps.push({ ...event, countDelta, differenceCount, ledgerCount, ownCount });
    } else {
      ledgerCount += event.countDelta;
      ownCount += event.countDelta;
      steps.push({ ...event, ledgerCount, ownCount });
    }
  }
  return steps;
}
