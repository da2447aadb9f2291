import type { Balance } from "@/ledger/balance/balance";
import { getCountValue } from "@/ledger/planning/forecast";
import type { PassSummary } from "@/ledger/summary";
import type { PassLedger } from "@/types/appData";
import type { Pass, Price, RefundTerms } from "@/types/pass";
import { roundAmount } from "@/utils/money";

/** The refund by one count. Amounts are rounded to the minor unit before they are subtracted. */
export interface RefundCalculation {
  basis: "ledger" | "ownCount";
  leftCount: number;
  usedCount: number;
  usedAmount: number;
  refundAmount: number;
  /** Whether the deductions exceed the amount paid, so that `refundAmount` was raised to 0. */
  isClamped: boolean;
}

export interface RefundEstimate {
  summary: RefundableSummary;
  terms: RefundTerms;
  paidAmount: number;
  feeAmount: number;
  /** `terms.unitPrice`, or else the unrounded price divided by the total count. */
  unitAmount: number;
  /** By the ledger and, in a dispute, also by the own count. */
  calculations: RefundCalculation[];
}

export type RefundableSummary = PassSummary & { pass: { price: Price }; balance: Balance };

export function isRefundable(summary: PassSummary): summary is RefundableSummary {
  return summary.balance !== undefined && summary.pass.price !== undefined;
}

export function getDefaultUnitAmount(pass: Pass): number {
  return getCountValue(pass, 1)?.amount ?? 0;
}

export function estimateRefund(summary: RefundableSummary, terms: RefundTerms): RefundEstimate {
  const { pass, balance } = summary;
  const { amount, currency } = pass.price;
  const paidAmount = roundAmount(amount, currency);
  const feeAmount = roundAmount((paidAmount * terms.feePercent) / 100, currency);
  const unitAmount = terms.unitPrice ?? getDefaultUnitAmount(pass);

  function calculateRefund(basis: RefundCalculation["basis"]): RefundCalculation {
    const leftCount = basis === "ledger" ? balance.ledgerCount : balance.ownCount;
    const usedCount = Math.max(0, balance.creditedCount - leftCount);
    const usedAmount = roundAmount(usedCount * unitAmount, currency);
    const netAmount = roundAmount(paidAmount - usedAmount - feeAmount, currency);
    const refundAmount = Math.max(0, netAmount);
    return { basis, leftCount, usedCount, usedAmount, refundAmount, isClamped: netAmount < 0 };
  }

  const calculations = [calculateRefund("ledger")];
  if (balance.disputedCount !== 0) calculations.push(calculateRefund("ownCount"));
  return { summary, terms, paidAmount, feeAmount, unitAmount, calculations };
}

export function saveRefundTerms(ledger: PassLedger, refundTerms: RefundTerms): PassLedger {
  return { ...ledger, pass: { ...ledger.pass, refundTerms } };
}
