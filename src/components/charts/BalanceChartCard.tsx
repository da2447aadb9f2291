import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { Pressable, View } from "react-native";

import type { LedgerProps } from "@/components/pass/createPassRoute";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { ColorToken } from "@/hooks/usePalette";
import { buildBalanceTimeline } from "@/ledger/reports/balanceTimeline";
import { type PassSummary, summarizePass } from "@/ledger/summary";
import type { PassLedger } from "@/types/appData";

import { createValueAxis } from "./axis";
import { BalanceChart } from "./BalanceChart";
import { BalancePlot } from "./BalancePlot";

const SPARKLINE_HEIGHT = 28;

function getProjectionColor({ forecast }: PassSummary): ColorToken {
  if (forecast?.unusedCount === undefined) return "outline";
  return forecast.unusedCount === 0 ? "good" : "attention";
}

/** A row with a sparkline, which expands to the full chart. */
export function BalanceChartCard({ ledger, now }: LedgerProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = summarizePass(ledger, now);
  // The timeline sorts every entry, so it is computed after the screen has opened or updated.
  const deferredLedger = useDeferredValue<PassLedger | null>(ledger, null);
  const timeline = useMemo(
    () => deferredLedger && buildBalanceTimeline(deferredLedger, now),
    [deferredLedger, now],
  );
  const plotProps = timeline && {
    timeline,
    axis: createValueAxis(timeline.history.map((point) => point.count)),
    projectionColor: getProjectionColor(summary),
  };

  return (
    <Card>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-touch flex-row items-center gap-3 rounded-card pl-gutter pr-3 active:opacity-60"
      >
        <Text variant="bodyStrong" className="shrink">
          Balance over time
        </Text>
        <View aria-hidden className="min-w-[48px] flex-1 pl-2">
          {plotProps && !isExpanded && <BalancePlot {...plotProps} height={SPARKLINE_HEIGHT} />}
        </View>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="soft" />
      </Pressable>
      {plotProps && isExpanded && <BalanceChart summary={summary} {...plotProps} />}
    </Card>
  );
}
