/** The kit's inputs, bound to a react-hook-form `control`. */
import type { ReactNode } from "react";
import {
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  type PathValue,
  useController,
} from "react-hook-form";

import type { DateTimeOverride } from "@/utils/inputSchemas";

import { CountStepper, type CountStepperProps } from "./CountStepper";
import { DateTimeFields, type DateTimeFieldsProps } from "./DateTimeFields";
import { Field, type FieldMessages } from "./Field";
import { OptionGroup, type OptionGroupProps } from "./OptionGroup";
import { PickerField, type PickerFieldProps } from "./PickerField";
import { SwitchRow, type SwitchRowProps } from "./SwitchRow";
import { TextField, type TextFieldProps } from "./TextField";

interface Binding<Values extends FieldValues, Output, Name, Value> {
  control: Control<Values, unknown, Output>;
  name: Name;
  /** Called after the user has changed the value. */
  onChanged?: (value: Value) => void;
}

type ValueBinding<Values extends FieldValues, Output, Value> = Binding<
  Values,
  Output,
  FieldPathByValue<Values, Value>,
  Value
>;

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

function useBoundField<Values extends FieldValues, Output, Value>({
  control,
  name,
  onChanged,
}: Binding<Values, Output, FieldPath<Values>, Value>): BoundField<Value> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    error: fieldState.error?.message,
    onChange(value) {
      field.onChange(value);
      onChanged?.(value);
    },
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChanged,
  ...props
}: ValueBinding<Values, Output, string> & TextFieldProps): ReactNode {
  const { onChange, ...field } = useBoundField({ control, name, onChanged });
  return <TextField {...props} {...field} onChangeText={onChange} />;
}

export function FormCountStepper<Values extends FieldValues, Output>({
  control,
  name,
  onChanged,
  ...props
}: ValueBinding<Values, Output, string> &
  Omit<CountStepperProps, "value" | "onChange">): ReactNode {
  return <CountStepper {...props} {...useBoundField({ control, name, onChanged })} />;
}

export function FormPickerField<Values extends FieldValues, Output>({
  control,
  name,
  onChanged,
  ...props
}: ValueBinding<Values, Output, string> & Omit<PickerFieldProps, "value" | "onChange">): ReactNode {
  return <PickerField {...props} {...useBoundField({ control, name, onChanged })} />;
}

export function FormDateTimeFields<Values extends FieldValues, Output>({
  control,
  name,
  onChanged,
  ...props
}: ValueBinding<Values, Output, DateTimeOverride> &
  Omit<DateTimeFieldsProps, "value" | "onChange">): ReactNode {
  return <DateTimeFields {...props} {...useBoundField({ control, name, onChanged })} />;
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  onChanged,
  ...props
}: ValueBinding<Values, Output, boolean> & Omit<SwitchRowProps, "value" | "onChange">): ReactNode {
  const { value, onChange } = useBoundField({ control, name, onChanged });
  return <SwitchRow {...props} value={value} onChange={onChange} />;
}

type FormOptionsProps<Values extends FieldValues, Output, Name extends FieldPath<Values>> = Binding<
  Values,
  Output,
  Name,
  PathValue<Values, Name>
> &
  Omit<OptionGroupProps<PathValue<Values, Name>>, "value" | "onChange"> &
  FieldMessages;

export function FormOptions<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  control,
  name,
  onChanged,
  hint,
  warning,
  ...props
}: FormOptionsProps<Values, Output, Name>): ReactNode {
  const { error, ...field } = useBoundField({ control, name, onChanged });
  return (
    <Field label={props.label} error={error} warning={warning} hint={hint}>
      <OptionGroup {...props} {...field} />
    </Field>
  );
}
