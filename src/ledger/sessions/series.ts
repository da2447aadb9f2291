import pickBy from "lodash/pickBy";

import type { PassLedger, UpdateContext } from "@/types/appData";
import type { CalendarDate, LocalDateTime } from "@/types/primitives";
import type { Session } from "@/types/session";
import {
  getDayDifference,
  getMinuteDifference,
  getWeekday,
  shiftDays,
  shiftMinutes,
} from "@/utils/calendar";

import { getCustomDeadline } from "./cancelRule";
import { getSessionStart, isSettled, type SessionSlot } from "./sessionStatus";
import {
  createSession,
  editSession,
  putSessions,
  saveSession,
  type SessionInput,
} from "./sessionUpdates";

/** Moves `deadline` with its session, keeping the distance to the start. */
function moveDeadline(
  deadline: LocalDateTime | undefined,
  from: SessionSlot,
  to: SessionSlot,
): LocalDateTime | undefined {
  return (
    deadline &&
    shiftMinutes(deadline, getMinuteDifference(getSessionStart(from), getSessionStart(to)))
  );
}

export function addSeries(
  ledger: PassLedger,
  input: SessionInput,
  dates: readonly CalendarDate[],
  context: UpdateContext,
): PassLedger {
  const seriesId = context.createId();
  const sessions = dates.map((date) => {
    const customDeadline = moveDeadline(input.customDeadline, input, { ...input, date });
    return { ...createSession(ledger.pass, { ...input, date, customDeadline }, context), seriesId };
  });
  return putSessions(ledger, sessions);
}

/** Lists the later sessions of the same series that have no result yet. */
export function listFollowingSessions(ledger: PassLedger, session: Session): Session[] {
  if (session.seriesId === undefined) return [];
  const start = getSessionStart(session);
  return ledger.sessions.filter(
    (other) =>
      other.seriesId === session.seriesId && !isSettled(other) && getSessionStart(other) > start,
  );
}

type SharedFields = Omit<SessionInput, "date" | "note" | "customDeadline" | "result">;

function getSharedFields({
  startTime,
  durationMin,
  remindStart,
  remindDeadline,
  remindMorning,
}: SharedFields): SharedFields {
  return { startTime, durationMin, remindStart, remindDeadline, remindMorning };
}

/** The part of an edit that can apply to the following sessions. */
interface SeriesChange {
  fields: Partial<SharedFields>;
  dayOffset: number;
  isDeadlineChanged: boolean;
  isStateChanged: boolean;
}

function getSeriesChange(session: Session, input: SessionInput): SeriesChange {
  const { state } = input.result;
  return {
    fields: pickBy(
      getSharedFields(input),
      (value, key) => value !== session[key as keyof SharedFields],
    ),
    dayOffset: getDayDifference(session.date, input.date),
    isDeadlineChanged: input.customDeadline !== getCustomDeadline(session),
    isStateChanged:
      state !== session.state && !isSettled(session) && state !== "attended" && state !== "noShow",
  };
}

export function canApplyToFollowing(session: Session, input: SessionInput): boolean {
  const { fields, dayOffset, isDeadlineChanged, isStateChanged } = getSeriesChange(session, input);
  return Object.keys(fields).length > 0 || dayOffset !== 0 || isDeadlineChanged || isStateChanged;
}

/**
 * Saves `input` on `session` and applies only the changed fields to the following sessions. A new
 * date moves those on the same weekday, so the other weekdays of the series stay as they are.
 */
export function editWithFollowing(
  ledger: PassLedger,
  session: Session,
  input: SessionInput,
  context: UpdateContext,
): PassLedger {
  const change = getSeriesChange(session, input);
  const following = listFollowingSessions(ledger, session).map((other) => {
    const dayOffset = getWeekday(other.date) === getWeekday(session.date) ? change.dayOffset : 0;
    const fields = {
      ...getSharedFields(other),
      ...change.fields,
      date: shiftDays(other.date, dayOffset),
      note: other.note,
    };
    const customDeadline = change.isDeadlineChanged
      ? moveDeadline(input.customDeadline, input, fields)
      : moveDeadline(getCustomDeadline(other), other, fields);
    // Each session has its own deadline, and so its own default count.
    const result = change.isStateChanged
      ? { ...input.result, appliedCount: undefined }
      : { state: other.state };
    return editSession(ledger.pass, other, { ...fields, customDeadline, result }, context);
  });
  return putSessions(saveSession(ledger, session.id, input, context), following);
}
