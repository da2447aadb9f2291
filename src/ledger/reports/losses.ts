import sumBy from "lodash/sumBy";

import { getCountValue } from "@/ledger/planning/forecast";
import { type PassSummary, summarizePass } from "@/ledger/summary";
import type { PassLedger } from "@/types/appData";
import type { Price } from "@/types/pass";
import type { CalendarDate, LocalDateTime } from "@/types/primitives";
import { roundPrice, sumByCurrency } from "@/utils/money";

const LOSS_CAUSES = ["cancelled", "noShow", "expiry"] as const;
export type LossCause = (typeof LOSS_CAUSES)[number];

export interface LossTotal {
  count: number;
  /** One total per currency. Counts of a pass with no price add nothing. */
  values: Price[];
}

export interface Losses {
  byCause: (LossTotal & { cause: LossCause })[];
  total: LossTotal;
}

export function getExpiredCount({ validity, balance }: PassSummary): number {
  return balance && validity.status === "expired" ? balance.remainingCount : 0;
}

function sumLosses(losses: readonly LossTotal[]): LossTotal {
  return {
    count: sumBy(losses, (loss) => loss.count),
    values: sumByCurrency(losses.flatMap((loss) => loss.values)),
  };
}

/** Totals the counts that were deducted without a visit, or expired, on or after `startDate`. */
export function computeLosses(
  ledgers: readonly PassLedger[],
  startDate: CalendarDate,
  now: LocalDateTime,
): Losses {
  function getLostCount(ledger: PassLedger, cause: LossCause): number {
    if (cause === "expiry") {
      const summary = summarizePass(ledger, now);
      return summary.validity.expiryDate >= startDate ? getExpiredCount(summary) : 0;
    }
    return sumBy(ledger.sessions, ({ state, date, appliedCount }) =>
      state === cause && date >= startDate ? appliedCount : 0,
    );
  }

  function getLoss(ledger: PassLedger, cause: LossCause): LossTotal {
    const count = getLostCount(ledger, cause);
    const value = count > 0 ? getCountValue(ledger.pass, count) : undefined;
    return { count, values: value ? [roundPrice(value)] : [] };
  }

  const byCause = LOSS_CAUSES.map((cause) => ({
    cause,
    ...sumLosses(ledgers.map((ledger) => getLoss(ledger, cause))),
  }));
  return { byCause, total: sumLosses(byCause) };
}
