import noop from "lodash/noop";
import { createWorker, OEM, PSM, type Worker } from "tesseract.js";

import { encodePgm, type GrayImage, WHITE } from "../cleanup/grayImage";
import type { TextBox } from "../textLayout";
import { getAssetUrl } from "./assets";
import { correctLine, findDoubtfulLines, HANGUL_PASS, PT_PASS } from "./koreanCorrection";
import { getOcrLines, isPageLegible, type OcrLine, toTextBoxes } from "./ocrLines";

const BOTH_LANGUAGES = "kor+eng";
const TESSERACT_CONFIG = [
  // A single block keeps the cells of a table row on one line.
  `tessedit_pageseg_mode ${PSM.SINGLE_BLOCK}`,
  "preserve_interword_spaces 1",
  // The cleanup has already inverted light text.
  "tessedit_do_invert 0",
  // Diagnostics otherwise go to console.error.
  "debug_file /dev/null",
].join("\n");
const LINE_PADDING_PX = 4;
/** The part of a page's progress that is complete at the start and the end of the first pass. */
const FIRST_PASS_PROGRESS = { start: 0.3, end: 0.9 };

export interface TesseractReader {
  readImage(image: GrayImage, onProgress: (progress: number) => void): Promise<TextBox[]>;
  terminate(): void;
}

function startWorker(onProgress: (progress: number) => void): Promise<Worker> {
  return new Promise((resolve, reject) => {
    createWorker(
      BOTH_LANGUAGES,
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
          if (status === "recognizing text") onProgress(progress);
        },
      },
      TESSERACT_CONFIG,
    ).then(resolve, reject);
  });
}

/** Whitens everything but `lines`, which keeps their coordinates. */
function isolateLines(image: GrayImage, lines: readonly OcrLine[]): GrayImage {
  const pixels = new Uint8ClampedArray(image.pixels.length).fill(WHITE);
  for (const { top, bottom } of lines) {
    const start = Math.max(top - LINE_PADDING_PX, 0) * image.width;
    pixels.set(image.pixels.subarray(start, (bottom + LINE_PADDING_PX) * image.width), start);
  }
  return { ...image, pixels };
}

export async function createTesseractReader(): Promise<TesseractReader> {
  let reportProgress: (progress: number) => void = noop;
  let activeLanguages = BOTH_LANGUAGES;
  const worker = await startWorker((progress) => reportProgress(progress));

  async function readLines(image: GrayImage, languages: string): Promise<OcrLine[]> {
    if (languages !== activeLanguages) await worker.reinitialize(languages);
    activeLanguages = languages;
    const { data } = await worker.recognize(new Blob([encodePgm(image)]), {}, { blocks: true });
    return getOcrLines(data);
  }

  return {
    async readImage(image, onProgress) {
      const { start, end } = FIRST_PASS_PROGRESS;
      reportProgress = (progress) => onProgress(start + progress * (end - start));
      let lines = await readLines(image, BOTH_LANGUAGES);
      reportProgress = noop;
      if (!isPageLegible(lines)) return [];

      for (const pass of [HANGUL_PASS, PT_PASS]) {
        const doubtfulLines = findDoubtfulLines(pass, lines);
        if (doubtfulLines.length === 0) continue;
        const rereadLines = await readLines(isolateLines(image, doubtfulLines), pass.language);
        lines = lines.map((line) => correctLine(pass, line, rereadLines));
      }
      return toTextBoxes(lines);
    },
    terminate: () => worker.terminate(),
  };
}
