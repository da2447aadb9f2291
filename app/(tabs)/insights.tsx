import { router } from "expo-router";
import orderBy from "lodash/orderBy";
import { memo, type ReactNode } from "react";

import { InsightsOverview } from "@/components/insights/InsightsOverview";
import { VisitCostRow } from "@/components/insights/VisitCostRow";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { VirtualList } from "@/components/ui/VirtualList";
import { useFormatter } from "@/context/AppContext";
import { useHolderFilter } from "@/hooks/useHolderFilter";
import { useScreenState } from "@/hooks/useScreenState";
import { getDatePart } from "@/utils/calendar";

function InsightsRoute(): ReactNode {
  const { data, now } = useScreenState();
  const { formatLongDate } = useFormatter();
  const [ledgers, holderSelection] = useHolderFilter(data.ledgers);

  const header = ledgers.length > 0 && (
    <>
      <InsightsOverview ledgers={ledgers} holderSelection={holderSelection} now={now} />
      <SectionLabel title="Real cost per visit, all time" />
    </>
  );
  const empty = (
    <EmptyState
      icon="bar-chart-2"
      title="No insights yet"
      message="Add a pass and log your classes. You will see how often you go, what you lose to no-shows and expiry, and what each visit really costs."
    >
      <Button
        variant="primary"
        icon="plus"
        label="Add pass"
        onPress={() => router.navigate("/pass/new")}
      />
    </EmptyState>
  );

  return (
    <Screen title="Insights" overline={formatLongDate(getDatePart(now))}>
      <VirtualList
        items={orderBy(
          ledgers,
          [({ pass }) => pass.startDate, ({ pass }) => pass.name],
          ["desc", "asc"],
        )}
        getKey={({ pass }) => pass.id}
        renderItem={(ledger) => <VisitCostRow ledger={ledger} now={now} />}
        initialItemCount={1}
        header={header}
        empty={empty}
      />
    </Screen>
  );
}

export default memo(InsightsRoute);
