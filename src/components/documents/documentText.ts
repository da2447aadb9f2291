import { CATEGORY_LABELS } from "@/data/labels";
import type { PassSummary } from "@/ledger/summary";
import type { CancelRule } from "@/types/pass";
import { getDatePart } from "@/utils/calendar";
import type { Formatter } from "@/utils/formatter";

export interface LabeledValue {
  label: string;
  value: string;
}

/** Converts a label-to-value record, in key order, and omits the absent values. */
export function toLabeledValues(
  valuesByLabel: Record<string, string | false | undefined>,
): LabeledValue[] {
  return Object.entries(valuesByLabel).flatMap(([label, value]) => (value ? { label, value } : []));
}

function describeCancelRule(rule: CancelRule, { formatQuantity, formatTime }: Formatter): string {
  if (rule.type === "hoursBefore")
    return rule.hours === 0
      ? "Until the start"
      : `Until ${formatQuantity(rule.hours, "hour")} before`;
  const day =
    rule.daysBefore === 0 ? "the same day" : `${formatQuantity(rule.daysBefore, "day")} before`;
  return `Until ${formatTime(rule.time)}, ${day}`;
}

/** Lists the terms of the pass, as they head every document. */
export function listPassTerms(
  { pass, validity }: PassSummary,
  formatter: Formatter,
): LabeledValue[] {
  const { formatDate, formatPrice, formatQuantity } = formatter;
  return toLabeledValues({
    Center: pass.centerLabel,
    Member: pass.holderName,
    Category: CATEGORY_LABELS[pass.category],
    Purchased:
      pass.kind === "count" ? formatQuantity(pass.totalCount ?? 0, "session") : "Period pass",
    Price: pass.price && formatPrice(pass.price),
    "Valid from": formatDate(pass.startDate),
    "Valid through": formatDate(validity.expiryDate),
    "Original expiry": validity.expiryDate !== pass.expiryDate && formatDate(pass.expiryDate),
    "Free cancellation": pass.cancelRule && describeCancelRule(pass.cancelRule, formatter),
  });
}

/** `Statement Reformer 20 2027-01-07`, without the characters that paths and URIs reserve. */
export function getDocumentName(title: string, { pass, now }: PassSummary): string {
  return `${title} ${pass.name} ${getDatePart(now)}`.replace(/[^\p{L}\p{M}\p{N}-]+/gu, " ");
}
