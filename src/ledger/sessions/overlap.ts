import without from "lodash/without";

import type { PassLedger } from "@/types/appData";
import type { Pass } from "@/types/pass";
import type { LocalDateTime } from "@/types/primitives";
import type { Session } from "@/types/session";
import { shiftDays, shiftMinutes } from "@/utils/calendar";

import { getSessionStart, isSettled } from "./sessionStatus";

export type TimeSpan = Pick<Session, "date" | "startTime" | "durationMin">;

export interface Booking {
  pass: Pass;
  session: Session;
}

export function getSessionEnd(span: TimeSpan): LocalDateTime {
  return shiftMinutes(getSessionStart(span), span.durationMin);
}

/** Lists the unsettled sessions of all passes. */
export function listBookings(ledgers: Iterable<PassLedger>): Booking[] {
  return [...ledgers].flatMap(({ pass, sessions }) =>
    sessions.filter((session) => !isSettled(session)).map((session) => ({ pass, session })),
  );
}

/** Spans that only touch at an endpoint do not overlap. */
export function findOverlap(bookings: readonly Booking[], span: TimeSpan): Booking | undefined {
  const start = getSessionStart(span);
  const end = getSessionEnd(span);
  // A session lasts at most a day, so earlier ones need no end computed.
  const earliestDate = shiftDays(span.date, -1);
  return bookings.find(
    ({ session }) =>
      session.date >= earliestDate &&
      getSessionStart(session) < end &&
      getSessionEnd(session) > start,
  );
}

/** Counts the `bookings` with one of `sessionIds` that overlap any other of `bookings`. */
export function countOverlaps(bookings: readonly Booking[], sessionIds: readonly string[]): number {
  return bookings.filter(
    (booking) =>
      sessionIds.includes(booking.session.id) &&
      findOverlap(without(bookings, booking), booking.session),
  ).length;
}
