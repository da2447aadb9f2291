import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { Button } from "@/components/ui/Button";
import { FormOptions, FormTextField } from "@/components/ui/FormFields";
import { FormScreen } from "@/components/ui/FormScreen";
import { toOptions } from "@/components/ui/OptionGroup";
import { useFormatter } from "@/context/AppContext";
import { CATEGORY_LABELS } from "@/data/labels";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { usePassDeletion } from "@/hooks/usePassDeletion";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useSubmit } from "@/hooks/useSubmit";
import { getEffectiveExpiry } from "@/ledger/holds";
import { canCorrectOpeningBalance, type PassInput } from "@/ledger/passUpdates";
import type { PassLedger } from "@/types/appData";
import type { PassKind } from "@/types/pass";
import type { CalendarDate } from "@/types/primitives";

import { CountFields } from "./CountFields";
import { OptionalFields } from "./OptionalFields";
import { createPassFormSchema } from "./passFormSchema";
import type { PassFormValues } from "./passFormValues";
import { TermFields } from "./TermFields";

const CATEGORY_OPTIONS = toOptions(CATEGORY_LABELS);
const KIND_OPTIONS = toOptions<PassKind>({ count: "Count", period: "Period" });

interface Props {
  title: string;
  /** The pass being edited, if any. */
  ledger?: PassLedger;
  defaultValues: PassFormValues;
  today: CalendarDate;
  /** Resolves to the id of the saved pass, or `undefined` if nothing was saved. */
  onSave: (input: PassInput) => Promise<string | undefined>;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function PassForm({
  title,
  ledger,
  defaultValues,
  today,
  onSave,
  children,
}: Props): ReactNode {
  const { locale, formatDate } = useFormatter();
  const form = useSchemaForm(createPassFormSchema(today, locale.decimalSeparator), defaultValues);
  const { control, formState } = form;
  const kind = useWatch({ control, name: "kind" });
  const allowLeave = useLeaveGuard(formState.isDirty);
  const confirmDeletion = usePassDeletion();

  const submitForm = useSubmit(form, async (input) => {
    const passId = await onSave(input);
    if (passId === undefined) return false;
    allowLeave();
    if (ledger) router.dismissTo(`/pass/${passId}`);
    else router.replace(`/pass/${passId}`);
    return true;
  });

  const effectiveExpiry = ledger && getEffectiveExpiry(ledger.pass);
  const isExtended = effectiveExpiry !== undefined && effectiveExpiry !== defaultValues.expiryDate;

  return (
    <FormScreen title={title} onSave={submitForm} submitCount={formState.submitCount}>
      {children}
      <FormTextField control={control} name="name" label="Name" placeholder="Such as Reformer 20" />
      <FormOptions control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <FormTextField control={control} name="centerLabel" label="Center" autoCapitalize="words" />
      <FormOptions
        control={control}
        name="kind"
        label="Kind"
        appearance="segments"
        options={KIND_OPTIONS}
        hint={
          kind === "period" ? "Unlimited visits between two dates. Nothing is counted." : undefined
        }
      />
      {kind === "count" && (
        <CountFields
          form={form}
          today={today}
          isOpeningBalance={!ledger || canCorrectOpeningBalance(ledger)}
        />
      )}
      <TermFields
        form={form}
        expiryHint={isExtended ? `${formatDate(effectiveExpiry, today)} with holds` : undefined}
      />
      <OptionalFields form={form} />
      {ledger && (
        <Button
          variant="plainDanger"
          icon="trash-2"
          label="Delete pass"
          onPress={() => confirmDeletion(ledger.pass, allowLeave)}
        />
      )}
    </FormScreen>
  );
}
