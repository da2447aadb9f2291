import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";

import { printer } from "./printer";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn() }));

function rejectPrintWith(code: string) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test("closing the iOS print dialog is not a failure", async () => {
  rejectPrintWith("ERR_PRINT_INCOMPLETE");

  await expect(printer.printHtml("<p>Statement</p>")).resolves.toBeUndefined();
});

test("a failed print job rejects", async () => {
  rejectPrintWith("ERR_PRINTING_JOB_FAILED");

  await expect(printer.printHtml("<p>Statement</p>")).rejects.toThrow("ERR_PRINTING_JOB_FAILED");
});

test("renderPdf deletes the temporary file after reading it", async () => {
  const bytes = new Uint8Array([1, 2, 3]);
  const temporaryFile = { bytes: async () => bytes, delete: jest.fn() };
  jest
    .mocked(printToFileAsync)
    .mockResolvedValueOnce({ uri: "file:///cache/a.pdf", numberOfPages: 1 });
  jest.mocked(File).mockImplementationOnce(() => temporaryFile as unknown as File);

  await expect(printer.renderPdf?.("<p>Statement</p>")).resolves.toBe(bytes);
  expect(temporaryFile.delete).toHaveBeenCalled();
});
