import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { LedgerProps } from "@/components/pass/createPassRoute";
import { describeHolder } from "@/components/pass/passText";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import { getCountValue } from "@/ledger/planning/forecast";
import { computeVisitCost } from "@/ledger/reports/visitCost";
import { getDatePart } from "@/utils/calendar";
import { joinDetails } from "@/utils/formatter";

import { describeVisitCost } from "./insightText";

export function VisitCostRow({ ledger, now }: LedgerProps): ReactNode {
  const { pass } = ledger;
  const formatter = useFormatter();
  const { formatDate, formatPrice } = formatter;
  const cost = computeVisitCost(ledger, now);
  const unitPrice = pass.kind === "count" ? getCountValue(pass, 1) : undefined;
  const terms = joinDetails(
    describeHolder(pass),
    `From ${formatDate(pass.startDate, getDatePart(now))}`,
    unitPrice && `Bought at ${formatPrice(unitPrice)} each`,
    pass.kind === "period" && "Period pass",
  );

  return (
    <Card>
      <Pressable
        role="button"
        testID="visit-cost-row"
        onPress={() => router.navigate(`/pass/${pass.id}`)}
        className="gap-0.5 rounded-card px-gutter py-3 active:opacity-60"
      >
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="heading" className="max-w-full">
            {pass.name}
          </Text>
          {cost.pricePerVisit && (
            <Text variant="caption" color="quiet" className="ml-auto max-w-full">
              {!cost.isFinal && "so far "}
              <Text variant="figure" testID="cost-per-visit">
                {formatPrice(cost.pricePerVisit)}
              </Text>
            </Text>
          )}
        </View>
        <Text variant="caption" color="quiet">
          {terms}
        </Text>
        <Text variant="caption" color="soft">
          {describeVisitCost(pass, cost, formatter)}
        </Text>
      </Pressable>
    </Card>
  );
}
