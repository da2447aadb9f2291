import * as v from "valibot";

import {
  calendarDateSchema,
  clockTimeSchema,
  idSchema,
  localDateTimeSchema,
  signedCountSchema,
  utcTimestampSchema,
} from "./primitives";

export const MAX_DURATION_MIN = 1440;

export const sessionStateSchema = v.picklist([
  "planned",
  "waitlisted",
  "confirmed",
  "attended",
  "cancelled",
  "noShow",
]);
export type SessionState = v.InferOutput<typeof sessionStateSchema>;
export type SettledState = Extract<SessionState, "attended" | "cancelled" | "noShow">;

export const appliedCountSchema = v.picklist([0, 0.5, 1]);
export type AppliedCount = v.InferOutput<typeof appliedCountSchema>;

/** A change of `appliedCount` that takes effect at `effectiveAt` instead of with its session. */
const countCorrectionSchema = v.object({
  effectiveAt: localDateTimeSchema,
  appliedCountDelta: signedCountSchema,
});

export const sessionSchema = v.object({
  id: idSchema,
  passId: idSchema,
  /** Shared by the sessions of one weekly repeat. */
  seriesId: v.optional(idSchema),
  date: calendarDateSchema,
  startTime: clockTimeSchema,
  durationMin: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_DURATION_MIN)),
  state: sessionStateSchema,
  cancelDeadline: v.optional(localDateTimeSchema),
  /** True when `cancelDeadline` was computed from the pass's `cancelRule` and so follows it. */
  isDeadlineFromRule: v.optional(v.boolean()),
  /** When the result was recorded. If absent on a settled session, its start applies. */
  settledAt: v.optional(localDateTimeSchema),
  /** The current total, including `corrections`. */
  appliedCount: appliedCountSchema,
  corrections: v.optional(v.array(countCorrectionSchema)),
  /** A balance check that, by the user's answer, already includes this session. */
  includedInCheckId: v.optional(idSchema),
  outcome: v.picklist(["confirmed", "needsCheck", "na"]),
  note: v.optional(v.string()),
  remindStart: v.boolean(),
  remindDeadline: v.boolean(),
  remindMorning: v.boolean(),
  notificationIds: v.array(v.string()),
  updatedAt: utcTimestampSchema,
});
export type Session = v.InferOutput<typeof sessionSchema>;
