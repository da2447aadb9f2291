import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { StatementLine } from "@/ledger/reports/statement";
import { joinDetails } from "@/utils/formatter";

import {
  describeLine,
  getLineChange,
  getLineDate,
  getLineTime,
  isDisputedCheck,
  type StatementOptions,
} from "./lineText";

const BALANCE_COLUMN_CLASSES = "min-w-[3.75rem] text-right";

export function CountColumnLabels(): ReactNode {
  return (
    <View aria-hidden className="ml-auto flex-row gap-2">
      <Text variant="label" color="quiet">
        Change
      </Text>
      <Text variant="label" color="quiet" className={BALANCE_COLUMN_CLASSES}>
        Balance
      </Text>
    </View>
  );
}

interface Props {
  line: StatementLine;
  options: StatementOptions;
  hasCounts: boolean;
}

export function StatementRow({ line, options, hasCounts }: Props): ReactNode {
  const { formatCount, formatSignedCount, formatDate, formatTime } = options.formatter;
  const { title, detail } = describeLine(line, options);
  const date = getLineDate(line);
  const time = getLineTime(line);
  const change = getLineChange(line);

  const dateText = joinDetails(date && formatDate(date), time && formatTime(time));
  const changeText = change === undefined ? "" : formatSignedCount(change);
  const balanceText = formatCount(line.ledgerCount);
  const countsLabel = joinDetails(changeText && `Change ${changeText}`, `Balance ${balanceText}`);
  const isClosing = line.kind === "closing";
  const color = isDisputedCheck(line) ? "problem" : "strong";

  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails(title, dateText, detail, hasCounts && countsLabel)}
      testID="statement-line"
      className={`pt-3 ${isClosing ? "border-t-2 border-strong" : "border-t border-divider"}`}
    >
      <View className="flex-row flex-wrap justify-end gap-x-2">
        <Text
          variant={isClosing || line.kind === "check" ? "bodyStrong" : "body"}
          color={color}
          className="min-w-[8rem] flex-1"
        >
          {title}
        </Text>
        {hasCounts && (
          <View className="flex-row gap-2">
            <Text variant="figure" color="quiet">
              {changeText}
            </Text>
            <Text
              variant="figure"
              color={color}
              className={BALANCE_COLUMN_CLASSES}
              testID="running-balance"
            >
              {balanceText}
            </Text>
          </View>
        )}
      </View>
      {date && (
        <Text variant="caption" color="quiet">
          {detail ? `${dateText}\n${detail}` : dateText}
        </Text>
      )}
    </View>
  );
}
