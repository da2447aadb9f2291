import { createImage, type GrayImage, samplePixel, WHITE } from "./grayImage";

/** Shrinks `image` by averaging squares of `blockSize` pixels. */
export function averageBlocks(image: GrayImage, blockSize: number): GrayImage {
  const width = Math.ceil(image.width / blockSize);
  const height = Math.ceil(image.height / blockSize);
  return createImage(width, height, (blockX, blockY) => {
    const [left, top] = [blockX * blockSize, blockY * blockSize];
    const right = Math.min(left + blockSize, image.width);
    const bottom = Math.min(top + blockSize, image.height);
    let sum = 0;
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) sum += image.pixels[y * image.width + x] ?? 0;
    }
    return sum / ((right - left) * (bottom - top));
  });
}

/** Reads a result of `averageBlocks` at the coordinates of its source image. */
export function sampleBlocks(blocks: GrayImage, blockSize: number, x: number, y: number): number {
  return samplePixel(blocks, (x + 0.5) / blockSize - 0.5, (y + 0.5) / blockSize - 0.5);
}

function filterExtreme(image: GrayImage, radius: number, sign: 1 | -1): GrayImage {
  // Each pass filters the rows and transposes, so two passes cover both axes.
  const filterRows = ({ width, height, pixels }: GrayImage): GrayImage =>
    createImage(height, width, (y, x) => {
      const lastIndex = y * width + Math.min(x + radius, width - 1);
      let extreme = sign * (pixels[lastIndex] ?? 0);
      for (let index = y * width + Math.max(x - radius, 0); index < lastIndex; index++)
        extreme = Math.max(extreme, sign * (pixels[index] ?? 0));
      return sign * extreme;
    });
  return filterRows(filterRows(image));
}

export function filterMax(image: GrayImage, radius: number): GrayImage {
  return filterExtreme(image, radius, 1);
}

export function filterMin(image: GrayImage, radius: number): GrayImage {
  return filterExtreme(image, radius, -1);
}

/** Morphological closing: removes dark features up to twice `radius` wide, and keeps edges. */
export function removeDarkStrokes(image: GrayImage, radius: number): GrayImage {
  return filterMin(filterMax(image, radius), radius);
}

/** Morphological opening: removes light features up to twice `radius` wide, and keeps edges. */
export function removeLightStrokes(image: GrayImage, radius: number): GrayImage {
  return filterMax(filterMin(image, radius), radius);
}

export function whitenBlocks(
  image: GrayImage,
  blockSize: number,
  shouldWhiten: (blockX: number, blockY: number) => boolean,
): GrayImage {
  const { width, height } = image;
  const pixels = image.pixels.slice();
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x += blockSize) {
      if (shouldWhiten(x / blockSize, Math.floor(y / blockSize)))
        pixels.fill(WHITE, y * width + x, y * width + Math.min(x + blockSize, width));
    }
  }
  return { width, height, pixels };
}
