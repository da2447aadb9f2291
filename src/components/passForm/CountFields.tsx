import { type ReactNode, useRef } from "react";
import { useFormState, useWatch } from "react-hook-form";

import { getBalanceWarning } from "@/components/pass/passText";
import { FieldRow } from "@/components/ui/Field";
import { FormPickerField, FormTextField } from "@/components/ui/FormFields";
import { useFormatter } from "@/context/AppContext";
import type { CalendarDate } from "@/types/primitives";
import { parseCount } from "@/utils/inputSchemas";

import { FillNotes } from "./FillNotes";
import type { PassFormHandle } from "./passFormSchema";

interface Props {
  form: PassFormHandle;
  today: CalendarDate;
  /** False when a changed balance records a new check instead of the opening balance. */
  isOpeningBalance: boolean;
}

export function CountFields({ form, today, isOpeningBalance }: Props): ReactNode {
  const { control } = form;
  const formState = useFormState({ control });
  const formatter = useFormatter();
  const hasPickedDate = useRef(false);
  const [totalText, balanceText] = useWatch({ control, name: ["totalCount", "quotedBalance"] });
  const hasDetailError = formState.errors.confirmedOn ?? formState.errors.addedBackCount;

  function updateConfirmedOn(text: string): void {
    if (isOpeningBalance || hasPickedDate.current) return;
    const { quotedBalance = "", confirmedOn = today } = formState.defaultValues ?? {};
    form.setValue(
      "confirmedOn",
      parseCount(text) === parseCount(quotedBalance) ? confirmedOn : today,
    );
  }

  return (
    <>
      <FillNotes form={form} names={["totalCount"]}>
        <FieldRow>
          <FormTextField
            control={control}
            name="totalCount"
            label="Total count"
            inputMode="decimal"
          />
          <FormTextField
            control={control}
            name="quotedBalance"
            label="Confirmed balance"
            inputMode="decimal"
            placeholder={totalText}
            hint="What the center says is left"
            warning={getBalanceWarning(parseCount(balanceText), parseCount(totalText), formatter)}
            onChanged={updateConfirmedOn}
          />
        </FieldRow>
      </FillNotes>
      {(balanceText.trim() !== "" || hasDetailError) && (
        <FieldRow>
          <FormPickerField
            control={control}
            name="confirmedOn"
            mode="date"
            label="Confirmed on"
            onChanged={() => (hasPickedDate.current = true)}
          />
          {isOpeningBalance && (
            <FormTextField
              control={control}
              name="addedBackCount"
              label="Bookings taken off"
              inputMode="numeric"
              placeholder="0"
              hint="If that figure leaves out classes you have booked"
            />
          )}
        </FieldRow>
      )}
    </>
  );
}
