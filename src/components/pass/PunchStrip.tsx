import type { ReactNode } from "react";
import { View } from "react-native";

import { useFormatter } from "@/context/AppContext";
import type { Balance } from "@/ledger/balance/balance";
import { listPunches, listPunchSegments, type PunchKind } from "@/ledger/balance/punches";
import type { PassSummary } from "@/ledger/summary";

const MAX_PUNCH_COUNT = 40;

const KIND_CLASSES: Record<PunchKind, string> = {
  used: "bg-strong",
  booked: "border-2 border-good",
  bookable: "border border-outline",
  expiring: "border border-dashed border-attention bg-attention-tint",
};

interface Props {
  summary: PassSummary;
  balance: Balance;
}

export function PunchStrip({ summary, balance }: Props): ReactNode {
  const { formatCount } = useFormatter();
  const isExpired = summary.validity.status === "expired";
  const segments = listPunchSegments(
    balance,
    isExpired ? balance.remainingCount : (summary.forecast?.unusedCount ?? 0),
  );
  if (segments.length === 0) return null;

  const kindLabels = {
    used: "used",
    booked: "booked",
    bookable: "open",
    expiring: isExpired ? "expired unused" : "likely to expire unused",
  };
  const label = segments
    .map(({ kind, count }) => `${formatCount(count)} ${kindLabels[kind]}`)
    .join(", ");
  const isBar = Math.max(balance.creditedCount, balance.ledgerCount) > MAX_PUNCH_COUNT;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={`flex-row gap-[3px] ${isBar ? "" : "flex-wrap"}`}
    >
      {isBar
        ? segments.map(({ kind, count }) => (
            <View
              key={kind}
              className={`h-[14px] min-w-[8px] rounded-[5px] ${KIND_CLASSES[kind]}`}
              style={{ flex: count }}
            />
          ))
        : listPunches(segments).map(({ kind, isHalfUsed }, index) => (
            <View
              key={index}
              className={`h-[22px] w-[13px] justify-end overflow-hidden rounded-[7px] ${KIND_CLASSES[kind]}`}
            >
              {isHalfUsed && <View className="h-1/2 bg-strong" />}
            </View>
          ))}
    </View>
  );
}
