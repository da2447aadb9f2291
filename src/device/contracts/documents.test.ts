import { requireOptionalNativeModule } from "expo";

import { PDF_MIME } from "@/types/contractFile";

import { openDocument } from "./documents";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireOptionalNativeModule: jest.fn(),
}));

function openPdfWith(nativeModule: object | null) {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
  return openDocument("file:///terms.pdf", { mime: PDF_MIME });
}

test.each([
  ["missingRecognizer", null],
  ["passwordProtected", { inspectPdf: async () => ({ isLocked: true, pageCount: 0 }) }],
  ["damaged", { inspectPdf: () => Promise.reject(new Error("Cannot decode terms.pdf.")) }],
])("reports %s", async (failure, nativeModule) => {
  await expect(openPdfWith(nativeModule)).rejects.toMatchObject({ failure });
});

test("converts the corners of a native line to a text box", async () => {
  const corners = [
    { x: 10, y: 20 },
    { x: 110, y: 30 },
    { x: 110, y: 50 },
    { x: 10, y: 40 },
  ];
  const document = await openPdfWith({
    inspectPdf: async () => ({ isLocked: false, pageCount: 1 }),
    recognizePdfPage: async () => [{ text: "Terms", corners }],
  });

  expect(await document.readPage(0, () => {})).toEqual([
    { text: "Terms", startX: 10, startY: 30, endX: 110, endY: 40, height: 20 },
  ]);
});
