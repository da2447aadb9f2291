import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { ContractSearch } from "@/hooks/useContractSearch";

interface Props {
  search: ContractSearch;
}

export function MatchNavigator({ search }: Props): ReactNode {
  const { matches, matchIndex, moveMatch, setQuery } = search;
  const { formatCount, formatQuantity } = useFormatter();
  const isEmpty = matches.length === 0;
  const summary = isEmpty
    ? "No matches"
    : `${formatCount(matchIndex + 1)} of ${formatQuantity(matches.length, "match", "matches")}`;
  useAnnouncement(summary);

  return (
    <View className="flex-row items-center gap-[8px]">
      <Text role="status" testID="match-count" variant="bodyStrong" className="flex-1">
        {summary}
      </Text>
      <IconButton
        variant="well"
        icon="chevron-up"
        label="Previous match"
        disabled={isEmpty}
        onPress={() => moveMatch(-1)}
      />
      <IconButton
        variant="well"
        icon="chevron-down"
        label="Next match"
        disabled={isEmpty}
        onPress={() => moveMatch(1)}
      />
      <IconButton icon="x" label="Clear" onPress={() => setQuery("")} />
    </View>
  );
}
