import { type ReactNode, useMemo } from "react";
import { useWatch } from "react-hook-form";

import { Button } from "@/components/ui/Button";
import { Disclosure } from "@/components/ui/Disclosure";
import { FieldRow } from "@/components/ui/Field";
import { FormOptions, FormPickerField, FormTextField } from "@/components/ui/FormFields";
import { FormScreen } from "@/components/ui/FormScreen";
import { toOptions } from "@/components/ui/OptionGroup";
import { SESSION_STATE_LABELS } from "@/data/labels";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useSessionEditing } from "@/hooks/useSessionEditing";
import { useSubmit } from "@/hooks/useSubmit";
import { listBookings } from "@/ledger/overlap";
import { isSettledState } from "@/ledger/sessionStatus";
import type { AppData } from "@/types/appData";
import type { SessionState } from "@/types/session";

import { DeadlineFields } from "./DeadlineFields";
import { ReminderFields } from "./ReminderFields";
import { RepeatFields } from "./RepeatFields";
import { ResultFields } from "./ResultFields";
import { ScheduleWarnings } from "./ScheduleWarnings";
import { createSessionFormSchema } from "./sessionFormSchema";
import { getSessionFormDefaults, type SessionFormContext } from "./sessionFormValues";

const STATE_OPTIONS = toOptions(SESSION_STATE_LABELS);

interface Props extends SessionFormContext {
  data: AppData;
  /** Called after a save or a deletion. */
  onDone: () => void;
}

export function SessionForm({ data, onDone, ...formContext }: Props): ReactNode {
  const { ledger, session } = formContext;
  const form = useSchemaForm(
    createSessionFormSchema(formContext),
    getSessionFormDefaults(formContext),
    { followsDefaults: session !== undefined },
  );
  const { control, formState, setValue } = form;
  const isSettled = isSettledState(useWatch({ control, name: "state" }));
  const allowLeave = useLeaveGuard(formState.isDirty);
  const { submitNew, submitEdit, confirmDeletion } = useSessionEditing(ledger);
  const otherBookings = useMemo(
    () =>
      listBookings(data.ledgers.values()).filter((booking) => booking.session.id !== session?.id),
    [data.ledgers, session?.id],
  );
  const fieldProps = { form, ...formContext };

  function leaveIf(isCommitted: boolean): boolean {
    if (!isCommitted) return false;
    allowLeave();
    onDone();
    return true;
  }

  const submitForm = useSubmit(form, async ({ repeatDates, ...input }) =>
    leaveIf(await (session ? submitEdit(session, input) : submitNew(input, repeatDates))),
  );

  function resetStateFields(state: SessionState): void {
    setValue("appliedCount", null);
    setValue("outcome", null);
    setValue("cancelledAt", null);
    if (isSettledState(state)) setValue("repeatEnd", "none");
  }

  return (
    <FormScreen
      title={session ? "Edit session" : "New session"}
      subtitle={ledger.pass.name}
      onSave={submitForm}
      submitCount={formState.submitCount}
    >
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
        mustExpand={formState.errors.note !== undefined}
      >
        <FormTextField control={control} name="note" label="Note" multiline />
        <ReminderFields {...fieldProps} />
      </Disclosure>
      {session && (
        <Button
          variant="plainDanger"
          icon="trash-2"
          label="Delete session"
          onPress={async () => leaveIf(await confirmDeletion(session))}
        />
      )}
    </FormScreen>
  );
}
