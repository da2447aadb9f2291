import { router } from "expo-router";
import type { ReactNode } from "react";

import { useFormatter } from "@/context/AppContext";
import { useScreenState } from "@/hooks/useScreenState";
import { formatPassTitle, formatTimePhrase } from "@/ledger/reminders/reminderContent";
import { listImminentDeadlines } from "@/ledger/reminders/reminders";
import { getCancelDeadline, getSessionStart } from "@/ledger/sessions/sessionStatus";
import type { PassLedger } from "@/types/appData";
import { getDatePart } from "@/utils/calendar";

import { Banner } from "./Banner";

interface Props {
  ledgers: readonly PassLedger[];
}

/**
 * Announces the next free-cancellation deadline once its reminder time has passed. It covers a
 * notification that was never delivered: a late booking, a closed tab or a denied permission.
 */
export function DeadlineBanner({ ledgers }: Props): ReactNode {
  const { data, now } = useScreenState();
  const formatter = useFormatter();
  const [next, ...others] = listImminentDeadlines(ledgers, data.settings, now);
  if (!next) return null;

  const { pass, session } = next;
  const today = getDatePart(now);
  const deadline = formatTimePhrase(getCancelDeadline(session), today, formatter);
  const start = formatTimePhrase(getSessionStart(session), today, formatter);
  const othersText =
    others.length > 0
      ? ` ${formatter.formatQuantity(others.length, "more deadline is", "more deadlines are")} close.`
      : "";
  return (
    <Banner
      icon="clock"
      title={`Free cancellation ends ${deadline}.`}
      message={`${formatPassTitle(pass)} ${start}.${othersText}`}
      onPress={() => router.push(`/session/${session.id}`)}
    />
  );
}
