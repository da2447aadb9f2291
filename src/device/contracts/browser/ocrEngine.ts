import noop from "lodash/noop";

import { RecognitionError } from "@/types/services/contracts";

import type { GrayImage } from "../cleanup/grayImage";
import type { TextBox } from "../textLayout";
import { getAssetUrl } from "./assets";
import type { CleanupRequest } from "./cleanup.worker";
import type { TesseractReader } from "./tesseractReader";

/** tesseract.js never settles a call whose worker crashes, which would block every later job. */
const PAGE_TIMEOUT_MS = 180_000;

interface OcrEngine {
  /** Takes ownership of `request.bitmap`. */
  readImage(request: CleanupRequest, onProgress: (progress: number) => void): Promise<TextBox[]>;
  terminate(): void;
}

function runCleanupWorker(request: CleanupRequest): Promise<GrayImage> {
  const worker = new Worker(getAssetUrl("cleanup.worker.js"));
  return new Promise<GrayImage>((resolve, reject) => {
    worker.onmessage = (event: MessageEvent<GrayImage>) => resolve(event.data);
    worker.onerror = (event) => {
      event.preventDefault();
      // A script that fails to load raises a plain Event.
      const failure = event instanceof ErrorEvent ? "unexpected" : "missingRecognizer";
      reject(new RecognitionError(failure, event));
    };
    worker.postMessage(request, [request.bitmap]);
  }).finally(() => worker.terminate());
}

async function loadReader(): Promise<TesseractReader> {
  try {
    const { createTesseractReader } = await import("./tesseractReader");
    return await createTesseractReader();
  } catch (error) {
    throw new RecognitionError("missingRecognizer", error);
  }
}

function withTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, timeoutMs, new Error(`Timed out after ${timeoutMs} ms.`));
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Tesseract loads on the first `readImage`, while that image is being cleaned. */
export function createOcrEngine(): OcrEngine {
  let readerPromise: Promise<TesseractReader> | undefined;

  return {
    readImage(request, onProgress) {
      readerPromise ??= loadReader();
      const boxes = Promise.all([readerPromise, runCleanupWorker(request)]).then(
        ([reader, image]) => reader.readImage(image, onProgress),
      );
      return withTimeout(boxes, PAGE_TIMEOUT_MS);
    },
    terminate() {
      // `readImage` has already reported a failure to load.
      readerPromise?.then((reader) => reader.terminate(), noop);
    },
  };
}
