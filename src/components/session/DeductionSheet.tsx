import { type ReactNode, useState } from "react";
import * as v from "valibot";

import { Button } from "@/components/ui/Button";
import { DateTimeFields } from "@/components/ui/DateTimeFields";
import { Sheet } from "@/components/ui/Sheet";
import { useFormatter } from "@/context/AppContext";
import { SESSION_STATE_LABELS } from "@/data/labels";
import type { PendingResult } from "@/hooks/useQuickLog";
import { getDefaultAppliedCount, type SessionResult } from "@/ledger/sessions/sessionTransitions";
import type { LocalDateTime } from "@/types/primitives";
import type { AppliedCount } from "@/types/session";
import { joinDetails } from "@/utils/formatter";
import { createPastOverrideSchema, type DateTimeOverride } from "@/utils/inputSchemas";

import { DeductionButtons } from "./DeductionButtons";
import { CANCEL_TIME_LABELS, describeCancelTiming, formatSessionStart } from "./sessionText";

interface Props extends PendingResult {
  now: LocalDateTime;
  onAnswer: (result: SessionResult) => void;
  onClose: () => void;
}

/** Asks what the center deducted for a cancellation or a no-show. */
export function DeductionSheet({ pass, session, state, now, onAnswer, onClose }: Props): ReactNode {
  const formatter = useFormatter();
  const [cancelTime, setCancelTime] = useState<DateTimeOverride>(null);
  const parsed = v.safeParse(createPastOverrideSchema(now), cancelTime);
  const settledAt = parsed.success ? parsed.output : undefined;

  function submitAnswer(appliedCount?: AppliedCount): void {
    if (parsed.success)
      onAnswer({
        state,
        settledAt,
        appliedCount,
        outcome: appliedCount === undefined ? "needsCheck" : "confirmed",
      });
  }

  return (
    <Sheet
      title={SESSION_STATE_LABELS[state]}
      subtitle={joinDetails(pass.name, formatSessionStart(session, formatter))}
      onClose={onClose}
    >
      {state === "cancelled" && (
        <DateTimeFields
          labels={CANCEL_TIME_LABELS}
          defaultValue={now}
          value={cancelTime}
          error={parsed.issues?.[0].message}
          hint={describeCancelTiming(session, settledAt ?? now, formatter)}
          onChange={setCancelTime}
        />
      )}
      <DeductionButtons
        expectedCount={getDefaultAppliedCount(session, state, settledAt ?? now)}
        onSelect={submitAnswer}
      />
      <Button label="Not sure yet" onPress={submitAnswer} />
    </Sheet>
  );
}
