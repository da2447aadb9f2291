import { CATEGORY_LABELS } from "@/data/labels";
import type { PassSummary } from "@/ledger/summary";
import type { Pass } from "@/types/pass";
import { getDatePart } from "@/utils/calendar";
import { type Formatter, joinDetails } from "@/utils/formatter";

export function describeHolder({ holderName }: Pick<Pass, "holderName">): string | undefined {
  return holderName && `For ${holderName}`;
}

/** `For Mina · Pilates · Linden Studio` */
export function describePass(pass: Pass): string {
  return joinDetails(
    describeHolder(pass),
    CATEGORY_LABELS[pass.category],
    pass.centerLabel,
    pass.kind === "period" && "Period pass",
  );
}

/** `31 days left`, `Last day`, `Starts Jan 20` or `Expired` */
export function describeTimeLeft(
  { pass, validity, now }: PassSummary,
  formatter: Formatter,
): string {
  if (validity.status === "expired") return "Expired";
  if (validity.status === "notStarted")
    return `Starts ${formatter.formatDate(pass.startDate, getDatePart(now))}`;
  return validity.daysLeft === 0
    ? "Last day"
    : `${formatter.formatQuantity(validity.daysLeft, "day")} left`;
}

/** `expires Feb 7 · 31 days left` or `expired Feb 7` */
export function describeExpiry(summary: PassSummary, formatter: Formatter): string {
  const date = formatter.formatDate(summary.validity.expiryDate, getDatePart(summary.now));
  if (summary.validity.status === "expired") return `expired ${date}`;
  return joinDetails(`expires ${date}`, describeTimeLeft(summary, formatter));
}

/** `9`, or `1 over` for a negative `count`. */
export function formatBalance(count: number, { formatCount }: Formatter): string {
  return count < 0 ? `${formatCount(-count)} over` : formatCount(count);
}

export function describeDisputeSide(disputedCount: number): string {
  return disputedCount > 0
    ? "The center's figure is lower than yours."
    : "Your figure is lower than the center's.";
}

export function getBalanceWarning(
  confirmedBalance: number | undefined,
  totalCount: number | undefined,
  { formatCount }: Formatter,
): string | undefined {
  if (confirmedBalance === undefined || totalCount === undefined || confirmedBalance <= totalCount)
    return undefined;
  return `This is more than the total of ${formatCount(totalCount)}. You can still save it.`;
}
