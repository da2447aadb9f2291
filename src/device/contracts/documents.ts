import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { shareAsync } from "expo-sharing";
import { Image } from "react-native";

import { PDF_MIME, type Rotation } from "@/types/contractFile";
import { RecognitionError } from "@/types/services/contracts";

import { createImageDecodingError, type OpenDocument, type PagedDocument } from "./recognizer";
import type { TextBox } from "./textLayout";
import {
  getNativeRecognizer,
  type NativeRecognizer,
  type NativeTextLine,
} from "../../../modules/text-recognizer";

/** About 260 dpi for an A4 page. */
const PAGE_LONG_SIDE_PX = 3000;

function requireNativeRecognizer(): NativeRecognizer {
  const recognizer = getNativeRecognizer();
  if (!recognizer) throw new RecognitionError("missingRecognizer");
  return recognizer;
}

function toTextBox({ text, corners }: NativeTextLine): TextBox {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  return {
    text,
    startX: (topLeft.x + bottomLeft.x) / 2,
    startY: (topLeft.y + bottomLeft.y) / 2,
    endX: (topRight.x + bottomRight.x) / 2,
    endY: (topRight.y + bottomRight.y) / 2,
    height: Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y),
  };
}

/** Recognizes a temporary copy whose pixels have the EXIF orientation and `rotationDeg` applied. */
async function recognizeImage(uri: string, rotationDeg: Rotation): Promise<TextBox[]> {
  const recognizer = requireNativeRecognizer();
  const context = ImageManipulator.manipulate(uri).rotate(rotationDeg);
  const image = await context.renderAsync().finally(() => context.release());
  const copy = await image.saveAsync().finally(() => image.release());
  const lines = await recognizer
    .recognizeImage(copy.uri)
    .finally(() => new File(copy.uri).delete());
  return lines.map(toTextBox);
}

async function openImageDocument(
  uri: string,
  mime: string | undefined,
  rotationDeg: Rotation,
): Promise<PagedDocument> {
  await Image.getSize(uri).catch((error: unknown) => {
    throw createImageDecodingError(mime, error);
  });
  return { pageCount: 1, readPage: () => recognizeImage(uri, rotationDeg), async close() {} };
}

async function openPdfDocument(uri: string): Promise<PagedDocument> {
  const recognizer = requireNativeRecognizer();
  const { isLocked, pageCount } = await recognizer.inspectPdf(uri).catch((error: unknown) => {
    throw new RecognitionError("damaged", error);
  });
  if (isLocked) throw new RecognitionError("passwordProtected");
  return {
    pageCount,
    async readPage(pageIndex) {
      const lines = await recognizer.recognizePdfPage(uri, pageIndex, PAGE_LONG_SIDE_PX);
      return lines.map(toTextBox);
    },
    async close() {},
  };
}

export const openDocument: OpenDocument = (uri, { mime, rotationDeg = 0 }) =>
  mime === PDF_MIME ? openPdfDocument(uri) : openImageDocument(uri, mime, rotationDeg);

export function openPdf(uri: string): Promise<void> {
  return shareAsync(uri, { mimeType: PDF_MIME, UTI: "com.adobe.pdf" });
}
