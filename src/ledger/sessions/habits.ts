import groupBy from "lodash/groupBy";
import maxBy from "lodash/maxBy";
import sortBy from "lodash/sortBy";

import { DEFAULT_DURATION_MIN, DEFAULT_START_TIME } from "@/data/defaults";
import { getEffectiveExpiry, isHeldDate } from "@/ledger/passes/holds";
import type { PassLedger } from "@/types/appData";
import type { PlanSlot } from "@/types/planScenario";
import type { LocalDateTime } from "@/types/primitives";
import type { Session } from "@/types/session";
import { getDatePart, getLatest, getWeekday, listWeekdays, shiftDays } from "@/utils/calendar";

import { getSessionStart, type SessionSlot, sortByStart } from "./sessionStatus";

const RECENT_SESSION_COUNT = 16;

export interface WeekdayHabit extends PlanSlot {
  sessionCount: number;
}

/** Latest first. */
function listRecentSessions({ sessions }: PassLedger): Session[] {
  return sortByStart(sessions.filter((session) => session.state !== "cancelled"))
    .slice(-RECENT_SESSION_COUNT)
    .reverse();
}

/** Returns the most frequent value. A tie goes to the earlier element. */
function findMode<Value>(values: readonly Value[]): Value | undefined {
  return maxBy(values, (value) => values.filter((other) => other === value).length);
}

export function getUsualDuration(ledger: PassLedger): number {
  return (
    findMode(listRecentSessions(ledger).map((session) => session.durationMin)) ??
    DEFAULT_DURATION_MIN
  );
}

/** Lists all seven weekdays with their usual start time, most visited first. */
export function listWeekdayHabits(ledger: PassLedger): WeekdayHabit[] {
  const recent = listRecentSessions(ledger);
  const usualTime = findMode(recent.map((session) => session.startTime)) ?? DEFAULT_START_TIME;
  const sessionsByWeekday = groupBy(recent, (session) => getWeekday(session.date));

  const habits = listWeekdays(1).map((weekday) => {
    const times = (sessionsByWeekday[weekday] ?? []).map((session) => session.startTime);
    return { weekday, time: findMode(times) ?? usualTime, sessionCount: times.length };
  });
  return sortBy(habits, (habit) => -habit.sessionCount);
}

/** Returns the next free slot on a usual weekday. With no history, every weekday is usual. */
export function suggestNextSlot(ledger: PassLedger, now: LocalDateTime): SessionSlot {
  const { pass, sessions } = ledger;
  const habits = listWeekdayHabits(ledger);
  const maxSessionCount = habits[0]?.sessionCount ?? 0;
  const usualHabits = habits.filter((habit) => habit.sessionCount * 2 >= maxSessionCount);
  const occupiedDates = new Set(sessions.map((session) => session.date));
  const today = getDatePart(now);
  const expiryDate = getEffectiveExpiry(pass);

  for (let date = getLatest(today, pass.startDate); date <= expiryDate; date = shiftDays(date, 1)) {
    const habit = usualHabits.find(({ weekday }) => weekday === getWeekday(date));
    if (!habit || occupiedDates.has(date) || isHeldDate(pass, date)) continue;
    const slot = { date, startTime: habit.time };
    if (getSessionStart(slot) > now) return slot;
  }
  return { date: today, startTime: habits[0]?.time ?? DEFAULT_START_TIME };
}
