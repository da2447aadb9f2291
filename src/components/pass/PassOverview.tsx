import { type ReactNode, useState } from "react";

import { BalancePanel } from "@/components/balance/BalancePanel";
import { BalanceSheet } from "@/components/balance/BalanceSheet";
import { BalanceChartCard } from "@/components/charts/BalanceChartCard";
import { DeadlineBanner } from "@/components/reminders/DeadlineBanner";
import { RemindersOffBanner } from "@/components/reminders/RemindersOffBanner";
import { Notice } from "@/components/ui/Notice";
import { useFormatter } from "@/context/AppContext";
import { summarizePass } from "@/ledger/summary";
import { getDatePart } from "@/utils/calendar";

import type { LedgerProps } from "./createPassRoute";
import { ForecastNotice } from "./ForecastNotice";
import { PassActions } from "./PassActions";
import { PeriodPanel } from "./PeriodPanel";

/** Everything above the session list on the pass detail screen. */
export function PassOverview({ ledger, now }: LedgerProps): ReactNode {
  const [isBalanceSheetOpen, setIsBalanceSheetOpen] = useState(false);
  const { formatDate } = useFormatter();
  const summary = summarizePass(ledger, now);
  const { pass, balance, forecast, validity } = summary;
  const today = getDatePart(now);

  return (
    <>
      {pass.archived && <Notice message="This pass is archived. Unarchive it from the menu." />}
      {balance ? (
        <BalancePanel ledger={ledger} summary={summary} balance={balance} />
      ) : (
        <PeriodPanel summary={summary} />
      )}
      <PassActions ledger={ledger} now={now} onUpdateBalance={() => setIsBalanceSheetOpen(true)} />
      <ForecastNotice summary={summary} />
      {forecast?.unusedCount === 0 && (
        <Notice tone="good" title="On track" message="to use this pass before it expires." />
      )}
      {validity.expiryDate !== pass.expiryDate && (
        <Notice
          message={`Expiry moved from ${formatDate(pass.expiryDate, today)} to ${formatDate(validity.expiryDate, today)} for days on hold.`}
        />
      )}
      <DeadlineBanner ledgers={[ledger]} />
      <RemindersOffBanner />
      {pass.notes ? <Notice title="Notes:" message={pass.notes} /> : null}
      {balance && <BalanceChartCard ledger={ledger} now={now} />}
      {isBalanceSheetOpen && (
        <BalanceSheet ledger={ledger} now={now} onClose={() => setIsBalanceSheetOpen(false)} />
      )}
    </>
  );
}
