import * as v from "valibot";

import { clockTimeSchema, utcTimestampSchema } from "./primitives";

export const START_OFFSETS_MIN = [15, 30, 60, 120, 1440] as const;
export const DEADLINE_OFFSETS_MIN = [60, 180, 720, 1440] as const;

export const settingsSchema = v.object({
  startOffsetMin: v.picklist(START_OFFSETS_MIN),
  deadlineOffsetMin: v.picklist(DEADLINE_OFFSETS_MIN),
  morningEnabled: v.boolean(),
  morningTime: clockTimeSchema,
  expiryEnabled: v.optional(v.boolean(), true),
  lastBackupAt: v.optional(utcTimestampSchema),
  backupSuggestionDismissedAt: v.optional(utcTimestampSchema),
});
export type Settings = v.InferOutput<typeof settingsSchema>;
