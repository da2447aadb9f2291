import { type ReactNode, use } from "react";
import { useFormState, useWatch } from "react-hook-form";

import { Disclosure } from "@/components/ui/Disclosure";
import { FieldRow } from "@/components/ui/Field";
import { FormOptions, FormPickerField, FormTextField } from "@/components/ui/FormFields";
import { toOptions } from "@/components/ui/OptionGroup";
import { detectCurrency } from "@/utils/currency";

import { FillNotes, FillsContext } from "./FillNotes";
import type { PassFormHandle } from "./passFormSchema";
import type { PassFormValues } from "./passFormValues";

const RULE_OPTIONS = toOptions<PassFormValues["ruleType"]>({
  none: "No rule",
  hoursBefore: "Hours ahead",
  clockTime: "By a set time",
});
const FIELD_NAMES = [
  "amount",
  "currency",
  "ruleHours",
  "ruleDaysBefore",
  "ruleTime",
  "holderName",
  "notes",
] as const;

interface Props {
  form: PassFormHandle;
}

export function OptionalFields({ form }: Props): ReactNode {
  const { control, getValues, setValue } = form;
  const ruleType = useWatch({ control, name: "ruleType" });
  const { errors } = useFormState({ control });
  const fills = use(FillsContext);
  const hasFilledField = Boolean(fills?.price?.sourceLine ?? fills?.cancelRule?.sourceLine);

  return (
    <Disclosure
      title="Price, cancellation rule, notes"
      mustExpand={FIELD_NAMES.some((name) => errors[name])}
      expandKey={hasFilledField ? fills : undefined}
    >
      <FillNotes form={form} names={["price"]}>
        <FieldRow>
          <FormTextField
            control={control}
            name="amount"
            label="Price"
            inputMode="decimal"
            hint="For the whole pass"
            onChanged={(text) => setValue("currency", detectCurrency(text, getValues("currency")))}
          />
          <FormTextField
            control={control}
            name="currency"
            label="Currency"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </FieldRow>
      </FillNotes>
      <FillNotes form={form} names={["cancelRule"]}>
        <FormOptions
          control={control}
          name="ruleType"
          label="Free cancellation"
          options={RULE_OPTIONS}
          hint="Fills in each session's deadline."
        />
      </FillNotes>
      {ruleType === "hoursBefore" && (
        <FormTextField
          control={control}
          name="ruleHours"
          label="Hours before the class"
          inputMode="numeric"
        />
      )}
      {ruleType === "clockTime" && (
        <FieldRow>
          <FormPickerField control={control} name="ruleTime" mode="time" label="Cancel by" />
          <FormTextField
            control={control}
            name="ruleDaysBefore"
            label="Days before"
            inputMode="numeric"
            hint="1 is the day before"
          />
        </FieldRow>
      )}
      <FormTextField
        control={control}
        name="holderName"
        label="Who it is for"
        autoCapitalize="words"
        hint="Leave empty if it is for you."
      />
      <FormTextField control={control} name="notes" label="Notes" multiline />
    </Disclosure>
  );
}
