import { findBanners } from "./banners";
import {
  averageBlocks,
  filterMax,
  filterMin,
  removeDarkStrokes,
  removeLightStrokes,
  sampleBlocks,
} from "./filters";
import { createImage, getPixel, type GrayImage, WHITE } from "./grayImage";

const BLOCK_SIZE_PX = 3;
const STROKE_RADIUS_BLOCKS = 4;
const SENSOR_NOISE = 4;
/** Limits the amplification of noise on a dark desk. */
const MIN_PAPER_LEVEL = 80;
const CONTRAST_GAIN = 1.6;
const MAX_TEXT_COVERAGE = 0.45;

function getMean({ pixels }: GrayImage): number {
  return pixels.reduce((sum, value) => sum + value, 0) / pixels.length;
}

/** Inverts a screenshot in dark mode: a dark image that is nearer to its dark level than its light one. */
export function invertDarkPage(photo: GrayImage): GrayImage {
  const blocks = averageBlocks(photo, BLOCK_SIZE_PX);
  const mean = getMean(blocks);
  if (mean >= MIN_PAPER_LEVEL) return photo;

  const darkLevel = getMean(removeLightStrokes(blocks, STROKE_RADIUS_BLOCKS));
  const lightLevel = getMean(removeDarkStrokes(blocks, STROKE_RADIUS_BLOCKS));
  if (mean - darkLevel >= MAX_TEXT_COVERAGE * (lightLevel - darkLevel)) return photo;
  return { ...photo, pixels: photo.pixels.map((value) => WHITE - value) };
}

/** Divides by the local background, so that all text is dark and everything behind it is white. */
export function flattenLighting(photo: GrayImage): GrayImage {
  const blocks = averageBlocks(photo, BLOCK_SIZE_PX);
  const lightLevel = removeDarkStrokes(blocks, STROKE_RADIUS_BLOCKS);
  const darkLevel = removeLightStrokes(blocks, STROKE_RADIUS_BLOCKS);
  const banners = findBanners(blocks, darkLevel);
  // Shrinking each background by one block keeps its edges from being drawn as lines.
  const lightBackground = filterMin(lightLevel, 1);
  const darkBackground = filterMax(darkLevel, 1);

  return createImage(photo.width, photo.height, (x, y) => {
    const value = getPixel(photo, x, y);
    const light = sampleBlocks(lightBackground, BLOCK_SIZE_PX, x, y);
    const isOnBanner =
      getPixel(banners, Math.floor(x / BLOCK_SIZE_PX), Math.floor(y / BLOCK_SIZE_PX)) === 0;
    const contrast = isOnBanner
      ? value - sampleBlocks(darkBackground, BLOCK_SIZE_PX, x, y)
      : light - value;
    return (
      WHITE * (1 - (CONTRAST_GAIN * (contrast - SENSOR_NOISE)) / Math.max(light, MIN_PAPER_LEVEL))
    );
  });
}
