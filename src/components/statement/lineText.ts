import { describeCancelTiming } from "@/components/session/sessionText";
import { ADJUSTMENT_REASON_LABELS, SESSION_STATE_LABELS } from "@/data/labels";
import { getQuotedBalance } from "@/ledger/balance/checkUpdates";
import type { CheckStep } from "@/ledger/balance/runningBalance";
import type { StatementLine } from "@/ledger/reports/statement";
import {
  getSessionStart,
  getSettledAt,
  isUnlogged,
  needsCheck,
} from "@/ledger/sessions/sessionStatus";
import type { Hold } from "@/types/pass";
import type { CalendarDate, ClockTime, LocalDateTime } from "@/types/primitives";
import type { Session } from "@/types/session";
import { countDays, getDatePart, getEndOfDay, getTimePart } from "@/utils/calendar";
import { type Formatter, joinDetails } from "@/utils/formatter";

export interface StatementOptions {
  formatter: Formatter;
  now: LocalDateTime;
  /** Pass and session notes are private unless the user includes them. */
  includesNotes: boolean;
}

interface LineText {
  title: string;
  detail?: string;
}

export function getLineDate(line: StatementLine): CalendarDate | undefined {
  return "effectiveAt" in line ? getDatePart(line.effectiveAt) : undefined;
}

/** Returns `undefined` for a record that was entered with a date alone. */
export function getLineTime(line: StatementLine): ClockTime | undefined {
  if (!("effectiveAt" in line) || line.kind === "hold" || line.kind === "adjustment")
    return undefined;
  const isEndOfDay = line.effectiveAt === getEndOfDay(getDatePart(line.effectiveAt));
  return isEndOfDay ? undefined : getTimePart(line.effectiveAt);
}

export function getLineChange(line: StatementLine): number | undefined {
  if (line.kind === "purchase") return line.ledgerCount;
  return "countDelta" in line ? line.countDelta : undefined;
}

export function isDisputedCheck(line: StatementLine): boolean {
  return line.kind === "check" && line.ownCount !== line.ledgerCount;
}

function formatDateTime(dateTime: LocalDateTime, { formatter, now }: StatementOptions): string {
  const date = formatter.formatDate(getDatePart(dateTime), getDatePart(now));
  return `${date}, ${formatter.formatTime(getTimePart(dateTime))}`;
}

/** `3 h after the deadline (Jan 5, 7:00 PM)`. Adds the time of cancelling if it is not `lineTime`. */
function describeCancelTime(
  session: Session,
  lineTime: LocalDateTime,
  options: StatementOptions,
): string {
  const { cancelDeadline } = session;
  const cancelledAt = getSettledAt(session);
  const timing = describeCancelTiming(session, cancelledAt, options.formatter);
  return joinDetails(
    cancelledAt !== lineTime && `Cancelled ${formatDateTime(cancelledAt, options)}`,
    cancelDeadline ? `${timing} (${formatDateTime(cancelDeadline, options)})` : timing,
  );
}

function describeSession(
  { session, effectiveAt }: { session: Session; effectiveAt: LocalDateTime },
  options: StatementOptions,
): LineText {
  const start = getSessionStart(session);
  const status = isUnlogged(session, options.now)
    ? "Not logged yet"
    : SESSION_STATE_LABELS[session.state];
  return {
    title:
      start === effectiveAt ? status : `${status}: session of ${formatDateTime(start, options)}`,
    detail: joinDetails(
      session.state === "cancelled" && describeCancelTime(session, effectiveAt, options),
      needsCheck(session) && "Deduction not confirmed yet",
      options.includesNotes && session.note,
    ),
  };
}

function describeCheck({ check, differenceCount }: CheckStep, formatter: Formatter): LineText {
  const { formatCount, formatQuantity } = formatter;
  const figure = formatCount(check.confirmedBalance);
  const addedBack =
    check.addedBackCount !== undefined &&
    `Quoted as ${formatCount(getQuotedBalance(check))} with ${formatQuantity(check.addedBackCount, "booking")} taken off`;
  if (check.isOpening)
    return { title: `Opening balance ${figure}`, detail: joinDetails(addedBack) };

  const comparison =
    differenceCount === 0
      ? "Matches the member's count"
      : `${formatCount(Math.abs(differenceCount))} ${differenceCount > 0 ? "below" : "above"} the member's count`;
  return {
    title: `Center confirmed ${figure}`,
    detail: joinDetails(comparison, differenceCount !== 0 && check.agreed && "Accepted", addedBack),
  };
}

function describeHold(hold: Hold, { formatter, now }: StatementOptions): LineText {
  return {
    title: `On hold through ${formatter.formatDate(hold.endDate, getDatePart(now))}`,
    detail: joinDetails(
      formatter.formatQuantity(countDays(hold.startDate, hold.endDate), "day"),
      hold.extendsExpiry ? "Moves the expiry" : "Days away only",
    ),
  };
}

export function describeLine(line: StatementLine, options: StatementOptions): LineText {
  switch (line.kind) {
    case "purchase":
      return { title: "Total purchased" };
    case "session":
    case "unsettledSession":
      return describeSession(line, options);
    case "correction":
      return {
        title: `Correction: session of ${formatDateTime(getSessionStart(line.session), options)}`,
      };
    case "adjustment":
      return {
        title: ADJUSTMENT_REASON_LABELS[line.adjustment.reason],
        detail: line.adjustment.note,
      };
    case "check":
      return describeCheck(line, options.formatter);
    case "hold":
      return describeHold(line.hold, options);
    case "closing":
      return { title: "Ledger balance" };
  }
}
