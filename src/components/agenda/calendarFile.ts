import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { getRandomValues } from "expo-crypto";
import { type Alarm, createEvents, type EventAttributes } from "ics";

import {
  formatPassTitle,
  formatTimePhrase,
  getReminderContent,
} from "@/ledger/reminders/reminderContent";
import { listBookingReminders } from "@/ledger/reminders/reminders";
import { type Booking, getSessionEnd } from "@/ledger/sessions/overlap";
import { getSessionStart } from "@/ledger/sessions/sessionStatus";
import type { Pass } from "@/types/pass";
import type { LocalDateTime } from "@/types/primitives";
import type { Settings } from "@/types/settings";
import { getMinuteDifference } from "@/utils/calendar";
import type { Formatter } from "@/utils/formatter";

// `ics` calls `crypto.getRandomValues` for every event, even one with a `uid`. Hermes lacks it.
globalThis.crypto ??= { getRandomValues } as Crypto;

interface CalendarContext {
  settings: Settings;
  now: LocalDateTime;
  formatter: Formatter;
}

/** `20270111T190000`. An iCalendar time with no zone keeps its clock time, as a session does. */
function toFloatingTime(dateTime: LocalDateTime): string {
  return dateTime.replace(/[-:]|\.\d+$/g, "");
}

/** `ics` escapes line feeds and delimiters, but passes other control characters through. */
function removeControlCharacters(text: string): string {
  return text.replace(/[\x00-\x08\x0b-\x1f\x7f]/g, "");
}

/** Increases with every edit, so that a calendar replaces the event from an earlier import. */
function getSequenceNumber({ createdAt, updatedAt }: Pass): number {
  return Math.max(0, differenceInSeconds(updatedAt, createdAt));
}

function toEvent(booking: Booking, { settings, now, formatter }: CalendarContext): EventAttributes {
  const { pass, session } = booking;
  const start = getSessionStart(session);
  const deadlineText =
    session.cancelDeadline &&
    `Free cancellation ends ${formatTimePhrase(session.cancelDeadline, session.date, formatter)}`;
  const alarms = listBookingReminders(booking, settings, now).map((reminder): Alarm => ({
    action: "display",
    description: removeControlCharacters(getReminderContent(reminder, formatter).title),
    trigger: { before: true, minutes: getMinuteDifference(reminder.fireAt, start) },
  }));
  return {
    uid: `${session.id}@punchbook`,
    sequence: getSequenceNumber(pass),
    status: "CONFIRMED",
    start: toFloatingTime(start),
    end: toFloatingTime(getSessionEnd(session)),
    title: removeControlCharacters(formatPassTitle(pass)),
    location: removeControlCharacters(pass.centerLabel ?? ""),
    description: removeControlCharacters([deadlineText, session.note].filter(Boolean).join("\n")),
    alarms,
  };
}

/** Returns the text of an `.ics` file with one event for each of `bookings`. */
export function createCalendarFile(bookings: Booking[], context: CalendarContext): string {
  const events = bookings.map((booking) => toEvent(booking, context));
  const { error, value } = createEvents(events, { productId: "-//Punchbook//Sessions//EN" });
  if (!value) throw new Error(`createEvents failed for ${events.length} events.`, { cause: error });
  return value;
}
