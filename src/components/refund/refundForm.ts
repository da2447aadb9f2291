import * as v from "valibot";

import { getDefaultUnitAmount, type RefundableSummary } from "@/ledger/reports/refund";
import type { RefundTerms } from "@/types/pass";
import { allowBlank, createAmountInputSchema, createInputSchema } from "@/utils/inputSchemas";
import { roundAmount } from "@/utils/money";
import { parseDecimal, toInputText } from "@/utils/parseNumber";

type PricedPass = RefundableSummary["pass"];
export type RefundFormValues = { unitPrice: string; feePercent: string };

const percentInputSchema = createInputSchema((text) => {
  const percent = parseDecimal(text.replace(/[%％]\s*$/, ""));
  return percent !== undefined && percent <= 100 ? percent : undefined;
}, "Enter a percentage from 0 to 100, with at most two decimals.");

function getRoundedUnitAmount(pass: PricedPass): number {
  return roundAmount(getDefaultUnitAmount(pass), pass.price.currency);
}

export function getRefundFormValues(pass: PricedPass, decimalSeparator: string): RefundFormValues {
  const { unitPrice = getRoundedUnitAmount(pass), feePercent } = pass.refundTerms ?? {};
  return {
    unitPrice: toInputText(unitPrice, decimalSeparator),
    feePercent: toInputText(feePercent, decimalSeparator),
  };
}

export function createRefundFormSchema(
  pass: PricedPass,
  decimalSeparator: string,
): v.GenericSchema<RefundFormValues, RefundTerms> {
  return v.pipe(
    v.object({
      unitPrice: allowBlank(createAmountInputSchema(decimalSeparator)),
      feePercent: allowBlank(percentInputSchema),
    }),
    // The default unit price is not stored, so that it stays exact and follows the pass's price.
    v.transform(({ unitPrice, feePercent = 0 }) => ({
      unitPrice: unitPrice === getRoundedUnitAmount(pass) ? undefined : unitPrice,
      feePercent,
    })),
  );
}
