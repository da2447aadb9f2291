import * as v from "valibot";

import {
  calendarDateSchema,
  clockTimeSchema,
  idSchema,
  utcTimestampSchema,
  weekdaySchema,
} from "./primitives";

const planSlotSchema = v.object({ weekday: weekdaySchema, time: clockTimeSchema });
export type PlanSlot = v.InferOutput<typeof planSlotSchema>;

export const planScenarioSchema = v.object({
  id: idSchema,
  passId: idSchema,
  label: v.string(),
  slots: v.array(planSlotSchema),
  fromDate: calendarDateSchema,
  createdAt: utcTimestampSchema,
});
export type PlanScenario = v.InferOutput<typeof planScenarioSchema>;
