import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";

import { getEffectiveExpiry } from "@/ledger/passes/holds";
import {
  getSessionStart,
  isBookedAhead,
  isUnlogged,
  needsCheck,
  sortByStart,
} from "@/ledger/sessions/sessionStatus";
import type { PassLedger } from "@/types/appData";
import type { BalanceCheck } from "@/types/balanceCheck";
import type { Pass } from "@/types/pass";
import type { LocalDateTime } from "@/types/primitives";
import type { Session } from "@/types/session";
import { getDatePart } from "@/utils/calendar";

import { filterAfterCheck, type LedgerEntry, listEntries, sumEntries } from "./entries";

/** The count figures of one pass. `docs/figures.md` has the definitions. */
export interface Balance {
  lastCheck: BalanceCheck | undefined;
  entriesSinceCheck: LedgerEntry[];
  /** The total count plus the counts that adjustments added. */
  creditedCount: number;
  confirmedCount: number;
  ledgerCount: number;
  ownCount: number;
  /** `ownCount - ledgerCount`. Positive when the center's figure is the lower one. */
  disputedCount: number;
  bookedAheadCount: number;
  /** Unlogged sessions that the last check does not cover. */
  unloggedCount: number;
  /** `ledgerCount - unloggedCount`, at least 0: what can still be used, or what expired unused. */
  remainingCount: number;
  /** `ledgerCount - unloggedCount - bookedAheadCount`. Negative when overbooked. */
  unbookedCount: number;
  /** `unbookedCount`, at least 0, and 0 after expiry. */
  bookableCount: number;
}

export function sortChecks(checks: readonly BalanceCheck[]): BalanceCheck[] {
  return sortBy(checks, [
    (check) => check.checkedAt,
    (check) => check.sequence,
    (check) => check.id,
  ]);
}

export function getLastCheck(checks: readonly BalanceCheck[]): BalanceCheck | undefined {
  return sortChecks(checks).at(-1);
}

function getLastAgreedCheck(checks: readonly BalanceCheck[]): BalanceCheck | undefined {
  return getLastCheck(checks.filter((check) => check.agreed));
}

/** Returns the balance of `check`, or the total count when `check` is undefined. */
export function getBaselineCount(pass: Pass, check: BalanceCheck | undefined): number {
  return check?.confirmedBalance ?? pass.totalCount ?? 0;
}

/** Applies the `entries` that `check` does not cover to its balance. */
export function countFromCheck(
  pass: Pass,
  entries: readonly LedgerEntry[],
  check: BalanceCheck | undefined,
): number {
  return getBaselineCount(pass, check) + sumEntries(filterAfterCheck(entries, check));
}

function listUnloggedAfter(
  sessions: readonly Session[],
  check: BalanceCheck | undefined,
  now: LocalDateTime,
): Session[] {
  return sessions.filter(
    (session) => isUnlogged(session, now) && (!check || getSessionStart(session) > check.checkedAt),
  );
}

export function computeBalance(ledger: PassLedger, now: LocalDateTime): Balance {
  const { pass, sessions, balanceChecks, adjustments } = ledger;
  const entries = listEntries(ledger);
  const lastCheck = getLastCheck(balanceChecks);

  const ledgerCount = countFromCheck(pass, entries, lastCheck);
  const ownCount = countFromCheck(pass, entries, getLastAgreedCheck(balanceChecks));
  const bookedAheadCount = sessions.filter((session) => isBookedAhead(session, now)).length;
  const unloggedCount = listUnloggedAfter(sessions, lastCheck, now).length;
  const unbookedCount = ledgerCount - unloggedCount - bookedAheadCount;
  const isExpired = getDatePart(now) > getEffectiveExpiry(pass);

  return {
    lastCheck,
    entriesSinceCheck: filterAfterCheck(entries, lastCheck),
    creditedCount:
      (pass.totalCount ?? 0) + sumBy(adjustments, ({ countDelta }) => Math.max(0, countDelta)),
    confirmedCount: getBaselineCount(pass, lastCheck),
    ledgerCount,
    ownCount,
    disputedCount: ownCount - ledgerCount,
    bookedAheadCount,
    unloggedCount,
    remainingCount: Math.max(0, ledgerCount - unloggedCount),
    unbookedCount,
    bookableCount: isExpired ? 0 : Math.max(0, unbookedCount),
  };
}

/**
 * Lists the sessions since the last agreed check that could explain a dispute: unlogged, needing
 * a check, or cancelled for 0. Sessions after the last check's day cannot be in its figure.
 */
export function listDisputeCandidates(ledger: PassLedger, now: LocalDateTime): Session[] {
  const lastCheck = getLastCheck(ledger.balanceChecks);
  if (!lastCheck) return [];
  const agreedCheck = getLastAgreedCheck(ledger.balanceChecks);

  const unlogged = listUnloggedAfter(ledger.sessions, agreedCheck, now).filter(
    (session) => session.date <= lastCheck.checkedOn,
  );
  const uncertain = filterAfterCheck(listEntries(ledger), agreedCheck)
    .filter((entry) => getDatePart(entry.effectiveAt) <= lastCheck.checkedOn)
    .flatMap((entry) => (entry.kind === "session" ? [entry.session] : []))
    .filter(
      (session) =>
        needsCheck(session) || (session.state === "cancelled" && session.appliedCount === 0),
    );
  return sortByStart([...unlogged, ...uncertain]);
}
