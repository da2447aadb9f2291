import { memo, type ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { FormOptions, FormTextField } from "@/components/ui/FormFields";
import { toOptions } from "@/components/ui/OptionGroup";
import { useFormatter } from "@/context/AppContext";
import { CATEGORY_LABELS } from "@/data/labels";
import { getEffectiveExpiry } from "@/ledger/passes/holds";
import { canCorrectOpeningBalance } from "@/ledger/passes/passUpdates";
import type { PassLedger } from "@/types/appData";
import type { PassKind } from "@/types/pass";
import type { CalendarDate } from "@/types/primitives";

import { CountFields } from "./CountFields";
import { FillNotes } from "./FillNotes";
import { OptionalFields } from "./OptionalFields";
import type { PassFormHandle } from "./passFormSchema";
import { TermFields } from "./TermFields";

const CATEGORY_OPTIONS = toOptions(CATEGORY_LABELS);
const KIND_OPTIONS = toOptions<PassKind>({ count: "Count", period: "Period" });

interface Props {
  form: PassFormHandle;
  /** The pass being edited, if any. */
  ledger: PassLedger | undefined;
  today: CalendarDate;
}

export const PassFields = memo(function PassFields({ form, ledger, today }: Props): ReactNode {
  const { control } = form;
  const { formatDate } = useFormatter();
  const kind = useWatch({ control, name: "kind" });
  const effectiveExpiry = ledger && getEffectiveExpiry(ledger.pass);
  const isExtended = effectiveExpiry !== undefined && effectiveExpiry !== ledger?.pass.expiryDate;

  return (
    <>
      <FormTextField control={control} name="name" label="Name" placeholder="Such as Reformer 20" />
      <FillNotes form={form} names={["category"]}>
        <FormOptions
          control={control}
          name="category"
          label="Category"
          options={CATEGORY_OPTIONS}
        />
      </FillNotes>
      <FillNotes form={form} names={["centerLabel"]}>
        <FormTextField control={control} name="centerLabel" label="Center" autoCapitalize="words" />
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
    </>
  );
});
