import type { ReactNode } from "react";

import type { LedgerProps } from "@/components/pass/createPassRoute";
import { Button } from "@/components/ui/Button";
import { FieldRow } from "@/components/ui/Field";
import { PickerField } from "@/components/ui/PickerField";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { TextField } from "@/components/ui/TextField";
import { WeekdayToggles } from "@/components/ui/WeekdayToggles";
import { useFormatter } from "@/context/AppContext";
import { useToast } from "@/hooks/useToast";
import { suggestSlots } from "@/ledger/planning/planSuggestion";
import { listWeekdayHabits } from "@/ledger/sessions/habits";
import type { PlanScenario } from "@/types/planScenario";
import type { ClockTime, Weekday } from "@/types/primitives";
import { getDatePart } from "@/utils/calendar";
import { isInputDate } from "@/utils/inputSchemas";

import { getScenarioTitle, sortSlots } from "./planText";

interface Props extends LedgerProps {
  scenario: PlanScenario;
  onChange: (changes: Partial<PlanScenario>) => void;
}

export function ScenarioFields({ ledger, now, scenario, onChange }: Props): ReactNode {
  const formatter = useFormatter();
  const showToast = useToast();
  const { slots } = scenario;

  function changeWeekdays(weekdays: Weekday[]): void {
    const usualSlots = listWeekdayHabits(ledger).map(({ weekday, time }) => ({ weekday, time }));
    onChange({
      slots: weekdays.flatMap(
        (weekday) => [...slots, ...usualSlots].find((slot) => slot.weekday === weekday) ?? [],
      ),
    });
  }

  function changeTime(weekday: Weekday, time: ClockTime): void {
    onChange({ slots: slots.map((slot) => (slot.weekday === weekday ? { weekday, time } : slot)) });
  }

  function applySuggestion(): void {
    const fromDate = isInputDate(scenario.fromDate) ? scenario.fromDate : getDatePart(now);
    const suggestedSlots = suggestSlots(ledger, fromDate, now);
    if (suggestedSlots.length === 0) showToast({ message: "Nothing left to plan" });
    else onChange({ slots: suggestedSlots, fromDate });
  }

  return (
    <>
      <SectionLabel
        title="Days you can go"
        action={<Button isCompact icon="zap" label="Suggest a plan" onPress={applySuggestion} />}
      />
      <WeekdayToggles value={slots.map((slot) => slot.weekday)} onChange={changeWeekdays} />
      <FieldRow>
        {sortSlots(slots, formatter).map(({ weekday, time }) => (
          <PickerField
            key={weekday}
            mode="time"
            label={`${formatter.formatWeekday(weekday, "long")} at`}
            value={time}
            onChange={(value) => changeTime(weekday, value)}
          />
        ))}
        <PickerField
          mode="date"
          label="From"
          value={scenario.fromDate}
          onChange={(fromDate) => onChange({ fromDate })}
        />
        <TextField
          label="Title"
          placeholder={getScenarioTitle(scenario, formatter)}
          value={scenario.label}
          onChangeText={(label) => onChange({ label })}
        />
      </FieldRow>
    </>
  );
}
