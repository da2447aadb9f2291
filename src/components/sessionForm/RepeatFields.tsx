import xor from "lodash/xor";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import * as v from "valibot";

import { FieldMessage } from "@/components/ui/Field";
import { FormOptions, FormPickerField, FormTextField } from "@/components/ui/FormFields";
import { toOptions } from "@/components/ui/OptionGroup";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { WeekdayToggles } from "@/components/ui/WeekdayToggles";
import { type Booking, findOverlap } from "@/ledger/sessions/overlap";
import { listOccurrences, MAX_REPEAT_COUNT } from "@/ledger/sessions/repeat";
import type { CalendarDate } from "@/types/primitives";

import { RepeatPreview } from "./RepeatPreview";
import {
  getRepeatError,
  repeatRuleSchema,
  type SessionFieldsProps,
  timeSpanSchema,
} from "./sessionFormSchema";
import { resolveWeekdays } from "./sessionFormValues";

interface Props extends SessionFieldsProps {
  otherBookings: readonly Booking[];
}

function RepeatRuleFields({ form: { control }, ledger, now, otherBookings }: Props): ReactNode {
  const weekdays = useController({ control, name: "weekdays" }).field;
  const toggledDates = useController({ control, name: "toggledDates" }).field;
  const [date, startTime, durationMin, repeatEnd, repeatUntil, repeatCount] = useWatch({
    control,
    name: ["date", "startTime", "durationMin", "repeatEnd", "repeatUntil", "repeatCount"],
  });

  const values = {
    date,
    startTime,
    repeatEnd,
    repeatUntil,
    repeatCount,
    weekdays: weekdays.value,
    toggledDates: toggledDates.value,
  };
  const parsed = v.safeParse(repeatRuleSchema, values);
  const rule = parsed.success ? parsed.output : undefined;
  const occurrences = rule ? listOccurrences(ledger, rule, now) : [];
  const includedCount = occurrences.filter((occurrence) => occurrence.isIncluded).length;
  const endOptions = toOptions({
    balance: ledger.pass.kind === "count" ? "When used up" : "At expiry",
    date: "On a day",
    count: "After a number",
  });

  function findOverlapOn(occurrenceDate: CalendarDate): Booking | undefined {
    const span = v.safeParse(timeSpanSchema, { date: occurrenceDate, startTime, durationMin });
    return span.success ? findOverlap(otherBookings, span.output) : undefined;
  }

  return (
    <>
      <WeekdayToggles value={resolveWeekdays(values)} onChange={weekdays.onChange} />
      <FormOptions control={control} name="repeatEnd" label="Ends" options={endOptions} />
      {repeatEnd === "date" && (
        <FormPickerField control={control} name="repeatUntil" mode="date" label="Last day" />
      )}
      {repeatEnd === "count" && (
        <FormTextField
          control={control}
          name="repeatCount"
          label="Number of sessions"
          inputMode="numeric"
        />
      )}
      <FieldMessage error={rule && getRepeatError(rule, includedCount)} />
      {occurrences.length > 0 && includedCount <= MAX_REPEAT_COUNT && (
        <RepeatPreview
          occurrences={occurrences}
          includedCount={includedCount}
          findOverlapOn={findOverlapOn}
          onToggle={(toggled) => toggledDates.onChange(xor(toggledDates.value, [toggled]))}
        />
      )}
    </>
  );
}

export function RepeatFields(props: Props): ReactNode {
  const { field } = useController({ control: props.form.control, name: "repeatEnd" });
  const isRepeating = field.value !== "none";
  return (
    <>
      <SwitchRow
        label="Repeat weekly"
        value={isRepeating}
        onChange={(isOn) => field.onChange(isOn ? "balance" : "none")}
      />
      {isRepeating && <RepeatRuleFields {...props} />}
    </>
  );
}
