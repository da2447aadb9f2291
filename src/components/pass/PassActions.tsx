import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useLedgerCommit } from "@/hooks/useLedgerCommit";
import { isWithinValidity } from "@/ledger/passes/validity";
import { attendToday, hasAttendedOn } from "@/ledger/sessions/sessionUpdates";
import { getDatePart } from "@/utils/calendar";

import type { LedgerProps } from "./createPassRoute";

interface Props extends LedgerProps {
  onUpdateBalance: () => void;
}

export function PassActions({ ledger, now, onUpdateBalance }: Props): ReactNode {
  const { pass } = ledger;
  const { commitUpdate } = useLedgerCommit();
  const today = getDatePart(now);
  const hasAttended = hasAttendedOn(ledger, today);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          variant="primary"
          icon="plus"
          label="Add session"
          className="grow"
          onPress={() => router.navigate({ pathname: "/session/new", params: { passId: pass.id } })}
        />
        {pass.kind === "count" && (
          <Button
            isCompact
            label="Update confirmed balance"
            className="grow"
            onPress={onUpdateBalance}
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {isWithinValidity(pass, today) && !pass.archived && (
          <Button
            isCompact
            icon={hasAttended ? "check-circle" : "check"}
            label="Attended today"
            disabled={hasAttended}
            className="grow"
            onPress={() => commitUpdate(pass.id, attendToday, `${pass.name} marked attended`)}
          />
        )}
        <View className="max-w-full grow basis-48 flex-row flex-wrap gap-2">
          <Button
            isCompact
            icon="calendar"
            label="Plan"
            className="grow"
            onPress={() => router.navigate(`/pass/${pass.id}/plan`)}
          />
          <Button
            isCompact
            icon="file-text"
            label="Contract"
            className="grow"
            onPress={() => router.navigate(`/pass/${pass.id}/contract`)}
          />
        </View>
      </View>
    </View>
  );
}
