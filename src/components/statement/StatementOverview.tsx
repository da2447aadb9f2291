import type { ReactNode } from "react";
import { View } from "react-native";

import { listPassTerms } from "@/components/documents/documentText";
import { Card } from "@/components/ui/Card";
import { Figure } from "@/components/ui/Figure";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import type { Statement } from "@/ledger/reports/statement";

import { describeFinding, listStatementFigures } from "./statementText";

const CELL_CLASSES = "w-1/2 min-w-[7.5rem] pr-2";

interface Props {
  statement: Statement;
}

export function StatementOverview({ statement }: Props): ReactNode {
  const formatter = useFormatter();
  const finding = describeFinding(statement, formatter);
  const figures = listStatementFigures(statement, formatter);
  const figureClasses = figures.length % 2 === 0 ? CELL_CLASSES : "max-w-full grow pr-2";
  return (
    <Card>
      <View className="gap-3 border-b border-divider p-gutter">
        <View className="flex-row flex-wrap gap-y-2">
          {figures.map((figure) => (
            <Figure key={figure.label} className={figureClasses} {...figure} />
          ))}
        </View>
        {finding && (
          <Notice
            testID="statement-finding"
            tone={finding.isDisputed ? "problem" : "good"}
            title={finding.title}
            message={finding.message}
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-y-2 px-gutter py-3">
        {listPassTerms(statement.summary, formatter).map(({ label, value }) => (
          <View key={label} accessible className={CELL_CLASSES}>
            <Text variant="caption" color="quiet">
              {label}
            </Text>
            <Text>{value}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
