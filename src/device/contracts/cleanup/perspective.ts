import maxBy from "lodash/maxBy";
import meanBy from "lodash/meanBy";
import range from "lodash/range";

import type { InkComponent } from "./components";
import { createImage, type GrayImage, samplePixel, WHITE } from "./grayImage";

/** About 20 degrees. */
const MAX_ANGLE_RAD = 0.35;
const ANGLE_STEP_RAD = 0.005;
/** A keystone is the change in the slope of the text lines, per pixel down the page. */
const MAX_KEYSTONE = 1.6e-4;
const KEYSTONE_STEP = 8e-6;
const REFINEMENT_STEPS = range(-1, 1.1, 0.25);
const PROFILE_BIN_PX = 3;
const MAX_SAMPLE_COUNT = 20_000;
const CROP_MARGIN_PX = 120;

interface Point {
  x: number;
  y: number;
}

interface Perspective {
  angle: number;
  keystone: number;
}

function createProjection({ angle, keystone }: Perspective): (point: Point) => Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return ({ x, y }) => {
    const rotatedX = x * cos + y * sin;
    const depth = 1 + keystone * rotatedX;
    return { x: rotatedX / depth, y: (y * cos - x * sin) / depth };
  };
}

/** Finds the perspective that concentrates `points` into the fewest rows. */
function estimatePerspective(points: readonly Point[], maxDistance: number): Perspective {
  function scoreProfile(perspective: Perspective): number {
    const project = createProjection(perspective);
    const rowCounts = new Int32Array(Math.ceil((2 * maxDistance) / PROFILE_BIN_PX));
    for (const point of points) {
      const row = Math.round((project(point).y + maxDistance) / PROFILE_BIN_PX);
      rowCounts[row] = (rowCounts[row] ?? 0) + 1;
    }
    return rowCounts.reduce((sum, count) => sum + count ** 2, 0);
  }

  function searchGrid(
    base: Perspective,
    angleOffsets: number[],
    keystoneOffsets: number[],
  ): Perspective {
    const candidates = angleOffsets.flatMap((angle) =>
      keystoneOffsets.map((keystone) => ({
        angle: base.angle + angle,
        keystone: base.keystone + keystone,
      })),
    );
    return maxBy([base, ...candidates], scoreProfile) ?? base;
  }

  const angles = range(-MAX_ANGLE_RAD, MAX_ANGLE_RAD, ANGLE_STEP_RAD);
  const rotated = searchGrid({ angle: 0, keystone: 0 }, angles, [0]);
  const coarse = searchGrid(
    rotated,
    range(-2, 3).map((step) => step * ANGLE_STEP_RAD),
    range(-MAX_KEYSTONE, MAX_KEYSTONE, KEYSTONE_STEP),
  );
  return searchGrid(
    coarse,
    REFINEMENT_STEPS.map((step) => step * ANGLE_STEP_RAD),
    REFINEMENT_STEPS.map((step) => step * KEYSTONE_STEP),
  );
}

function sampleInk({ width }: GrayImage, glyphs: readonly InkComponent[]): Point[] {
  const indices = glyphs.flatMap((glyph) => glyph.pixelIndices);
  const stride = Math.ceil(indices.length / MAX_SAMPLE_COUNT);
  return indices
    .filter((_, position) => position % stride === 0)
    .map((index) => ({ x: index % width, y: Math.floor(index / width) }));
}

function getCropSpan(coordinates: readonly number[]): [start: number, length: number] {
  const start = Math.floor(Math.min(...coordinates)) - CROP_MARGIN_PX;
  return [start, Math.ceil(Math.max(...coordinates)) + CROP_MARGIN_PX - start];
}

/** Makes the lines of `glyphs` horizontal, and crops `image` to them. `glyphs` must not be empty. */
export function correctPerspective(image: GrayImage, glyphs: readonly InkComponent[]): GrayImage {
  const samples = sampleInk(image, glyphs);
  const center = { x: meanBy(samples, "x"), y: meanBy(samples, "y") };
  const points = samples.map(({ x, y }) => ({ x: x - center.x, y: y - center.y }));
  const perspective = estimatePerspective(points, image.width + image.height);

  const projected = points.map(createProjection(perspective));
  const [left, width] = getCropSpan(projected.map((point) => point.x));
  const [top, height] = getCropSpan(projected.map((point) => point.y));
  const [cos, sin] = [Math.cos(perspective.angle), Math.sin(perspective.angle)];
  return createImage(width, height, (column, row) => {
    const depth = 1 - perspective.keystone * (left + column);
    const x = (left + column) / depth;
    const y = (top + row) / depth;
    const sourceX = center.x + x * cos - y * sin;
    const sourceY = center.y + x * sin + y * cos;
    const isInside =
      sourceX >= 0 && sourceX < image.width && sourceY >= 0 && sourceY < image.height;
    return isInside ? samplePixel(image, sourceX, sourceY) : WHITE;
  });
}
