import { File } from "expo-file-system";
import { getLocales } from "expo-localization";
import { type FilePrintOptions, printAsync, printToFileAsync } from "expo-print";

import type { Printer } from "@/types/services/printing";

const LETTER_SIZE_PT = { width: 612, height: 792 };
const A4_SIZE_PT = { width: 595, height: 842 };
const LETTER_REGION_CODES = ["US", "CA", "MX", "PH", "CL", "CO"];
/** Only iOS reads this option. Android takes its margins from the document's `@page` rule. */
const MARGINS_PT = { top: 45, right: 45, bottom: 51, left: 45 };

function createPrintOptions(html: string): FilePrintOptions {
  const usesLetter = LETTER_REGION_CODES.includes(getLocales()[0].regionCode ?? "");
  return { html, margins: MARGINS_PT, ...(usesLetter ? LETTER_SIZE_PT : A4_SIZE_PT) };
}

/** iOS rejects with this code when the user closes the dialog without printing. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE";
}

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync(createPrintOptions(html));
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },

  async renderPdf(html) {
    const { uri } = await printToFileAsync(createPrintOptions(html));
    const temporaryFile = new File(uri);
    try {
      return await temporaryFile.bytes();
    } finally {
      temporaryFile.delete();
    }
  },
};
