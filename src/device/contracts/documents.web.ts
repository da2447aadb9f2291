import { PDF_MIME } from "@/types/contractFile";
import { RecognitionError } from "@/types/services/contracts";

import { openImageDocument } from "./browser/imageDocument";
import type { OpenDocument } from "./recognizer";

export const openDocument: OpenDocument = async (uri, { mime, rotationDeg }) => {
  const blob = await (await fetch(uri)).blob();
  if (mime !== PDF_MIME) return openImageDocument(blob, mime, rotationDeg);

  const { openPdfDocument } = await import("./browser/pdfDocument").catch((error: unknown) => {
    throw new RecognitionError("missingRecognizer", error);
  });
  return openPdfDocument(blob);
};

export async function openPdf(uri: string): Promise<void> {
  window.open(uri, "_blank");
}
