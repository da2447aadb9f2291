import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import { type AppliedCount, appliedCountSchema } from "@/types/session";

interface Props {
  expectedCount?: AppliedCount;
  onSelect: (appliedCount: AppliedCount) => void;
}

export function DeductionButtons({ expectedCount, onSelect }: Props): ReactNode {
  const { formatCount } = useFormatter();
  return (
    <View
      role="group"
      aria-label="The center deducted"
      className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5"
    >
      <Text variant="captionStrong" color="soft">
        The center deducted
      </Text>
      <View className="grow basis-36 flex-row gap-1.5">
        {appliedCountSchema.options.map((count) => (
          <Button
            key={count}
            isCompact
            className="grow"
            variant={count === expectedCount ? "primary" : "secondary"}
            label={formatCount(count)}
            onPress={() => onSelect(count)}
          />
        ))}
      </View>
    </View>
  );
}
