import maxBy from "lodash/maxBy";
import range from "lodash/range";

import { createImage, getPixel, type GrayImage, INK_THRESHOLD, samplePixel } from "./grayImage";

const MAX_ANGLE = 0.3;

export function straightenPage(image: GrayImage): GrayImage {
  const points: { x: number; y: number }[] = [];
  const centerX = image.width / 2;
  const centerY = image.height / 2;
  for (let y = 0; y < image.height; y++) {
    for (let x = y % 7; x < image.width; x += 7)
      if (getPixel(image, x, y) < INK_THRESHOLD) points.push({ x: x - centerX, y: y - centerY });
  }

  function scoreAngle(angle: number): number {
    const rowCounts = new Int32Array(image.width + image.height);
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    for (const { x, y } of points) {
      const row = Math.round((y * cos - x * sin + rowCounts.length) / 3);
      rowCounts[row] = (rowCounts[row] ?? 0) + 1;
    }
    return rowCounts.reduce((sum, count) => sum + count ** 2, 0);
  }

  const angle = maxBy(range(-MAX_ANGLE, MAX_ANGLE, 0.002), scoreAngle) ?? 0;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return createImage(image.width, image.height, (x, y) =>
    samplePixel(
      image,
      centerX + (x - centerX) * cos - (y - centerY) * sin,
      centerY + (x - centerX) * sin + (y - centerY) * cos,
    ),
  );
}
