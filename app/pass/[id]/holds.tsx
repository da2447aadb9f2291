import sortBy from "lodash/sortBy";
import type { ReactNode } from "react";

import { HeldBookingsNotice } from "@/components/holds/HeldBookingsNotice";
import { HoldSheet } from "@/components/holds/HoldSheet";
import { createPassRoute, type LedgerProps } from "@/components/pass/createPassRoute";
import { CalculationRow } from "@/components/ui/CalculationRow";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Pill } from "@/components/ui/Pill";
import { RecordListScreen } from "@/components/ui/RecordListScreen";
import { useFormatter } from "@/context/AppContext";
import { getEffectiveExpiry } from "@/ledger/passes/holds";
import { countDays, getDatePart } from "@/utils/calendar";

function HoldsScreen({ ledger, now }: LedgerProps): ReactNode {
  const { pass } = ledger;
  const { formatDate, formatQuantity } = useFormatter();
  const today = getDatePart(now);

  const header = (
    <>
      <Card className="gap-1 p-gutter">
        <CalculationRow label="Original expiry" value={formatDate(pass.expiryDate, today)} />
        <CalculationRow
          isTotal
          label="Expires"
          value={formatDate(getEffectiveExpiry(pass), today)}
          testID="effective-expiry"
        />
      </Card>
      <HeldBookingsNotice ledger={ledger} now={now} />
    </>
  );

  return (
    <RecordListScreen
      title="Holds and extensions"
      subtitle={pass.name}
      addLabel="Add hold"
      header={header}
      items={sortBy(pass.holds, (hold) => hold.startDate)}
      describeItem={({ startDate, endDate, extendsExpiry }) => ({
        label: `${formatDate(startDate, today)} – ${formatDate(endDate, today)}`,
        description: extendsExpiry ? "Moves the expiry" : "Days away only",
        trailing: <Pill>{formatQuantity(countDays(startDate, endDate), "day")}</Pill>,
      })}
      renderSheet={(hold, onClose) => (
        <HoldSheet ledger={ledger} hold={hold} now={now} onClose={onClose} />
      )}
      empty={
        <EmptyState
          icon="pause-circle"
          title="No holds"
          message="Ill or away? Add the dates. If the center freezes the pass, the expiry moves with them."
        />
      }
    />
  );
}

export default createPassRoute(HoldsScreen);
