import { type GrayImage, WHITE } from "./grayImage";

const RULE_THRESHOLD = 225;

/** Erases table rules and underlines, which Tesseract would merge into the adjacent letters. */
export function eraseRules(image: GrayImage, textHeight: number): GrayImage {
  const { width, height, pixels } = image;
  const output = pixels.slice();
  const isInk = (index: number): boolean => (pixels[index] ?? WHITE) < RULE_THRESHOLD;

  function eraseRuns(
    lineCount: number,
    lineStride: number,
    length: number,
    stride: number,
    minLength: number,
  ): void {
    for (let line = 1; line < lineCount - 1; line++) {
      let runStart = 0;
      for (let position = 0; position <= length; position++) {
        const index = line * lineStride + position * stride;
        if (position < length && isInk(index)) continue;
        if (position - runStart >= minLength) {
          for (let erased = runStart; erased < position; erased++) {
            for (let side = -2; side <= 2; side++)
              output[(line + side) * lineStride + erased * stride] = WHITE;
          }
        }
        runStart = position + 1;
      }
    }
  }

  eraseRuns(height, width, width, 1, 5 * textHeight);
  eraseRuns(width, 1, height, width, 2 * textHeight);
  return { width, height, pixels: output };
}
