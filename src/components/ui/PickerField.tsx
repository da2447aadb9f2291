import type { ReactNode } from "react";

import { Field, type FieldMessages } from "./Field";
import { PickerInput, type PickerInputProps } from "./PickerInput";

export interface PickerFieldProps extends Omit<PickerInputProps, "isInvalid">, FieldMessages {}

/** A labelled date or time input. */
export function PickerField({ error, warning, hint, ...inputProps }: PickerFieldProps): ReactNode {
  return (
    <Field label={inputProps.label} error={error} warning={warning} hint={hint}>
      <PickerInput {...inputProps} isInvalid={error !== undefined} />
    </Field>
  );
}
