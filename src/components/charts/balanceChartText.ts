import { formatBalance } from "@/components/pass/passText";
import type { BalanceTimeline } from "@/ledger/reports/balanceTimeline";
import type { PassSummary } from "@/ledger/summary";
import { getDatePart } from "@/utils/calendar";
import type { Formatter } from "@/utils/formatter";

function describeOutlook(summary: PassSummary, { formatCount, formatDate }: Formatter): string {
  const { forecast, validity, now } = summary;
  const expiry = formatDate(validity.expiryDate, getDatePart(now));
  if (validity.status === "expired") return `Expired ${expiry}.`;
  if (forecast?.unusedCount === undefined) return `Expires ${expiry}.`;
  return forecast.unusedCount === 0
    ? `Forecast: used up by ${expiry}.`
    : `Forecast: ${formatCount(forecast.unusedCount)} left on ${expiry}.`;
}

/** `From 20 on Nov 8 to 11 today. Forecast: 3 left on Feb 7.` */
export function describeTimeline(
  { startDate, history }: BalanceTimeline,
  summary: PassSummary,
  formatter: Formatter,
): string {
  const initialCount = history[0]?.count ?? 0;
  const initial = formatBalance(initialCount, formatter);
  const current = formatBalance(history.at(-1)?.count ?? 0, formatter);
  const start = formatter.formatDate(startDate, getDatePart(summary.now));
  const change = history.every((point) => point.count === initialCount)
    ? `Unchanged at ${current}.`
    : `From ${initial} on ${start} to ${current} now.`;
  return `${change} ${describeOutlook(summary, formatter)}`;
}
