import countBy from "lodash/countBy";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { useFormatter } from "@/context/AppContext";
import type { Balance } from "@/ledger/balance/balance";
import type { LocalDateTime } from "@/types/primitives";
import { getDatePart } from "@/utils/calendar";

interface Props {
  balance: Balance;
  now: LocalDateTime;
}

export function ExplainedMismatch({ balance, now }: Props): ReactNode {
  const { formatCount, formatDate, formatQuantity } = useFormatter();
  const difference = Math.abs(balance.ledgerCount - balance.confirmedCount);
  if (difference === 0) return null;

  const entryCounts = countBy(
    balance.entriesSinceCheck.filter((entry) => entry.countDelta !== 0),
    (entry) => entry.kind,
  );
  const causes = Object.entries(entryCounts).map(([kind, count]) => formatQuantity(count, kind));
  const since = balance.lastCheck
    ? formatDate(balance.lastCheck.checkedOn, getDatePart(now))
    : "the start";
  return (
    <Notice
      testID="mismatch-explained"
      title={`Mismatch of ${formatCount(difference)}`}
      message={`, explained by ${causes.join(" and ")} since ${since}.`}
    />
  );
}
