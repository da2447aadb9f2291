import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import * as v from "valibot";

import { FieldMessage } from "@/components/ui/Field";
import { useFormatter } from "@/context/AppContext";
import { isHeldDate } from "@/ledger/passes/holds";
import { isWithinValidity } from "@/ledger/passes/validity";
import { type Booking, findOverlap } from "@/ledger/sessions/overlap";
import { getSessionStart, isSettledState } from "@/ledger/sessions/sessionStatus";
import { summarizePass } from "@/ledger/summary";
import { getDatePart } from "@/utils/calendar";

import { type SessionFieldsProps, timeSpanSchema } from "./sessionFormSchema";

interface Props extends SessionFieldsProps {
  otherBookings: readonly Booking[];
}

/** Warnings for a single session. A repeat shows them per date instead. */
export function ScheduleWarnings({
  form: { control },
  ledger,
  session,
  now,
  otherBookings,
}: Props): ReactNode {
  const { formatDate, formatTime } = useFormatter();
  const [date, startTime, durationMin, state, repeatEnd] = useWatch({
    control,
    name: ["date", "startTime", "durationMin", "state", "repeatEnd"],
  });
  const span = v.safeParse(timeSpanSchema, { date, startTime, durationMin });
  if (!span.success || repeatEnd !== "none") return null;

  const { pass, validity, balance } = summarizePass(ledger, now);
  const today = getDatePart(now);
  const isBooking = !isSettledState(state);
  const overlap = isBooking && findOverlap(otherBookings, span.output);
  const takesCount =
    !session && isBooking && state !== "planned" && getSessionStart(span.output) > now;

  const warnings = [
    !isWithinValidity(pass, date) &&
      `This date is outside the pass's validity, ${formatDate(pass.startDate, today)} to ${formatDate(validity.expiryDate, today)}.`,
    isBooking && isHeldDate(pass, date) && "The pass is on hold that day.",
    overlap && `This overlaps ${overlap.pass.name} at ${formatTime(overlap.session.startTime)}.`,
    takesCount && balance && balance.unbookedCount < 1 && "This pass has nothing left to book.",
  ];
  return <FieldMessage warning={warnings.filter(Boolean).join(" ")} />;
}
