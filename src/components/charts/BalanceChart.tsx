import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import { type ColorToken, usePalette } from "@/hooks/usePalette";
import type { BalanceTimeline } from "@/ledger/reports/balanceTimeline";
import type { PassSummary } from "@/ledger/summary";
import { getDatePart, shiftDays } from "@/utils/calendar";

import type { ValueAxis } from "./axis";
import { describeTimeline } from "./balanceChartText";
import { BalancePlot } from "./BalancePlot";
import { ChartFrame, ChartLabel } from "./ChartFrame";

const PLOT_HEIGHT = 112;

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-[3px]">
      {children}
      <Text variant="caption" color="soft" className="pl-0.5">
        {label}
      </Text>
    </View>
  );
}

interface Props {
  summary: PassSummary;
  timeline: BalanceTimeline;
  axis: ValueAxis;
  projectionColor: ColorToken;
}

export function BalanceChart({ summary, ...plotProps }: Props): ReactNode {
  const { timeline, axis, projectionColor } = plotProps;
  const { startDate, endDate, dayCount, projection, holdSpans } = timeline;
  const formatter = useFormatter();
  const dashStyle = { width: 6, height: 2, backgroundColor: usePalette()[projectionColor] };
  const axisDates = [startDate, shiftDays(startDate, Math.floor(dayCount / 2)), endDate];

  return (
    <View className="gap-2 px-gutter pb-3">
      <ChartFrame
        testID="balance-chart"
        description={`Balance over time. ${describeTimeline(timeline, summary, formatter)}`}
        axis={axis}
        plotHeight={PLOT_HEIGHT}
      >
        <BalancePlot {...plotProps} height={PLOT_HEIGHT} />
        <View className="flex-row justify-between pt-[6px]">
          {[...new Set(axisDates)].map((date) => (
            <ChartLabel key={date}>
              {formatter.formatDate(date, getDatePart(summary.now))}
            </ChartLabel>
          ))}
        </View>
      </ChartFrame>
      <View aria-hidden className="flex-row flex-wrap gap-x-3">
        <LegendItem label="Ledger">
          <View className="h-[2px] w-[15px] bg-strong" />
        </LegendItem>
        {summary.validity.status === "running" && (
          <LegendItem label="Today">
            <View className="h-[7px] w-[7px] rounded-full bg-strong" />
          </LegendItem>
        )}
        {projection.length > 0 && (
          <LegendItem
            label={summary.forecast?.unusedCount === undefined ? "Pace needed" : "Forecast"}
          >
            <View style={dashStyle} />
            <View style={dashStyle} />
          </LegendItem>
        )}
        {holdSpans.length > 0 && (
          <LegendItem label="Hold">
            <View className="h-[11px] w-[11px] rounded-sm bg-divider" />
          </LegendItem>
        )}
      </View>
      <Text aria-hidden variant="caption" color="quiet">
        {describeTimeline(timeline, summary, formatter)}
      </Text>
    </View>
  );
}
