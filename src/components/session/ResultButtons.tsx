import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { SESSION_STATE_LABELS } from "@/data/labels";
import type { SessionState } from "@/types/session";

const RESULT_STATES: SessionState[] = ["attended", "cancelled", "noShow"];

interface Props {
  canConfirmBooking: boolean;
  onSelect: (state: SessionState) => void;
}

export function ResultButtons({ canConfirmBooking, onSelect }: Props): ReactNode {
  const states: SessionState[] = canConfirmBooking
    ? [...RESULT_STATES, "confirmed"]
    : RESULT_STATES;
  return (
    <View className="flex-row flex-wrap gap-1.5 px-3 pb-3 max-[359px]:gap-1 max-[359px]:px-1.5 max-[359px]:pb-1.5">
      {states.map((state) => (
        <Button
          key={state}
          isCompact
          className="grow"
          variant={state === "attended" ? "primary" : "secondary"}
          label={SESSION_STATE_LABELS[state]}
          onPress={() => onSelect(state)}
        />
      ))}
    </View>
  );
}
