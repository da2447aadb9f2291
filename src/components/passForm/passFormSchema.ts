import type { UseFormReturn } from "react-hook-form";
import * as v from "valibot";

import { getConfirmedBalance } from "@/ledger/balance/checkUpdates";
import type { PassInput } from "@/ledger/passes/passUpdates";
import { type CancelRule, categorySchema, MAX_CANCEL_DAYS, MAX_CANCEL_HOURS } from "@/types/pass";
import { type CalendarDate, MAX_COUNT, MAX_NAME_LENGTH, nameSchema } from "@/types/primitives";
import {
  allowBlank,
  countInputSchema,
  createAmountInputSchema,
  createFieldIssue,
  createIntegerInputSchema,
  createOptionalTextSchema,
  createPastDateSchema,
  dateInputSchema,
  MAX_NOTE_LENGTH,
  timeInputSchema,
} from "@/utils/inputSchemas";

import type { PassFormValues } from "./passFormValues";

const MAX_CENTER_LENGTH = 80;

export type PassFormHandle = UseFormReturn<PassFormValues, unknown, PassInput>;

const identitySchema = v.object({
  name: v.pipe(v.string(), v.normalize(), nameSchema),
  category: categorySchema,
  centerLabel: createOptionalTextSchema(MAX_CENTER_LENGTH),
  holderName: createOptionalTextSchema(MAX_NAME_LENGTH),
  notes: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

const termSchema = v.pipe(
  v.object({ startDate: dateInputSchema, expiryDate: dateInputSchema }),
  v.forward(
    v.check((term) => term.expiryDate >= term.startDate, "This can't be before the start date."),
    ["expiryDate"],
  ),
);

const ruleSchema = v.pipe(
  v.variant("ruleType", [
    v.object({ ruleType: v.literal("none") }),
    v.object({
      ruleType: v.literal("hoursBefore"),
      ruleHours: createIntegerInputSchema(0, MAX_CANCEL_HOURS),
    }),
    v.object({
      ruleType: v.literal("clockTime"),
      ruleDaysBefore: createIntegerInputSchema(0, MAX_CANCEL_DAYS),
      ruleTime: timeInputSchema,
    }),
  ]),
  v.transform((rule): { cancelRule: CancelRule | undefined } => {
    if (rule.ruleType === "none") return { cancelRule: undefined };
    if (rule.ruleType === "hoursBefore")
      return { cancelRule: { type: rule.ruleType, hours: rule.ruleHours } };
    return {
      cancelRule: { type: rule.ruleType, daysBefore: rule.ruleDaysBefore, time: rule.ruleTime },
    };
  }),
);

export function createPassFormSchema(
  today: CalendarDate,
  decimalSeparator: string,
): v.GenericSchema<PassFormValues, PassInput> {
  const priceSchema = v.pipe(
    v.object({
      amount: allowBlank(createAmountInputSchema(decimalSeparator)),
      currency: v.pipe(v.string(), v.trim(), v.toUpperCase()),
    }),
    v.forward(
      v.check(
        ({ amount, currency }) => amount === undefined || /^[A-Z]{3}$/.test(currency),
        "Enter a code such as USD, EUR or KRW.",
      ),
      ["currency"],
    ),
    v.transform(({ amount, currency }) => ({
      price: amount === undefined ? undefined : { amount, currency },
    })),
  );

  const countsSchema = v.pipe(
    v.variant("kind", [
      v.object({ kind: v.literal("period") }),
      v.object({
        kind: v.literal("count"),
        totalCount: countInputSchema,
        quotedBalance: allowBlank(countInputSchema),
        addedBackCount: allowBlank(createIntegerInputSchema(0, MAX_COUNT)),
        confirmedOn: createPastDateSchema(today),
      }),
    ]),
    v.transform((counts) => {
      if (counts.kind === "period")
        return { kind: counts.kind, totalCount: undefined, balance: undefined };
      const { kind, totalCount, quotedBalance, addedBackCount, confirmedOn } = counts;
      const balance =
        quotedBalance === undefined
          ? { quotedBalance: totalCount, confirmedOn }
          : { quotedBalance, addedBackCount, confirmedOn };
      return { kind, totalCount, balance };
    }),
    v.rawCheck(({ dataset, addIssue }) => {
      if (
        dataset.typed &&
        dataset.value.balance &&
        getConfirmedBalance(dataset.value.balance) > MAX_COUNT
      ) {
        addIssue(
          createFieldIssue(
            "addedBackCount",
            `With these added back, the balance is over ${MAX_COUNT}.`,
          ),
        );
      }
    }),
  );

  // `v.any` widens the input to the form's values, of which each variant reads only a part.
  return v.pipe(
    v.any(),
    v.intersect([identitySchema, countsSchema, termSchema, priceSchema, ruleSchema]),
    v.transform(({ balance, ...terms }) => ({ terms, balance })),
  );
}
