import { router } from "expo-router";
import { memo, type ReactNode, useState } from "react";
import { View } from "react-native";

import { EmptyPassList } from "@/components/pass/EmptyPassList";
import { HolderFilter } from "@/components/pass/HolderFilter";
import { PassCard } from "@/components/pass/PassCard";
import { DeadlineBanner } from "@/components/reminders/DeadlineBanner";
import { RemindersOffBanner } from "@/components/reminders/RemindersOffBanner";
import { StorageNotices } from "@/components/storage/StorageNotices";
import { IconButton } from "@/components/ui/IconButton";
import { OptionGroup, toOptions } from "@/components/ui/OptionGroup";
import { Screen } from "@/components/ui/Screen";
import { VirtualList } from "@/components/ui/VirtualList";
import { useFormatter } from "@/context/AppContext";
import { useHolderFilter } from "@/hooks/useHolderFilter";
import { useScreenState } from "@/hooks/useScreenState";
import { filterLedgers, type PassFilter } from "@/ledger/passes/passList";
import { summarizePass } from "@/ledger/summary";
import { getDatePart } from "@/utils/calendar";

const FILTER_OPTIONS = toOptions<PassFilter>({
  active: "Active",
  expired: "Expired",
  archived: "Archived",
});

function PassListRoute(): ReactNode {
  const { data, now, damage } = useScreenState();
  const { formatLongDate } = useFormatter();
  const [filter, setFilter] = useState<PassFilter>("active");
  const [ledgers, holderSelection] = useHolderFilter(data.ledgers);
  const today = getDatePart(now);
  const hasPasses = data.ledgers.size > 0;

  const actions = (
    <>
      <IconButton icon="settings" label="Settings" onPress={() => router.navigate("/settings")} />
      {hasPasses && (
        <IconButton
          variant="primary"
          icon="plus"
          label="Add pass"
          onPress={() => router.navigate("/pass/new")}
        />
      )}
    </>
  );
  const header = (
    <>
      {hasPasses && (
        <View className="-my-1">
          <OptionGroup
            label="Show passes"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
          <HolderFilter {...holderSelection} />
        </View>
      )}
      <StorageNotices />
      <DeadlineBanner ledgers={ledgers} />
      <RemindersOffBanner />
    </>
  );

  return (
    <Screen title="Punchbook" overline={formatLongDate(today)} actions={actions}>
      <VirtualList
        items={filterLedgers(ledgers, filter, today)}
        getKey={({ pass }) => pass.id}
        renderItem={(ledger) => <PassCard summary={summarizePass(ledger, now)} />}
        initialItemCount={3}
        header={header}
        empty={
          <EmptyPassList filter={hasPasses ? filter : undefined} hasDamage={damage !== undefined} />
        }
      />
    </Screen>
  );
}

export default memo(PassListRoute);
