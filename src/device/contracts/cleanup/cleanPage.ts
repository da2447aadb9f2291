import { drawMask, findInkComponents, type InkComponent } from "./components";
import { eraseDesk } from "./desk";
import { averageBlocks, filterMin, whitenBlocks } from "./filters";
import { getPixel, type GrayImage, WHITE } from "./grayImage";
import { flattenLighting, invertDarkPage } from "./lighting";
import { correctPerspective } from "./perspective";
import { getQuantile } from "./quantile";
import { eraseRules } from "./rules";

/** The pixel lengths in this directory assume an image of this size. */
export const WORKING_LONG_SIDE_PX = 2400;

const MIN_GLYPH_HEIGHT_PX = 8;
const MAX_GLYPH_HEIGHT_PX = 160;
/** Blur joins the letters of a word into one glyph. */
const MAX_GLYPH_ASPECT_RATIO = 20;
const MIN_GLYPH_CONTRAST = 60;
/** As a share of the darkest text's contrast. Fainter marks are grain or creases. */
const MIN_RELATIVE_CONTRAST = 0.33;
/** Keeps the strokes of a title above small print from counting as rules. */
const MIN_TEXT_HEIGHT_PX = 24;
const TEXT_MASK_BLOCK_PX = 8;
const TEXT_MASK_RADIUS_BLOCKS = 3;

function findMarks(image: GrayImage): InkComponent[] {
  return findInkComponents(image).filter(
    ({ height, contrast }) => contrast >= MIN_GLYPH_CONTRAST && height >= MIN_GLYPH_HEIGHT_PX,
  );
}

function findGlyphs(image: GrayImage): InkComponent[] {
  const candidates = findMarks(image).filter(
    ({ width, height }) =>
      height <= MAX_GLYPH_HEIGHT_PX && width / height <= MAX_GLYPH_ASPECT_RATIO,
  );
  const contrasts = candidates.map(({ contrast }) => contrast);
  const minContrast = MIN_RELATIVE_CONTRAST * getQuantile(contrasts, 0.9);
  return candidates.filter(({ contrast }) => contrast >= minContrast);
}

/** Keeps only what is near a glyph, which includes punctuation too faint to count as one. */
function eraseSpecks(image: GrayImage): GrayImage {
  const glyphMask = averageBlocks(drawMask(image, findGlyphs(image)), TEXT_MASK_BLOCK_PX);
  const textMask = filterMin(glyphMask, TEXT_MASK_RADIUS_BLOCKS);
  return whitenBlocks(image, TEXT_MASK_BLOCK_PX, (x, y) => getPixel(textMask, x, y) === WHITE);
}

/** Turns a photo of a page into level, dark text on white, without rules or background. */
export function cleanPage(source: GrayImage): GrayImage {
  const photo = invertDarkPage(source);
  const flatPhoto = flattenLighting(photo);
  const page = eraseDesk(flatPhoto, photo, findMarks(flatPhoto));
  const glyphs = findGlyphs(page);
  if (glyphs.length === 0) return eraseSpecks(page);

  const heights = glyphs.map(({ height }) => height);
  const textHeight = Math.max(getQuantile(heights, 0.75), MIN_TEXT_HEIGHT_PX);
  return eraseSpecks(eraseRules(correctPerspective(page, glyphs), textHeight));
}
