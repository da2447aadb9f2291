// A Web Worker entry point, bundled by scripts/buildRecognizerAssets.mjs.
import type { Rotation } from "@/types/contractFile";

import { cleanPage, WORKING_LONG_SIDE_PX } from "../cleanup/cleanPage";
import { fromRgba, type GrayImage } from "../cleanup/grayImage";

export interface CleanupRequest {
  bitmap: ImageBitmap;
  rotationDeg: Rotation;
}

function rasterizeBitmap({ bitmap, rotationDeg }: CleanupRequest): GrayImage {
  const scale = WORKING_LONG_SIDE_PX / Math.max(bitmap.width, bitmap.height);
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);
  const canvas =
    rotationDeg % 180 === 0
      ? new OffscreenCanvas(width, height)
      : new OffscreenCanvas(height, width);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context is available for a ${width}x${height} canvas.`);

  // Transparent pixels would otherwise read as black.
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = "high";
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((rotationDeg * Math.PI) / 180);
  context.drawImage(bitmap, -width / 2, -height / 2, width, height);
  return fromRgba(context.getImageData(0, 0, canvas.width, canvas.height));
}

self.onmessage = (event: MessageEvent<CleanupRequest>) => {
  const image = cleanPage(rasterizeBitmap(event.data));
  self.postMessage(image, { transfer: [image.pixels.buffer] });
};
