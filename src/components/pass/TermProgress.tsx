import clamp from "lodash/clamp";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { PassSummary } from "@/ledger/summary";
import { countDays } from "@/utils/calendar";

interface Props {
  summary: PassSummary;
}

export function TermProgress({ summary: { pass, validity } }: Props): ReactNode {
  const dayCount = countDays(pass.startDate, validity.expiryDate);
  const percent = clamp(Math.round(100 * (1 - validity.daysLeft / dayCount)), 0, 100);
  return (
    <View
      accessible
      role="img"
      aria-label={`${percent}% of the period has passed`}
      className="h-[8px] overflow-hidden rounded-full bg-well"
    >
      <View className="h-full bg-strong" style={{ width: `${percent}%` }} />
    </View>
  );
}
