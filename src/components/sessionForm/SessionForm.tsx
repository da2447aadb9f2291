import { type ReactNode, useMemo } from "react";

import { Button } from "@/components/ui/Button";
import { FormScreen } from "@/components/ui/FormScreen";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useSessionEditing } from "@/hooks/useSessionEditing";
import { useSubmit } from "@/hooks/useSubmit";
import type { AppData } from "@/types/appData";

import { SessionFields } from "./SessionFields";
import { createSessionFormSchema } from "./sessionFormSchema";
import { getSessionFormDefaults, type SessionFormContext } from "./sessionFormValues";

interface Props extends SessionFormContext {
  data: AppData;
  /** Called after a save or a deletion. */
  onDone: () => void;
}

export function SessionForm({ data, ledger, session, now, onDone }: Props): ReactNode {
  const defaultValues = useMemo(
    () => getSessionFormDefaults({ ledger, session, now }),
    [ledger, now, session],
  );
  const form = useSchemaForm(createSessionFormSchema({ ledger, now }), defaultValues, {
    followsDefaults: session !== undefined,
  });
  const { formState } = form;
  const allowLeave = useLeaveGuard(formState.isDirty);
  const { submitNew, submitEdit, confirmDeletion } = useSessionEditing(ledger);

  function leaveIf(isCommitted: boolean): boolean {
    if (!isCommitted) return false;
    allowLeave();
    onDone();
    return true;
  }

  const submitForm = useSubmit(form, async ({ repeatDates, ...input }) =>
    leaveIf(await (session ? submitEdit(session, input) : submitNew(input, repeatDates))),
  );

  return (
    <FormScreen
      title={session ? "Edit session" : "New session"}
      subtitle={ledger.pass.name}
      onSave={submitForm}
      submitCount={formState.submitCount}
    >
      <SessionFields form={form} data={data} ledger={ledger} session={session} now={now} />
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
