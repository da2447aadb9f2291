import type { ReactNode } from "react";
import * as v from "valibot";

import type { LedgerProps } from "@/components/pass/createPassRoute";
import { FieldRow } from "@/components/ui/Field";
import { FormOptions, FormPickerField, FormTextField } from "@/components/ui/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { toOptions } from "@/components/ui/OptionGroup";
import { useFormatter } from "@/context/AppContext";
import { ADJUSTMENT_REASON_LABELS } from "@/data/labels";
import { useLedgerCommit } from "@/hooks/useLedgerCommit";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import {
  type AdjustmentInput,
  deleteAdjustment,
  saveAdjustment,
} from "@/ledger/balance/adjustmentUpdates";
import { type Adjustment, type AdjustmentReason, adjustmentReasonSchema } from "@/types/adjustment";
import { type CalendarDate, COUNT_STEP } from "@/types/primitives";
import { getDatePart } from "@/utils/calendar";
import {
  countInputSchema,
  createOptionalTextSchema,
  createPastDateSchema,
  MAX_NOTE_LENGTH,
} from "@/utils/inputSchemas";
import { toInputText } from "@/utils/parseNumber";

const REASON_OPTIONS = toOptions(ADJUSTMENT_REASON_LABELS);
const DIRECTION_OPTIONS = [
  { value: true, label: "Add" },
  { value: false, label: "Take off" },
];

interface FormValues {
  reason: AdjustmentReason;
  isAddition: boolean;
  count: string;
  date: string;
  note: string;
}

function createFormSchema(today: CalendarDate): v.GenericSchema<FormValues, AdjustmentInput> {
  return v.pipe(
    v.object({
      reason: adjustmentReasonSchema,
      isAddition: v.boolean(),
      count: v.pipe(countInputSchema, v.minValue(COUNT_STEP, "Enter at least 0.5.")),
      date: createPastDateSchema(today),
      note: createOptionalTextSchema(MAX_NOTE_LENGTH),
    }),
    v.transform(({ isAddition, count, ...fields }) => ({
      ...fields,
      countDelta: isAddition ? count : -count,
    })),
  );
}

interface Props extends LedgerProps {
  adjustment?: Adjustment;
  onClose: () => void;
}

export function AdjustmentSheet({ ledger: { pass }, now, adjustment, onClose }: Props): ReactNode {
  const { locale } = useFormatter();
  const { commitUpdate } = useLedgerCommit();
  const countDelta = adjustment?.countDelta ?? 1;
  const form = useSchemaForm(createFormSchema(getDatePart(now)), {
    reason: adjustment?.reason ?? "bonus",
    isAddition: countDelta > 0,
    count: toInputText(Math.abs(countDelta), locale.decimalSeparator),
    date: getDatePart(adjustment?.effectiveAt ?? now),
    note: adjustment?.note ?? "",
  });
  const { control } = form;

  return (
    <FormSheet
      title={adjustment ? "Edit adjustment" : "New adjustment"}
      form={form}
      onSave={(input) =>
        commitUpdate(pass.id, (current, context) =>
          saveAdjustment(current, adjustment?.id, input, context),
        )
      }
      onDelete={
        adjustment &&
        (() =>
          commitUpdate(
            pass.id,
            (current) => deleteAdjustment(current, adjustment.id),
            "Adjustment deleted",
          ))
      }
      onClose={onClose}
    >
      <FormOptions
        control={control}
        name="reason"
        label="Reason"
        options={REASON_OPTIONS}
        onChanged={(reason) => form.setValue("isAddition", reason !== "extraCharge")}
      />
      <FormOptions
        control={control}
        name="isAddition"
        label="Effect on the balance"
        appearance="segments"
        options={DIRECTION_OPTIONS}
      />
      <FieldRow>
        <FormTextField control={control} name="count" label="Count" inputMode="decimal" />
        <FormPickerField control={control} name="date" mode="date" label="Date" />
      </FieldRow>
      <FormTextField control={control} name="note" label="Note" />
    </FormSheet>
  );
}
