import type { ReactNode } from "react";
import * as v from "valibot";

import type { LedgerProps } from "@/components/pass/createPassRoute";
import { FieldRow } from "@/components/ui/Field";
import { FormPickerField, FormSwitch } from "@/components/ui/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { Notice } from "@/components/ui/Notice";
import { useFormatter } from "@/context/AppContext";
import { useLedgerCommit } from "@/hooks/useLedgerCommit";
import { useFormValues, useSchemaForm } from "@/hooks/useSchemaForm";
import { deleteHold, getEffectiveExpiry, saveHold } from "@/ledger/passes/holds";
import type { Hold } from "@/types/pass";
import { DAYS_PER_WEEK, getDatePart, shiftDays } from "@/utils/calendar";
import { dateInputSchema } from "@/utils/inputSchemas";

const holdFormSchema = v.pipe(
  v.object({ startDate: dateInputSchema, endDate: dateInputSchema, extendsExpiry: v.boolean() }),
  v.forward(
    v.check((hold) => hold.endDate >= hold.startDate, "This can't be before the first day."),
    ["endDate"],
  ),
);

interface Props extends LedgerProps {
  hold?: Hold;
  onClose: () => void;
}

export function HoldSheet({ ledger, now, hold, onClose }: Props): ReactNode {
  const { pass } = ledger;
  const today = getDatePart(now);
  const { formatDate } = useFormatter();
  const { commitUpdate } = useLedgerCommit();
  const form = useSchemaForm(
    holdFormSchema,
    hold ?? { startDate: today, endDate: shiftDays(today, DAYS_PER_WEEK - 1), extendsExpiry: true },
  );
  const parsed = v.safeParse(holdFormSchema, useFormValues(form.control));

  function describeEffect(fields: Omit<Hold, "id">): string {
    const expiryBefore = getEffectiveExpiry(pass);
    const expiryAfter = getEffectiveExpiry(
      saveHold(ledger, { ...fields, id: hold?.id ?? "preview" }).pass,
    );
    if (expiryAfter === expiryBefore) return `Expiry stays ${formatDate(expiryBefore, today)}.`;
    return `Expiry moves from ${formatDate(expiryBefore, today)} to ${formatDate(expiryAfter, today)}.`;
  }

  return (
    <FormSheet
      title={hold ? "Edit hold" : "New hold"}
      subtitle="Plans, repeats and the forecast skip these days."
      form={form}
      onSave={(fields) =>
        commitUpdate(pass.id, (current, { createId }) =>
          saveHold(current, { ...fields, id: hold?.id ?? createId() }),
        )
      }
      onDelete={
        hold &&
        (() => commitUpdate(pass.id, (current) => deleteHold(current, hold.id), "Hold deleted"))
      }
      onClose={onClose}
    >
      <FieldRow>
        <FormPickerField control={form.control} name="startDate" mode="date" label="First day" />
        <FormPickerField control={form.control} name="endDate" mode="date" label="Last day" />
      </FieldRow>
      <FormSwitch
        control={form.control}
        name="extendsExpiry"
        label="The center extends the pass by these days"
        description="Turn this off to only mark days away."
      />
      {parsed.success && <Notice message={describeEffect(parsed.output)} />}
    </FormSheet>
  );
}
