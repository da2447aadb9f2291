import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "./Button";
import { Chip } from "./Chip";
import { getToggleProps } from "./toggleProps";

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface OptionGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** `segments` are buttons that fill the row. */
  appearance?: "chips" | "segments";
}

export function OptionGroup<Value>({
  label,
  options,
  value,
  onChange,
  appearance = "chips",
}: OptionGroupProps<Value>): ReactNode {
  return (
    <View
      role="group"
      aria-label={label}
      className={`flex-row flex-wrap ${appearance === "chips" ? "gap-x-1.5" : "gap-2"}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const selectOption = (): void => onChange(option.value);
        return appearance === "chips" ? (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={isSelected}
            onPress={selectOption}
          />
        ) : (
          <Button
            key={String(option.value)}
            {...getToggleProps(isSelected)}
            label={option.label}
            variant={isSelected ? "primary" : "secondary"}
            isCompact
            className="grow"
            onPress={selectOption}
          />
        );
      })}
    </View>
  );
}

/** Converts a value-to-label record into options, in key order. */
export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
