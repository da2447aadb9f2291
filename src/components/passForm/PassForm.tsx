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
import type { ContractDraft } from "@/types/contractFile";
import type { PassKind } from "@/types/pass";
import type { CalendarDate } from "@/types/primitives";

import { ContractSection } from "./ContractSection";
import { CountFields } from "./CountFields";
import { FillNotes, FillsContext } from "./FillNotes";
import { OptionalFields } from "./OptionalFields";
import { createPassFormSchema } from "./passFormSchema";
import type { PassFormValues } from "./passFormValues";
import { TermFields } from "./TermFields";
import { useAttachment } from "./useAttachment";
import { useContractFills } from "./useContractFills";

const CATEGORY_OPTIONS = toOptions(CATEGORY_LABELS);
const KIND_OPTIONS = toOptions<PassKind>({ count: "Count", period: "Period" });

interface Props {
  title: string;
  /** The pass being edited, if any. */
  ledger?: PassLedger;
  defaultValues: PassFormValues;
  today: CalendarDate;
  /** Shows "Fill in from a contract". */
  acceptsContract?: boolean;
  /** Resolves to the id of the saved pass, or `undefined` if nothing was saved. */
  onSave: (
    input: PassInput,
    contractDrafts: readonly ContractDraft[],
  ) => Promise<string | undefined>;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function PassForm({
  title,
  ledger,
  defaultValues,
  today,
  acceptsContract,
  onSave,
  children,
}: Props): ReactNode {
  const { locale, formatDate } = useFormatter();
  const form = useSchemaForm(createPassFormSchema(today, locale.decimalSeparator), defaultValues, {
    followsDefaults: ledger !== undefined,
  });
  const { control, formState } = form;
  const kind = useWatch({ control, name: "kind" });
  const { fills, applyFindings, clearFills } = useContractFills(form, defaultValues);
  const contract = useAttachment({ onFindings: applyFindings, onRemoved: clearFills });
  const allowLeave = useLeaveGuard(formState.isDirty || contract.attachment !== undefined);
  const confirmDeletion = usePassDeletion();

  const submitForm = useSubmit(form, async (input) => {
    const passId = await onSave(input, contract.attachment?.drafts ?? []);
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
      {acceptsContract && <ContractSection controls={contract} />}
      <FormTextField control={control} name="name" label="Name" placeholder="Such as Reformer 20" />
      <FillsContext value={fills}>
        <FillNotes form={form} names={["category"]}>
          <FormOptions
            control={control}
            name="category"
            label="Category"
            options={CATEGORY_OPTIONS}
          />
        </FillNotes>
        <FillNotes form={form} names={["centerLabel"]}>
          <FormTextField
            control={control}
            name="centerLabel"
            label="Center"
            autoCapitalize="words"
          />
        </FillNotes>
        <FillNotes form={form} names={["kind"]}>
          <FormOptions
            control={control}
            name="kind"
            label="Kind"
            appearance="segments"
            options={KIND_OPTIONS}
            hint={
              kind === "period"
                ? "Unlimited visits between two dates. Nothing is counted."
                : undefined
            }
          />
        </FillNotes>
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
      </FillsContext>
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
