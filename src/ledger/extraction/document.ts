import { normalizeSpelling, splitCells } from "./normalize";
import { compose, listMatches } from "./patterns";

/** A line at least this wide, in Latin characters, may have been wrapped. */
const MIN_WRAPPED_WIDTH = 50;
const MAX_HEADER_LENGTH = 28;
/** Limits the context of a mention in text that has no sentence breaks. */
const MAX_CONTEXT_LENGTH = 200;
const MIN_KOREAN_SHARE = 0.1;

const HANGUL = /[가-힣]/;
const ITEM_START = /^(?:\d{1,2}[.)] ?\D|[-•·*※■▶]|제 ?\d+ ?조|[^:\d]{2,24}:)/;
const CALENDAR_WORD =
  /(?:Jan|Feb|Ma[ry]|Apr|Ju[nl]|Aug|Sep|Oct|Nov|Dec|Mon|Tue|Wed|Thu|Fri|Sat|Sun)[a-z]*/;
const VALUE_START = compose`^(?:[A-Z]{3} |총)?[^\w가-힣]*(?:${CALENDAR_WORD}[.,]? ){0,2}\d`;
const CHECKED_BOX = /[☑☒■✓✔]|\[ ?[xv] ?\]/i;
const UNCHECKED_OPTION = /(?:[☐□]|\[ *\])[^☐□☑☒■✓✔[\n]*/g;

export interface Line {
  /** As printed. */
  cells: string[];
  sourceLine: string;
  /** Whether the paragraph continues on the next line. */
  isWrapped: boolean;
  /** The offset of the line in `ContractDocument.text`. */
  start: number;
}

export interface ContractDocument {
  lines: Line[];
  /** In normalized spelling, with one sentence or table row per line and tabs between cells. */
  text: string;
  isKorean: boolean;
}

/** A match in `ContractDocument.text`, with its context. */
export interface Mention {
  groups: Partial<Record<string, string>>;
  start: number;
  /** The text of the sentence before the match. */
  before: string;
  /** The part of `before` that follows the previous mention. */
  label: string;
  /** The text of the sentence after the match. */
  after: string;
  sentence: string;
  previousSentence: string;
  sourceLine: string;
}

function isHeaderRow(cells: string[]): boolean {
  return cells.every((cell) => cell.length <= MAX_HEADER_LENGTH && !/\d|:./.test(cell));
}

/** Returns the column headers of `rows[rowIndex]`, or `[]`. A form label above a value is one too. */
function findHeaders(rows: string[][], rowIndex: number): string[] {
  const cells = rows[rowIndex] ?? [];
  const startsWithValue = VALUE_START.test(cells[0] ?? "");
  // Two columns are a label and its value, unless the first cell is a value itself.
  if (isHeaderRow(cells) || (cells.length <= 2 && !startsWithValue)) return [];
  const previous = rows[rowIndex - 1] ?? [];
  const hasOwnLabels =
    cells.length % 2 === 0 && cells.every((cell, index) => index % 2 === 1 || !/\d/.test(cell));
  if (previous.length !== cells.length || hasOwnLabels) return [];
  if (isHeaderRow(previous)) return previous;
  return cells.length > 2 ? findHeaders(rows, rowIndex - 1) : [];
}

function continuesOnNextRow(cells: string[], nextCells: string[] = []): boolean {
  const text = cells.at(-1) ?? "";
  const [nextText = ""] = nextCells;
  if (nextCells.length !== 1 || /\D[.!?]$/.test(text) || ITEM_START.test(nextText)) return false;
  if (/^[a-z~]/.test(nextText) || /[~,:]$/.test(text)) return true;
  const width = text.length + listMatches(text, HANGUL).length;
  return width >= MIN_WRAPPED_WIDTH && !(text.endsWith(".") && /^[A-Z]/.test(nextText));
}

export function parseDocument(recognizedText: string): ContractDocument {
  const selectedText = CHECKED_BOX.test(recognizedText)
    ? recognizedText.replace(UNCHECKED_OPTION, "")
    : recognizedText;
  const rows = selectedText
    .split(/[\r\n\f]+/)
    .map(splitCells)
    .filter((cells) => cells.length > 0);

  const lines: Line[] = [];
  let text = "";
  rows.forEach((cells, rowIndex) => {
    const headers = findHeaders(rows, rowIndex);
    const labelled = cells.map((cell, index) =>
      headers[index] ? `${headers[index]}: ${cell}` : cell,
    );
    const nextCells = rows[rowIndex + 1];
    const isWrapped = continuesOnNextRow(cells, nextCells);
    lines.push({ cells, isWrapped, sourceLine: cells.join(" "), start: text.length });
    text += normalizeSpelling(labelled.join("\t"));
    if (!isWrapped) text += "\n";
    else if (!HANGUL.test(`${text.at(-1)}${nextCells?.[0]?.[0]}`)) text += " ";
  });

  const isKorean = listMatches(text, HANGUL).length > text.length * MIN_KOREAN_SHARE;
  return { lines, text, isKorean };
}

/** Returns the printed lines that the range from `start` to `end` of the text covers. */
function getSourceLine(lines: Line[], start: number, end: number): string {
  return lines
    .filter((line, index) => line.start < end && (lines[index + 1]?.start ?? Infinity) > start)
    .map((line) => line.sourceLine)
    .join(" ");
}

export function findMentions({ text, lines }: ContractDocument, pattern: RegExp): Mention[] {
  let previousEnd = 0;
  return listMatches(text, pattern).map((match) => {
    const start = match.index;
    const end = start + match[0].length;
    const [before = "", previousSentence = ""] = text
      .slice(Math.max(0, start - MAX_CONTEXT_LENGTH), start)
      .split("\n")
      .reverse();
    const [after = ""] = text.slice(end, end + MAX_CONTEXT_LENGTH).split("\n");
    const label = text.slice(Math.max(previousEnd, start - before.length), start);
    previousEnd = end;
    return {
      groups: match.groups ?? {},
      start,
      before,
      label,
      after,
      sentence: before + match[0] + after,
      previousSentence,
      sourceLine: getSourceLine(lines, start, end),
    };
  });
}
