export const WHITE = 255;
/** Once the lighting is flat, darker pixels are ink. */
export const INK_THRESHOLD = 215;

/** Row-major luminance, from 0 (black) to `WHITE`. */
export interface GrayImage {
  width: number;
  height: number;
  pixels: Uint8ClampedArray<ArrayBuffer>;
}

export function createImage(
  width: number,
  height: number,
  getValue: (x: number, y: number) => number,
): GrayImage {
  const pixels = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) pixels[y * width + x] = getValue(x, y);
  }
  return { width, height, pixels };
}

/** Coordinates outside the image read the nearest edge pixel. */
export function getPixel({ width, height, pixels }: GrayImage, x: number, y: number): number {
  const column = Math.max(0, Math.min(x, width - 1));
  const row = Math.max(0, Math.min(y, height - 1));
  return pixels[row * width + column] ?? WHITE;
}

/** Interpolates bilinearly at fractional coordinates. */
export function samplePixel(image: GrayImage, x: number, y: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const weightX = x - left;
  const weightY = y - top;
  const upper =
    getPixel(image, left, top) * (1 - weightX) + getPixel(image, left + 1, top) * weightX;
  const lower =
    getPixel(image, left, top + 1) * (1 - weightX) + getPixel(image, left + 1, top + 1) * weightX;
  return upper * (1 - weightY) + lower * weightY;
}

export function fromRgba({ width, height, data }: ImageData): GrayImage {
  return createImage(width, height, (x, y) => {
    const offset = (y * width + x) * 4;
    return (
      0.3 * (data[offset] ?? 0) + 0.59 * (data[offset + 1] ?? 0) + 0.11 * (data[offset + 2] ?? 0)
    );
  });
}

/** Encodes a binary PGM file, which needs no compression and which Tesseract reads directly. */
export function encodePgm({ width, height, pixels }: GrayImage): Uint8Array<ArrayBuffer> {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n${WHITE}\n`);
  const bytes = new Uint8Array(header.length + pixels.length);
  bytes.set(header);
  bytes.set(pixels, header.length);
  return bytes;
}
