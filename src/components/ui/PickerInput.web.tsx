import type { ReactNode } from "react";

import { MAX_INPUT_DATE, MIN_INPUT_DATE } from "@/utils/inputSchemas";

import { getInputClasses } from "./Field";
import type { PickerInputProps } from "./PickerInput";

export function PickerInput({
  mode,
  label,
  value,
  onChange,
  isInvalid,
}: PickerInputProps): ReactNode {
  const limits = mode === "date" ? { min: MIN_INPUT_DATE, max: MAX_INPUT_DATE } : {};
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className={`w-full min-w-0 pr-1.5 font-body text-input text-strong max-[359px]:pl-2 max-[359px]:text-body ${getInputClasses(isInvalid)}`}
      {...limits}
    />
  );
}
