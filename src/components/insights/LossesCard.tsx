import type { ReactNode } from "react";
import { View } from "react-native";

import { CalculationRow } from "@/components/ui/CalculationRow";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { useFormatter } from "@/context/AppContext";
import type { LossCause, Losses, LossTotal } from "@/ledger/reports/losses";

const CAUSE_LABELS: Record<LossCause, string> = {
  cancelled: "Late cancellations",
  noShow: "No-shows",
  expiry: "Expired unused",
};

interface Props {
  losses: Losses;
}

export function LossesCard({ losses: { byCause, total } }: Props): ReactNode {
  const { formatCount, formatPrice } = useFormatter();
  if (total.count === 0)
    return (
      <Notice
        tone="good"
        title="Nothing lost"
        message="to late cancellations, no-shows or expiry."
      />
    );

  function appendValues(label: string, { values }: LossTotal): string {
    return values.length > 0 ? `${label} (${values.map(formatPrice).join(" and ")})` : label;
  }

  return (
    <Card>
      <View className="gap-3 border-b border-divider p-gutter">
        {byCause.map((loss) => (
          <View key={loss.cause} className="gap-1.5">
            <CalculationRow
              label={appendValues(CAUSE_LABELS[loss.cause], loss)}
              value={formatCount(loss.count)}
            />
            <View className="h-[6px] overflow-hidden rounded-full bg-well">
              <View
                className="h-full rounded-full bg-attention"
                style={{ width: `${(100 * loss.count) / total.count}%` }}
              />
            </View>
          </View>
        ))}
      </View>
      <View className="px-gutter py-3">
        <CalculationRow
          isTotal
          label={appendValues("Total", total)}
          value={formatCount(total.count)}
        />
      </View>
    </Card>
  );
}
