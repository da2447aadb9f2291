import minBy from "lodash/minBy";

import { getLastCheck } from "@/ledger/balance/balance";
import type { PassLedger, UpdateContext } from "@/types/appData";
import type { Pass } from "@/types/pass";
import type { CalendarDate, LocalDateTime } from "@/types/primitives";
import type { Session } from "@/types/session";
import {
  getDatePart,
  getEarliest,
  getEndOfDay,
  getMinuteDifference,
  getTimePart,
  shiftMinutes,
  truncateToMinute,
} from "@/utils/calendar";
import { findById, removeById, upsertById } from "@/utils/records";

import { resolveDeadline, resolveEditedDeadline } from "./cancelRule";
import { getUsualDuration } from "./habits";
import { getSessionStart, isSettled } from "./sessionStatus";
import { type SessionResult, transitionSession } from "./sessionTransitions";

export interface SessionInput extends Pick<
  Session,
  "date" | "startTime" | "durationMin" | "note" | "remindStart" | "remindDeadline" | "remindMorning"
> {
  /** If omitted, the pass's cancellation rule applies. */
  customDeadline?: LocalDateTime;
  result: SessionResult;
}

export function putSessions(ledger: PassLedger, sessions: readonly Session[]): PassLedger {
  return sessions.length === 0
    ? ledger
    : { ...ledger, sessions: upsertById(ledger.sessions, sessions) };
}

export function deleteSessions(ledger: PassLedger, sessionIds: readonly string[]): PassLedger {
  return { ...ledger, sessions: removeById(ledger.sessions, sessionIds) };
}

export function editSession(
  pass: Pass,
  session: Session,
  input: SessionInput,
  context: UpdateContext,
): Session {
  const { customDeadline, result, ...details } = input;
  const edited: Session = {
    ...session,
    ...details,
    ...resolveEditedDeadline(pass.cancelRule, session, input, customDeadline),
    includedInCheckId: input.date === session.date ? session.includedInCheckId : undefined,
  };
  return transitionSession(edited, result, pass.kind, context);
}

export function createSession(pass: Pass, input: SessionInput, context: UpdateContext): Session {
  const { customDeadline, result, ...details } = input;
  const booking: Session = {
    id: context.createId(),
    passId: pass.id,
    ...details,
    ...resolveDeadline(pass.cancelRule, input, customDeadline),
    state: "confirmed",
    appliedCount: 0,
    outcome: "na",
    notificationIds: [],
    updatedAt: context.nowUtc,
  };
  return transitionSession(booking, result, pass.kind, context);
}

/** Edits the session with `sessionId`, or creates a session if there is none. */
export function saveSession(
  ledger: PassLedger,
  sessionId: string | undefined,
  input: SessionInput,
  context: UpdateContext,
): PassLedger {
  const existing = findById(ledger.sessions, sessionId);
  return putSessions(ledger, [
    existing
      ? editSession(ledger.pass, existing, input, context)
      : createSession(ledger.pass, input, context),
  ]);
}

export function recordResult(
  ledger: PassLedger,
  sessionIds: readonly string[],
  result: SessionResult,
  context: UpdateContext,
): PassLedger {
  const ids = new Set(sessionIds);
  const sessions = ledger.sessions.filter((session) => ids.has(session.id));
  return putSessions(
    ledger,
    sessions.map((session) => transitionSession(session, result, ledger.pass.kind, context)),
  );
}

/** Like `recordResult`, but skips settled sessions, so that a repeated tap changes nothing. */
export function settleSessions(
  ledger: PassLedger,
  sessionIds: readonly string[],
  result: SessionResult,
  context: UpdateContext,
): PassLedger {
  const settledIds = new Set(ledger.sessions.filter(isSettled).map((session) => session.id));
  return recordResult(
    ledger,
    sessionIds.filter((id) => !settledIds.has(id)),
    result,
    context,
  );
}

export function hasAttendedOn(ledger: PassLedger, date: CalendarDate): boolean {
  return ledger.sessions.some((session) => session.date === date && session.state === "attended");
}

/** Start times have no seconds, so the current minute would precede a check made within it. */
function getWalkInStart(ledger: PassLedger, now: LocalDateTime): LocalDateTime {
  const start = truncateToMinute(now);
  const lastCheck = getLastCheck(ledger.balanceChecks);
  const isCheckMinute = lastCheck !== undefined && truncateToMinute(lastCheck.checkedAt) === start;
  return isCheckMinute ? getEarliest(shiftMinutes(start, 1), getEndOfDay(getDatePart(now))) : start;
}

/** Settles today's booking nearest to now, or adds an attended session. Idempotent within a day. */
export function attendToday(ledger: PassLedger, context: UpdateContext): PassLedger {
  const today = getDatePart(context.now);
  if (hasAttendedOn(ledger, today)) return ledger;

  const unsettled = ledger.sessions.filter(
    (session) => session.date === today && !isSettled(session),
  );
  const confirmed = unsettled.filter((session) => session.state === "confirmed");
  const booking = minBy(confirmed.length > 0 ? confirmed : unsettled, (session) =>
    Math.abs(getMinuteDifference(context.now, getSessionStart(session))),
  );
  if (booking) return recordResult(ledger, [booking.id], { state: "attended" }, context);

  const start = getWalkInStart(ledger, context.now);
  const input: SessionInput = {
    date: getDatePart(start),
    startTime: getTimePart(start),
    durationMin: getUsualDuration(ledger),
    remindStart: true,
    remindDeadline: true,
    remindMorning: true,
    result: { state: "attended" },
  };
  return saveSession(ledger, undefined, input, context);
}
