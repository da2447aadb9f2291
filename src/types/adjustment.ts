import * as v from "valibot";

import { idSchema, localDateTimeSchema, signedCountSchema } from "./primitives";

export const adjustmentReasonSchema = v.picklist(["bonus", "makeUp", "carryOver", "extraCharge"]);
export type AdjustmentReason = v.InferOutput<typeof adjustmentReasonSchema>;

export const adjustmentSchema = v.object({
  id: idSchema,
  passId: idSchema,
  /** Positive values add to the balance. */
  countDelta: signedCountSchema,
  reason: adjustmentReasonSchema,
  effectiveAt: localDateTimeSchema,
  /** A balance check that, by the user's answer, already includes this adjustment. */
  includedInCheckId: v.optional(idSchema),
  note: v.optional(v.string()),
});
export type Adjustment = v.InferOutput<typeof adjustmentSchema>;
