import max from "lodash/max";

import { getEffectiveExpiry, isHeldDate } from "@/ledger/passes/holds";
import { isBookedAhead } from "@/ledger/sessions/sessionStatus";
import { summarizePass } from "@/ledger/summary";
import type { PassLedger } from "@/types/appData";
import type { PlanScenario } from "@/types/planScenario";
import type { CalendarDate, LocalDateTime } from "@/types/primitives";
import { combineDateTime, getDatePart, getLatest, getWeekday, listDates } from "@/utils/calendar";
import { removeById, upsertById } from "@/utils/records";

export const MAX_SCENARIO_COUNT = 3;

export type PlanInput = Pick<PlanScenario, "slots" | "fromDate">;

export interface Plan {
  /** The bookable count rounded down: a visit needs a whole count. */
  targetVisitCount: number;
  visitDates: CalendarDate[];
  /** Candidates after the last visit. */
  spareDates: CalendarDate[];
  leftOverCount: number;
  /** Undefined if the plan does not use the pass up. */
  runOutDate: CalendarDate | undefined;
  /** The last booked session's date, if it is after `runOutDate`. */
  laterBookingDate: CalendarDate | undefined;
}

/** Returns the dates that already have their one visit of the day. */
export function getOccupiedDates({ sessions }: PassLedger, now: LocalDateTime): Set<CalendarDate> {
  const visits = sessions.filter(
    (session) =>
      session.state === "confirmed" || session.state === "attended" || isBookedAhead(session, now),
  );
  return new Set(visits.map((session) => session.date));
}

function listCandidateDates(
  ledger: PassLedger,
  { slots, fromDate }: PlanInput,
  now: LocalDateTime,
): CalendarDate[] {
  const { pass } = ledger;
  const occupiedDates = getOccupiedDates(ledger, now);
  const timeByWeekday = new Map(slots.map((slot) => [slot.weekday, slot.time]));
  const firstDate = getLatest(fromDate, getDatePart(now), pass.startDate);

  return listDates(firstDate, getEffectiveExpiry(pass)).filter((date) => {
    const time = timeByWeekday.get(getWeekday(date));
    return (
      time !== undefined &&
      combineDateTime(date, time) > now &&
      !occupiedDates.has(date) &&
      !isHeldDate(pass, date)
    );
  });
}

export function computePlan(ledger: PassLedger, input: PlanInput, now: LocalDateTime): Plan {
  const bookableCount = summarizePass(ledger, now).balance?.bookableCount ?? 0;
  const targetVisitCount = Math.floor(bookableCount);
  const candidates = listCandidateDates(ledger, input, now);
  const visitDates = candidates.slice(0, targetVisitCount);
  const runOutDate = candidates[targetVisitCount - 1];
  const laterBookings = ledger.sessions.filter(
    (session) => runOutDate && session.date > runOutDate && isBookedAhead(session, now),
  );

  return {
    targetVisitCount,
    visitDates,
    spareDates: candidates.slice(targetVisitCount),
    leftOverCount: bookableCount - visitDates.length,
    runOutDate,
    laterBookingDate: max(laterBookings.map((session) => session.date)),
  };
}

export function saveScenarios(ledger: PassLedger, scenarios: readonly PlanScenario[]): PassLedger {
  return { ...ledger, planScenarios: upsertById(ledger.planScenarios, scenarios) };
}

export function deleteScenario(ledger: PassLedger, scenarioId: string): PassLedger {
  return { ...ledger, planScenarios: removeById(ledger.planScenarios, [scenarioId]) };
}
