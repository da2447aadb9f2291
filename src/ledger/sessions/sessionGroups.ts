import { isHeldDate } from "@/ledger/passes/holds";
import type { PassLedger } from "@/types/appData";
import type { Pass } from "@/types/pass";
import type { LocalDateTime } from "@/types/primitives";
import type { Session } from "@/types/session";

import { isUnlogged, isUpcoming, needsCheck, sortByStart } from "./sessionStatus";

export type SessionGroup = "unlogged" | "needsCheck" | "held" | "upcoming" | "past";

export interface SessionSection {
  group: SessionGroup;
  sessions: Session[];
}

const OPEN_GROUPS: SessionGroup[] = ["unlogged", "needsCheck", "held", "upcoming"];

function getSessionGroup(pass: Pass, session: Session, now: LocalDateTime): SessionGroup {
  if (needsCheck(session)) return "needsCheck";
  if (isUnlogged(session, now)) return "unlogged";
  if (!isUpcoming(session, now)) return "past";
  return isHeldDate(pass, session.date) ? "held" : "upcoming";
}

function listSections(
  ledgers: readonly PassLedger[],
  groups: SessionGroup[],
  now: LocalDateTime,
): SessionSection[] {
  const sessionsByGroup = new Map(groups.map((group) => [group, [] as Session[]]));
  for (const { pass, sessions } of ledgers) {
    for (const session of sessions)
      sessionsByGroup.get(getSessionGroup(pass, session, now))?.push(session);
  }
  return [...sessionsByGroup]
    .filter(([, sessions]) => sessions.length > 0)
    .map(([group, sessions]) => ({
      group,
      sessions: group === "past" ? sortByStart(sessions).reverse() : sortByStart(sessions),
    }));
}

/** Groups every session of one pass. Past sessions are latest first, the others earliest first. */
export function listPassSections(ledger: PassLedger, now: LocalDateTime): SessionSection[] {
  return listSections([ledger], [...OPEN_GROUPS, "past"], now);
}

/** Groups the open sessions of all passes. An archived pass contributes only upcoming sessions. */
export function listAgendaSections(
  ledgers: readonly PassLedger[],
  now: LocalDateTime,
): SessionSection[] {
  const visibleLedgers = ledgers.map((ledger) =>
    ledger.pass.archived
      ? { ...ledger, sessions: ledger.sessions.filter((session) => isUpcoming(session, now)) }
      : ledger,
  );
  return listSections(visibleLedgers, OPEN_GROUPS, now);
}
