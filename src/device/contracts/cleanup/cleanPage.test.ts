import { cleanPage } from "./cleanPage";
import { findInkComponents } from "./components";
import { createImage } from "./grayImage";

const PAGE_WIDTH = 320;
const PAGE_HEIGHT = 200;
const STROKE_COUNT = 10;

/** One line of vertical strokes, which stand for letters. */
function isStroke(x: number, y: number) {
  return x >= 60 && x < 60 + 20 * STROKE_COUNT && x % 20 < 4 && y >= 90 && y < 110;
}

function findCleanedInk(getValue: (x: number, y: number) => number) {
  const page = cleanPage(createImage(PAGE_WIDTH, PAGE_HEIGHT, getValue));
  return findInkComponents(page).map(({ pixelIndices }) => ({
    top: Math.floor(pixelIndices[0] / page.width),
  }));
}

test("keeps text in a shadow, and drops the shadow", () => {
  const ink = findCleanedInk((x, y) => (isStroke(x, y) ? 30 : 230) * (x > 150 ? 0.4 : 1));

  expect(ink).toHaveLength(STROKE_COUNT);
});

test("levels a skewed line", () => {
  const tops = findCleanedInk((x, y) => (isStroke(x, y - 0.1 * x) ? 30 : 230)).map(
    ({ top }) => top,
  );

  expect(tops).toHaveLength(STROKE_COUNT);
  expect(Math.max(...tops) - Math.min(...tops)).toBeLessThanOrEqual(2);
});

test("erases an underline", () => {
  const isUnderline = (x: number, y: number) => x > 30 && x < 290 && y >= 116 && y < 119;

  expect(findCleanedInk((x, y) => (isStroke(x, y) || isUnderline(x, y) ? 30 : 230))).toHaveLength(
    STROKE_COUNT,
  );
});

test("inverts light text on a dark bar", () => {
  const isBar = (x: number, y: number) => x >= 30 && x < 291 && y >= 72 && y < 129;

  expect(findCleanedInk((x, y) => (isBar(x, y) && !isStroke(x, y) ? 30 : 230))).toHaveLength(
    STROKE_COUNT,
  );
});

test("inverts a dark-mode screenshot", () => {
  expect(findCleanedInk((x, y) => (isStroke(x, y) ? 230 : 20))).toHaveLength(STROKE_COUNT);
});

test("leaves a blank page blank", () => {
  expect(findCleanedInk(() => 200)).toEqual([]);
});
