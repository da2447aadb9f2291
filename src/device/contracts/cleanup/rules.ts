import range from "lodash/range";

import { type GrayImage, WHITE } from "./grayImage";

/** Lighter than `INK_THRESHOLD`, so that a faint rule is one run instead of many dashes. */
const RULE_THRESHOLD = 238;
const MAX_RULE_THICKNESS_PX = 17;
/** A run through the letters of a blurred word is mostly thick. */
const MIN_THIN_SHARE = 0.6;

/** Describes one axis of the pixel array. */
interface Axis {
  length: number;
  stride: number;
}

/** Erases runs of at least `minLength` along `along`, except where a stroke crosses them. */
function eraseRuns(image: GrayImage, along: Axis, across: Axis, minLength: number): GrayImage {
  const pixels = image.pixels.slice();
  const isDark = (index: number): boolean => (image.pixels[index] ?? WHITE) < RULE_THRESHOLD;

  /** Returns the indices across the stroke at `index`, or none if it is thicker than a rule. */
  function getCrossSection(index: number): number[] {
    const maxSpan = MAX_RULE_THICKNESS_PX * across.stride;
    let [first, last] = [index, index];
    while (last - first <= maxSpan && isDark(first)) first -= across.stride;
    while (last - first <= maxSpan && isDark(last)) last += across.stride;
    return last - first <= maxSpan ? range(first, last + 1, across.stride) : [];
  }

  function eraseRun(startIndex: number, endIndex: number): void {
    const sections = range(startIndex, endIndex, along.stride).map(getCrossSection);
    const thinSections = sections.filter((section) => section.length > 0);
    if (thinSections.length < MIN_THIN_SHARE * sections.length) return;
    for (const section of thinSections) {
      for (const index of section) pixels[index] = WHITE;
    }
  }

  for (let line = 0; line < across.length; line++) {
    let runStart = line * across.stride;
    const lineEnd = runStart + along.length * along.stride;
    for (let index = runStart; index <= lineEnd; index += along.stride) {
      if (index < lineEnd && isDark(index)) continue;
      if (index - runStart >= minLength * along.stride) eraseRun(runStart, index);
      runStart = index + along.stride;
    }
  }
  return { ...image, pixels };
}

/** Erases table rules and underlines, which Tesseract would merge into the adjacent letters. */
export function eraseRules(image: GrayImage, textHeight: number): GrayImage {
  const horizontal = { length: image.width, stride: 1 };
  const vertical = { length: image.height, stride: image.width };
  const withoutHorizontalRules = eraseRuns(image, horizontal, vertical, 6 * textHeight);
  return eraseRuns(withoutHorizontalRules, vertical, horizontal, 3 * textHeight);
}
