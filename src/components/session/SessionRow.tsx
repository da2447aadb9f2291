import { router } from "expo-router";
import { memo, type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";
import { shallow } from "zustand/shallow";

import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Swipeable } from "@/components/ui/Swipeable";
import type { QuickLogActions } from "@/hooks/useQuickLog";
import { isSettled, isUnlogged, needsCheck } from "@/ledger/sessions/sessionStatus";
import { PASS_LABEL_KEYS } from "@/types/pass";

import { DeductionButtons } from "./DeductionButtons";
import { ResultButtons } from "./ResultButtons";
import { SessionSummary, type SessionSummaryProps } from "./SessionSummary";

interface Props extends SessionSummaryProps {
  actions: QuickLogActions;
}

/** Every save replaces `pass` to update its stamps, which must not re-render every row. */
function areRowPropsEqual(
  { pass, ...props }: Props,
  { pass: nextPass, ...nextProps }: Props,
): boolean {
  return shallow(props, nextProps) && PASS_LABEL_KEYS.every((key) => pass[key] === nextPass[key]);
}

export const SessionRow = memo(function SessionRow({ actions, ...summaryProps }: Props): ReactNode {
  const { scope, pass, session, now } = summaryProps;
  const [isExpanded, setIsExpanded] = useState(false);
  const isExpandable = !isSettled(session) && !isUnlogged(session, now);
  const showsResultButtons = isUnlogged(session, now) || (isExpandable && isExpanded);

  const card = (
    <Card testID="session-row">
      <View className="flex-row items-center">
        <Pressable
          role="button"
          onPress={() =>
            router.navigate(
              scope === "agenda" ? `/session/${session.id}?from=agenda` : `/session/${session.id}`,
            )
          }
          className={`flex-1 flex-row items-center gap-[10px] rounded-card py-3 pl-gutter active:opacity-60 ${isExpandable ? "" : "pr-gutter"}`}
        >
          <SessionSummary {...summaryProps} />
        </Pressable>
        {isExpandable && (
          <IconButton
            icon={isExpanded ? "chevron-up" : "chevron-down"}
            label={isExpanded ? "Hide actions" : "Show actions"}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {showsResultButtons && (
        <ResultButtons
          canConfirmBooking={session.state !== "confirmed"}
          onSelect={(state) => actions.logState(pass, session, state)}
        />
      )}
      {needsCheck(session) && (
        <View className="px-gutter pb-3">
          <DeductionButtons
            onSelect={(appliedCount) => actions.confirmDeduction(session, appliedCount)}
          />
        </View>
      )}
    </Card>
  );

  if (isSettled(session)) return card;
  return (
    <Swipeable
      leadingAction={{
        label: "Attended",
        icon: "check",
        tone: "good",
        onTrigger: () => actions.logState(pass, session, "attended"),
      }}
      trailingAction={{
        label: "Cancelled",
        icon: "x",
        tone: "attention",
        onTrigger: () => actions.logState(pass, session, "cancelled"),
      }}
    >
      {card}
    </Swipeable>
  );
}, areRowPropsEqual);
