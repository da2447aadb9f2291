import { type ReactNode, use } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";

import { FieldRow } from "@/components/ui/Field";
import { FormPickerField } from "@/components/ui/FormFields";
import { OptionGroup } from "@/components/ui/OptionGroup";
import { getTermEnd } from "@/ledger/validity";
import { isInputDate } from "@/utils/inputSchemas";

import { DateOrderChoice } from "./DateOrderChoice";
import { FillNotes, FillsContext } from "./FillNotes";
import type { PassFormHandle } from "./passFormSchema";
import { findTermMonths, TERM_OPTIONS } from "./passFormValues";

interface Props {
  form: PassFormHandle;
  expiryHint?: string;
}

export function TermFields({ form, expiryHint }: Props): ReactNode {
  const { control, getValues, setValue } = form;
  const [startDate, expiryDate] = useWatch({ control, name: ["startDate", "expiryDate"] });
  const { field: termField } = useController({ control, name: "termMonths" });
  const fills = use(FillsContext);

  function applyTerm(termMonths: number | null): void {
    const start = getValues("startDate");
    if (termMonths !== null && isInputDate(start))
      setValue("expiryDate", getTermEnd(start, termMonths), { shouldDirty: true });
    if (form.getFieldState("expiryDate").invalid) void form.trigger("expiryDate");
  }

  return (
    <View className="gap-1">
      <FillNotes form={form} names={["startDate", "expiryDate"]}>
        <FieldRow>
          <FormPickerField
            control={control}
            name="startDate"
            mode="date"
            label="Start date"
            onChanged={() => applyTerm(getValues("termMonths"))}
          />
          <FormPickerField
            control={control}
            name="expiryDate"
            mode="date"
            label="Expiry date"
            hint={expiryHint}
            onChanged={() => setValue("termMonths", null)}
          />
        </FieldRow>
      </FillNotes>
      {fills && <DateOrderChoice form={form} fills={fills} />}
      <OptionGroup
        label="Term"
        options={TERM_OPTIONS}
        value={isInputDate(startDate) ? findTermMonths(startDate, expiryDate) : termField.value}
        onChange={(termMonths) => {
          termField.onChange(termMonths);
          applyTerm(termMonths);
        }}
      />
    </View>
  );
}
