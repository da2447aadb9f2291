import meanBy from "lodash/meanBy";

import { drawMask, findInkComponents } from "./components";
import { averageBlocks, filterMax, filterMin, removeDarkStrokes, sampleBlocks } from "./filters";
import { createImage, getPixel, type GrayImage, WHITE } from "./grayImage";

// Lengths are in pixels of `blocks`.
const PAPER_CELL_SIZE = 6;
const PAPER_CELL_RADIUS = 4;
const EROSION_RADIUS = 3;
const MIN_BANNER_WIDTH = 40;

/** A banner's background has at most this share of the paper's brightness. */
const MAX_BANNER_BRIGHTNESS = 0.6;
/** A banner is mostly background, whereas a blurred line of bold text is mostly midtones. */
const MAX_MIDTONE_RATIO = 0.35;

/**
 * Returns a mask that is black on dark bars, such as a table's header row, whose text is lighter
 * than its background. `darkLevel` is `blocks` without its light strokes.
 */
export function findBanners(blocks: GrayImage, darkLevel: GrayImage): GrayImage {
  const { width, height } = blocks;
  const paperCells = removeDarkStrokes(averageBlocks(blocks, PAPER_CELL_SIZE), PAPER_CELL_RADIUS);
  const threshold = createImage(
    width,
    height,
    (x, y) => MAX_BANNER_BRIGHTNESS * sampleBlocks(paperCells, PAPER_CELL_SIZE, x, y),
  );
  const getOffsetFromDark = (image: GrayImage, index: number): number =>
    (image.pixels[index] ?? 0) - (darkLevel.pixels[index] ?? 0);

  const lightMask = createImage(width, height, (x, y) =>
    getPixel(blocks, x, y) >= getPixel(threshold, x, y) ? 0 : WHITE,
  );
  // A light area that is nowhere wider than a stroke is a letter on a banner, not paper.
  const paperAreas = findInkComponents(lightMask).filter(({ pixelIndices }) =>
    pixelIndices.some((index) => getOffsetFromDark(threshold, index) <= 0),
  );
  const paperMask = drawMask(blocks, paperAreas);
  const darkMask = createImage(width, height, (x, y) => WHITE - getPixel(paperMask, x, y));

  // Erosion removes dark text, and detaches a header row from the table's rules.
  const banners = findInkComponents(filterMax(darkMask, EROSION_RADIUS)).filter((area) => {
    const getMeanOffset = (image: GrayImage): number =>
      meanBy(area.pixelIndices, (index) => getOffsetFromDark(image, index));
    return (
      area.width >= MIN_BANNER_WIDTH &&
      getMeanOffset(blocks) <= MAX_MIDTONE_RATIO * getMeanOffset(threshold)
    );
  });
  return filterMin(drawMask(blocks, banners), EROSION_RADIUS);
}
