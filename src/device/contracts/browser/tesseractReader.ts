import noop from "lodash/noop";
import { createWorker, OEM, PSM, type Worker } from "tesseract.js";

import { encodePgm, type GrayImage } from "../cleanup/grayImage";
import type { TextBox } from "../textLayout";
import { getAssetUrl } from "./assets";
import { getTextBoxes } from "./tesseractBoxes";

export interface TesseractReader {
  readImage(image: GrayImage, onProgress: (progress: number) => void): Promise<TextBox[]>;
  terminate(): void;
}

export async function createTesseractReader(): Promise<TesseractReader> {
  let reportProgress: (progress: number) => void = noop;
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker(
      ["kor", "eng"],
      OEM.LSTM_ONLY,
      {
        // Each of these three paths defaults to a CDN.
        workerPath: getAssetUrl("tesseract.worker.min.js"),
        corePath: getAssetUrl("tesseract-core-simd-lstm.js"),
        langPath: getAssetUrl("languages"),
        workerBlobURL: false,
        cacheMethod: "none",
        // A language file that fails to load is reported only here.
        errorHandler: reject,
        logger({ status, progress }) {
          if (status === "recognizing text") reportProgress(progress);
        },
      },
      // Tesseract's diagnostics otherwise go to console.error.
      "debug_file /dev/null",
    ).then(resolve, reject);
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    preserve_interword_spaces: "1",
  });

  return {
    async readImage(image, onProgress) {
      reportProgress = onProgress;
      const { data } = await worker.recognize(new Blob([encodePgm(image)]), {}, { blocks: true });
      return getTextBoxes(data);
    },
    terminate: () => worker.terminate(),
  };
}
