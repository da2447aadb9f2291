import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Entrance } from "@/components/ui/Entrance";
import { Figure } from "@/components/ui/Figure";
import { Notice } from "@/components/ui/Notice";
import { Pill } from "@/components/ui/Pill";
import { Span, Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import type { Balance } from "@/ledger/balance/balance";
import { isHeldDate } from "@/ledger/passes/holds";
import type { PassSummary } from "@/ledger/summary";
import { getDatePart } from "@/utils/calendar";
import { joinDetails } from "@/utils/formatter";

import { ExpiryLabel } from "./ExpiryLabel";
import { ForecastNotice } from "./ForecastNotice";
import { OverbookedNotice } from "./OverbookedNotice";
import { describeDisputeSide, describePass, formatBalance } from "./passText";
import { PunchStrip } from "./PunchStrip";
import { TermProgress } from "./TermProgress";

interface Props {
  summary: PassSummary;
}

function StatusPills({ summary }: Props): ReactNode {
  const { pass, now, needsCheckCount, unloggedSessionCount, forecast } = summary;
  return (
    <View className="max-w-full flex-row flex-wrap gap-1.5">
      {needsCheckCount > 0 && (
        <Pill tone="attention">
          <Span testID="needs-check-badge">{needsCheckCount}</Span> needs check
        </Pill>
      )}
      {unloggedSessionCount > 0 && <Pill>{unloggedSessionCount} not logged</Pill>}
      {isHeldDate(pass, getDatePart(now)) && <Pill>On hold</Pill>}
      {forecast?.unusedCount === 0 && <Pill tone="good">On track</Pill>}
    </View>
  );
}

function CountDetails({ summary, balance }: Props & { balance: Balance }): ReactNode {
  const formatter = useFormatter();
  const { formatCount } = formatter;
  const { ledgerCount, creditedCount, bookedAheadCount, disputedCount } = balance;
  const leftText =
    ledgerCount < 0
      ? formatBalance(ledgerCount, formatter)
      : `${formatCount(ledgerCount)} of ${formatCount(creditedCount)} left`;

  return (
    <>
      <View className="gap-1.5">
        <PunchStrip summary={summary} balance={balance} />
        <Text variant="caption" color="quiet">
          {joinDetails(leftText, bookedAheadCount > 0 && `${bookedAheadCount} booked`)}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-5 gap-y-2">
        <Figure
          label="Bookable"
          value={formatCount(balance.bookableCount)}
          testID="bookable-count"
        />
        <Figure
          label="Confirmed"
          value={formatCount(balance.confirmedCount)}
          testID="confirmed-balance"
        />
        <ExpiryLabel summary={summary} />
      </View>
      {disputedCount !== 0 && (
        <Notice
          tone="problem"
          title={`Mismatch of ${formatCount(Math.abs(disputedCount))}.`}
          message={describeDisputeSide(disputedCount)}
        />
      )}
      <OverbookedNotice balance={balance} />
      <ForecastNotice summary={summary} />
    </>
  );
}

export const PassCard = memo(function PassCard({ summary }: Props): ReactNode {
  const { pass, balance } = summary;
  return (
    <Entrance animation="rise">
      <Pressable
        role="button"
        testID="pass-card"
        onPress={() => router.navigate(`/pass/${pass.id}`)}
        className="gap-2.5 rounded-card border border-divider bg-card p-gutter active:opacity-70"
      >
        <View className="flex-row flex-wrap items-center gap-x-3">
          <View className="min-w-[50%] flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
              <Text variant="heading" className="max-w-full">
                {pass.name}
              </Text>
              <StatusPills summary={summary} />
            </View>
            <Text variant="caption" color="quiet">
              {describePass(pass)}
            </Text>
          </View>
          {!balance && <ExpiryLabel summary={summary} />}
        </View>
        {balance ? (
          <CountDetails summary={summary} balance={balance} />
        ) : (
          <TermProgress summary={summary} />
        )}
      </Pressable>
    </Entrance>
  );
});
