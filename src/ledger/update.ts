import difference from "lodash/difference";

import { getBaselineCount, getLastCheck } from "@/ledger/balance/balance";
import type { LedgerUpdate, PassLedger, UpdateContext, WriteContext } from "@/types/appData";
import type { Pass } from "@/types/pass";
import { getMinuteDifference, shiftMilliseconds } from "@/utils/calendar";
import { removeById, upsertById } from "@/utils/records";

/** The widest gap between two time zones. A stamp further ahead came from a wrong system clock. */
const MAX_STAMP_LEAD_MIN = 26 * 60;

export function createUpdateContext({ lastStampAt }: Pass, context: WriteContext): UpdateContext {
  const isClockBehind =
    lastStampAt !== undefined &&
    context.now <= lastStampAt &&
    getMinuteDifference(context.now, lastStampAt) <= MAX_STAMP_LEAD_MIN;
  return { ...context, stamp: isClockBehind ? shiftMilliseconds(lastStampAt, 1) : context.now };
}

/** Sets `pass.confirmedBalance` and `pass.confirmedAt` from the last check. */
export function mirrorLastCheck(ledger: PassLedger): PassLedger {
  const lastCheck = getLastCheck(ledger.balanceChecks);
  const confirmedBalance =
    ledger.pass.kind === "count" ? getBaselineCount(ledger.pass, lastCheck) : undefined;
  return {
    ...ledger,
    pass: { ...ledger.pass, confirmedBalance, confirmedAt: lastCheck?.checkedOn },
  };
}

/** Runs `update` and maintains the pass's derived and bookkeeping fields. */
export function applyLedgerUpdate(
  ledger: PassLedger,
  update: LedgerUpdate,
  writeContext: WriteContext,
): PassLedger {
  const context = createUpdateContext(ledger.pass, writeContext);
  const updated = update(ledger, context);
  if (updated === ledger) return ledger;
  return mirrorLastCheck({
    ...updated,
    pass: { ...updated.pass, lastStampAt: context.stamp, updatedAt: context.nowUtc },
  });
}

export interface LedgerChange {
  before: PassLedger;
  after: PassLedger;
}

function revertRecords<Item extends { id: string }>(
  current: readonly Item[],
  before: readonly Item[],
  after: readonly Item[],
): readonly Item[] {
  const writtenIds = difference(after, before).map((item) => item.id);
  return upsertById(removeById(current, writtenIds), difference(before, after));
}

/** Restores the records that a change wrote or deleted, and keeps later changes to other records. */
export function revertLedgerChange(
  ledger: PassLedger,
  { before, after }: LedgerChange,
): PassLedger {
  // The previous records carry the counts of the previous kind.
  if (ledger.pass.kind !== before.pass.kind) return ledger;
  return {
    ...ledger,
    sessions: revertRecords(ledger.sessions, before.sessions, after.sessions),
    balanceChecks: revertRecords(ledger.balanceChecks, before.balanceChecks, after.balanceChecks),
    adjustments: revertRecords(ledger.adjustments, before.adjustments, after.adjustments),
    planScenarios: revertRecords(ledger.planScenarios, before.planScenarios, after.planScenarios),
    pass:
      before.pass.holds === after.pass.holds
        ? ledger.pass
        : { ...ledger.pass, holds: before.pass.holds },
  };
}
