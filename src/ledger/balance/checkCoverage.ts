/** Detects the updates for which the clock cannot tell what the center's last figure included. */
import difference from "lodash/difference";

import { getSettledAt, isSettled, isUnlogged } from "@/ledger/sessions/sessionStatus";
import { putSessions } from "@/ledger/sessions/sessionUpdates";
import type { LedgerChange } from "@/ledger/update";
import type { LedgerUpdate, PassLedger, UpdateContext } from "@/types/appData";
import type { BalanceCheck } from "@/types/balanceCheck";
import type { LocalDateTime } from "@/types/primitives";
import type { Session } from "@/types/session";
import { getDatePart } from "@/utils/calendar";
import { findById, indexById, upsertById } from "@/utils/records";

import { computeBalance } from "./balance";
import { isCoveredByCheck, listSessionEntries } from "./entries";

/** "Was this already in the center's figure?", with the resulting ledger for each answer. */
export interface CoverageQuestion {
  check: BalanceCheck;
  ledgerIfIncluded: PassLedger;
  ledgerIfExcluded: PassLedger;
}

interface SessionChange {
  previous: Session | undefined;
  session: Session;
}

/** Lists the sessions whose state or applied count changed. */
function listResultChanges({ before, after }: LedgerChange): SessionChange[] {
  const previousById = indexById(before.sessions);
  return difference(after.sessions, before.sessions)
    .map((session) => ({ session, previous: previousById.get(session.id) }))
    .filter(
      ({ session, previous }) =>
        previous?.state !== session.state || previous.appliedCount !== session.appliedCount,
    );
}

/** Moves same-day results and adjustments that would take effect after `check` to `check`. */
function includeInCheck(change: LedgerChange, check: BalanceCheck): PassLedger {
  const { before, after } = change;
  const sessions = listResultChanges(change)
    .map(({ session }) => session)
    .filter((session) => {
      const [entry] = listSessionEntries(session, after.balanceChecks);
      const isCancelledThatDay =
        session.state === "cancelled" && getDatePart(getSettledAt(session)) === check.checkedOn;
      return (
        entry &&
        entry.effectiveAt > check.checkedAt &&
        (session.date === check.checkedOn || isCancelledThatDay)
      );
    });
  const adjustments = after.adjustments.filter(
    ({ id, countDelta, effectiveAt }) =>
      effectiveAt > check.checkedAt && findById(before.adjustments, id)?.countDelta !== countDelta,
  );

  const includedInCheckId = check.id;
  return {
    ...after,
    sessions: upsertById(
      after.sessions,
      sessions.map((session) => ({ ...session, includedInCheckId })),
    ),
    adjustments: upsertById(
      after.adjustments,
      adjustments.map((adjustment) => ({ ...adjustment, includedInCheckId })),
    ),
  };
}

/** Keeps the previous count of sessions that `check` covers, and applies the difference at `stamp`. */
function excludeFromCheck(
  change: LedgerChange,
  check: BalanceCheck,
  stamp: LocalDateTime,
): PassLedger {
  function isCovered(session: Session): boolean {
    return isSettled(session) && isCoveredByCheck(session, check, change.after.balanceChecks);
  }

  const sessions = listResultChanges(change).flatMap(({ session, previous }) => {
    if (!previous || !isCovered(previous) || !isCovered(session)) return [];
    const appliedCountDelta = session.appliedCount - previous.appliedCount;
    if (appliedCountDelta === 0) return [];
    return [
      {
        ...session,
        corrections: [...(previous.corrections ?? []), { effectiveAt: stamp, appliedCountDelta }],
      },
    ];
  });
  return putSessions(change.after, sessions);
}

/** True if `ledger` has no dispute, or none once the unlogged sessions before its last check are logged. */
function canSettleDispute(ledger: PassLedger, now: LocalDateTime): boolean {
  const { disputedCount, unloggedCount } = computeBalance(ledger, now);
  const coveredCount =
    ledger.sessions.filter((session) => isUnlogged(session, now)).length - unloggedCount;
  return disputedCount >= 0 && disputedCount <= coveredCount;
}

/** Returns a question only if `change.after` has a dispute that the other answer would remove. */
export function findCoverageQuestion(
  change: LedgerChange,
  context: UpdateContext,
): CoverageQuestion | undefined {
  const { after } = change;
  const { lastCheck: check, disputedCount } = computeBalance(after, context.now);
  if (!check || disputedCount === 0) return undefined;

  const included = includeInCheck(change, check);
  const disputedIfIncluded = computeBalance(included, context.now).disputedCount;
  const isReduced = Math.abs(disputedIfIncluded) < Math.abs(disputedCount);
  // An adjustment that explains only part of the difference must not count twice either.
  const hasAdjustment = included.adjustments !== after.adjustments;
  if (isReduced && (hasAdjustment || canSettleDispute(included, context.now)))
    return { check, ledgerIfIncluded: included, ledgerIfExcluded: after };

  const excluded = excludeFromCheck(change, check, context.stamp);
  if (computeBalance(excluded, context.now).disputedCount === 0)
    return { check, ledgerIfIncluded: after, ledgerIfExcluded: excluded };
  return undefined;
}

/** Extends `update` with the user's answer to its coverage question. */
export function answerCoverageQuestion(update: LedgerUpdate, isIncluded: boolean): LedgerUpdate {
  return (before, context) => {
    const after = update(before, context);
    const question = findCoverageQuestion({ before, after }, context);
    if (!question) return after;
    return isIncluded ? question.ledgerIfIncluded : question.ledgerIfExcluded;
  };
}
