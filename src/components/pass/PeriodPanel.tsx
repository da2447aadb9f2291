import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import type { PassSummary } from "@/ledger/summary";

import { describeTimeLeft } from "./passText";
import { TermProgress } from "./TermProgress";

interface Props {
  summary: PassSummary;
}

export function PeriodPanel({ summary }: Props): ReactNode {
  const formatter = useFormatter();
  return (
    <Card className="gap-2.5 p-gutter">
      <Text variant="heading">{describeTimeLeft(summary, formatter)}</Text>
      <TermProgress summary={summary} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="quiet">
          {formatter.formatDate(summary.pass.startDate)}
        </Text>
        <Text variant="caption" color="quiet">
          {formatter.formatDate(summary.validity.expiryDate)}
        </Text>
      </View>
    </Card>
  );
}
