import type { Line, Page } from "tesseract.js";

import { MIN_CELL_GAP, type TextBox } from "../textLayout";

function splitIntoCells({ text, words, bbox }: Line): TextBox[] {
  const height = bbox.y1 - bbox.y0;
  const y = (bbox.y0 + bbox.y1) / 2;
  const cells: TextBox[] = [];
  let offset = 0;
  for (const word of words) {
    // Tesseract splits Korean words into syllables. Only the line's text has the real spaces.
    const wordOffset = text.indexOf(word.text, offset);
    const separator = wordOffset > offset ? " " : "";
    offset = wordOffset + word.text.length;

    const cell = cells.at(-1);
    if (cell && word.bbox.x0 - cell.endX < MIN_CELL_GAP * height) {
      cell.text += separator + word.text;
      cell.endX = Math.max(cell.endX, word.bbox.x1);
    } else {
      const { x0: startX, x1: endX } = word.bbox;
      cells.push({ text: word.text, startX, endX, startY: y, endY: y, height });
    }
  }
  return cells;
}

export function getTextBoxes({ blocks }: Page): TextBox[] {
  return (blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap(splitIntoCells);
}
