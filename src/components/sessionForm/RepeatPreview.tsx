import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { getToggleProps } from "@/components/ui/toggleProps";
import { useFormatter } from "@/context/AppContext";
import type { Booking } from "@/ledger/sessions/overlap";
import type { Occurrence } from "@/ledger/sessions/repeat";
import type { CalendarDate } from "@/types/primitives";
import { joinDetails } from "@/utils/formatter";

function describeFlags(occurrence: Occurrence, overlap: Booking | undefined): string {
  return joinDetails(
    occurrence.isDuplicate ? "Already has a session" : overlap && `Overlaps ${overlap.pass.name}`,
    occurrence.isPastBalance && "Past the balance",
    occurrence.isBeforeStart && "Before the start",
    occurrence.isPastExpiry && "Past the expiry",
  );
}

interface Props {
  occurrences: readonly Occurrence[];
  includedCount: number;
  findOverlapOn: (date: CalendarDate) => Booking | undefined;
  onToggle: (date: CalendarDate) => void;
}

export function RepeatPreview({
  occurrences,
  includedCount,
  findOverlapOn,
  onToggle,
}: Props): ReactNode {
  const { formatQuantity, formatWeekdayDate } = useFormatter();
  return (
    <View className="gap-1.5">
      <Text variant="caption" color="quiet" aria-live="polite">
        <Text variant="captionStrong" color="soft">
          Adds {formatQuantity(includedCount, "session")}.
        </Text>{" "}
        Tap one to leave it out.
      </Text>
      <View className="flex-row flex-wrap rounded-card border border-divider bg-card p-1">
        {occurrences.map((occurrence) => {
          const { date, isIncluded } = occurrence;
          const flags = describeFlags(occurrence, findOverlapOn(date));
          return (
            <Pressable
              key={date}
              testID="repeat-date"
              {...getToggleProps(isIncluded)}
              onPress={() => onToggle(date)}
              className="min-h-touch w-1/2 min-w-[8.5rem] flex-row items-center gap-2 rounded-control px-2 py-1 active:opacity-60"
            >
              <Icon
                name={isIncluded ? "check-square" : "square"}
                color={isIncluded ? "strong" : "quiet"}
              />
              <View className="flex-1">
                <Text color={isIncluded ? "strong" : "quiet"}>{formatWeekdayDate(date)}</Text>
                {flags !== "" && (
                  <Text variant="caption" color="attention">
                    {flags}
                  </Text>
                )}
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
