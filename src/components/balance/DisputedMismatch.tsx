import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import type { LedgerProps } from "@/components/pass/createPassRoute";
import { describeDisputeSide } from "@/components/pass/passText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import { useLedgerCommit } from "@/hooks/useLedgerCommit";
import { type Balance, listDisputeCandidates } from "@/ledger/balance/balance";
import { acceptLastCheck } from "@/ledger/balance/checkUpdates";
import { needsCheck } from "@/ledger/sessions/sessionStatus";
import type { Session } from "@/types/session";

const COLLAPSED_CANDIDATE_COUNT = 3;

function describeCandidate(session: Session): string {
  if (session.state === "confirmed") return "Not logged yet";
  return needsCheck(session) ? "Needs a check" : "Cancelled for 0";
}

interface Props extends LedgerProps {
  balance: Balance;
}

export function DisputedMismatch({ ledger, balance: { disputedCount }, now }: Props): ReactNode {
  const { formatCount, formatWeekdayDate } = useFormatter();
  const { commitUpdate } = useLedgerCommit();
  const [isExpanded, setIsExpanded] = useState(false);
  const passId = ledger.pass.id;
  const candidates = listDisputeCandidates(ledger, now).reverse();
  const visibleCandidates = isExpanded
    ? candidates
    : candidates.slice(0, COLLAPSED_CANDIDATE_COUNT);
  const advice =
    disputedCount > 0
      ? "Add any class you forgot to log, or ask the center."
      : "If it gave you a bonus, add an adjustment.";

  return (
    <Notice
      tone="problem"
      testID="mismatch-disputed"
      title={`Mismatch of ${formatCount(Math.abs(disputedCount))}.`}
      message={`${describeDisputeSide(disputedCount)} ${advice}`}
    >
      {candidates.length > 0 && (
        <View>
          <Text variant="captionStrong" color="problem">
            These could explain it:
          </Text>
          {visibleCandidates.map((session) => (
            <ListRow
              key={session.id}
              label={formatWeekdayDate(session.date)}
              description={describeCandidate(session)}
              trailing={<Icon name="chevron-right" color="soft" />}
              onPress={() => router.navigate(`/session/${session.id}`)}
            />
          ))}
          {visibleCandidates.length < candidates.length && (
            <ListRow label={`Show all ${candidates.length}`} onPress={() => setIsExpanded(true)} />
          )}
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          className="grow"
          label="Accept the center's figure"
          onPress={() => commitUpdate(passId, acceptLastCheck, "Center's figure accepted")}
        />
        <Button
          isCompact
          className="grow"
          label="History"
          onPress={() => router.navigate(`/pass/${passId}/checks`)}
        />
      </View>
    </Notice>
  );
}
