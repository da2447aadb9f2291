import sumBy from "lodash/sumBy";

import { getSessionStart, getSettledAt, isSettled } from "@/ledger/sessions/sessionStatus";
import type { Adjustment } from "@/types/adjustment";
import type { PassLedger } from "@/types/appData";
import type { BalanceCheck } from "@/types/balanceCheck";
import type { LocalDateTime } from "@/types/primitives";
import type { Session } from "@/types/session";
import { getEarliest } from "@/utils/calendar";
import { findById } from "@/utils/records";

/** One change of the balance. A check covers the entries with `effectiveAt <= checkedAt`. */
export type LedgerEntry = {
  effectiveAt: LocalDateTime;
  /** Negative for a deduction. */
  countDelta: number;
} & (
  | { kind: "session" | "correction"; session: Session }
  | { kind: "adjustment"; adjustment: Adjustment }
);

function limitToCheck(
  time: LocalDateTime,
  checkId: string | undefined,
  checks: readonly BalanceCheck[],
): LocalDateTime {
  const check = checkId === undefined ? undefined : findById(checks, checkId);
  return check ? getEarliest(time, check.checkedAt) : time;
}

/** Returns the session's own entry followed by its corrections, or `[]` if it is not settled. */
export function listSessionEntries(
  session: Session,
  checks: readonly BalanceCheck[],
): LedgerEntry[] {
  if (!isSettled(session)) return [];
  const corrections = session.corrections ?? [];
  const clockTime = getEarliest(getSessionStart(session), getSettledAt(session));
  return [
    {
      kind: "session",
      session,
      effectiveAt: limitToCheck(clockTime, session.includedInCheckId, checks),
      countDelta:
        sumBy(corrections, (correction) => correction.appliedCountDelta) - session.appliedCount,
    },
    ...corrections.map(({ effectiveAt, appliedCountDelta }): LedgerEntry => ({
      kind: "correction",
      session,
      effectiveAt,
      countDelta: -appliedCountDelta,
    })),
  ];
}

/** Lists every entry of `ledger`, in no particular order. */
export function listEntries({ sessions, adjustments, balanceChecks }: PassLedger): LedgerEntry[] {
  return [
    ...sessions.flatMap((session) => listSessionEntries(session, balanceChecks)),
    ...adjustments.map((adjustment): LedgerEntry => ({
      kind: "adjustment",
      adjustment,
      effectiveAt: limitToCheck(
        adjustment.effectiveAt,
        adjustment.includedInCheckId,
        balanceChecks,
      ),
      countDelta: adjustment.countDelta,
    })),
  ];
}

/** Returns the entries that `check` does not cover: all of them when `check` is undefined. */
export function filterAfterCheck(
  entries: readonly LedgerEntry[],
  check: BalanceCheck | undefined,
): LedgerEntry[] {
  return entries.filter((entry) => !check || entry.effectiveAt > check.checkedAt);
}

export function sumEntries(entries: readonly LedgerEntry[]): number {
  return sumBy(entries, (entry) => entry.countDelta);
}

/** Returns whether `check` covers all entries of `session`, or the start of a confirmed one. */
export function isCoveredByCheck(
  session: Session,
  check: BalanceCheck,
  checks: readonly BalanceCheck[],
): boolean {
  if (session.state === "confirmed") return getSessionStart(session) <= check.checkedAt;
  const latestEntry = listSessionEntries(session, checks).at(-1);
  return latestEntry !== undefined && latestEntry.effectiveAt <= check.checkedAt;
}
