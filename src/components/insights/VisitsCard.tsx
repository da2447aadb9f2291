import type { ReactNode } from "react";
import { View } from "react-native";

import { CalculationRow } from "@/components/ui/CalculationRow";
import { Card } from "@/components/ui/Card";
import { Disclosure } from "@/components/ui/Disclosure";
import { Figure } from "@/components/ui/Figure";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import type { Attendance, IntervalUnit } from "@/ledger/reports/attendance";
import { joinDetails } from "@/utils/formatter";

import { formatIntervalName } from "./insightText";
import { VisitChart } from "./VisitChart";

interface Props {
  unit: IntervalUnit;
  attendance: Attendance;
  /** Undefined when there is no count pass. */
  lostCount: number | undefined;
}

export function VisitsCard({ unit, attendance, lostCount }: Props): ReactNode {
  const formatter = useFormatter();
  const { formatCount, formatQuantity } = formatter;
  const { intervals, visitCount, lateCancellationCount, noShowCount, attendedPercent } = attendance;
  const hasResults = attendedPercent !== undefined;
  const results = joinDetails(
    `${formatCount(visitCount)} attended`,
    formatQuantity(lateCancellationCount, "late cancellation"),
    formatQuantity(noShowCount, "no-show"),
  );

  return (
    <Card>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2 border-b border-divider p-gutter">
        <Figure
          className="grow"
          label="Visits"
          value={formatCount(visitCount)}
          testID="visit-count"
        />
        <Figure
          className="grow"
          label="Attendance"
          value={hasResults ? `${formatCount(attendedPercent)}%` : "–"}
          testID="attendance-rate"
        />
        {lostCount !== undefined && (
          <Figure
            className="grow"
            label="Counts lost"
            value={formatCount(lostCount)}
            testID="lost-count"
          />
        )}
      </View>
      <View className="gap-2 px-gutter py-3">
        <View>
          <Text variant="bodyStrong" headingLevel={2}>
            Visits by {unit}
          </Text>
          <Text variant="caption" color="quiet">
            {hasResults
              ? results
              : "Nothing logged in this time. Mark a session attended to see it here."}
          </Text>
        </View>
        {visitCount > 0 && (
          <View className="-mb-1">
            <VisitChart unit={unit} intervals={intervals} />
            <Disclosure title="Show as a list">
              <View className="gap-1 pb-1">
                {intervals.toReversed().map((interval) => (
                  <CalculationRow
                    key={interval.startDate}
                    label={formatIntervalName(unit, interval.startDate, formatter)}
                    value={formatCount(interval.visitCount)}
                  />
                ))}
              </View>
            </Disclosure>
          </View>
        )}
      </View>
    </Card>
  );
}
