import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { HolderFilter } from "@/components/pass/HolderFilter";
import { OptionGroup } from "@/components/ui/OptionGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useFormatter } from "@/context/AppContext";
import type { HolderSelection } from "@/hooks/useHolderFilter";
import { computeAttendance, INTERVAL_COUNTS, type IntervalUnit } from "@/ledger/reports/attendance";
import { computeLosses } from "@/ledger/reports/losses";
import type { PassLedger } from "@/types/appData";
import type { LocalDateTime } from "@/types/primitives";
import { getDatePart } from "@/utils/calendar";

import { LossesCard } from "./LossesCard";
import { VisitsCard } from "./VisitsCard";

const UNITS: IntervalUnit[] = ["week", "month", "year"];

interface Props {
  ledgers: readonly PassLedger[];
  holderSelection: HolderSelection;
  now: LocalDateTime;
}

/** The filters, and the figures that depend on the selected time range. */
export function InsightsOverview({ ledgers, holderSelection, now }: Props): ReactNode {
  const { locale, formatQuantity } = useFormatter();
  const [unit, setUnit] = useState<IntervalUnit>("week");
  const attendance = computeAttendance(ledgers, unit, getDatePart(now), locale.firstWeekday);
  const losses = computeLosses(ledgers, attendance.startDate, now);
  const hasCountPass = ledgers.some(({ pass }) => pass.kind === "count");
  const options = UNITS.map((value) => ({
    value,
    label: formatQuantity(INTERVAL_COUNTS[value], value),
  }));

  return (
    <>
      <View className="-my-1">
        <OptionGroup label="Time range" options={options} value={unit} onChange={setUnit} />
        <HolderFilter {...holderSelection} />
      </View>
      <VisitsCard
        unit={unit}
        attendance={attendance}
        lostCount={hasCountPass ? losses.total.count : undefined}
      />
      {hasCountPass && (
        <>
          <SectionLabel title="Counts lost" />
          <LossesCard losses={losses} />
        </>
      )}
    </>
  );
}
