import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import * as v from "valibot";

import { getBalanceWarning } from "@/components/pass/passText";
import { FieldRow } from "@/components/ui/Field";
import {
  FormCountStepper,
  FormPickerField,
  FormSwitch,
  FormTextField,
} from "@/components/ui/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { PickerField } from "@/components/ui/PickerField";
import { useFormatter } from "@/context/AppContext";
import { useLedgerCommit } from "@/hooks/useLedgerCommit";
import { useFormValues, useSchemaForm } from "@/hooks/useSchemaForm";
import { previewCheck } from "@/ledger/balance/checkPreview";
import {
  type CheckInput,
  deleteCheck,
  getConfirmedBalance,
  saveCheck,
} from "@/ledger/balance/checkUpdates";
import { summarizePass } from "@/ledger/summary";
import { getTimePart } from "@/utils/calendar";

import {
  type CheckFormContext,
  countAddBack,
  createCheckFormSchema,
  getCheckFormDefaults,
  resolveCheckedAt,
} from "./checkForm";
import { CheckPreviewNotice } from "./CheckPreviewNotice";

interface Props extends CheckFormContext {
  onClose: () => void;
}

export function BalanceSheet({ onClose, ...formContext }: Props): ReactNode {
  const { ledger, check, now } = formContext;
  const { pass, balance } = summarizePass(ledger, now);
  const formatter = useFormatter();
  const { formatCount } = formatter;
  const { commitUpdate } = useLedgerCommit();
  const schema = createCheckFormSchema(formContext);
  const form = useSchemaForm(
    schema,
    getCheckFormDefaults(formContext, formatter.locale.decimalSeparator),
  );
  const { control } = form;
  const time = useController({ control, name: "time" });

  const values = useFormValues(control);
  const parsed = v.safeParse(schema, values);
  const preview = parsed.success ? previewCheck(ledger, check?.id, parsed.output, now) : undefined;
  const bookingCount = countAddBack(values, formContext);

  function describeSum(input: CheckInput): string {
    return `${formatCount(input.quotedBalance)} + ${input.addedBackCount} booked = ${formatCount(getConfirmedBalance(input))}`;
  }

  return (
    <FormSheet
      title={check ? "Edit balance check" : "Update confirmed balance"}
      subtitle={`What does ${pass.centerLabel ?? "the center"} say is left?`}
      form={form}
      onSave={(input) =>
        commitUpdate(pass.id, (current, context) => saveCheck(current, check?.id, input, context))
      }
      onDelete={
        check &&
        (() =>
          commitUpdate(
            pass.id,
            (current) => deleteCheck(current, check.id),
            "Balance check deleted",
          ))
      }
      onClose={onClose}
    >
      <FormCountStepper
        control={control}
        name="quotedBalance"
        label="Confirmed balance"
        warning={getBalanceWarning(preview?.confirmedBalance, balance?.creditedCount, formatter)}
      />
      <FieldRow>
        <FormPickerField control={control} name="date" mode="date" label="Confirmed on" />
        <PickerField
          mode="time"
          label="At"
          value={values.time ?? getTimePart(resolveCheckedAt(values, formContext) ?? now)}
          error={time.fieldState.error?.message}
          onChange={time.field.onChange}
        />
      </FieldRow>
      {bookingCount > 0 && (
        <FormSwitch
          control={control}
          name="isNetOfBookings"
          label={`My ${bookingCount === 1 ? "upcoming booking is" : `${bookingCount} upcoming bookings are`} already taken off this figure`}
          onChanged={() => form.resetField("addedBackCount")}
        />
      )}
      {bookingCount > 0 && values.isNetOfBookings && (
        <FormTextField
          control={control}
          name="addedBackCount"
          label="Bookings taken off"
          inputMode="numeric"
          placeholder={String(bookingCount)}
          hint={parsed.success ? describeSum(parsed.output) : undefined}
        />
      )}
      <View aria-live="polite">{preview && <CheckPreviewNotice preview={preview} />}</View>
    </FormSheet>
  );
}
