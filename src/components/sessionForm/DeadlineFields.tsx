import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import * as v from "valibot";

import { Button } from "@/components/ui/Button";
import { DateTimeFields } from "@/components/ui/DateTimeFields";
import { resolveEditedDeadline } from "@/ledger/sessions/cancelRule";
import type { DateTimeOverride } from "@/utils/inputSchemas";

import { type SessionFieldsProps, slotSchema } from "./sessionFormSchema";

export function DeadlineFields({
  form: { control },
  ledger: { pass },
  session,
}: SessionFieldsProps): ReactNode {
  const { field, fieldState } = useController({ control, name: "customDeadline" });
  const [date, startTime] = useWatch({ control, name: ["date", "startTime"] });
  const slot = { date, startTime };
  const ruleDeadline = v.is(slotSchema, slot)
    ? resolveEditedDeadline(pass.cancelRule, session, slot, undefined).cancelDeadline
    : undefined;
  const defaultHint = ruleDeadline
    ? "From the pass's cancellation rule."
    : "Optional: the deadline for cancelling free of charge.";

  // The first part that the user sets takes the other part from the session's start.
  function changeDeadline(deadline: DateTimeOverride): void {
    const isFirstPart = deadline !== null && field.value === null && ruleDeadline === undefined;
    field.onChange(
      isFirstPart ? { date: deadline.date || date, time: deadline.time || startTime } : deadline,
    );
  }

  return (
    <View className="gap-2">
      <DateTimeFields
        labels={{ date: "Cancellation deadline", time: "Deadline time" }}
        defaultValue={ruleDeadline}
        value={field.value}
        error={fieldState.error?.message}
        hint={field.value ? undefined : defaultHint}
        onChange={changeDeadline}
      />
      {field.value && (
        <Button
          isCompact
          className="self-start"
          label={ruleDeadline ? "Use the pass's rule" : "Clear deadline"}
          onPress={() => field.onChange(null)}
        />
      )}
    </View>
  );
}
