/** `html` is a complete document with no external resources. */
export interface Printer {
  /** Opens the system print dialog. Also resolves if the user cancels. */
  printHtml: (html: string) => Promise<void>;
  /** Undefined in a browser, where the print dialog saves the PDF. */
  renderPdf?: (html: string) => Promise<Uint8Array>;
}

export interface PrintServices {
  printer: Printer;
}
