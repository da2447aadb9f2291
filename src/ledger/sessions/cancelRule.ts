import type { CancelRule } from "@/types/pass";
import type { LocalDateTime } from "@/types/primitives";
import type { Session } from "@/types/session";
import { combineDateTime, getEarliest, shiftDays, shiftMinutes } from "@/utils/calendar";

import { getSessionStart, type SessionSlot } from "./sessionStatus";

export type DeadlineFields = Pick<Session, "cancelDeadline" | "isDeadlineFromRule">;

/** The result is never after the session's start. */
export function computeRuleDeadline(rule: CancelRule, slot: SessionSlot): LocalDateTime {
  const start = getSessionStart(slot);
  if (rule.type === "hoursBefore") return shiftMinutes(start, -rule.hours * 60);
  return getEarliest(start, combineDateTime(shiftDays(slot.date, -rule.daysBefore), rule.time));
}

/** Returns the deadline that the user set on `session`, if any. */
export function getCustomDeadline(session: DeadlineFields): LocalDateTime | undefined {
  return session.isDeadlineFromRule ? undefined : session.cancelDeadline;
}

/** `customDeadline` takes precedence over `rule`. */
export function resolveDeadline(
  rule: CancelRule | undefined,
  slot: SessionSlot,
  customDeadline: LocalDateTime | undefined,
): DeadlineFields {
  if (customDeadline !== undefined || !rule)
    return { cancelDeadline: customDeadline, isDeadlineFromRule: undefined };
  return { cancelDeadline: computeRuleDeadline(rule, slot), isDeadlineFromRule: true };
}

/** A session that does not move keeps its rule deadline, which an earlier rule may have set. */
export function resolveEditedDeadline(
  rule: CancelRule | undefined,
  session: Session | undefined,
  slot: SessionSlot,
  customDeadline: LocalDateTime | undefined,
): DeadlineFields {
  if (
    session?.isDeadlineFromRule &&
    customDeadline === undefined &&
    getSessionStart(slot) === getSessionStart(session)
  ) {
    return { cancelDeadline: session.cancelDeadline, isDeadlineFromRule: true };
  }
  return resolveDeadline(rule, slot, customDeadline);
}
