import type { Rotation } from "@/types/contractFile";

import { createImageDecodingError, type PagedDocument } from "../recognizer";
import { createOcrEngine } from "./ocrEngine";

export async function openImageDocument(
  blob: Blob,
  mime: string | undefined,
  rotationDeg: Rotation = 0,
): Promise<PagedDocument> {
  // Decoding applies the EXIF orientation.
  const bitmap = await createImageBitmap(blob).catch((error: unknown) => {
    throw createImageDecodingError(mime, error);
  });
  const engine = createOcrEngine();
  return {
    pageCount: 1,
    readPage: (_pageIndex, onProgress) => engine.readImage({ bitmap, rotationDeg }, onProgress),
    async close() {
      bitmap.close();
      engine.terminate();
    },
  };
}
