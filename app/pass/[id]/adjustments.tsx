import sortBy from "lodash/sortBy";
import type { ReactNode } from "react";

import { AdjustmentSheet } from "@/components/adjustments/AdjustmentSheet";
import { createPassRoute, type LedgerProps } from "@/components/pass/createPassRoute";
import { EmptyState } from "@/components/ui/EmptyState";
import { RecordListScreen } from "@/components/ui/RecordListScreen";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import { ADJUSTMENT_REASON_LABELS } from "@/data/labels";
import { getDatePart } from "@/utils/calendar";
import { joinDetails } from "@/utils/formatter";

function AdjustmentsScreen({ ledger, now }: LedgerProps): ReactNode {
  const { formatDate, formatSignedCount } = useFormatter();
  return (
    <RecordListScreen
      title="Adjustments"
      subtitle={ledger.pass.name}
      addLabel="Add adjustment"
      items={sortBy(ledger.adjustments, (adjustment) => adjustment.effectiveAt).reverse()}
      describeItem={({ reason, effectiveAt, note, countDelta }) => ({
        label: ADJUSTMENT_REASON_LABELS[reason],
        description: joinDetails(formatDate(getDatePart(effectiveAt), getDatePart(now)), note),
        trailing: <Text variant="figureLarge">{formatSignedCount(countDelta)}</Text>,
      })}
      renderSheet={(adjustment, onClose) => (
        <AdjustmentSheet ledger={ledger} adjustment={adjustment} now={now} onClose={onClose} />
      )}
      empty={
        <EmptyState
          icon="plus-square"
          title="No adjustments"
          message="Record a bonus class, a make-up or an extra charge, so that your count follows the center's."
        />
      }
    />
  );
}

export default createPassRoute(AdjustmentsScreen, { requiredKind: "count" });
