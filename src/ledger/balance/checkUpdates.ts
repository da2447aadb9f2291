import type { PassLedger, UpdateContext } from "@/types/appData";
import type { BalanceCheck } from "@/types/balanceCheck";
import type { CalendarDate, LocalDateTime } from "@/types/primitives";
import { getDatePart, getEndOfDay, getLatest } from "@/utils/calendar";
import { findById, removeById, upsertById } from "@/utils/records";

import { countFromCheck, getLastCheck, sortChecks } from "./balance";
import { listEntries } from "./entries";

export type CheckInput = {
  /** The figure as the center gave it. */
  quotedBalance: number;
  /** Upcoming bookings that the center had already subtracted from `quotedBalance`. */
  addedBackCount?: number;
  /** If omitted, the check is stamped on saving. */
  checkedAt?: LocalDateTime;
};

export function getConfirmedBalance(input: CheckInput): number {
  return input.quotedBalance + (input.addedBackCount ?? 0);
}

export function getQuotedBalance(check: BalanceCheck): number {
  return check.confirmedBalance - (check.addedBackCount ?? 0);
}

/** Returns the end of an earlier `date`, or `undefined` (meaning now) for today. */
export function getDefaultCheckTime(
  date: CalendarDate,
  now: LocalDateTime,
): LocalDateTime | undefined {
  return date < getDatePart(now) ? getEndOfDay(date) : undefined;
}

/** A restored check with no time holds until the end of its day. A new one must not precede it. */
function getCheckStamp({ balanceChecks }: PassLedger, stamp: LocalDateTime): LocalDateTime {
  const sameDayChecks = balanceChecks.filter((check) => check.checkedOn === getDatePart(stamp));
  return getLatest(stamp, ...sameDayChecks.map((check) => check.checkedAt));
}

/** Returns the ledger balance just before `check`, counted from the preceding check. */
function computeLedgerBefore(ledger: PassLedger, check: BalanceCheck): number {
  const checks = sortChecks(upsertById(ledger.balanceChecks, [check]));
  const entries = listEntries({ ...ledger, balanceChecks: checks }).filter(
    (entry) => entry.effectiveAt <= check.checkedAt,
  );
  return countFromCheck(ledger.pass, entries, checks[checks.indexOf(check) - 1]);
}

/** Returns the check with `checkId` after `input`, or a new check if there is none. */
export function buildCheck(
  ledger: PassLedger,
  checkId: string | undefined,
  input: CheckInput,
  context: UpdateContext,
): BalanceCheck {
  const existing = findById(ledger.balanceChecks, checkId);
  const confirmedBalance = getConfirmedBalance(input);
  const checkedAt = input.checkedAt ?? getCheckStamp(ledger, context.stamp);
  const isStillAgreed = existing?.agreed === true && existing.confirmedBalance === confirmedBalance;

  const check: BalanceCheck = {
    id: existing?.id ?? context.createId(),
    passId: ledger.pass.id,
    confirmedBalance,
    addedBackCount: input.addedBackCount || undefined,
    checkedOn: getDatePart(checkedAt),
    checkedAt,
    sequence:
      existing?.sequence ??
      Math.max(0, ...ledger.balanceChecks.map(({ sequence }) => sequence)) + 1,
    ledgerBalanceAtCheck: confirmedBalance,
    agreed: existing?.isOpening === true || isStillAgreed,
    isOpening: existing?.isOpening ?? false,
  };
  return { ...check, ledgerBalanceAtCheck: computeLedgerBefore(ledger, check) };
}

export function putCheck(ledger: PassLedger, check: BalanceCheck): PassLedger {
  return { ...ledger, balanceChecks: upsertById(ledger.balanceChecks, [check]) };
}

/** Saves a check. A defined `input.addedBackCount` also sets `pass.quotesNetOfBookings`. */
export function saveCheck(
  ledger: PassLedger,
  checkId: string | undefined,
  input: CheckInput,
  context: UpdateContext,
): PassLedger {
  const saved = putCheck(ledger, buildCheck(ledger, checkId, input, context));
  if (input.addedBackCount === undefined) return saved;
  return { ...saved, pass: { ...saved.pass, quotesNetOfBookings: input.addedBackCount > 0 } };
}

export function deleteCheck(ledger: PassLedger, checkId: string): PassLedger {
  return { ...ledger, balanceChecks: removeById(ledger.balanceChecks, [checkId]) };
}

/** Accepts the center's figure, which makes the last check the baseline of the own count. */
export function acceptLastCheck(ledger: PassLedger): PassLedger {
  const lastCheck = getLastCheck(ledger.balanceChecks);
  return lastCheck && !lastCheck.agreed ? putCheck(ledger, { ...lastCheck, agreed: true }) : ledger;
}
