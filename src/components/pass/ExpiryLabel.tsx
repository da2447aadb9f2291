import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import type { PassSummary } from "@/ledger/summary";
import { getDatePart } from "@/utils/calendar";

import { describeTimeLeft } from "./passText";

interface Props {
  summary: PassSummary;
}

export function ExpiryLabel({ summary }: Props): ReactNode {
  const formatter = useFormatter();
  return (
    <View className="ml-auto items-end">
      <Text variant="bodyStrong">
        {formatter.formatDate(summary.validity.expiryDate, getDatePart(summary.now))}
      </Text>
      <Text variant="caption" color="quiet">
        {describeTimeLeft(summary, formatter)}
      </Text>
    </View>
  );
}
