import type { ReactNode } from "react";
import { View } from "react-native";

import type { LocalDateTime } from "@/types/primitives";
import { getDatePart, getTimePart } from "@/utils/calendar";
import type { DateTimeOverride } from "@/utils/inputSchemas";

import { Field, FieldMessage, type FieldMessages, FieldRow } from "./Field";
import { PickerInput } from "./PickerInput";

export interface DateTimeFieldsProps extends FieldMessages {
  labels: { date: string; time: string };
  /** Shown while `value` is `null`. */
  defaultValue: LocalDateTime | undefined;
  value: DateTimeOverride;
  onChange: (value: DateTimeOverride) => void;
}

/** A date and a time that follow `defaultValue` until the user changes either. */
export function DateTimeFields({
  labels,
  defaultValue = "",
  value,
  onChange,
  ...messages
}: DateTimeFieldsProps): ReactNode {
  const defaultParts = { date: getDatePart(defaultValue), time: getTimePart(defaultValue) };
  const parts = value ?? defaultParts;

  function changePart(mode: "date" | "time", text: string): void {
    const next = { ...parts, [mode]: text };
    const isDefault = next.date === defaultParts.date && next.time === defaultParts.time;
    onChange(isDefault ? null : next);
  }

  return (
    <View className="gap-1.5">
      <FieldRow>
        {(["date", "time"] as const).map((mode) => (
          <Field key={mode} label={labels[mode]}>
            <PickerInput
              mode={mode}
              label={labels[mode]}
              value={parts[mode]}
              isInvalid={messages.error !== undefined}
              onChange={(text) => changePart(mode, text)}
            />
          </Field>
        ))}
      </FieldRow>
      <FieldMessage {...messages} />
    </View>
  );
}
