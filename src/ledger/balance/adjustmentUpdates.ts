import type { Adjustment } from "@/types/adjustment";
import type { PassLedger, UpdateContext } from "@/types/appData";
import type { CalendarDate } from "@/types/primitives";
import { getDatePart } from "@/utils/calendar";
import { findById, removeById, upsertById } from "@/utils/records";

import { getDefaultCheckTime } from "./checkUpdates";

export interface AdjustmentInput extends Pick<Adjustment, "countDelta" | "reason" | "note"> {
  date: CalendarDate;
}

/** Edits the adjustment with `adjustmentId`, or creates one. An unchanged `date` keeps its time. */
export function saveAdjustment(
  ledger: PassLedger,
  adjustmentId: string | undefined,
  { date, ...fields }: AdjustmentInput,
  context: UpdateContext,
): PassLedger {
  const existing = findById(ledger.adjustments, adjustmentId);
  const adjustment: Adjustment =
    existing && getDatePart(existing.effectiveAt) === date
      ? { ...existing, ...fields }
      : {
          id: existing?.id ?? context.createId(),
          passId: ledger.pass.id,
          effectiveAt: getDefaultCheckTime(date, context.now) ?? context.stamp,
          ...fields,
        };
  return { ...ledger, adjustments: upsertById(ledger.adjustments, [adjustment]) };
}

export function deleteAdjustment(ledger: PassLedger, adjustmentId: string): PassLedger {
  return { ...ledger, adjustments: removeById(ledger.adjustments, [adjustmentId]) };
}
