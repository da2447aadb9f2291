import type { Printer } from "@/types/services/printing";

/** Records each printed document. The bytes of its PDF are the HTML itself. */
export function createPrintStandIns() {
  const printedDocuments: string[] = [];
  const printer: Printer = {
    async printHtml(html) {
      printedDocuments.push(html);
    },
    renderPdf: async (html) => new TextEncoder().encode(html),
  };
  return { printer: { ...printer, printedDocuments } };
}
