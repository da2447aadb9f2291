import minBy from "lodash/minBy";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";

/** A run of text, located by the midpoints of its leading and trailing edges. y grows downward. */
export interface TextBox {
  text: string;
  startX: number;
  startY: number;
  endX: number;
  endY: number;
  height: number;
}

interface Row {
  text: string;
  firstBox: TextBox;
  lastBox: TextBox;
}

// Distances are multiples of the text height.
const MAX_ROW_OFFSET = 0.5;
const MIN_WORD_GAP = 0.15;
export const MIN_CELL_GAP = 1.3;
const MIN_PARAGRAPH_PITCH = 2.1;

/** Rotates `boxes` so that their mean direction is horizontal. */
function levelBoxes(boxes: readonly TextBox[]): TextBox[] {
  const angle = Math.atan2(
    sumBy(boxes, (box) => box.endY - box.startY),
    sumBy(boxes, (box) => box.endX - box.startX),
  );
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return boxes.map((box) => ({
    ...box,
    startX: box.startX * cos + box.startY * sin,
    startY: box.startY * cos - box.startX * sin,
    endX: box.endX * cos + box.endY * sin,
    endY: box.endY * cos - box.endX * sin,
  }));
}

function getRowOffset({ lastBox }: Row, box: TextBox): number {
  return Math.abs(box.startY - lastBox.endY) / Math.max(box.height, lastBox.height);
}

function getBoxSeparator(previous: TextBox, box: TextBox): string {
  const gap = (box.startX - previous.endX) / Math.max(box.height, previous.height);
  if (gap >= MIN_CELL_GAP) return "\t";
  // A PDF's text layer can split one word into several adjoining boxes.
  return Math.abs(gap) >= MIN_WORD_GAP ? " " : "";
}

function getRowSeparator(above: TextBox, below: TextBox): string {
  const pitch = (below.startY - above.startY) / Math.max(above.height, below.height);
  return pitch >= MIN_PARAGRAPH_PITCH ? "\n\n" : "\n";
}

function groupIntoRows(boxes: readonly TextBox[]): Row[] {
  const rows: Row[] = [];
  for (const box of sortBy(boxes, "startX")) {
    const row = minBy(rows, (candidate) => getRowOffset(candidate, box));
    if (row && getRowOffset(row, box) <= MAX_ROW_OFFSET) {
      row.text += getBoxSeparator(row.lastBox, box) + box.text;
      row.lastBox = box;
    } else {
      rows.push({ text: box.text, firstBox: box, lastBox: box });
    }
  }
  return sortBy(rows, (row) => row.firstBox.startY);
}

/** Lays `boxes`, given in any order, out in the text format of `TextRecognizer`. */
export function joinTextBoxes(boxes: readonly TextBox[]): string {
  const rows = groupIntoRows(levelBoxes(boxes.filter((box) => box.text.trim() !== "")));
  const lines = rows.map((row, index) => {
    const previous = rows[index - 1];
    const line = row.text.trim().replace(/ +/g, " ");
    if (!previous) return line;
    const isSameTable = previous.text.includes("\t") && line.includes("\t");
    return (isSameTable ? "\n" : getRowSeparator(previous.firstBox, row.firstBox)) + line;
  });
  return lines.join("");
}
