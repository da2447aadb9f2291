import dropRightWhile from "lodash/dropRightWhile";
import minBy from "lodash/minBy";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import takeWhile from "lodash/takeWhile";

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
  /** Left to right, without `lastCell`. */
  leadingCells: TextBox[];
  lastCell: TextBox;
}

// Distances are multiples of the text height.
const MAX_ROW_OFFSET = 0.5;
const MIN_WORD_GAP = 0.15;
export const MIN_CELL_GAP = 1.3;
const MIN_PARAGRAPH_PITCH = 2.1;
/** Wider than the label of a table row. */
const MIN_COLUMN_WIDTH = 14;
const MAX_HANGING_INDENT = 3;

const MIN_COLUMN_ROW_COUNT = 4;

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

function getCells({ leadingCells, lastCell }: Row): TextBox[] {
  return [...leadingCells, lastCell];
}

function getFirstCell({ leadingCells, lastCell }: Row): TextBox {
  return leadingCells[0] ?? lastCell;
}

function getRowOffset({ lastCell }: Row, box: TextBox): number {
  return Math.abs(box.startY - lastCell.endY) / Math.max(box.height, lastCell.height);
}

function appendBox(row: Row, box: TextBox): void {
  const { lastCell } = row;
  const gap = (box.startX - lastCell.endX) / Math.max(box.height, lastCell.height);
  if (gap >= MIN_CELL_GAP) {
    row.leadingCells.push(lastCell);
    row.lastCell = box;
  } else {
    // A PDF's text layer can split one word into several adjoining boxes.
    const text = lastCell.text + (Math.abs(gap) >= MIN_WORD_GAP ? " " : "") + box.text;
    row.lastCell = { ...lastCell, text, endX: box.endX, endY: box.endY };
  }
}

function groupIntoRows(boxes: readonly TextBox[]): Row[] {
  const rows: Row[] = [];
  for (const box of sortBy(boxes, "startX")) {
    const row = minBy(rows, (candidate) => getRowOffset(candidate, box));
    if (row && getRowOffset(row, box) <= MAX_ROW_OFFSET) appendBox(row, box);
    else rows.push({ leadingCells: [], lastCell: box });
  }
  return sortBy(rows, (row) => getFirstCell(row).startY);
}

function isProse({ startX, endX, height }: TextBox): boolean {
  return endX - startX >= MIN_COLUMN_WIDTH * height;
}

function isTwoColumnProse(row: Row): boolean {
  const cells = getCells(row);
  return cells.length === 2 && cells.every(isProse);
}

/** Where prose runs in two columns, puts the whole left column before the right one. */
function separateColumns(rows: Row[]): Row[] {
  const rightCells = rows.filter(isTwoColumnProse).map((row) => row.lastCell);
  // The median ignores indented lines and headings.
  const rightCell = sortBy(rightCells, "startX")[Math.floor(rightCells.length / 2)];
  if (!rightCell || rightCells.length < MIN_COLUMN_ROW_COUNT) return rows;

  const isOnLeft = (cell: TextBox): boolean =>
    cell.startX < rightCell.startX - MAX_HANGING_INDENT * rightCell.height;
  const isFullWidth = (row: Row): boolean =>
    getCells(row).some((cell) => isOnLeft(cell) && cell.endX > rightCell.startX);
  // The columns start higher up if the left one opens with a short heading.
  const rowsAbove = dropRightWhile(
    rows.slice(0, rows.findIndex(isTwoColumnProse)),
    ({ lastCell }) => isProse(lastCell) && !isOnLeft(lastCell),
  );
  const columnRows = takeWhile(rows.slice(rowsAbove.length), (row) => !isFullWidth(row));
  return [
    ...rowsAbove,
    ...partition(columnRows.flatMap(getCells), isOnLeft).flatMap(groupIntoRows),
    ...rows.slice(rowsAbove.length + columnRows.length),
  ];
}

function getRowSeparator(above: Row, below: Row): string {
  const [upper, lower] = [getFirstCell(above), getFirstCell(below)];
  const pitch = (lower.startY - upper.startY) / Math.max(upper.height, lower.height);
  const isSameTable = above.leadingCells.length > 0 && below.leadingCells.length > 0;
  return pitch >= MIN_PARAGRAPH_PITCH && !isSameTable ? "\n\n" : "\n";
}

/** Lays `boxes`, given in any order, out in the text format of `TextRecognizer`. */
export function joinTextBoxes(boxes: readonly TextBox[]): string {
  const visibleBoxes = boxes.filter((box) => box.text.trim() !== "" && box.height > 0);
  const rows = separateColumns(groupIntoRows(levelBoxes(visibleBoxes)));
  const lines = rows.map((row, index) => {
    const previous = rows[index - 1];
    const cellTexts = getCells(row).map((cell) => cell.text.trim().replace(/\s+/g, " "));
    return (previous ? getRowSeparator(previous, row) : "") + cellTexts.join("\t");
  });
  return lines.join("");
}
