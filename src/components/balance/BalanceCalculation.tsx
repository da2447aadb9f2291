import type { ReactNode } from "react";
import { View } from "react-native";

import { CalculationRow } from "@/components/ui/CalculationRow";
import { useFormatter } from "@/context/AppContext";
import type { Balance } from "@/ledger/balance/balance";
import { type LedgerEntry, sumEntries } from "@/ledger/balance/entries";
import type { PassSummary } from "@/ledger/summary";
import { getDatePart } from "@/utils/calendar";

interface Props {
  summary: PassSummary;
  balance: Balance;
}

/** Each step from the confirmed balance to the bookable count. */
export function BalanceCalculation({ summary, balance }: Props): ReactNode {
  const { formatCount, formatSignedCount, formatDate } = useFormatter();
  const { lastCheck, confirmedCount, bookedAheadCount, unbookedCount, bookableCount } = balance;

  function sumKind(kind: LedgerEntry["kind"]): number {
    return sumEntries(balance.entriesSinceCheck.filter((entry) => entry.kind === kind));
  }

  const optionalSteps = [
    { label: "Corrections to earlier sessions", countDelta: sumKind("correction") },
    { label: "Adjustments", countDelta: sumKind("adjustment") },
    { label: "Not logged yet", countDelta: -balance.unloggedCount },
    { label: "Not covered by this pass", countDelta: Math.max(0, -unbookedCount) },
    { label: "Expired", countDelta: bookableCount - Math.max(0, unbookedCount) },
  ].filter((step) => step.countDelta !== 0);

  return (
    <View className="gap-1">
      <CalculationRow
        label={
          lastCheck
            ? `Center confirmed, ${formatDate(lastCheck.checkedOn, getDatePart(summary.now))}`
            : "Total purchased"
        }
        value={formatCount(confirmedCount)}
      />
      <CalculationRow label="Booked ahead" value={formatSignedCount(-bookedAheadCount)} />
      <CalculationRow
        label="Bookable by the center's figure"
        value={formatCount(confirmedCount - bookedAheadCount)}
      />
      <CalculationRow
        label={lastCheck ? "Used since then" : "Used"}
        value={formatSignedCount(sumKind("session"))}
      />
      {optionalSteps.map(({ label, countDelta }) => (
        <CalculationRow key={label} label={label} value={formatSignedCount(countDelta)} />
      ))}
      <CalculationRow isTotal label="Bookable" value={formatCount(bookableCount)} />
    </View>
  );
}
