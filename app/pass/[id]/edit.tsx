import type { ReactNode } from "react";

import { createPassRoute, type LedgerProps } from "@/components/pass/createPassRoute";
import { PassForm } from "@/components/passForm/PassForm";
import { getEditPassValues } from "@/components/passForm/passFormValues";
import { useFormatter } from "@/context/AppContext";
import { useDialog } from "@/hooks/useDialog";
import { useLedgerCommit } from "@/hooks/useLedgerCommit";
import { editPass, type PassInput } from "@/ledger/passes/passUpdates";
import { getDatePart } from "@/utils/calendar";

const KIND_CHANGE_CONFIRMATIONS = {
  period: {
    title: "Remove this pass's counts?",
    message:
      "A period pass counts nothing. The total, every deduction, the balance history, adjustments and plans are removed. The sessions stay.",
    confirmLabel: "Remove counts",
    isDestructive: true,
  },
  count: {
    title: "Start counting this pass?",
    message: "Classes already attended, no-shows and late cancellations will each deduct 1.",
    confirmLabel: "Start counting",
  },
};

function EditPassScreen({ ledger, now }: LedgerProps): ReactNode {
  const { pass } = ledger;
  const today = getDatePart(now);
  const { locale } = useFormatter();
  const { askConfirmation } = useDialog();
  const { commitUpdate } = useLedgerCommit();

  async function savePass(input: PassInput): Promise<string | undefined> {
    const { kind } = input.terms;
    if (kind !== pass.kind && !(await askConfirmation(KIND_CHANGE_CONFIRMATIONS[kind])))
      return undefined;
    const isSaved = await commitUpdate(pass.id, (current, context) =>
      editPass(current, input, context),
    );
    return isSaved ? pass.id : undefined;
  }

  return (
    <PassForm
      title="Edit pass"
      ledger={ledger}
      defaultValues={getEditPassValues(ledger, today, locale)}
      today={today}
      onSave={savePass}
    />
  );
}

export default createPassRoute(EditPassScreen);
