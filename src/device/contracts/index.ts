import type { ContractServices } from "@/types/services/contracts";

import { camera } from "./camera";
import { openDocument, openPdf } from "./documents";
import { countPages, createTextRecognizer, type OpenDocument } from "./recognizer";

// The wrapper defers the evaluation of ./documents and its libraries to the first use.
const openLazily: OpenDocument = (uri, options) => openDocument(uri, options);

export function createContractServices(): ContractServices {
  return {
    camera,
    textRecognizer: createTextRecognizer(openLazily),
    documentReader: {
      countPages: (uri, mime) => countPages(openLazily, uri, mime),
      openPdf: (uri) => openPdf(uri),
    },
  };
}
