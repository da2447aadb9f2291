import { router } from "expo-router";
import type { ReactNode } from "react";

import { createPassRoute, type LedgerProps } from "@/components/pass/createPassRoute";
import { RefundCalculator } from "@/components/refund/RefundCalculator";
import { REFUND_TITLE } from "@/components/refund/refundText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScrollScreen } from "@/components/ui/Screen";
import { isRefundable } from "@/ledger/reports/refund";
import { summarizePass } from "@/ledger/summary";

function RefundScreen({ ledger, now }: LedgerProps): ReactNode {
  const summary = summarizePass(ledger, now);
  if (isRefundable(summary)) return <RefundCalculator summary={summary} />;

  return (
    <ScrollScreen title={REFUND_TITLE} subtitle={ledger.pass.name}>
      <EmptyState
        icon="percent"
        title="No price yet"
        message="Add what you paid for this pass to see what a refund could come to."
      >
        <Button
          variant="primary"
          label="Edit pass"
          onPress={() => router.navigate(`/pass/${ledger.pass.id}/edit`)}
        />
      </EmptyState>
    </ScrollScreen>
  );
}

export default createPassRoute(RefundScreen, { requiredKind: "count" });
