import { createImage, getPixel, type GrayImage, samplePixel, WHITE } from "./grayImage";

const BLOCK_SIZE_PX = 3;
/** In blocks. Dark areas wider than twice this radius are background, not strokes. */
const CLOSING_RADIUS = 4;

/** Replaces each pixel with the extreme of its square neighborhood. */
function filterExtreme(image: GrayImage, pick: (a: number, b: number) => number): GrayImage {
  // Each pass filters the rows and transposes, so two passes cover both axes.
  const filterRows = (source: GrayImage): GrayImage =>
    createImage(source.height, source.width, (y, x) => {
      const end = Math.min(x + CLOSING_RADIUS, source.width - 1);
      let extreme = getPixel(source, x, y);
      for (let index = Math.max(x - CLOSING_RADIUS, 0); index <= end; index++)
        extreme = pick(extreme, getPixel(source, index, y));
      return extreme;
    });
  return filterRows(filterRows(image));
}

function averageBlocks(image: GrayImage): GrayImage {
  const width = Math.ceil(image.width / BLOCK_SIZE_PX);
  const height = Math.ceil(image.height / BLOCK_SIZE_PX);
  return createImage(width, height, (blockX, blockY) => {
    let sum = 0;
    for (let y = 0; y < BLOCK_SIZE_PX; y++) {
      for (let x = 0; x < BLOCK_SIZE_PX; x++)
        sum += getPixel(
          image,
          Math.min(blockX * BLOCK_SIZE_PX + x, image.width - 1),
          Math.min(blockY * BLOCK_SIZE_PX + y, image.height - 1),
        );
    }
    return sum / BLOCK_SIZE_PX ** 2;
  });
}

/** Divides by the local background, which turns shadows, shaded cells and the desk white. */
export function flattenLighting(image: GrayImage): GrayImage {
  const background = filterExtreme(filterExtreme(averageBlocks(image), Math.max), Math.min);
  return createImage(image.width, image.height, (x, y) => {
    const level = samplePixel(
      background,
      Math.min(Math.max((x - 1) / BLOCK_SIZE_PX, 0), background.width - 1),
      Math.min(Math.max((y - 1) / BLOCK_SIZE_PX, 0), background.height - 1),
    );
    const darkness = (level - getPixel(image, x, y) - 6) / Math.max(level, 80);
    return WHITE * (1 - darkness * 1.6);
  });
}
