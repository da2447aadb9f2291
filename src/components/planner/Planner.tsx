import { type ReactNode, useState } from "react";
import { View } from "react-native";

import type { LedgerProps } from "@/components/pass/createPassRoute";
import { Button } from "@/components/ui/Button";
import { LeaveGuard } from "@/components/ui/LeaveGuard";
import { Notice } from "@/components/ui/Notice";
import { ScrollScreen } from "@/components/ui/Screen";
import { useFormatter } from "@/context/AppContext";
import { useScenarios } from "@/hooks/useScenarios";
import { useToast } from "@/hooks/useToast";
import { computePlan, MAX_SCENARIO_COUNT } from "@/ledger/planning/planner";
import { summarizePass } from "@/ledger/summary";
import { DAYS_PER_WEEK, getDatePart } from "@/utils/calendar";

import { PlanCalendar } from "./PlanCalendar";
import { getScenarioError } from "./planText";
import { ScenarioCard } from "./ScenarioCard";
import { ScenarioFields } from "./ScenarioFields";

/** Longer date lists would push the weekday controls off the screen. */
const MAX_EXPANDED_DATE_COUNT = 16;

export function Planner({ ledger, now }: LedgerProps): ReactNode {
  const { formatCount, formatDate } = useFormatter();
  const showToast = useToast();
  const today = getDatePart(now);
  const { balance, validity } = summarizePass(ledger, now);
  const editor = useScenarios(ledger, today);
  const { scenarios, selected, drafts } = editor;
  const [showsAllDates, setShowsAllDates] = useState(false);

  const plans = scenarios.map((scenario) =>
    getScenarioError(scenario) ? undefined : computePlan(ledger, scenario, now),
  );
  const selectedPlan = plans[scenarios.indexOf(selected)];
  const hasLongList = plans.some(
    (plan) => plan && plan.visitDates.length + plan.spareDates.length > MAX_EXPANDED_DATE_COUNT,
  );
  const canAdd = scenarios.length < MAX_SCENARIO_COUNT && !plans.includes(undefined);
  const shortfallCount =
    selectedPlan && selected.slots.length === DAYS_PER_WEEK
      ? selectedPlan.targetVisitCount - selectedPlan.visitDates.length
      : 0;

  async function savePlans(): Promise<void> {
    for (const draft of drafts) {
      const error = getScenarioError(draft);
      if (error === undefined) continue;
      editor.selectScenario(draft.id);
      return showToast({ message: `${error}, or delete this plan.`, isError: true });
    }
    if (await editor.saveDrafts())
      showToast({ message: drafts.length === 1 ? "Plan saved" : "Plans saved" });
  }

  return (
    <ScrollScreen
      title="Plan"
      subtitle={`${formatCount(balance?.bookableCount ?? 0)} bookable until ${formatDate(validity.expiryDate, today)}. A plan books nothing.`}
      actions={
        canAdd && (
          <Button
            isCompact
            variant="plain"
            icon="plus"
            label="Compare"
            onPress={editor.addScenario}
          />
        )
      }
      footer={drafts.length > 0 && <Button variant="primary" label="Save" onPress={savePlans} />}
    >
      <View className="flex-row flex-wrap gap-[6px]">
        {scenarios.map((scenario, index) => (
          <ScenarioCard
            key={scenario.id}
            scenario={scenario}
            plan={plans[index]}
            today={today}
            isCollapsed={hasLongList && !showsAllDates}
            isSelected={scenario === selected}
            onSelect={() => editor.selectScenario(scenario.id)}
          />
        ))}
      </View>
      {hasLongList && (
        <Button
          isCompact
          variant="plain"
          className="-my-2"
          icon={showsAllDates ? "chevron-up" : "chevron-down"}
          label={showsAllDates ? "Show fewer dates" : "Show all dates"}
          onPress={() => setShowsAllDates(!showsAllDates)}
        />
      )}
      {shortfallCount > 0 && (
        <Notice
          tone="attention"
          title={`Even daily visits fall short by ${shortfallCount}.`}
          message="Ask the center about an extension or a refund."
        />
      )}
      <ScenarioFields
        ledger={ledger}
        now={now}
        scenario={selected}
        onChange={editor.changeSelected}
      />
      <PlanCalendar ledger={ledger} now={now} plan={selectedPlan} />
      {editor.canDelete && (
        <Button
          variant="plainDanger"
          icon="trash-2"
          label="Delete this plan"
          onPress={editor.deleteSelected}
        />
      )}
      <LeaveGuard hasChanges={editor.hasUnsavedEdits} />
    </ScrollScreen>
  );
}
