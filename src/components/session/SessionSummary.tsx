import type { ReactNode } from "react";
import { View } from "react-native";

import { describeHolder } from "@/components/pass/passText";
import { DateRail } from "@/components/ui/DateRail";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import { isSettled, isUpcoming, needsCheck } from "@/ledger/sessions/sessionStatus";
import type { PassLabel } from "@/types/pass";
import type { LocalDateTime } from "@/types/primitives";
import type { Session } from "@/types/session";
import { getDatePart } from "@/utils/calendar";
import { isYearImplied, joinDetails } from "@/utils/formatter";

import { describeCancellation, getStatusLabel } from "./sessionText";

export interface SessionSummaryProps {
  /** In the agenda, the title is the pass's name. */
  scope: "pass" | "agenda";
  pass: PassLabel;
  session: Session;
  /** Whether the last balance check covers the session. */
  isCovered: boolean;
  now: LocalDateTime;
}

export function SessionSummary({
  scope,
  pass,
  session,
  isCovered,
  now,
}: SessionSummaryProps): ReactNode {
  const formatter = useFormatter();
  const status = getStatusLabel(session, now);
  const time = formatter.formatTime(session.startTime);
  const result = isSettled(session) ? status : formatter.formatDuration(session.durationMin);
  const showsCount = pass.kind === "count" && (scope === "pass" || isSettled(session));

  const detailLines = [
    scope === "agenda" && joinDetails(time, result, describeHolder(pass), pass.centerLabel),
    joinDetails(
      !isYearImplied(session.date, getDatePart(now)) && session.date.slice(0, 4),
      describeCancellation(session, now, formatter),
      isCovered && "Already in the center's figure",
    ),
  ].filter(Boolean);

  return (
    <>
      <DateRail date={session.date} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          {scope === "agenda" ? (
            <Text variant="heading" className="max-w-full">
              {pass.name}
            </Text>
          ) : (
            <Text className="max-w-full">
              <Text variant="bodyStrong">{time}</Text> · {result}
            </Text>
          )}
          <View className="max-w-full flex-row flex-wrap items-center gap-2">
            {needsCheck(session) && <Pill tone="attention">Check</Pill>}
            {!isSettled(session) && (
              <Pill
                tone={
                  session.state === "confirmed" && isUpcoming(session, now) ? "good" : "neutral"
                }
              >
                {status}
              </Pill>
            )}
            {showsCount && (
              <Text variant="figure" testID="applied-count">
                {formatter.formatSignedCount(-session.appliedCount)}
              </Text>
            )}
          </View>
        </View>
        {detailLines.length > 0 && (
          <Text variant="caption" color="quiet">
            {detailLines.join("\n")}
          </Text>
        )}
        {session.note ? (
          <Text variant="caption" color="soft" numberOfLines={2}>
            {session.note}
          </Text>
        ) : null}
      </View>
    </>
  );
}
