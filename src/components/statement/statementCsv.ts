import { unparse } from "papaparse";

import { listPassTerms } from "@/components/documents/documentText";
import type { Statement, StatementLine } from "@/ledger/reports/statement";
import { getSessionStart, getSettledAt } from "@/ledger/sessions/sessionStatus";
import type { LocalDateTime } from "@/types/primitives";
import type { Session } from "@/types/session";
import { getDatePart, getTimePart } from "@/utils/calendar";

import {
  describeLine,
  getLineChange,
  getLineDate,
  getLineTime,
  type StatementOptions,
} from "./lineText";
import { describeFinding, OWN_COUNT_LABEL } from "./statementText";

/** Without it, Excel reads the file in the system code page and garbles Korean text. */
const BYTE_ORDER_MARK = "\uFEFF";
/** Replaces Papa Parse's default pattern, which does not match text with a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r＝＋－＠]/;

const TEXT_COLUMNS = [
  "Date",
  "Time",
  "Entry",
  "Details",
  "Session start",
  "Cancellation deadline",
  "Cancelled at",
] as const;
const COUNT_COLUMNS = ["Change", OWN_COUNT_LABEL, "Balance"] as const;

type CsvRow = Partial<
  Record<(typeof TEXT_COLUMNS)[number], string> & Record<(typeof COUNT_COLUMNS)[number], number>
>;

/** `2027-01-05 19:00`, which spreadsheets read as a date and time in every locale. */
function toCsvDateTime(dateTime: LocalDateTime): string {
  return `${getDatePart(dateTime)} ${getTimePart(dateTime)}`;
}

function toSessionCells(session: Session): CsvRow {
  const { state, cancelDeadline } = session;
  return {
    "Session start": toCsvDateTime(getSessionStart(session)),
    "Cancellation deadline": cancelDeadline && toCsvDateTime(cancelDeadline),
    "Cancelled at": state === "cancelled" ? toCsvDateTime(getSettledAt(session)) : undefined,
  };
}

function toCsvRow(line: StatementLine, options: StatementOptions): CsvRow {
  const { title, detail } = describeLine(line, options);
  return {
    Date: getLineDate(line),
    Time: getLineTime(line),
    Entry: title,
    Details: detail,
    ...("session" in line && toSessionCells(line.session)),
    Change: getLineChange(line),
    [OWN_COUNT_LABEL]: line.ownCount,
    Balance: line.ledgerCount,
  };
}

/** Returns one table: the terms in the `Entry` and `Details` columns, then the lines. */
export function renderStatementCsv(statement: Statement, options: StatementOptions): string {
  const { summary, lines } = statement;
  const { pass, balance, now } = summary;
  const { formatter, includesNotes } = options;
  const finding = describeFinding(statement, formatter);

  const rows: CsvRow[] = [
    { Entry: "Pass", Details: pass.name },
    { Entry: "As of", Details: formatter.formatDate(getDatePart(now)) },
    ...listPassTerms(summary, formatter).map(({ label, value }) => ({
      Entry: label,
      Details: value,
    })),
  ];
  if (includesNotes && pass.notes) rows.push({ Entry: "Notes", Details: pass.notes });
  if (finding) rows.push({ Entry: finding.title, Details: finding.message });
  rows.push(...lines.map((line) => toCsvRow(line, options)));

  const columns = [...TEXT_COLUMNS, ...(balance ? COUNT_COLUMNS : [])];
  return BYTE_ORDER_MARK + unparse(rows, { columns, escapeFormulae: FORMULA_PATTERN });
}
