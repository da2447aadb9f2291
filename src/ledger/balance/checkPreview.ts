import { getSessionStart, getSettledAt, isSettled } from "@/ledger/sessions/sessionStatus";
import { createUpdateContext } from "@/ledger/update";
import type { PassLedger } from "@/types/appData";
import type { LocalDateTime } from "@/types/primitives";

import { computeBalance } from "./balance";
import { buildCheck, type CheckInput, putCheck } from "./checkUpdates";

export interface CheckPreview {
  confirmedBalance: number;
  ledgerBalanceAtCheck: number;
  disputedBefore: number;
  disputedAfter: number;
  /** False when a later check exists, so that saving leaves the confirmed balance as it is. */
  isLastCheck: boolean;
}

/** Computes the effect of saving `input` without changing `ledger`. */
export function previewCheck(
  ledger: PassLedger,
  checkId: string | undefined,
  input: CheckInput,
  now: LocalDateTime,
): CheckPreview {
  const context = createUpdateContext(ledger.pass, {
    now,
    nowUtc: ledger.pass.updatedAt,
    createId: () => "preview",
  });
  const check = buildCheck(ledger, checkId, input, context);
  const balanceAfter = computeBalance(putCheck(ledger, check), now);
  return {
    confirmedBalance: check.confirmedBalance,
    ledgerBalanceAtCheck: check.ledgerBalanceAtCheck,
    disputedBefore: computeBalance(ledger, now).disputedCount,
    disputedAfter: balanceAfter.disputedCount,
    isLastCheck: balanceAfter.lastCheck === check,
  };
}

/**
 * Counts the confirmed bookings that were upcoming at `checkedAt`, including those settled since.
 * An undefined `checkedAt` means `now`, which is after every result recorded so far.
 */
export function countBookingsAt(
  { sessions }: PassLedger,
  checkedAt: LocalDateTime | undefined,
  now: LocalDateTime,
): number {
  return sessions.filter((session) => {
    const isSettledSince =
      checkedAt !== undefined && isSettled(session) && getSettledAt(session) > checkedAt;
    return (
      (session.state === "confirmed" || isSettledSince) &&
      getSessionStart(session) > (checkedAt ?? now)
    );
  }).length;
}
