import meanBy from "lodash/meanBy";
import type { Line, Page } from "tesseract.js";

import { MIN_CELL_GAP, type TextBox } from "../textLayout";

export interface OcrWord {
  text: string;
  left: number;
  right: number;
  /** From 0 to 100. */
  confidence: number;
}

export interface OcrLine {
  top: number;
  bottom: number;
  words: OcrWord[];
}

/** Below this, the image is sideways, upside down, or not printed text. */
const MIN_PAGE_CONFIDENCE = 55;
/** Applies to a cell of one or two characters, which is how Tesseract reads a speck. */
const MIN_SHORT_CELL_CONFIDENCE = 60;
/** How Tesseract reads the remains of a rule, or the gap between two cells. */
const RULE_PATTERN = /^[|ㅣ_]+|[|ㅣ_]+$/g;

/** Tesseract splits Korean words into syllables. Only the line's text has the real spaces. */
function joinSyllables(line: Line): OcrWord[] {
  const words: OcrWord[] = [];
  let offset = 0;
  for (const { text, bbox, confidence } of line.words) {
    const start = line.text.indexOf(text, offset);
    const word = start === offset ? words.at(-1) : undefined;
    offset = start + text.length;
    if (word) {
      word.text += text;
      word.right = Math.max(word.right, bbox.x1);
      word.confidence = Math.min(word.confidence, confidence);
    } else {
      words.push({ text, left: bbox.x0, right: bbox.x1, confidence });
    }
  }
  return words;
}

export function getOcrLines({ blocks }: Page): OcrLine[] {
  return (blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map((line) => ({ top: line.bbox.y0, bottom: line.bbox.y1, words: joinSyllables(line) }));
}

function joinWordsIntoCells({ top, bottom, words }: OcrLine): OcrWord[] {
  const cells: OcrWord[] = [];
  for (const word of words) {
    const text = word.text.replace(RULE_PATTERN, "");
    if (text === "") continue;
    const cell = cells.at(-1);
    if (cell && word.left - cell.right < MIN_CELL_GAP * (bottom - top)) {
      cell.text += ` ${text}`;
      cell.right = word.right;
    } else {
      cells.push({ ...word, text });
    }
  }
  return cells;
}

function isCellLegible({ text, confidence }: OcrWord): boolean {
  return /[\p{L}\p{N}]/u.test(text) && (text.length > 2 || confidence >= MIN_SHORT_CELL_CONFIDENCE);
}

export function isPageLegible(lines: readonly OcrLine[]): boolean {
  const words = lines.flatMap((line) => line.words);
  return meanBy(words, "confidence") >= MIN_PAGE_CONFIDENCE;
}

/** Returns one box per table cell. */
export function toTextBoxes(lines: readonly OcrLine[]): TextBox[] {
  return lines.flatMap((line) => {
    const y = (line.top + line.bottom) / 2;
    const position = { startY: y, endY: y, height: line.bottom - line.top };
    return joinWordsIntoCells(line)
      .filter(isCellLegible)
      .map(({ text, left, right }) => ({ text, startX: left, endX: right, ...position }));
  });
}
