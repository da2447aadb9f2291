import type { ReactNode } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { Field, type FieldMessages, getInputClasses } from "./Field";

// iOS scrolls a multiline input above the keyboard only if the input grows instead of scrolling.
const MULTILINE_PROPS: TextInputProps = {
  scrollEnabled: false,
  textAlignVertical: "top",
  style: { minHeight: 96 },
};

export interface TextFieldProps extends TextInputProps, FieldMessages {
  label: string;
}

export function TextField({
  label,
  error,
  warning,
  hint,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const isInvalid = error !== undefined;
  const isNumeric = inputProps.inputMode === "decimal" || inputProps.inputMode === "numeric";
  return (
    <Field label={label} error={error} warning={warning} hint={hint}>
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={palette.quiet}
        autoComplete="off"
        className={`py-2.5 text-input text-strong ${getInputClasses(isInvalid)} ${isNumeric ? "font-figure" : "font-body"}`}
        {...(inputProps.multiline && MULTILINE_PROPS)}
        {...inputProps}
      />
    </Field>
  );
}
