/** Texts state clock times, never durations, so that they stay true if delivery is late. */
import type { Booking } from "@/ledger/sessions/overlap";
import { getSessionStart } from "@/ledger/sessions/sessionStatus";
import type { Pass } from "@/types/pass";
import type { CalendarDate, LocalDateTime } from "@/types/primitives";
import type { ReminderPath } from "@/types/services/reminders";
import { getDatePart, getTimePart } from "@/utils/calendar";
import { type Formatter, joinDetails } from "@/utils/formatter";

import type { Reminder } from "./reminders";

export interface ReminderContent {
  title: string;
  body: string;
  path: ReminderPath;
}

/** `Reformer 10`, or `Swim 20 for Mina` */
export function formatPassTitle({ name, holderName }: Pass): string {
  return holderName ? `${name} for ${holderName}` : name;
}

/** `at 7:00 PM` on `referenceDate`, else `on Mon, Jan 11 at 7:00 PM` */
export function formatTimePhrase(
  dateTime: LocalDateTime,
  referenceDate: CalendarDate,
  formatter: Formatter,
): string {
  const date = getDatePart(dateTime);
  const time = `at ${formatter.formatTime(getTimePart(dateTime))}`;
  return date === referenceDate ? time : `on ${formatter.formatWeekdayDate(date)} ${time}`;
}

export function getReminderContent(reminder: Reminder, formatter: Formatter): ReminderContent {
  const describeTime = (dateTime: LocalDateTime): string =>
    formatTimePhrase(dateTime, getDatePart(reminder.fireAt), formatter);
  const describeBooking = ({ pass, session }: Booking): string =>
    `${formatPassTitle(pass)} ${describeTime(getSessionStart(session))}`;

  switch (reminder.kind) {
    case "start": {
      const { pass, session } = reminder.booking;
      const deadline = session.cancelDeadline;
      const isDeadlineAhead = deadline !== undefined && deadline > reminder.fireAt;
      return {
        title: describeBooking(reminder.booking),
        body: joinDetails(
          pass.centerLabel,
          `${formatter.formatDuration(session.durationMin)} class`,
          isDeadlineAhead && `Free cancellation ends ${describeTime(deadline)}`,
        ),
        path: `/session/${session.id}`,
      };
    }
    case "deadline": {
      const { pass, session } = reminder.booking;
      return {
        title: `Free cancellation ends ${describeTime(reminder.deadline)}`,
        body: `${describeBooking(reminder.booking)}. If you can't go, tell ${pass.centerLabel || "the center"} before then.`,
        path: `/session/${session.id}`,
      };
    }
    case "morning": {
      const [first, ...others] = reminder.bookings;
      return {
        title: `${formatter.formatQuantity(reminder.bookings.length, "class", "classes")} today`,
        body: reminder.bookings.map(describeBooking).join("\n"),
        path: first && others.length === 0 ? `/session/${first.session.id}` : "/agenda",
      };
    }
    case "expiry":
      return {
        title: `${formatPassTitle(reminder.pass)} expires on ${formatter.formatWeekdayDate(reminder.expiryDate)}`,
        body: `${formatter.formatQuantity(reminder.bookableCount, "class", "classes")} not booked yet.`,
        path: `/pass/${reminder.pass.id}`,
      };
    case "refill":
      return {
        title: "Open Punchbook to keep your reminders",
        body: "Your later reminders are set up the next time you open the app.",
        path: "/agenda",
      };
  }
}
