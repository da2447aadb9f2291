import sortBy from "lodash/sortBy";

import {
  type BalanceStep,
  getInitialCounts,
  listBalanceSteps,
  type RunningCounts,
} from "@/ledger/balance/runningBalance";
import { getSessionStart, isSettled, sortByStart } from "@/ledger/sessions/sessionStatus";
import { type PassSummary, summarizePass } from "@/ledger/summary";
import type { PassLedger } from "@/types/appData";
import type { Hold } from "@/types/pass";
import type { CalendarDate, LocalDateTime } from "@/types/primitives";
import type { Session } from "@/types/session";
import { combineDateTime, getEarliest } from "@/utils/calendar";

/** A record that is listed but does not change the balance. */
type InformationalEvent = { effectiveAt: LocalDateTime } & (
  { kind: "unsettledSession"; session: Session } | { kind: "hold"; hold: Hold }
);

export type StatementLine =
  | BalanceStep
  | (InformationalEvent & RunningCounts)
  | ({ kind: "purchase" | "closing" } & RunningCounts);

/** A period in which the center's figure and the own count became different. */
export interface Divergence {
  /** The date of the last check at which they were equal, or the start of the pass. */
  startDate: CalendarDate;
  /** The date of the first check at which they differed. */
  endDate: CalendarDate;
  /** The date of the check that matched again or was accepted. Undefined while disputed. */
  resolvedOn?: CalendarDate;
}

export interface Statement {
  summary: PassSummary;
  /** In order of effect. Only a count pass has the `purchase` and `closing` lines. */
  lines: StatementLine[];
  /** In date order. Only the last one can be unresolved. */
  divergences: Divergence[];
  /** Whether `ownCount` differs from `ledgerCount` on any line. */
  hasSeparateOwnCount: boolean;
}

function listInformationalEvents({ pass, sessions }: PassLedger): InformationalEvent[] {
  const holds = sortBy(pass.holds, (hold) => hold.endDate).map((hold): InformationalEvent => ({
    kind: "hold",
    hold,
    effectiveAt: combineDateTime(hold.startDate, "00:00"),
  }));
  const unsettled = sortByStart(sessions.filter((session) => !isSettled(session))).map(
    (session): InformationalEvent => ({
      kind: "unsettledSession",
      session,
      effectiveAt: getSessionStart(session),
    }),
  );
  return [...holds, ...unsettled];
}

function listLines(ledger: PassLedger, steps: readonly BalanceStep[]): StatementLine[] {
  const events = sortBy(
    [...listInformationalEvents(ledger), ...steps],
    (event) => event.effectiveAt,
  );
  const initialCounts = getInitialCounts(ledger);
  const lines: StatementLine[] = [];
  let counts = initialCounts;
  for (const event of events) {
    if ("ledgerCount" in event)
      counts = { ledgerCount: event.ledgerCount, ownCount: event.ownCount };
    lines.push({ ...event, ...counts });
  }
  if (ledger.pass.kind === "period") return lines;
  return [{ kind: "purchase", ...initialCounts }, ...lines, { kind: "closing", ...counts }];
}

function listDivergences(passStartDate: CalendarDate, steps: readonly BalanceStep[]): Divergence[] {
  const divergences: Divergence[] = [];
  let lastEqualOn = passStartDate;
  let unresolved: Divergence | undefined;

  for (const { check, differenceCount } of steps.filter((step) => step.kind === "check")) {
    // Before an opening check there is no own count to differ from.
    const isDifferent = differenceCount !== 0 && !check.isOpening;
    if (isDifferent)
      unresolved ??= {
        startDate: getEarliest(lastEqualOn, check.checkedOn),
        endDate: check.checkedOn,
      };
    if (isDifferent && !check.agreed) continue;

    if (unresolved) divergences.push({ ...unresolved, resolvedOn: check.checkedOn });
    unresolved = undefined;
    lastEqualOn = check.checkedOn;
  }
  return unresolved ? [...divergences, unresolved] : divergences;
}

export function buildStatement(ledger: PassLedger, now: LocalDateTime): Statement {
  const steps = listBalanceSteps(ledger);
  return {
    summary: summarizePass(ledger, now),
    lines: listLines(ledger, steps),
    divergences: listDivergences(ledger.pass.startDate, steps),
    hasSeparateOwnCount: steps.some((step) => step.ownCount !== step.ledgerCount),
  };
}
