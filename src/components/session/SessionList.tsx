import type { ReactElement, ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { VirtualList } from "@/components/ui/VirtualList";
import { useQuickLog } from "@/hooks/useQuickLog";
import { isCoveredByCheck } from "@/ledger/balance/entries";
import type { SessionGroup, SessionSection } from "@/ledger/sessions/sessionGroups";
import { summarizePass } from "@/ledger/summary";
import type { PassLedger } from "@/types/appData";
import type { Session } from "@/types/session";

import { DeductionSheet } from "./DeductionSheet";
import { SessionRow } from "./SessionRow";
import type { SessionSummaryProps } from "./SessionSummary";

const GROUP_TITLES: Record<SessionGroup, string> = {
  unlogged: "How did it go?",
  needsCheck: "Needs check",
  held: "Booked during a hold",
  upcoming: "Upcoming",
  past: "Past",
};

export type ListSection = SessionSection | { title: string; sessions: Session[] };

interface Props extends Pick<SessionSummaryProps, "scope" | "now"> {
  /** Must include the ledger of every session in `sections`. */
  ledgers: readonly PassLedger[];
  sections: readonly ListSection[];
  header?: ReactNode;
  empty: ReactElement;
}

/** A virtualized list of sessions in sections, with one-tap logging. */
export function SessionList({ scope, now, ledgers, sections, header, empty }: Props): ReactNode {
  const { actions, pendingResult } = useQuickLog();

  function getTitle(section: ListSection): string {
    if ("title" in section) return section.title;
    return scope === "agenda" && section.group === "upcoming"
      ? "Coming up"
      : GROUP_TITLES[section.group];
  }

  function renderSection(section: ListSection): ReactElement {
    const isBacklog =
      "group" in section && section.group === "unlogged" && section.sessions.length > 1;
    const action = isBacklog && (
      <Button
        isCompact
        icon="check"
        label="All attended"
        onPress={() => actions.logAllAttended(section.sessions)}
      />
    );
    return <SectionLabel title={getTitle(section)} action={action} />;
  }

  function renderSession(session: Session): ReactElement | null {
    const ledger = ledgers.find(({ pass }) => pass.id === session.passId);
    if (!ledger) return null;
    const lastCheck = summarizePass(ledger, now).balance?.lastCheck;
    const isCovered =
      lastCheck !== undefined && isCoveredByCheck(session, lastCheck, ledger.balanceChecks);
    return (
      <SessionRow
        scope={scope}
        pass={ledger.pass}
        session={session}
        isCovered={isCovered}
        now={now}
        actions={actions}
      />
    );
  }

  return (
    <>
      <VirtualList
        items={sections.flatMap((section) => [section, ...section.sessions])}
        getKey={(item) => ("sessions" in item ? `section:${getTitle(item)}` : item.id)}
        renderItem={(item) => ("sessions" in item ? renderSection(item) : renderSession(item))}
        initialItemCount={scope === "pass" ? 4 : 7}
        header={header}
        empty={empty}
      />
      {pendingResult && (
        <DeductionSheet
          {...pendingResult}
          now={now}
          onAnswer={(result) =>
            actions.logResult(pendingResult.pass, pendingResult.session, result)
          }
          onClose={actions.dismissPendingResult}
        />
      )}
    </>
  );
}
