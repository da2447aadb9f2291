import type { TextRange } from "./textSearch";

export interface TextCell extends TextRange {
  text: string;
}

/** A paragraph, which has one cell, or a table row. */
export interface TextBlock {
  start: number;
  cells: TextCell[];
}

/** A shorter line is a heading or the end of a paragraph. */
const MIN_WRAPPED_LINE_LENGTH = 40;
const SENTENCE_END_PATTERN = /[.!?:]$/;
const LIST_MARKER_PATTERN = /^(\(?\d{1,2}[.)]\s|\(?[a-z]\)|[-•·※①-⑳]|제\s?\d+\s?조)/;

function isWrapped(line: string, nextLine: string): boolean {
  return (
    line.length >= MIN_WRAPPED_LINE_LENGTH &&
    nextLine !== "" &&
    !(line + nextLine).includes("\t") &&
    !SENTENCE_END_PATTERN.test(line) &&
    !LIST_MARKER_PATTERN.test(nextLine)
  );
}

/** Replaces the line breaks that only the paper's width caused. Offsets do not change. */
function unwrapLines(text: string): string {
  return text
    .split("\n")
    .map((line, index, lines) => line + (isWrapped(line, lines[index + 1] ?? "") ? " " : "\n"))
    .join("");
}

/** Splits recognized text for display on a screen that is narrower than the page. */
export function splitIntoBlocks(text: string): TextBlock[] {
  return Array.from(unwrapLines(text).matchAll(/[^\n]+/g), (line) => ({
    start: line.index,
    cells: Array.from(line[0].matchAll(/[^\t]+/g), (cell) => {
      const start = line.index + cell.index;
      return { text: cell[0], start, end: start + cell[0].length };
    }),
  }));
}
