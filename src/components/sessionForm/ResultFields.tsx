import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import * as v from "valibot";

import { CANCEL_TIME_LABELS, describeCancelTiming } from "@/components/session/sessionText";
import { Field } from "@/components/ui/Field";
import { FormDateTimeFields } from "@/components/ui/FormFields";
import { OptionGroup, toOptions } from "@/components/ui/OptionGroup";
import { useFormatter } from "@/context/AppContext";
import { resolveEditedDeadline } from "@/ledger/sessions/cancelRule";
import { completeResult } from "@/ledger/sessions/sessionTransitions";
import { appliedCountSchema } from "@/types/session";
import { parseOverride } from "@/utils/inputSchemas";

import { type SessionFieldsProps, slotSchema } from "./sessionFormSchema";

const OUTCOME_OPTIONS = toOptions({ confirmed: "Confirmed", needsCheck: "Needs check" });
const NEW_BOOKING = { state: "confirmed", appliedCount: 0, outcome: "na" } as const;

/** The fields of a settled state. Each shows the value that saving would store. */
export function ResultFields({
  form: { control },
  ledger: { pass },
  session,
  now,
}: SessionFieldsProps): ReactNode {
  const formatter = useFormatter();
  const appliedCount = useController({ control, name: "appliedCount" }).field;
  const outcome = useController({ control, name: "outcome" }).field;
  const [date, startTime, state, customDeadline, cancelledAt] = useWatch({
    control,
    name: ["date", "startTime", "state", "customDeadline", "cancelledAt"],
  });
  const slot = { date, startTime };
  if (!v.is(slotSchema, slot)) return null;

  const source = {
    ...NEW_BOOKING,
    ...session,
    ...slot,
    ...resolveEditedDeadline(pass.cancelRule, session, slot, parseOverride(customDeadline)),
  };
  const defaults = completeResult(source, { state, settledAt: parseOverride(cancelledAt) }, now);
  const countOptions = appliedCountSchema.options.map((value) => ({
    value,
    label: formatter.formatCount(value),
  }));

  return (
    <>
      {state === "cancelled" && (
        <FormDateTimeFields
          control={control}
          name="cancelledAt"
          labels={CANCEL_TIME_LABELS}
          defaultValue={completeResult(source, { state }, now).settledAt}
          hint={describeCancelTiming(source, defaults.settledAt, formatter)}
        />
      )}
      {pass.kind === "count" && (
        <>
          <Field label="Applied count">
            <OptionGroup
              label="Applied count"
              appearance="segments"
              options={countOptions}
              value={appliedCount.value ?? defaults.appliedCount}
              onChange={appliedCount.onChange}
            />
          </Field>
          <Field
            label="Outcome"
            hint="Choose Confirmed once the center has told you what it deducted."
          >
            <OptionGroup
              label="Outcome"
              appearance="segments"
              options={OUTCOME_OPTIONS}
              value={outcome.value ?? defaults.outcome}
              onChange={outcome.onChange}
            />
          </Field>
        </>
      )}
    </>
  );
}
