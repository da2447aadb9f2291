import { type ReactNode, use } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";

import { FieldRow } from "@/components/ui/Field";
import { FormPickerField } from "@/components/ui/FormFields";
import { OptionGroup } from "@/components/ui/OptionGroup";
import { isInputDate } from "@/utils/inputSchemas";

import { applyTerm } from "./applyTerm";
import { DateOrderChoice } from "./DateOrderChoice";
import { FillNotes, FillsContext } from "./FillNotes";
import type { PassFormHandle } from "./passFormSchema";
import { findTermMonths, TERM_OPTIONS } from "./passFormValues";

interface Props {
  form: PassFormHandle;
  expiryHint?: string;
}

export function TermFields({ form, expiryHint }: Props): ReactNode {
  const { control, setValue } = form;
  const [startDate, expiryDate] = useWatch({ control, name: ["startDate", "expiryDate"] });
  const { field: termField } = useController({ control, name: "termMonths" });
  const fills = use(FillsContext);

  return (
    <View className="gap-1">
      <FillNotes form={form} names={["startDate", "expiryDate"]}>
        <FieldRow>
          <FormPickerField
            control={control}
            name="startDate"
            mode="date"
            label="Start date"
            onChanged={() => applyTerm(form)}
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
          applyTerm(form);
        }}
      />
    </View>
  );
}
