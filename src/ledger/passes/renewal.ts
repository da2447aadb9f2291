import range from "lodash/range";

import { summarizePass } from "@/ledger/summary";
import { applyLedgerUpdate } from "@/ledger/update";
import type { PassLedger, WriteContext } from "@/types/appData";
import type { Pass } from "@/types/pass";
import type { CalendarDate, LocalDateTime } from "@/types/primitives";
import { getDayDifference, shiftDays } from "@/utils/calendar";

import { addCarryOver, createLedger, type PassInput } from "./passUpdates";
import { getTermEnd } from "./validity";

const MAX_TERM_MONTHS = 36;

/** Returns the expiry of a term as long as that of `pass`, in whole months where it was. */
export function getRenewalExpiry(pass: Pass, startDate: CalendarDate): CalendarDate {
  const monthCount = range(1, MAX_TERM_MONTHS + 1).find(
    (count) => getTermEnd(pass.startDate, count) === pass.expiryDate,
  );
  if (monthCount !== undefined) return getTermEnd(startDate, monthCount);
  return shiftDays(startDate, getDayDifference(pass.startDate, pass.expiryDate));
}

/** Returns the unbooked count, also after expiry: centers often honor it on renewal. */
export function getCarryOverCount(ledger: PassLedger, now: LocalDateTime): number {
  return Math.max(0, summarizePass(ledger, now).balance?.unbookedCount ?? 0);
}

/** Creates a pass from `input` and moves the unbooked count of `previous` to it. */
export function renewWithCarryOver(
  previous: PassLedger,
  input: PassInput,
  context: WriteContext,
): { previous: PassLedger; created: PassLedger } {
  const count = input.terms.kind === "count" ? getCarryOverCount(previous, context.now) : 0;
  if (count === 0) return { previous, created: createLedger(input, context) };

  const outgoing = { countDelta: -count, note: `To ${input.terms.name}` };
  return {
    previous: applyLedgerUpdate(
      previous,
      (ledger, updateContext) => addCarryOver(ledger, outgoing, updateContext),
      context,
    ),
    created: createLedger(input, context, {
      countDelta: count,
      note: `From ${previous.pass.name}`,
    }),
  };
}
