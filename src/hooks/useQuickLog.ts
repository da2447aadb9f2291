import uniq from "lodash/uniq";
import { useMemo, useState } from "react";

import { useFormatter } from "@/context/AppContext";
import { SESSION_STATE_LABELS } from "@/data/labels";
import { getDefaultOutcome, type SessionResult } from "@/ledger/sessions/sessionTransitions";
import { recordResult, settleSessions } from "@/ledger/sessions/sessionUpdates";
import type { PassUpdate } from "@/store/ledgerActions";
import type { PassLabel } from "@/types/pass";
import type { AppliedCount, Session, SessionState } from "@/types/session";

import { useLedgerCommit } from "./useLedgerCommit";

/** A cancellation or no-show that waits for the user to say what the center deducted. */
export interface PendingResult {
  pass: PassLabel;
  session: Session;
  state: SessionState;
}

/** Referentially stable, so that memoized rows can take it as a prop. */
export interface QuickLogActions {
  logState(pass: PassLabel, session: Session, state: SessionState): void;
  logResult(pass: PassLabel, session: Session, result: SessionResult): Promise<void>;
  logAllAttended(sessions: readonly Session[]): void;
  confirmDeduction(session: Session, appliedCount: AppliedCount): void;
  dismissPendingResult(): void;
}

interface QuickLog {
  actions: QuickLogActions;
  pendingResult: PendingResult | undefined;
}

export function useQuickLog(): QuickLog {
  const { commitUpdates } = useLedgerCommit();
  const { formatCount } = useFormatter();
  const [pendingResult, setPendingResult] = useState<PendingResult>();

  const actions = useMemo((): QuickLogActions => {
    async function commitResult(
      sessions: readonly Session[],
      applyResult: typeof recordResult,
      result: SessionResult,
      message: string,
    ): Promise<void> {
      const sessionIds = sessions.map((session) => session.id);
      const updates = uniq(sessions.map((session) => session.passId)).map((passId): PassUpdate => ({
        passId,
        update: (ledger, context) => applyResult(ledger, sessionIds, result, context),
      }));
      if (await commitUpdates(updates, message)) setPendingResult(undefined);
    }

    function logResult(pass: PassLabel, session: Session, result: SessionResult): Promise<void> {
      return commitResult(
        [session],
        settleSessions,
        result,
        `${pass.name} marked ${SESSION_STATE_LABELS[result.state].toLowerCase()}`,
      );
    }

    return {
      logResult,
      logState(pass, session, state) {
        if (pass.kind === "count" && getDefaultOutcome(state) === "needsCheck")
          setPendingResult({ pass, session, state });
        else void logResult(pass, session, { state });
      },
      logAllAttended: (sessions) =>
        commitResult(
          sessions,
          settleSessions,
          { state: "attended" },
          `${sessions.length} classes marked attended`,
        ),
      confirmDeduction: (session, appliedCount) =>
        commitResult(
          [session],
          recordResult,
          { state: session.state, appliedCount, outcome: "confirmed" },
          `Deduction of ${formatCount(appliedCount)} confirmed`,
        ),
      dismissPendingResult: () => setPendingResult(undefined),
    };
  }, [commitUpdates, formatCount]);

  return { actions, pendingResult };
}
