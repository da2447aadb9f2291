import { type LabeledValue, toLabeledValues } from "@/components/documents/documentText";
import type { RefundEstimate } from "@/ledger/reports/refund";
import type { Formatter } from "@/utils/formatter";
import { roundAmount } from "@/utils/money";
import { toInputText } from "@/utils/parseNumber";

export const REFUND_TITLE = "Refund estimate";
export const DISCLAIMER_TITLE = "The contract decides.";

export interface CalculationText {
  title: string;
  countSteps: LabeledValue[];
  usedCount: string;
  amountSteps: LabeledValue[];
  refund: string;
}

const DISPUTE_TITLES = { ledger: "By the center's count", ownCount: "By the member's count" };

/** Returns the working of each calculation. The steps of each group add up to its result. */
export function describeCalculations(
  { summary, terms, paidAmount, feeAmount, unitAmount, calculations }: RefundEstimate,
  { formatCount, formatSignedCount, formatPrice, locale }: Formatter,
): CalculationText[] {
  const { price, totalCount = 0 } = summary.pass;
  const addedCount = summary.balance.creditedCount - totalCount;
  const formatAmount = (amount: number): string => formatPrice({ ...price, amount });
  const formatDeduction = (amount: number): string => formatAmount(amount === 0 ? 0 : -amount);

  // A rounded default would not multiply to the amount shown, so its division is shown instead.
  const isInexactDefault =
    terms.unitPrice === undefined &&
    roundAmount(roundAmount(unitAmount, price.currency) * totalCount, price.currency) !==
      paidAmount;
  const unitText = isInexactDefault
    ? `${formatAmount(paidAmount)} ÷ ${formatCount(totalCount)}`
    : formatAmount(unitAmount);
  const feeLabel = `Fee, ${toInputText(terms.feePercent, locale.decimalSeparator)}% of the price`;

  return calculations.map(({ basis, leftCount, usedCount, usedAmount, refundAmount }) => ({
    title: calculations.length > 1 ? DISPUTE_TITLES[basis] : "Estimated refund",
    countSteps: toLabeledValues({
      "Total purchased": formatCount(totalCount),
      "Added by adjustments": addedCount > 0 && formatSignedCount(addedCount),
      [leftCount < 0 ? "Over the balance" : "Still left"]: formatSignedCount(-leftCount),
    }),
    usedCount: formatCount(usedCount),
    amountSteps: [
      { label: "Paid", value: formatAmount(paidAmount) },
      { label: `${formatCount(usedCount)} used × ${unitText}`, value: formatDeduction(usedAmount) },
      { label: feeLabel, value: formatDeduction(feeAmount) },
    ],
    refund: formatAmount(refundAmount),
  }));
}

/** Follows `DISCLAIMER_TITLE`. Includes the facts that the working does not show. */
export function describeDisclaimer(
  { summary: { balance, validity }, calculations }: RefundEstimate,
  { formatDate, formatQuantity }: Formatter,
): string {
  const pendingCount = balance.bookedAheadCount + balance.unloggedCount;
  const sentences = [
    "This is an estimate: check the contract for the unit price and fee that apply.",
    validity.status === "expired" && `This pass expired on ${formatDate(validity.expiryDate)}.`,
    pendingCount > 0 &&
      `Not counted as used: ${formatQuantity(pendingCount, "booking")} with no result yet.`,
    calculations.some((calculation) => calculation.isClamped) &&
      "The deductions exceed the price paid, and a refund never goes below 0.",
  ];
  return sentences.filter(Boolean).join(" ");
}
