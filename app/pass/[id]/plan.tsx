import type { ReactNode } from "react";

import { createPassRoute, type LedgerProps } from "@/components/pass/createPassRoute";
import { Planner } from "@/components/planner/Planner";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScrollScreen } from "@/components/ui/Screen";
import { summarizePass } from "@/ledger/summary";

function PlanScreen({ ledger, now }: LedgerProps): ReactNode {
  const { pass, validity } = summarizePass(ledger, now);
  if (pass.kind === "count" && validity.status !== "expired")
    return <Planner ledger={ledger} now={now} />;

  return (
    <ScrollScreen title="Plan" subtitle={pass.name}>
      {pass.kind === "period" ? (
        <EmptyState
          icon="calendar"
          title="Nothing to count"
          message="Count planning does not apply to period passes."
        />
      ) : (
        <EmptyState
          icon="calendar"
          title="Plan unavailable"
          message="This pass has expired. If the center extends it, change its expiry date."
        />
      )}
    </ScrollScreen>
  );
}

export default createPassRoute(PlanScreen);
