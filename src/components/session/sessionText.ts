import { SESSION_STATE_LABELS } from "@/data/labels";
import {
  getCancelDeadline,
  getSettledAt,
  isUnlogged,
  isUpcoming,
} from "@/ledger/sessions/sessionStatus";
import type { LocalDateTime } from "@/types/primitives";
import type { Session } from "@/types/session";
import { getDatePart, getMinuteDifference } from "@/utils/calendar";
import type { Formatter } from "@/utils/formatter";

export const CANCEL_TIME_LABELS = { date: "Cancelled on", time: "Cancelled at" };

/** `3 h after the deadline`, or `2 days before the start` for a session with no deadline. */
export function describeCancelTiming(
  session: Pick<Session, "date" | "startTime" | "cancelDeadline">,
  cancelledAt: LocalDateTime,
  formatter: Formatter,
): string {
  const deadline = getCancelDeadline(session);
  const distanceMin = Math.abs(getMinuteDifference(deadline, cancelledAt));
  const distance = distanceMin === 0 ? "Just" : formatter.formatDuration(distanceMin);
  return `${distance} ${cancelledAt < deadline ? "before" : "after"} the ${session.cancelDeadline ? "deadline" : "start"}`;
}

/** Describes the deadline of an upcoming booking, or the timing of a cancellation. */
export function describeCancellation(
  session: Session,
  now: LocalDateTime,
  formatter: Formatter,
): string | undefined {
  if (session.state === "cancelled")
    return describeCancelTiming(session, getSettledAt(session), formatter);
  if (session.state !== "confirmed" || !session.cancelDeadline || !isUpcoming(session, now))
    return undefined;
  if (session.cancelDeadline <= now) return "Free cancellation has ended";
  return `Free to cancel until ${formatter.formatRelativeDateTime(session.cancelDeadline, getDatePart(now))}`;
}

export function getStatusLabel(session: Session, now: LocalDateTime): string {
  if (session.state !== "confirmed") return SESSION_STATE_LABELS[session.state];
  return isUnlogged(session, now) ? "Not logged" : "Booked";
}

/** `Mon, Jan 11, 7:00 PM` */
export function formatSessionStart(
  session: Pick<Session, "date" | "startTime">,
  formatter: Formatter,
): string {
  return `${formatter.formatWeekdayDate(session.date)}, ${formatter.formatTime(session.startTime)}`;
}
