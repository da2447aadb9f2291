import type { ReactNode } from "react";
import { View } from "react-native";

import { OverbookedNotice } from "@/components/pass/OverbookedNotice";
import { formatBalance } from "@/components/pass/passText";
import { PunchStrip } from "@/components/pass/PunchStrip";
import { Card } from "@/components/ui/Card";
import { Figure } from "@/components/ui/Figure";
import { useFormatter } from "@/context/AppContext";
import type { Balance } from "@/ledger/balance/balance";
import type { PassSummary } from "@/ledger/summary";
import type { PassLedger } from "@/types/appData";

import { BalanceCalculation } from "./BalanceCalculation";
import { DisputedMismatch } from "./DisputedMismatch";
import { ExplainedMismatch } from "./ExplainedMismatch";

interface Props {
  ledger: PassLedger;
  summary: PassSummary;
  balance: Balance;
}

export function BalancePanel({ ledger, summary, balance }: Props): ReactNode {
  const formatter = useFormatter();
  return (
    <Card testID="balance-panel">
      <View className="gap-3 border-b border-divider p-gutter">
        <View className="flex-row flex-wrap gap-x-4 gap-y-2">
          <Figure
            className="grow"
            label="Bookable"
            value={formatter.formatCount(balance.bookableCount)}
            testID="bookable-count"
          />
          <Figure
            className="grow"
            label="Ledger"
            value={formatBalance(balance.ledgerCount, formatter)}
            testID="ledger-balance"
          />
          <Figure
            className="grow"
            label="Confirmed"
            value={formatter.formatCount(balance.confirmedCount)}
            testID="confirmed-balance"
          />
        </View>
        <PunchStrip summary={summary} balance={balance} />
      </View>
      <View className="gap-3 px-gutter pb-gutter pt-3">
        <BalanceCalculation summary={summary} balance={balance} />
        <OverbookedNotice balance={balance} />
        {balance.disputedCount === 0 ? (
          <ExplainedMismatch balance={balance} now={summary.now} />
        ) : (
          <DisputedMismatch ledger={ledger} balance={balance} now={summary.now} />
        )}
      </View>
    </Card>
  );
}
