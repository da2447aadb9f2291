/** Ledger updates as the screens issue them, for tests that replay what a user does. */
import { answerCoverageQuestion, findCoverageQuestion } from "@/ledger/balance/checkCoverage";
import { saveCheck } from "@/ledger/balance/checkUpdates";
import type { PassInput, PassTerms } from "@/ledger/passes/passUpdates";
import type { SessionResult } from "@/ledger/sessions/sessionTransitions";
import { recordResult, saveSession, type SessionInput } from "@/ledger/sessions/sessionUpdates";
import { createUpdateContext } from "@/ledger/update";
import type { LedgerUpdate, PassLedger } from "@/types/appData";

import { applyUpdate, buildWriteContext, NOW, TODAY } from "./builders";

export function buildSessionInput(fields: Partial<SessionInput> = {}): SessionInput {
  return {
    date: "2027-01-11",
    startTime: "19:00",
    durationMin: 50,
    remindStart: true,
    remindDeadline: true,
    remindMorning: true,
    result: { state: "confirmed" },
    ...fields,
  };
}

/** The form's output for a 10-class pass. `quotedBalance` defaults to the total. */
export function buildPassInput(terms: Partial<PassTerms> = {}, quotedBalance?: number): PassInput {
  const totalCount = terms.kind === "period" ? undefined : (terms.totalCount ?? 10);
  return {
    terms: {
      name: "Reformer 10",
      category: "pilates",
      kind: "count",
      totalCount,
      startDate: "2027-01-01",
      expiryDate: "2027-02-07",
      ...terms,
    },
    balance:
      totalCount === undefined
        ? undefined
        : { quotedBalance: quotedBalance ?? totalCount, confirmedOn: TODAY },
  };
}

export function addSession(fields: Partial<SessionInput>): LedgerUpdate {
  return (ledger, context) => saveSession(ledger, undefined, buildSessionInput(fields), context);
}

export function addAttended(date: string, startTime = "19:00"): LedgerUpdate {
  return addSession({ date, startTime, result: { state: "attended" } });
}

export function addCheck(quotedBalance: number, checkedAt?: string): LedgerUpdate {
  return (ledger, context) => saveCheck(ledger, undefined, { quotedBalance, checkedAt }, context);
}

export function changeFirstSession(result: SessionResult): LedgerUpdate {
  return (ledger, context) => recordResult(ledger, [ledger.sessions[0].id], result, context);
}

export function applyUpdates(ledger: PassLedger, updates: LedgerUpdate[], now = NOW): PassLedger {
  return updates.reduce((current, update) => applyUpdate(current, update, now), ledger);
}

export function isQuestionAsked(before: PassLedger, update: LedgerUpdate): boolean {
  const context = createUpdateContext(before.pass, buildWriteContext());
  return findCoverageQuestion({ before, after: update(before, context) }, context) !== undefined;
}

export function applyWithAnswer(
  ledger: PassLedger,
  update: LedgerUpdate,
  answer: "already in" | "not in",
): PassLedger {
  return applyUpdate(ledger, answerCoverageQuestion(update, answer === "already in"));
}
