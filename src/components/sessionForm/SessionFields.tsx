import { memo, type ReactNode, useMemo } from "react";
import { useFormState, useWatch } from "react-hook-form";

import { Disclosure } from "@/components/ui/Disclosure";
import { FieldRow } from "@/components/ui/Field";
import { FormOptions, FormPickerField, FormTextField } from "@/components/ui/FormFields";
import { toOptions } from "@/components/ui/OptionGroup";
import { SESSION_STATE_LABELS } from "@/data/labels";
import { listBookings } from "@/ledger/sessions/overlap";
import { isSettledState } from "@/ledger/sessions/sessionStatus";
import type { AppData } from "@/types/appData";
import type { SessionState } from "@/types/session";

import { DeadlineFields } from "./DeadlineFields";
import { ReminderFields } from "./ReminderFields";
import { RepeatFields } from "./RepeatFields";
import { ResultFields } from "./ResultFields";
import { ScheduleWarnings } from "./ScheduleWarnings";
import type { SessionFieldsProps } from "./sessionFormSchema";

const STATE_OPTIONS = toOptions(SESSION_STATE_LABELS);

interface Props extends SessionFieldsProps {
  data: AppData;
}

export const SessionFields = memo(function SessionFields({
  data,
  ...fieldProps
}: Props): ReactNode {
  const { form, session } = fieldProps;
  const { control, setValue } = form;
  const { errors } = useFormState({ control, name: "note" });
  const isSettled = isSettledState(useWatch({ control, name: "state" }));
  const otherBookings = useMemo(
    () =>
      listBookings(data.ledgers.values()).filter((booking) => booking.session.id !== session?.id),
    [data.ledgers, session?.id],
  );

  function resetStateFields(state: SessionState): void {
    setValue("appliedCount", null);
    setValue("outcome", null);
    setValue("cancelledAt", null);
    if (isSettledState(state)) setValue("repeatEnd", "none");
  }

  return (
    <>
      <FieldRow>
        <FormPickerField control={control} name="date" mode="date" label="Date" />
        <FormPickerField control={control} name="startTime" mode="time" label="Start time" />
      </FieldRow>
      <ScheduleWarnings {...fieldProps} otherBookings={otherBookings} />
      <FormOptions
        control={control}
        name="state"
        label="State"
        options={STATE_OPTIONS}
        onChanged={resetStateFields}
      />
      {isSettled && <ResultFields {...fieldProps} />}
      <FormTextField
        control={control}
        name="durationMin"
        label="Duration in minutes"
        inputMode="numeric"
      />
      <DeadlineFields {...fieldProps} />
      {!session && !isSettled && <RepeatFields {...fieldProps} otherBookings={otherBookings} />}
      <Disclosure
        title="Note and reminders"
        summary={session?.note}
        mustExpand={errors.note !== undefined}
      >
        <FormTextField control={control} name="note" label="Note" multiline />
        <ReminderFields {...fieldProps} />
      </Disclosure>
    </>
  );
});
