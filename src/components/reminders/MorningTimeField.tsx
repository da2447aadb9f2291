import { type ReactNode, useState } from "react";
import * as v from "valibot";

import { PickerField } from "@/components/ui/PickerField";
import { useFormatter } from "@/context/AppContext";
import { type ClockTime, clockTimeSchema } from "@/types/primitives";

interface Props {
  savedTime: ClockTime;
  onSave: (time: ClockTime) => Promise<unknown>;
}

/** Saves each complete time as it is entered. */
export function MorningTimeField({ savedTime, onSave }: Props): ReactNode {
  const { formatTime } = useFormatter();
  // Defined while the input is incomplete or its write is in progress.
  const [draft, setDraft] = useState<string>();
  const isIncomplete = draft !== undefined && !v.is(clockTimeSchema, draft);

  async function changeTime(time: string): Promise<void> {
    setDraft(time);
    if (!v.is(clockTimeSchema, time)) return;
    await onSave(time);
    setDraft((current) => (current === time ? undefined : current));
  }

  return (
    <PickerField
      mode="time"
      label="Morning time"
      value={draft ?? savedTime}
      onChange={changeTime}
      error={isIncomplete ? `Enter a time, or it stays ${formatTime(savedTime)}.` : undefined}
    />
  );
}
