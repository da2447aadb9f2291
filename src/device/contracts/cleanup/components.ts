import { type GrayImage, INK_THRESHOLD, WHITE } from "./grayImage";

/** A connected region of ink. */
export interface InkComponent {
  pixelIndices: number[];
  width: number;
  height: number;
  /** The distance of the darkest pixel from white. */
  contrast: number;
}

/** Flood-fills from `startIndex`, and whitens the pixels of `image` that it visits. */
function extractComponent({ width, pixels }: GrayImage, startIndex: number): InkComponent {
  const pixelIndices: number[] = [];
  let contrast = 0;
  function visitPixel(index: number): void {
    const value = pixels[index] ?? WHITE;
    if (value >= INK_THRESHOLD) return;
    contrast = Math.max(contrast, WHITE - value);
    pixels[index] = WHITE;
    pixelIndices.push(index);
  }

  let [left, right, lastIndex] = [width, 0, startIndex];
  visitPixel(startIndex);
  // The iterator also yields the indices that the loop appends.
  for (const index of pixelIndices) {
    const x = index % width;
    left = Math.min(left, x);
    right = Math.max(right, x);
    lastIndex = Math.max(lastIndex, index);
    if (x > 0) visitPixel(index - 1);
    if (x < width - 1) visitPixel(index + 1);
    visitPixel(index - width);
    visitPixel(index + width);
  }

  const height = Math.floor(lastIndex / width) - Math.floor(startIndex / width) + 1;
  return { pixelIndices, contrast, width: right - left + 1, height };
}

export function findInkComponents(image: GrayImage): InkComponent[] {
  const unvisited = { ...image, pixels: image.pixels.slice() };
  const components: InkComponent[] = [];
  for (let index = 0; index < unvisited.pixels.length; index++) {
    if ((unvisited.pixels[index] ?? WHITE) < INK_THRESHOLD)
      components.push(extractComponent(unvisited, index));
  }
  return components;
}

/** Returns a white image of the same size as `image`, on which `components` are black. */
export function drawMask(image: GrayImage, components: readonly InkComponent[]): GrayImage {
  const pixels = new Uint8ClampedArray(image.pixels.length).fill(WHITE);
  for (const { pixelIndices } of components) {
    for (const index of pixelIndices) pixels[index] = 0;
  }
  return { ...image, pixels };
}
