import * as v from "valibot";

import {
  calendarDateSchema,
  countSchema,
  idSchema,
  localDateTimeSchema,
  signedCountSchema,
} from "./primitives";

export const balanceCheckSchema = v.object({
  id: idSchema,
  passId: idSchema,
  /** The center's figure, including `addedBackCount`. */
  confirmedBalance: countSchema,
  /** Upcoming bookings that the center had already subtracted from the figure it quoted. */
  addedBackCount: v.optional(countSchema),
  checkedOn: calendarDateSchema,
  checkedAt: localDateTimeSchema,
  /** Entry order within the pass. Orders checks that have the same `checkedAt`. */
  sequence: v.pipe(v.number(), v.integer()),
  ledgerBalanceAtCheck: signedCountSchema,
  /** An agreed check is the baseline of the user's own count. */
  agreed: v.boolean(),
  /** True for the balance with which the pass was entered. */
  isOpening: v.boolean(),
});
export type BalanceCheck = v.InferOutput<typeof balanceCheckSchema>;
