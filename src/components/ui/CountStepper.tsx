import clamp from "lodash/clamp";
import type { ReactNode } from "react";
import { TextInput, View } from "react-native";

import { useFormatter } from "@/context/AppContext";
import { MAX_COUNT } from "@/types/primitives";
import { parseCount } from "@/utils/inputSchemas";
import { toInputText } from "@/utils/parseNumber";

import { FieldMessage, type FieldMessages, getInputClasses } from "./Field";
import { IconButton } from "./IconButton";

export interface CountStepperProps extends FieldMessages {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

/** A large count input with minus and plus buttons. */
export function CountStepper({
  label,
  value,
  onChange,
  ...messages
}: CountStepperProps): ReactNode {
  const { locale } = useFormatter();

  function stepCount(delta: number): void {
    onChange(
      toInputText(clamp((parseCount(value) ?? 0) + delta, 0, MAX_COUNT), locale.decimalSeparator),
    );
  }

  return (
    <View className="items-center gap-1.5">
      <View className="max-w-full flex-row items-center gap-[20px]">
        <IconButton variant="well" icon="minus" label="One less" onPress={() => stepCount(-1)} />
        <TextInput
          aria-label={label}
          aria-invalid={messages.error !== undefined}
          inputMode="decimal"
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          className={`w-36 min-w-0 shrink py-1 font-figure text-[2.25rem] text-strong ${getInputClasses(messages.error !== undefined)}`}
          style={{ textAlign: "center" }}
        />
        <IconButton variant="well" icon="plus" label="One more" onPress={() => stepCount(1)} />
      </View>
      <FieldMessage {...messages} />
    </View>
  );
}
