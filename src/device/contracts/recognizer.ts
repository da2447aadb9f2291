import { Mutex } from "async-mutex";

import { HEIF_MIME, MAX_RECOGNIZED_PAGES } from "@/types/contractFile";
import {
  RecognitionError,
  type RecognitionOptions,
  type TextRecognizer,
} from "@/types/services/contracts";

import { joinTextBoxes, type TextBox } from "./textLayout";

/** An image or a PDF, opened by the platform's engine. */
export interface PagedDocument {
  pageCount: number;
  readPage(pageIndex: number, onProgress: (progress: number) => void): Promise<TextBox[]>;
  /** Releases the engine's memory and temporary files. */
  close(): Promise<void>;
}

export type OpenDocument = (
  uri: string,
  options: Pick<RecognitionOptions, "mime" | "rotationDeg">,
) => Promise<PagedDocument>;

/** Most browsers and Android before version 9 cannot decode even an intact HEIF image. */
export function createImageDecodingError(
  mime: string | undefined,
  cause: unknown,
): RecognitionError {
  return new RecognitionError(mime === HEIF_MIME ? "noDecoder" : "damaged", cause);
}

async function readPages(
  document: PagedDocument,
  { onProgress, signal }: RecognitionOptions,
): Promise<string> {
  const pageCount = Math.min(document.pageCount, MAX_RECOGNIZED_PAGES);
  const pageTexts: string[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    if (signal?.aborted) throw new Error(`Recognition was aborted at pageIndex ${pageIndex}.`);
    const reportProgress = (progress: number): void =>
      onProgress?.((pageIndex + progress) / pageCount);
    pageTexts.push(joinTextBoxes(await document.readPage(pageIndex, reportProgress)));
    reportProgress(1);
  }

  // A PDF can hold Hangul as separate letters, which search would not match.
  const text = pageTexts.filter(Boolean).join("\n\n").normalize("NFC");
  if (text === "") throw new RecognitionError("noText");
  return text;
}

export function createTextRecognizer(openDocument: OpenDocument): TextRecognizer {
  const jobQueue = new Mutex();
  return {
    recognize: (uri, options = {}) =>
      jobQueue.runExclusive(async () => {
        const document = await openDocument(uri, options);
        return readPages(document, options).finally(() => document.close());
      }),
  };
}

export async function countPages(
  openDocument: OpenDocument,
  uri: string,
  mime: string,
): Promise<number> {
  const document = await openDocument(uri, { mime });
  await document.close();
  return document.pageCount;
}
