import groupBy from "lodash/groupBy";
import isEqual from "lodash/isEqual";
import sortBy from "lodash/sortBy";

import { type Booking, listBookings } from "@/ledger/sessions/overlap";
import { getSessionStart, isUpcoming } from "@/ledger/sessions/sessionStatus";
import { summarizePass } from "@/ledger/summary";
import type { AppData, PassLedger } from "@/types/appData";
import type { Pass } from "@/types/pass";
import type { CalendarDate, LocalDateTime } from "@/types/primitives";
import type { Session } from "@/types/session";
import type { Settings } from "@/types/settings";
import { combineDateTime, shiftDays, shiftMinutes, truncateToMinute } from "@/utils/calendar";

/** iOS holds at most 64 pending notifications. */
const MAX_SCHEDULED_REMINDERS = 60;
export const EXPIRY_OFFSETS_DAYS = [14, 3] as const;
const EXPIRY_REMINDER_TIME = "10:00";

type ReminderSubject =
  | { kind: "start"; booking: Booking }
  | { kind: "deadline"; booking: Booking; deadline: LocalDateTime }
  | { kind: "morning"; bookings: Booking[] }
  | { kind: "expiry"; pass: Pass; expiryDate: CalendarDate; bookableCount: number }
  /** Asks the user to open the app, which schedules the reminders beyond the cap. */
  | { kind: "refill" };

export type Reminder = ReminderSubject & {
  /** Includes `fireAt`, so that the id alone tells whether a notification is out of date. */
  id: string;
  fireAt: LocalDateTime;
};

function createReminder(key: string, time: LocalDateTime, subject: ReminderSubject): Reminder {
  const fireAt = truncateToMinute(time);
  const minuteDigits = fireAt.slice(0, "yyyy-MM-ddTHH:mm".length).replace(/\D/g, "");
  return { ...subject, fireAt, id: `${subject.kind}-${key}-${minuteDigits}` };
}

/** Lists the confirmed sessions that start after `now`, earliest first. */
export function listConfirmedBookings(
  ledgers: Iterable<PassLedger>,
  now: LocalDateTime,
): Booking[] {
  const bookings = listBookings(ledgers).filter(
    ({ session }) => session.state === "confirmed" && isUpcoming(session, now),
  );
  return sortBy(bookings, ({ session }) => getSessionStart(session) + session.id);
}

/** Returns the `cancelDeadline` of a confirmed session if it is after `now` and its toggle is on. */
function getAnnouncedDeadline(session: Session, now: LocalDateTime): LocalDateTime | undefined {
  const { state, remindDeadline, cancelDeadline } = session;
  const isAhead = cancelDeadline !== undefined && cancelDeadline > now;
  return state === "confirmed" && remindDeadline && isAhead ? cancelDeadline : undefined;
}

/** Lists the start and deadline reminders of `booking`. */
export function listBookingReminders(
  booking: Booking,
  settings: Settings,
  now: LocalDateTime,
): Reminder[] {
  const { session } = booking;
  const deadline = getAnnouncedDeadline(session, now);
  const reminders: Reminder[] = [];
  if (deadline !== undefined) {
    const fireAt = shiftMinutes(deadline, -settings.deadlineOffsetMin);
    reminders.push(createReminder(session.id, fireAt, { kind: "deadline", booking, deadline }));
  }
  if (session.remindStart) {
    const fireAt = shiftMinutes(getSessionStart(session), -settings.startOffsetMin);
    reminders.push(createReminder(session.id, fireAt, { kind: "start", booking }));
  }
  return reminders;
}

function listMorningReminders(allBookings: Booking[], settings: Settings): Reminder[] {
  if (!settings.morningEnabled) return [];
  const requestsReminder = ({ session }: Booking): boolean =>
    session.remindMorning && session.startTime > settings.morningTime;

  return Object.entries(groupBy(allBookings, ({ session }) => session.date))
    .filter(([, bookings]) => bookings.some(requestsReminder))
    .map(([date, bookings]) => {
      const fireAt = combineDateTime(date, settings.morningTime);
      return createReminder("all", fireAt, { kind: "morning", bookings });
    });
}

function listExpiryReminders(ledger: PassLedger, now: LocalDateTime): Reminder[] {
  if (ledger.pass.archived) return [];
  const { pass, balance, validity } = summarizePass(ledger, now);
  if (!balance || balance.bookableCount === 0) return [];

  const { expiryDate } = validity;
  const { bookableCount } = balance;
  return EXPIRY_OFFSETS_DAYS.map((dayCount) => {
    const fireAt = combineDateTime(shiftDays(expiryDate, -dayCount), EXPIRY_REMINDER_TIME);
    return createReminder(pass.id, fireAt, { kind: "expiry", pass, expiryDate, bookableCount });
  });
}

/**
 * Lists every reminder whose subject is still ahead of `now`, earliest first. It includes those
 * whose `fireAt` has passed: they are not scheduled, but their notifications remain valid.
 */
export function listReminders({ ledgers, settings }: AppData, now: LocalDateTime): Reminder[] {
  const bookings = listConfirmedBookings(ledgers.values(), now);
  const expiryLedgers = settings.expiryEnabled ? [...ledgers.values()] : [];
  return sortBy(
    [
      ...bookings.flatMap((booking) => listBookingReminders(booking, settings, now)),
      ...listMorningReminders(bookings, settings),
      ...expiryLedgers.flatMap((ledger) => listExpiryReminders(ledger, now)),
    ],
    (reminder) => reminder.fireAt + reminder.id,
  );
}

export function listFutureReminders(data: AppData, now: LocalDateTime): Reminder[] {
  return listReminders(data, now).filter((reminder) => reminder.fireAt > now);
}

/** Selects what the scheduler must hold from the result of `listReminders`. */
export function selectDueReminders(reminders: Reminder[], now: LocalDateTime): Reminder[] {
  const future = reminders.filter((reminder) => reminder.fireAt > now);
  const due = future.slice(0, MAX_SCHEDULED_REMINDERS);
  const last = due.at(-1);
  if (!last || due.length === future.length) return due;
  return [...due, createReminder("all", last.fireAt, { kind: "refill" })];
}

/** Lists the bookings whose deadline reminder is at or before `now`, with the deadline after it. */
export function listImminentDeadlines(
  ledgers: Iterable<PassLedger>,
  settings: Settings,
  now: LocalDateTime,
): Booking[] {
  const latestDeadline = shiftMinutes(now, settings.deadlineOffsetMin);
  const bookings = listBookings(ledgers).filter(({ session }) => {
    const deadline = getAnnouncedDeadline(session, now);
    return deadline !== undefined && deadline <= latestDeadline;
  });
  return sortBy(bookings, ({ session }) => session.cancelDeadline);
}

export function listReminderSessionIds(reminder: Reminder): string[] {
  if (reminder.kind === "morning") return reminder.bookings.map(({ session }) => session.id);
  return "booking" in reminder ? [reminder.booking.session.id] : [];
}

/** Returns only the ledgers that change when `notificationIds` are set from `scheduled`. */
export function assignNotificationIds(
  ledgers: Iterable<PassLedger>,
  scheduled: Reminder[],
): PassLedger[] {
  const idsBySessionId = new Map<string, string[]>();
  for (const reminder of scheduled) {
    for (const sessionId of listReminderSessionIds(reminder))
      idsBySessionId.set(sessionId, [...(idsBySessionId.get(sessionId) ?? []), reminder.id]);
  }

  function assignIds(session: Session): Session {
    const notificationIds = idsBySessionId.get(session.id) ?? [];
    return isEqual(notificationIds, session.notificationIds)
      ? session
      : { ...session, notificationIds };
  }

  return [...ledgers]
    .filter((ledger) => ledger.sessions.some((session) => assignIds(session) !== session))
    .map((ledger) => ({ ...ledger, sessions: ledger.sessions.map(assignIds) }));
}
