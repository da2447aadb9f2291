import type { Printer } from "@/types/services/printing";

const FRAME_ID = "print-frame";

/** The web build of expo-print ignores `html` and prints the app, so this prints an iframe. */
export const printer: Printer = {
  async printHtml(html) {
    // Mobile browsers read the frame after `print` returns, so it stays until the next call.
    document.getElementById(FRAME_ID)?.remove();

    const frame = document.createElement("iframe");
    frame.id = FRAME_ID;
    frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.addEventListener("load", resolve, { once: true });
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
