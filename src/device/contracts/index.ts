import once from "lodash/once";

import type { ContractServices } from "@/types/services/contracts";

import { camera } from "./camera";
import { openDocument, openPdf } from "./documents";
import { countPages, createTextRecognizer } from "./recognizer";

/** The wrappers defer the evaluation of the recognizer and its libraries to the first use. */
export function createContractServices(): ContractServices {
  const getRecognizer = once(() => createTextRecognizer(openDocument));
  return {
    camera,
    textRecognizer: { recognize: (uri, options) => getRecognizer().recognize(uri, options) },
    documentReader: {
      countPages: (uri, mime) => countPages(openDocument, uri, mime),
      openPdf: (uri) => openPdf(uri),
    },
  };
}
