import type { ReactNode } from "react";

import { formatBalance } from "@/components/pass/passText";
import { Notice } from "@/components/ui/Notice";
import { useFormatter } from "@/context/AppContext";
import type { CheckPreview } from "@/ledger/balance/checkPreview";

interface Props {
  preview: CheckPreview;
}

/** The difference from the ledger, and the mismatch that saving would leave. */
export function CheckPreviewNotice({ preview }: Props): ReactNode {
  const formatter = useFormatter();
  const { confirmedBalance, ledgerBalanceAtCheck, disputedBefore, disputedAfter, isLastCheck } =
    preview;
  const difference = ledgerBalanceAtCheck - confirmedBalance;

  const message = [
    `Your ledger says ${formatBalance(ledgerBalanceAtCheck, formatter)}.`,
    difference !== 0 &&
      `The center's figure is ${formatter.formatCount(Math.abs(difference))} ${difference > 0 ? "lower" : "higher"}.`,
    !isLastCheck && "A later check stays the current one.",
  ]
    .filter(Boolean)
    .join(" ");

  if (disputedAfter !== 0) {
    const mismatch = `Mismatch of ${formatter.formatCount(Math.abs(disputedAfter))}`;
    return (
      <Notice
        tone="problem"
        title={disputedAfter === disputedBefore ? `${mismatch} remains.` : `${mismatch}.`}
        message={message}
      />
    );
  }
  if (disputedBefore !== 0)
    return <Notice tone="good" title="This settles the mismatch." message={message} />;
  return difference === 0 ? (
    <Notice tone="good" title="No difference." message={message} />
  ) : (
    <Notice message={message} />
  );
}
