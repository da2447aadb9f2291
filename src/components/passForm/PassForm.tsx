import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { FormScreen } from "@/components/ui/FormScreen";
import { useFormatter } from "@/context/AppContext";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { usePassDeletion } from "@/hooks/usePassDeletion";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useSubmit } from "@/hooks/useSubmit";
import { type PassInput } from "@/ledger/passes/passUpdates";
import type { PassLedger } from "@/types/appData";
import type { ContractDraft } from "@/types/contractFile";
import type { CalendarDate } from "@/types/primitives";

import { ContractSection } from "./ContractSection";
import { FillsContext } from "./FillNotes";
import { PassFields } from "./PassFields";
import { createPassFormSchema } from "./passFormSchema";
import type { PassFormValues } from "./passFormValues";
import { useAttachment } from "./useAttachment";
import { useContractFills } from "./useContractFills";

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
  const { locale } = useFormatter();
  const form = useSchemaForm(createPassFormSchema(today, locale.decimalSeparator), defaultValues, {
    followsDefaults: ledger !== undefined,
  });
  const { formState } = form;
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

  return (
    <FormScreen title={title} onSave={submitForm} submitCount={formState.submitCount}>
      {children}
      {acceptsContract && <ContractSection controls={contract} />}
      <FillsContext value={fills}>
        <PassFields form={form} ledger={ledger} today={today} />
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
