import {
  getDocument,
  GlobalWorkerOptions,
  OPS,
  type PDFPageProxy,
  Util,
  VerbosityLevel,
} from "pdfjs-dist/legacy/build/pdf.mjs";

import type { RecognitionFailure } from "@/types/contractFile";
import { RecognitionError } from "@/types/services/contracts";

import type { PagedDocument } from "../recognizer";
import type { TextBox } from "../textLayout";
import { getAssetUrl } from "./assets";
import { createOcrEngine } from "./ocrEngine";

const PAGE_LONG_SIDE_PX = 2400;
/** A scanned page can have a short text layer, such as a scanner app's footer. */
const MIN_TEXT_LAYER_LENGTH = 200;
/** The distance from the baseline to the middle of a line, as a share of the font size. */
const MIDLINE_RATIO = 0.35;
const MAX_FIELD_FONT_SIZE_PT = 12;

const FAILURES_BY_ERROR_NAME: Record<string, RecognitionFailure> = {
  PasswordException: "passwordProtected",
  InvalidPDFException: "damaged",
  UnknownErrorException: "damaged",
};

async function readTextLayer(page: PDFPageProxy): Promise<TextBox[]> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return items
    .filter((item) => "str" in item)
    .map(({ str, transform, width, height }) => {
      const [directionX, directionY, , , x, y] = Util.transform(viewport.transform, transform);
      const angle = Math.atan2(directionY, directionX);
      const startX = x + Math.sin(angle) * height * MIDLINE_RATIO;
      const startY = y - Math.cos(angle) * height * MIDLINE_RATIO;
      const endX = startX + Math.cos(angle) * width;
      const endY = startY + Math.sin(angle) * width;
      return { text: str, startX, startY, endX, endY, height };
    });
}

/** Values typed into a PDF form are annotations, which the text layer leaves out. */
async function readFormFields(page: PDFPageProxy): Promise<TextBox[]> {
  const viewport = page.getViewport({ scale: 1 });
  const annotations = await page.getAnnotations();
  return annotations
    .filter(({ fieldType, fieldValue }) => fieldType === "Tx" && fieldValue)
    .map(({ fieldValue, rect }) => {
      const [startX, bottom, endX, top] = viewport.convertToViewportRectangle(rect);
      const y = (top + bottom) / 2;
      const height = Math.min(Math.abs(bottom - top), MAX_FIELD_FONT_SIZE_PT);
      return { text: fieldValue, startX, startY: y, endX, endY: y, height };
    });
}

async function needsOcr(page: PDFPageProxy, textLayer: readonly TextBox[]): Promise<boolean> {
  const textLength = textLayer.map((box) => box.text.trim()).join("").length;
  if (textLength >= MIN_TEXT_LAYER_LENGTH) return false;
  return textLength === 0 || (await page.getOperatorList()).fnArray.includes(OPS.paintImageXObject);
}

async function renderPage(page: PDFPageProxy): Promise<ImageBitmap> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: PAGE_LONG_SIDE_PX / Math.max(width, height) });
  const canvas = document.createElement("canvas");
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  // The "display" intent waits for animation frames, which a background tab never gets.
  await page.render({ canvas, viewport, intent: "print" }).promise;
  return createImageBitmap(canvas);
}

export async function openPdfDocument(blob: Blob): Promise<PagedDocument> {
  GlobalWorkerOptions.workerSrc = getAssetUrl("pdf.worker.min.js");
  const loadingTask = getDocument({
    data: await blob.arrayBuffer(),
    cMapUrl: getAssetUrl("cmaps/"),
    wasmUrl: getAssetUrl("wasm/"),
    verbosity: VerbosityLevel.ERRORS,
  });
  const pdf = await loadingTask.promise.catch(async (error: Error) => {
    await loadingTask.destroy();
    throw new RecognitionError(FAILURES_BY_ERROR_NAME[error.name] ?? "missingRecognizer", error);
  });
  const engine = createOcrEngine();

  return {
    pageCount: pdf.numPages,
    async readPage(pageIndex, onProgress) {
      const page = await pdf.getPage(pageIndex + 1);
      const textLayer = [...(await readTextLayer(page)), ...(await readFormFields(page))];
      if (!(await needsOcr(page, textLayer))) return textLayer;
      const bitmap = await renderPage(page);
      page.cleanup();
      return engine.readImage({ bitmap, rotationDeg: 0 }, onProgress);
    },
    async close() {
      engine.terminate();
      await loadingTask.destroy();
    },
  };
}
