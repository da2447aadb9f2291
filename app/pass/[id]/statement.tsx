import { type ReactNode, useMemo, useState } from "react";

import { getDocumentName } from "@/components/documents/documentText";
import { ExportButtons } from "@/components/documents/ExportButtons";
import { createPassRoute, type LedgerProps } from "@/components/pass/createPassRoute";
import { renderStatementHtml } from "@/components/statement/statementHtml";
import { StatementOverview } from "@/components/statement/StatementOverview";
import { CountColumnLabels, StatementRow } from "@/components/statement/StatementRow";
import { STATEMENT_TITLE } from "@/components/statement/statementText";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { VirtualList } from "@/components/ui/VirtualList";
import { useFormatter } from "@/context/AppContext";
import { buildStatement } from "@/ledger/reports/statement";

function StatementScreen({ ledger, now }: LedgerProps): ReactNode {
  const { pass, sessions } = ledger;
  const formatter = useFormatter();
  const [includesNotes, setIncludesNotes] = useState(false);
  const statement = useMemo(() => buildStatement(ledger, now), [ledger, now]);
  const options = { formatter, now, includesNotes };
  const hasCounts = pass.kind === "count";
  const hasNotes = Boolean(pass.notes) || sessions.some((session) => session.note);

  async function renderCsv(): Promise<string> {
    const { renderStatementCsv } = await import("@/components/statement/statementCsv");
    return renderStatementCsv(statement, options);
  }

  const header = (
    <>
      <StatementOverview statement={statement} />
      {hasNotes && (
        <SwitchRow
          label="Include my notes"
          description="Notes on the pass and its sessions"
          value={includesNotes}
          onChange={setIncludesNotes}
        />
      )}
      {includesNotes && pass.notes ? <Notice title="Notes:" message={pass.notes} /> : null}
      <SectionLabel title="Activity" action={hasCounts && <CountColumnLabels />} />
    </>
  );
  const footer = (
    <ExportButtons
      baseName={getDocumentName(STATEMENT_TITLE, statement.summary)}
      renderHtml={() => renderStatementHtml(statement, options)}
      renderCsv={renderCsv}
    />
  );

  return (
    <Screen title={STATEMENT_TITLE} subtitle={pass.name} footer={footer}>
      <VirtualList
        items={[...statement.lines.entries()]}
        getKey={([index]) => String(index)}
        renderItem={([, line]) => (
          <StatementRow line={line} options={options} hasCounts={hasCounts} />
        )}
        initialItemCount={6}
        header={header}
        empty={
          <EmptyState title="No sessions yet" message="Sessions and holds will be listed here." />
        }
      />
    </Screen>
  );
}

export default createPassRoute(StatementScreen);
