import groupBy from "lodash/groupBy";
import { memo, type ReactNode, useState } from "react";

import { AddToCalendarButton } from "@/components/agenda/AddToCalendarButton";
import { AgendaMonth } from "@/components/agenda/AgendaMonth";
import { HolderFilter } from "@/components/pass/HolderFilter";
import { DeadlineBanner } from "@/components/reminders/DeadlineBanner";
import { type ListSection, SessionList } from "@/components/session/SessionList";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { useFormatter } from "@/context/AppContext";
import { useHolderFilter } from "@/hooks/useHolderFilter";
import { useScreenState } from "@/hooks/useScreenState";
import { listAgendaSections } from "@/ledger/sessions/sessionGroups";
import { sortByStart } from "@/ledger/sessions/sessionStatus";
import type { CalendarDate } from "@/types/primitives";
import { getDatePart } from "@/utils/calendar";

function AgendaRoute(): ReactNode {
  const { data, now } = useScreenState();
  const { formatLongDate } = useFormatter();
  const [ledgers, holderSelection] = useHolderFilter(data.ledgers);
  // Defined in the month view only.
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const today = getDatePart(now);
  const sessionsByDate = selectedDate
    ? groupBy(
        ledgers.flatMap((ledger) => ledger.sessions),
        (session) => session.date,
      )
    : {};

  function listSections(): ListSection[] {
    if (!selectedDate) return listAgendaSections(ledgers, now);
    const sessions = sessionsByDate[selectedDate];
    return sessions
      ? [{ title: formatLongDate(selectedDate), sessions: sortByStart(sessions) }]
      : [];
  }

  const actions = (
    <>
      <AddToCalendarButton ledgers={ledgers} settings={data.settings} now={now} />
      {selectedDate ? (
        <IconButton
          variant="well"
          icon="list"
          label="List view"
          onPress={() => setSelectedDate(undefined)}
        />
      ) : (
        <IconButton
          variant="well"
          icon="calendar"
          label="Month view"
          onPress={() => setSelectedDate(today)}
        />
      )}
    </>
  );
  const header = (
    <>
      <HolderFilter {...holderSelection} />
      <DeadlineBanner ledgers={ledgers} />
      {selectedDate && (
        <AgendaMonth
          sessionsByDate={sessionsByDate}
          today={today}
          selectedDate={selectedDate}
          onSelect={setSelectedDate}
        />
      )}
    </>
  );
  const empty = selectedDate ? (
    <EmptyState title="No sessions" message={formatLongDate(selectedDate)} />
  ) : (
    <EmptyState
      icon="calendar"
      title="Nothing coming up"
      message="Open a pass and add a session. It shows up here, and you log it with one tap afterwards."
    />
  );

  return (
    <Screen title="Agenda" overline={formatLongDate(today)} actions={actions}>
      <SessionList
        scope="agenda"
        ledgers={ledgers}
        sections={listSections()}
        now={now}
        header={header}
        empty={empty}
      />
    </Screen>
  );
}

export default memo(AgendaRoute);
