import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { useFormatter } from "@/context/AppContext";
import type { Balance } from "@/ledger/balance/balance";

interface Props {
  balance: Balance;
}

export function OverbookedNotice({ balance: { unbookedCount, ledgerCount } }: Props): ReactNode {
  const { formatCount } = useFormatter();
  if (unbookedCount >= 0) return null;

  const excess = formatCount(-unbookedCount);
  if (unbookedCount === ledgerCount)
    return (
      <Notice tone="attention" message={`You have used ${excess} more than this pass holds.`} />
    );
  return (
    <Notice
      tone="attention"
      title={`Overbooked by ${excess}.`}
      message="You have more bookings than this pass has left."
    />
  );
}
