import { JPEG_BYTES } from "@test/contractBuilders";
import { createContractStandIns } from "@test/standIns/contracts";
import { buildPickedFile } from "@test/standIns/files";

import { createDrafts } from "./contractDrafts";

function createReader(fields = {}) {
  return Object.assign(createContractStandIns().documentReader, fields);
}

test("takes the type from the bytes, not from the name", async () => {
  const { drafts } = await createDrafts(createReader({ pageCount: 3 }), [
    buildPickedFile("terms.jpg", "%PDF-1.7"),
  ]);

  expect(drafts).toMatchObject([{ mime: "application/pdf", pageCount: 3 }]);
});

test("refuses a file over 30 MB without reading it", async () => {
  const file = {
    ...buildPickedFile("big.jpg", JPEG_BYTES),
    sizeBytes: 30 * 1024 * 1024 + 1,
    readBytes: jest.fn(),
  };

  const { rejectedFiles } = await createDrafts(createReader(), [file]);

  expect(rejectedFiles).toEqual([{ name: "big.jpg", reason: "tooLarge" }]);
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("releases a refused file and keeps the others", async () => {
  const files = [buildPickedFile("empty.pdf", ""), buildPickedFile("terms.jpg", JPEG_BYTES)];

  const { drafts } = await createDrafts(createReader(), files);

  expect(drafts.map(({ file }) => file.name)).toEqual(["terms.jpg"]);
  expect(files.map((file) => file.isReleased)).toEqual([true, false]);
});

test("keeps a PDF when the recognizer is missing", async () => {
  const reader = createReader({ failure: "missingRecognizer" });

  const { drafts } = await createDrafts(reader, [buildPickedFile("terms.pdf", "%PDF-1.7")]);

  expect(drafts).toMatchObject([{ pageCount: 0 }]);
});
