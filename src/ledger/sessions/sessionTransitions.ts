import type { UpdateContext } from "@/types/appData";
import type { PassKind } from "@/types/pass";
import type { LocalDateTime } from "@/types/primitives";
import type { AppliedCount, Session, SessionState } from "@/types/session";

import { getCancelDeadline, getSettledAt, isSettledState } from "./sessionStatus";

/** The target of a transition. An omitted field keeps its value or takes the state's default. */
export interface SessionResult {
  state: SessionState;
  appliedCount?: AppliedCount;
  outcome?: "confirmed" | "needsCheck";
  settledAt?: LocalDateTime;
}

type TransitionSource = Pick<Session, "state" | "date" | "startTime" | "cancelDeadline">;

/** Returns the applied count for moving `session` from its current state to `state`. */
export function getDefaultAppliedCount(
  session: TransitionSource,
  state: SessionState,
  settledAt: LocalDateTime,
): AppliedCount {
  if (state !== "cancelled") return isSettledState(state) ? 1 : 0;
  if (session.state === "planned" || session.state === "waitlisted") return 0;
  return settledAt < getCancelDeadline(session) ? 0 : 1;
}

export function getDefaultOutcome(state: SessionState): "confirmed" | "needsCheck" {
  return state === "cancelled" || state === "noShow" ? "needsCheck" : "confirmed";
}

/** Adds a further change of the applied count to the latest correction, if there is one. */
function amendCorrections(session: Session, appliedCount: AppliedCount): Session["corrections"] {
  const latest = session.corrections?.at(-1);
  if (!session.corrections || !latest) return undefined;
  const appliedCountDelta = latest.appliedCountDelta + appliedCount - session.appliedCount;
  const earlier = session.corrections.slice(0, -1);
  return appliedCountDelta === 0 ? earlier : [...earlier, { ...latest, appliedCountDelta }];
}

export function clearCounts(session: Session): Session {
  return {
    ...session,
    appliedCount: 0,
    outcome: "na",
    corrections: undefined,
    includedInCheckId: undefined,
  };
}

type ResultSource = TransitionSource & Pick<Session, "settledAt" | "appliedCount" | "outcome">;

/** Fills in the fields that `result` omits: from `session` if its state is unchanged, else by default. */
export function completeResult(
  session: ResultSource,
  result: SessionResult,
  stamp: LocalDateTime,
): Required<Pick<Session, "settledAt" | "appliedCount" | "outcome">> {
  const { state } = result;
  const isSameState = state === session.state;
  const settledAt = result.settledAt ?? (isSameState ? getSettledAt(session) : stamp);
  const defaultCount = getDefaultAppliedCount(session, state, settledAt);
  // An unconfirmed count is only a default, so it follows a time corrected across the deadline.
  const isSameDefault =
    defaultCount === getDefaultAppliedCount(session, state, getSettledAt(session));
  const keepsCount = isSameState && (session.outcome !== "needsCheck" || isSameDefault);
  return {
    settledAt,
    appliedCount: result.appliedCount ?? (keepsCount ? session.appliedCount : defaultCount),
    outcome: result.outcome ?? (isSameState ? session.outcome : getDefaultOutcome(state)),
  };
}

export function transitionSession(
  session: Session,
  result: SessionResult,
  passKind: PassKind,
  context: UpdateContext,
): Session {
  const base = { ...session, state: result.state, updatedAt: context.nowUtc };
  if (!isSettledState(result.state)) return clearCounts({ ...base, settledAt: undefined });

  const settled = { ...base, ...completeResult(session, result, context.stamp) };
  if (passKind === "period") return clearCounts(settled);
  return { ...settled, corrections: amendCorrections(session, settled.appliedCount) };
}
