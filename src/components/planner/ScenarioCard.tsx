import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Figure } from "@/components/ui/Figure";
import { Pill } from "@/components/ui/Pill";
import { Span, Text } from "@/components/ui/Text";
import { getToggleProps } from "@/components/ui/toggleProps";
import { useFormatter } from "@/context/AppContext";
import type { Plan } from "@/ledger/planning/planner";
import type { PlanScenario } from "@/types/planScenario";
import type { CalendarDate } from "@/types/primitives";

import { formatDateList, getScenarioError, getScenarioTitle } from "./planText";

interface ResultProps {
  plan: Plan;
  today: CalendarDate;
  /** Limits each date list to a few lines. */
  isCollapsed: boolean;
}

function PlanResult({ plan, today, isCollapsed }: ResultProps): ReactNode {
  const formatter = useFormatter();
  const { formatCount, formatDate } = formatter;
  const { targetVisitCount, visitDates, spareDates, runOutDate, laterBookingDate } = plan;

  return (
    <>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        <Figure
          className="grow"
          label="Visits"
          value={formatCount(visitDates.length)}
          testID="plan-visits"
        />
        <Figure
          className="grow"
          label="Left over"
          value={formatCount(plan.leftOverCount)}
          testID="plan-left-over"
        />
      </View>
      <View className="flex-row">
        {runOutDate ? (
          <Pill tone="good">
            Runs out <Span testID="plan-run-out">{formatDate(runOutDate, today)}</Span>
          </Pill>
        ) : (
          <Pill tone={targetVisitCount === 0 ? "neutral" : "attention"}>
            <Span testID="plan-run-out">
              {targetVisitCount === 0 ? "Nothing left to plan" : "Not used up"}
            </Span>
          </Pill>
        )}
      </View>
      {laterBookingDate && (
        <Text variant="caption" color="soft">
          A booked session follows on {formatDate(laterBookingDate, today)}.
        </Text>
      )}
      {visitDates.length > 0 && (
        <Text
          variant="caption"
          color="soft"
          testID="plan-dates"
          numberOfLines={isCollapsed ? 4 : undefined}
        >
          {formatDateList(visitDates, formatter)}
        </Text>
      )}
      {spareDates.length > 0 && (
        <Text variant="caption" color="quiet" numberOfLines={isCollapsed ? 2 : undefined}>
          Spare: {formatDateList(spareDates, formatter)}
        </Text>
      )}
    </>
  );
}

interface Props extends Omit<ResultProps, "plan"> {
  scenario: PlanScenario;
  /** Undefined while the scenario is incomplete. */
  plan: Plan | undefined;
  isSelected: boolean;
  onSelect: () => void;
}

export function ScenarioCard({
  scenario,
  plan,
  isSelected,
  onSelect,
  ...resultProps
}: Props): ReactNode {
  const formatter = useFormatter();
  return (
    <Pressable
      testID="scenario"
      {...getToggleProps(isSelected)}
      onPress={onSelect}
      className={`min-w-[5.5rem] flex-1 justify-start gap-1.5 rounded-card bg-card active:opacity-70 ${isSelected ? "border-2 border-strong p-[9px]" : "border border-divider p-[10px]"}`}
    >
      <Text variant="bodyStrong">{getScenarioTitle(scenario, formatter)}</Text>
      {plan ? (
        <PlanResult plan={plan} {...resultProps} />
      ) : (
        <Text variant="caption" color="attention">
          {getScenarioError(scenario)}
        </Text>
      )}
    </Pressable>
  );
}
