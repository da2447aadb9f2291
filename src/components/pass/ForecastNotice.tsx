import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { Span } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import { type Forecast, getCountValue } from "@/ledger/planning/forecast";
import { getExpiredCount } from "@/ledger/reports/losses";
import type { PassSummary } from "@/ledger/summary";

const WEEKLY_VISIT_LABELS = [
  "One visit a week",
  "Two visits a week",
  "Three visits a week",
  "Four visits a week",
  "Five visits a week",
  "Six visits a week",
  "A visit every day",
];

function describeRequiredPace({ requiredWeeklyVisits }: Forecast): string {
  if (requiredWeeklyVisits === undefined) return "Even a visit every day would not use them all.";
  return `${WEEKLY_VISIT_LABELS[requiredWeeklyVisits - 1]} would use them all.`;
}

interface Props {
  summary: PassSummary;
}

/** Says what expired or will expire unused, or the pace needed. Renders nothing when on track. */
export function ForecastNotice({ summary }: Props): ReactNode {
  const { pass, balance, forecast } = summary;
  const { formatCount, formatPrice } = useFormatter();

  function describeValue(count: number): string {
    const value = getCountValue(pass, count);
    return value ? ` (${formatPrice(value)})` : "";
  }

  const expiredCount = getExpiredCount(summary);
  if (expiredCount > 0) {
    return (
      <Notice title={`${formatCount(expiredCount)} expired unused${describeValue(expiredCount)}`} />
    );
  }
  if (!forecast || forecast.unusedCount === 0) return null;
  if (forecast.unusedCount === undefined)
    return balance?.bookableCount === 0 ? null : (
      <Notice message={describeRequiredPace(forecast)} />
    );

  const title = (
    <>
      At your pace, <Span testID="unused-forecast">{formatCount(forecast.unusedCount)}</Span> will
      expire unused
      {describeValue(forecast.unusedCount)}.
    </>
  );
  return <Notice tone="attention" title={title} message={describeRequiredPace(forecast)} />;
}
