import { getEffectiveExpiry } from "@/ledger/passes/holds";
import { getCustomDeadline } from "@/ledger/sessions/cancelRule";
import { getUsualDuration, suggestNextSlot } from "@/ledger/sessions/habits";
import type { RepeatEnd } from "@/ledger/sessions/repeat";
import type { PassLedger } from "@/types/appData";
import type { CalendarDate, LocalDateTime, Weekday } from "@/types/primitives";
import type { AppliedCount, Session, SessionState } from "@/types/session";
import { getDatePart, getTimePart, getWeekday } from "@/utils/calendar";
import { type DateTimeOverride, isInputDate } from "@/utils/inputSchemas";

/** A `null` field follows its default until the user sets it. */
export interface SessionFormValues {
  date: string;
  startTime: string;
  durationMin: string;
  state: SessionState;
  customDeadline: DateTimeOverride;
  cancelledAt: DateTimeOverride;
  appliedCount: AppliedCount | null;
  outcome: "confirmed" | "needsCheck" | null;
  note: string;
  remindStart: boolean;
  remindDeadline: boolean;
  remindMorning: boolean;
  repeatEnd: RepeatEnd["type"] | "none";
  repeatUntil: string;
  repeatCount: string;
  weekdays: Weekday[] | null;
  toggledDates: CalendarDate[];
}

export interface SessionFormContext {
  ledger: PassLedger;
  /** The session being edited, if any. */
  session?: Session;
  now: LocalDateTime;
}

export function getSessionFormDefaults({
  ledger,
  session,
  now,
}: SessionFormContext): SessionFormValues {
  const { date, startTime } = session ?? suggestNextSlot(ledger, now);
  const deadline = session && getCustomDeadline(session);
  return {
    date,
    startTime,
    durationMin: String(session?.durationMin ?? getUsualDuration(ledger)),
    state: session?.state ?? "confirmed",
    customDeadline: deadline ? { date: getDatePart(deadline), time: getTimePart(deadline) } : null,
    cancelledAt: null,
    appliedCount: null,
    outcome: null,
    note: session?.note ?? "",
    remindStart: session?.remindStart ?? true,
    remindDeadline: session?.remindDeadline ?? true,
    remindMorning: session?.remindMorning ?? true,
    repeatEnd: "none",
    repeatUntil: getEffectiveExpiry(ledger.pass),
    repeatCount: "8",
    weekdays: null,
    toggledDates: [],
  };
}

/** Until the user picks weekdays, a repeat uses the weekday of `date`. */
export function resolveWeekdays({
  weekdays,
  date,
}: Pick<SessionFormValues, "weekdays" | "date">): Weekday[] {
  return weekdays ?? (isInputDate(date) ? [getWeekday(date)] : []);
}
