import type { ReactNode } from "react";
import * as v from "valibot";

import { getDocumentName } from "@/components/documents/documentText";
import { ExportButtons } from "@/components/documents/ExportButtons";
import { FieldRow } from "@/components/ui/Field";
import { FormTextField } from "@/components/ui/FormFields";
import { ScrollScreen } from "@/components/ui/Screen";
import { useFormatter } from "@/context/AppContext";
import { useLedgerCommit } from "@/hooks/useLedgerCommit";
import { useFormValues, useSchemaForm } from "@/hooks/useSchemaForm";
import { estimateRefund, type RefundableSummary, saveRefundTerms } from "@/ledger/reports/refund";

import { createRefundFormSchema, getRefundFormValues } from "./refundForm";
import { renderRefundHtml } from "./refundHtml";
import { RefundResult } from "./RefundResult";
import { REFUND_TITLE } from "./refundText";

interface Props {
  summary: RefundableSummary;
}

/** The estimate follows the fields as the user types, and every valid change is saved. */
export function RefundCalculator({ summary }: Props): ReactNode {
  const { pass } = summary;
  const formatter = useFormatter();
  const { commitUpdate } = useLedgerCommit();
  const { decimalSeparator } = formatter.locale;
  const schema = createRefundFormSchema(pass, decimalSeparator);
  const { control, handleSubmit } = useSchemaForm(
    schema,
    getRefundFormValues(pass, decimalSeparator),
  );
  const parsedTerms = v.safeParse(schema, useFormValues(control));
  const estimate = parsedTerms.success ? estimateRefund(summary, parsedTerms.output) : undefined;

  const saveTerms = handleSubmit((terms) =>
    commitUpdate(pass.id, (ledger) => saveRefundTerms(ledger, terms)),
  );

  const footer = estimate && (
    <ExportButtons
      baseName={getDocumentName(REFUND_TITLE, summary)}
      renderHtml={() => renderRefundHtml(estimate, formatter)}
    />
  );

  return (
    <ScrollScreen title={REFUND_TITLE} subtitle={pass.name} footer={footer}>
      <FieldRow>
        <FormTextField
          control={control}
          name="unitPrice"
          label="Unit price"
          inputMode="decimal"
          hint={`${pass.price.currency} per session used`}
          onChanged={() => saveTerms()}
        />
        <FormTextField
          control={control}
          name="feePercent"
          label="Fee (%)"
          inputMode="decimal"
          placeholder="0"
          hint="Of the price paid"
          onChanged={() => saveTerms()}
        />
      </FieldRow>
      {estimate && <RefundResult estimate={estimate} />}
    </ScrollScreen>
  );
}
