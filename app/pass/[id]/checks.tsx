import type { ReactNode } from "react";

import { BalanceSheet } from "@/components/balance/BalanceSheet";
import { createPassRoute, type LedgerProps } from "@/components/pass/createPassRoute";
import { EmptyState } from "@/components/ui/EmptyState";
import { RecordListScreen } from "@/components/ui/RecordListScreen";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import { sortChecks } from "@/ledger/balance/balance";
import type { BalanceCheck } from "@/types/balanceCheck";
import { getDatePart, getTimePart } from "@/utils/calendar";
import { joinDetails } from "@/utils/formatter";

function BalanceHistoryScreen({ ledger, now }: LedgerProps): ReactNode {
  const { formatCount, formatDate, formatTime, formatQuantity } = useFormatter();

  function describeCheck({
    isOpening,
    agreed,
    ledgerBalanceAtCheck,
    addedBackCount,
  }: BalanceCheck): string {
    return joinDetails(
      isOpening ? "Opening balance" : `Your ledger said ${formatCount(ledgerBalanceAtCheck)}`,
      agreed && !isOpening && "Accepted",
      addedBackCount !== undefined &&
        `Includes ${formatQuantity(addedBackCount, "booking")} added back`,
    );
  }

  return (
    <RecordListScreen
      title="Balance history"
      subtitle={ledger.pass.name}
      addLabel="Add balance check"
      items={sortChecks(ledger.balanceChecks).reverse()}
      describeItem={(check) => ({
        label: `${formatDate(check.checkedOn, getDatePart(now))}, ${formatTime(getTimePart(check.checkedAt))}`,
        description: describeCheck(check),
        trailing: <Text variant="figureLarge">{formatCount(check.confirmedBalance)}</Text>,
      })}
      renderSheet={(check, onClose) => (
        <BalanceSheet ledger={ledger} check={check} now={now} onClose={onClose} />
      )}
      empty={
        <EmptyState
          icon="list"
          title="No balance checks yet"
          message="Ask the center what is left now and then. Each answer is kept here, beside your own count."
        />
      }
    />
  );
}

export default createPassRoute(BalanceHistoryScreen, { requiredKind: "count" });
