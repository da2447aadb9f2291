import * as v from "valibot";

import {
  calendarDateSchema,
  clockTimeSchema,
  countSchema,
  idSchema,
  localDateTimeSchema,
  nameSchema,
  utcTimestampSchema,
} from "./primitives";

export const MAX_CANCEL_HOURS = 720;
export const MAX_CANCEL_DAYS = 30;

export const categorySchema = v.picklist(["pt", "pilates", "swimming", "tutoring", "other"]);
export type Category = v.InferOutput<typeof categorySchema>;

const passKindSchema = v.picklist(["count", "period"]);
export type PassKind = v.InferOutput<typeof passKindSchema>;

const amountSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

/** `amount` is in major units; `currency` is an ISO 4217 code. */
const priceSchema = v.object({
  amount: amountSchema,
  currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
});
export type Price = v.InferOutput<typeof priceSchema>;

const cancelRuleSchema = v.variant("type", [
  v.object({
    type: v.literal("hoursBefore"),
    hours: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_CANCEL_HOURS)),
  }),
  v.object({
    type: v.literal("clockTime"),
    daysBefore: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_CANCEL_DAYS)),
    time: clockTimeSchema,
  }),
]);
export type CancelRule = v.InferOutput<typeof cancelRuleSchema>;

/** An inclusive date range on which the pass cannot be used. */
const holdSchema = v.pipe(
  v.object({
    id: idSchema,
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    extendsExpiry: v.boolean(),
  }),
  v.forward(
    v.check((hold) => hold.endDate >= hold.startDate, "endDate is before startDate"),
    ["endDate"],
  ),
);
export type Hold = v.InferOutput<typeof holdSchema>;

const refundTermsSchema = v.object({
  unitPrice: v.optional(amountSchema),
  feePercent: v.pipe(v.number(), v.minValue(0), v.maxValue(100)),
});
export type RefundTerms = v.InferOutput<typeof refundTermsSchema>;

export const passSchema = v.pipe(
  v.object({
    id: idSchema,
    name: nameSchema,
    category: categorySchema,
    centerLabel: v.optional(v.string()),
    holderName: v.optional(v.string()),
    kind: passKindSchema,
    totalCount: v.optional(countSchema),
    startDate: calendarDateSchema,
    /** The contract's expiry. `getEffectiveExpiry` applies the holds to it. */
    expiryDate: calendarDateSchema,
    /** `confirmedBalance` and `confirmedAt` mirror the last balance check. */
    confirmedBalance: v.optional(countSchema),
    confirmedAt: v.optional(calendarDateSchema),
    /** Whether the center quotes a balance with upcoming bookings already subtracted. */
    quotesNetOfBookings: v.optional(v.boolean()),
    price: v.optional(priceSchema),
    refundTerms: v.optional(refundTermsSchema),
    cancelRule: v.optional(cancelRuleSchema),
    holds: v.optional(v.array(holdSchema)),
    archived: v.boolean(),
    notes: v.optional(v.string()),
    /** The `UpdateContext.stamp` of the latest update. */
    lastStampAt: v.optional(localDateTimeSchema),
    createdAt: utcTimestampSchema,
    /** Changes with any record under the pass, except for `notificationIds`. */
    updatedAt: utcTimestampSchema,
  }),
  v.forward(
    v.check((pass) => pass.expiryDate >= pass.startDate, "expiryDate is before startDate"),
    ["expiryDate"],
  ),
);
export type Pass = v.InferOutput<typeof passSchema>;

export const PASS_LABEL_KEYS = ["name", "kind", "holderName", "centerLabel"] as const;
/** The fields that identify a pass beside one of its sessions. */
export type PassLabel = Pick<Pass, (typeof PASS_LABEL_KEYS)[number]>;
