import sortBy from "lodash/sortBy";

import type { LocalDateTime } from "@/types/primitives";
import type { Session, SessionState, SettledState } from "@/types/session";
import { combineDateTime } from "@/utils/calendar";

export type SessionSlot = Pick<Session, "date" | "startTime">;

export function getSessionStart(session: SessionSlot): LocalDateTime {
  return combineDateTime(session.date, session.startTime);
}

/** With no `cancelDeadline`, the start is the deadline. */
export function getCancelDeadline(
  session: SessionSlot & Pick<Session, "cancelDeadline">,
): LocalDateTime {
  return session.cancelDeadline ?? getSessionStart(session);
}

export function getSettledAt(session: SessionSlot & Pick<Session, "settledAt">): LocalDateTime {
  return session.settledAt ?? getSessionStart(session);
}

export function isSettledState(state: SessionState): state is SettledState {
  return state === "attended" || state === "cancelled" || state === "noShow";
}

export function isSettled(session: Session): boolean {
  return isSettledState(session.state);
}

export function needsCheck(session: Session): boolean {
  return session.outcome === "needsCheck";
}

export function isUpcoming(session: Session, now: LocalDateTime): boolean {
  return !isSettled(session) && getSessionStart(session) > now;
}

/** A future session that holds a count: confirmed or waitlisted. */
export function isBookedAhead(session: Session, now: LocalDateTime): boolean {
  return session.state !== "planned" && isUpcoming(session, now);
}

/** A confirmed session that has started and has no result yet. */
export function isUnlogged(session: Session, now: LocalDateTime): boolean {
  return session.state === "confirmed" && getSessionStart(session) <= now;
}

export function sortByStart(sessions: readonly Session[]): Session[] {
  return sortBy(sessions, (session) => session.date + session.startTime + session.id);
}
