import countBy from "lodash/countBy";

import { type LabeledValue, toLabeledValues } from "@/components/documents/documentText";
import { formatBalance } from "@/components/pass/passText";
import type { Balance } from "@/ledger/balance/balance";
import type { Divergence, Statement } from "@/ledger/reports/statement";
import type { CalendarDate } from "@/types/primitives";
import { getDatePart } from "@/utils/calendar";
import type { Formatter } from "@/utils/formatter";

export const STATEMENT_TITLE = "Statement";
export const OWN_COUNT_LABEL = "Member's count";

interface Finding {
  isDisputed: boolean;
  title: string;
  message: string;
}

function listBalanceFigures(
  balance: Balance,
  today: CalendarDate,
  formatter: Formatter,
): LabeledValue[] {
  const { formatCount, formatDate } = formatter;
  const { ledgerCount, ownCount, disputedCount, lastCheck, bookableCount } = balance;
  const figures = [{ label: "Ledger", value: formatBalance(ledgerCount, formatter) }];
  if (disputedCount !== 0)
    figures.push({ label: OWN_COUNT_LABEL, value: formatBalance(ownCount, formatter) });
  if (lastCheck)
    figures.push({
      label: `Confirmed ${formatDate(lastCheck.checkedOn, today)}`,
      value: formatCount(lastCheck.confirmedBalance),
    });
  return [...figures, { label: "Bookable", value: formatCount(bookableCount) }];
}

export function listStatementFigures(
  { summary: { balance, now }, lines }: Statement,
  formatter: Formatter,
): LabeledValue[] {
  const { formatCount } = formatter;
  if (balance) return listBalanceFigures(balance, getDatePart(now), formatter);

  const stateCounts = countBy(
    lines.flatMap((line) => (line.kind === "session" ? line.session.state : [])),
  );
  return toLabeledValues({
    Attended: formatCount(stateCounts.attended ?? 0),
    Cancelled: formatCount(stateCounts.cancelled ?? 0),
    "No-shows": formatCount(stateCounts.noShow ?? 0),
  });
}

function describePeriod({ startDate, endDate }: Divergence, { formatDate }: Formatter): string {
  return startDate === endDate
    ? `on ${formatDate(endDate)}`
    : `between ${formatDate(startDate)} and ${formatDate(endDate)}`;
}

/** Says whether the two counts agree and when they parted. Undefined with no check to compare. */
export function describeFinding(
  { summary: { balance }, divergences }: Statement,
  formatter: Formatter,
): Finding | undefined {
  const { formatCount, formatDate } = formatter;
  const [first] = divergences;
  if (!balance?.lastCheck || (balance.lastCheck.isOpening && !first)) return undefined;

  const { disputedCount, lastCheck } = balance;
  const unresolved = divergences.find((divergence) => !divergence.resolvedOn);
  const sentences = [
    unresolved &&
      `The center's figure is ${disputedCount > 0 ? "lower" : "higher"} than the member's.`,
    first
      ? `They first parted ${describePeriod(first, formatter)}.`
      : `They were last compared on ${formatDate(lastCheck.checkedOn)}.`,
    first?.resolvedOn && `That was settled on ${formatDate(first.resolvedOn)}.`,
    unresolved &&
      unresolved !== first &&
      `The present difference began ${describePeriod(unresolved, formatter)}.`,
  ];
  return {
    isDisputed: disputedCount !== 0,
    title:
      disputedCount === 0
        ? "The two counts agree."
        : `The two counts differ by ${formatCount(Math.abs(disputedCount))}.`,
    message: sentences.filter(Boolean).join(" "),
  };
}
