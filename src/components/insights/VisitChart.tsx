import type { ReactNode } from "react";
import { View } from "react-native";

import { createValueAxis, scaleValue } from "@/components/charts/axis";
import { ChartFrame, ChartLabel } from "@/components/charts/ChartFrame";
import { useFormatter } from "@/context/AppContext";
import type { IntervalUnit, VisitInterval } from "@/ledger/reports/attendance";

import { formatIntervalName, formatIntervalTick } from "./insightText";

const PLOT_HEIGHT = 120;
/** Every nth interval has a label, counted back from the current one. */
const TICK_STRIDES: Record<IntervalUnit, number> = { week: 3, month: 2, year: 1 };

interface Props {
  unit: IntervalUnit;
  intervals: readonly VisitInterval[];
}

export function VisitChart({ unit, intervals }: Props): ReactNode {
  const formatter = useFormatter();
  const { formatCount } = formatter;
  const axis = createValueAxis(intervals.map((interval) => interval.visitCount));
  const lastIndex = intervals.length - 1;
  const valueDescriptions = intervals.map(
    ({ startDate, visitCount }) =>
      `${formatIntervalName(unit, startDate, formatter)}: ${formatCount(visitCount)}`,
  );

  return (
    <ChartFrame
      testID="visit-chart"
      description={`Visits by ${unit}. ${valueDescriptions.join(". ")}.`}
      axis={axis}
      plotHeight={PLOT_HEIGHT}
    >
      <View className="mb-[22px] flex-row" style={{ height: PLOT_HEIGHT }}>
        {intervals.map(({ startDate, visitCount }, index) => {
          const barHeight = scaleValue(axis, visitCount, PLOT_HEIGHT);
          return (
            <View key={startDate} className="flex-1 items-center justify-end">
              {visitCount > 0 && (
                <ChartLabel className="absolute w-[40px] text-center" style={{ bottom: barHeight }}>
                  {formatCount(visitCount)}
                </ChartLabel>
              )}
              <View
                className={`w-3/5 max-w-[32px] rounded-t-[5px] ${index === lastIndex ? "bg-good" : "bg-strong"}`}
                style={{ height: barHeight }}
              />
              {(lastIndex - index) % TICK_STRIDES[unit] === 0 && (
                <ChartLabel className="absolute top-full w-[56px] pt-[6px] text-center">
                  {formatIntervalTick(unit, startDate, formatter)}
                </ChartLabel>
              )}
            </View>
          );
        })}
      </View>
    </ChartFrame>
  );
}
