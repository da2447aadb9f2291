import { renderDocumentHtml } from "@/components/documents/documentHtml";
import { html, type Markup } from "@/components/documents/markup";
import type { Statement, StatementLine } from "@/ledger/reports/statement";

import {
  describeLine,
  getLineChange,
  getLineDate,
  getLineTime,
  isDisputedCheck,
  type StatementOptions,
} from "./lineText";
import {
  describeFinding,
  listStatementFigures,
  OWN_COUNT_LABEL,
  STATEMENT_TITLE,
} from "./statementText";

const BALANCE_NOTE =
  "Balance restarts from each figure that the center confirmed. A session counts once it has a result.";
const OWN_COUNT_NOTE = "The member's count restarts only from figures that the member accepted.";

function getRowClass(line: StatementLine): string {
  if (line.kind === "closing") return "total";
  if (isDisputedCheck(line)) return "emphasized disputed";
  return line.kind === "check" ? "emphasized" : "";
}

function renderTable(statement: Statement, options: StatementOptions): Markup {
  const { summary, lines, hasSeparateOwnCount } = statement;
  const { formatCount, formatSignedCount, formatDate, formatTime } = options.formatter;
  const hasCounts = summary.balance !== undefined;

  const rows = lines.map((line) => {
    const { title, detail } = describeLine(line, options);
    const date = getLineDate(line);
    const time = getLineTime(line);
    const change = getLineChange(line);
    return html`<tr class="${getRowClass(line)}">
      <td class="date">${date && formatDate(date)}</td>
      <td class="date">${time && formatTime(time)}</td>
      <td>${title}${detail && html`<p class="detail">${detail}</p>`}</td>
      ${hasCounts && html`<td class="number">${change !== undefined && formatSignedCount(change)}</td>`}
      ${hasCounts && html`<td class="number">${formatCount(line.ledgerCount)}</td>`}
      ${hasSeparateOwnCount && html`<td class="number">${formatCount(line.ownCount)}</td>`}
    </tr>`;
  });

  // The header repeats on every page, so it also names the pass.
  return html`<table>
    <thead>
      <tr>
        <td colspan="3">Activity on ${summary.pass.name}</td>
      </tr>
      <tr>
        <th>Date</th>
        <th>Time</th>
        <th>Entry</th>
        ${hasCounts && html`<th class="number">Change</th>`}
        ${hasCounts && html`<th class="number">Balance</th>`}
        ${hasSeparateOwnCount && html`<th class="number">${OWN_COUNT_LABEL}</th>`}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

export function renderStatementHtml(statement: Statement, options: StatementOptions): string {
  const { summary, lines, hasSeparateOwnCount } = statement;
  const { formatter, includesNotes } = options;
  const finding = describeFinding(statement, formatter);
  const notes = includesNotes && summary.pass.notes;

  const body = html`
    ${finding && html`<section class="finding"><strong>${finding.title}</strong> ${finding.message}</section>`}
    ${
      notes &&
      html`<section>
        <h2>Notes</h2>
        <p class="note">${notes}</p>
      </section>`
    }
    <section>${lines.length > 0 ? renderTable(statement, options) : "No sessions yet."}</section>
  `;
  const footnotes = [summary.balance && BALANCE_NOTE, hasSeparateOwnCount && OWN_COUNT_NOTE];
  return renderDocumentHtml(
    {
      title: STATEMENT_TITLE,
      summary,
      figures: listStatementFigures(statement, formatter),
      body,
      footnote: footnotes.filter(Boolean).join(" "),
    },
    formatter,
  );
}
