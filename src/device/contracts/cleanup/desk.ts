import { drawMask, findInkComponents, type InkComponent } from "./components";
import { averageBlocks, filterMin, removeDarkStrokes, whitenBlocks } from "./filters";
import { createImage, getPixel, type GrayImage, WHITE } from "./grayImage";
import { getQuantile } from "./quantile";

const BLOCK_SIZE_PX = 12;
/** Joins the marks of a texture, but does not bridge a page's blank margin. */
const JOIN_RADIUS_BLOCKS = 2;
const MIN_BORDER_BLOCKS = 30;
/** As a share of the paper's brightness. */
const MAX_DESK_BRIGHTNESS = 0.75;

/**
 * Erases the texture of a desk from `flatPage`: `marks` that lie on a dark part of `photo` and
 * run along its border. Brightness alone would also erase text in a shadow.
 */
export function eraseDesk(
  flatPage: GrayImage,
  photo: GrayImage,
  marks: readonly InkComponent[],
): GrayImage {
  const background = removeDarkStrokes(averageBlocks(photo, BLOCK_SIZE_PX), JOIN_RADIUS_BLOCKS);
  const { width, height } = background;
  const maxDeskLevel = MAX_DESK_BRIGHTNESS * getQuantile(background.pixels, 0.9);
  const markMask = filterMin(
    averageBlocks(drawMask(flatPage, marks), BLOCK_SIZE_PX),
    JOIN_RADIUS_BLOCKS,
  );
  const candidates = createImage(width, height, (x, y) =>
    getPixel(markMask, x, y) < WHITE && getPixel(background, x, y) < maxDeskLevel ? 0 : WHITE,
  );

  function isOnBorder(index: number): boolean {
    const [x, y] = [index % width, Math.floor(index / width)];
    return x === 0 || y === 0 || x === width - 1 || y === height - 1;
  }

  const deskAreas = findInkComponents(candidates).filter(
    ({ pixelIndices }) => pixelIndices.filter(isOnBorder).length >= MIN_BORDER_BLOCKS,
  );
  if (deskAreas.length === 0) return flatPage;
  const deskMask = drawMask(candidates, deskAreas);
  return whitenBlocks(flatPage, BLOCK_SIZE_PX, (x, y) => getPixel(deskMask, x, y) === 0);
}
