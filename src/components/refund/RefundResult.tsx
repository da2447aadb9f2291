import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { CalculationRow } from "@/components/ui/CalculationRow";
import { Card } from "@/components/ui/Card";
import { Figure } from "@/components/ui/Figure";
import { Notice } from "@/components/ui/Notice";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useFormatter } from "@/context/AppContext";
import type { RefundEstimate } from "@/ledger/reports/refund";

import { describeCalculations, describeDisclaimer, DISCLAIMER_TITLE } from "./refundText";

interface Props {
  estimate: RefundEstimate;
}

export function RefundResult({ estimate }: Props): ReactNode {
  const formatter = useFormatter();
  const calculations = describeCalculations(estimate, formatter);

  return (
    <>
      <Card className="gap-3 p-gutter">
        <View aria-live="polite" className="flex-row flex-wrap gap-x-3 gap-y-2">
          {calculations.map(({ title, refund }) => (
            <Figure
              key={title}
              className="grow"
              label={title}
              value={refund}
              testID="refund-amount"
            />
          ))}
        </View>
        <Notice title={DISCLAIMER_TITLE} message={describeDisclaimer(estimate, formatter)} />
      </Card>
      {calculations.map(({ title, countSteps, usedCount, amountSteps, refund }) => (
        <Fragment key={title}>
          <SectionLabel title={calculations.length > 1 ? title : "How it is worked out"} />
          <Card>
            <View className="gap-1 border-b border-divider px-gutter py-3">
              {countSteps.map((step) => (
                <CalculationRow key={step.label} {...step} />
              ))}
              <CalculationRow isTotal label="Used" value={usedCount} />
            </View>
            <View className="gap-1 px-gutter py-3">
              {amountSteps.map((step) => (
                <CalculationRow key={step.label} {...step} />
              ))}
              <CalculationRow isTotal label="Refund" value={refund} />
            </View>
          </Card>
        </Fragment>
      ))}
    </>
  );
}
