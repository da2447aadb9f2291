import { buildContractFile } from "@test/contractBuilders";
import { readFile } from "node:fs/promises";

import { expectNoAxeViolations } from "./support/accessibility";
import { expectText, getButton, getField, pressButton, pressDialogButton } from "./support/actions";
import {
  expectSearchToFind,
  expectStoredFileCount,
  getContractPath,
  openContracts,
  pickFiles,
  waitForRecognition,
} from "./support/contracts";
import { expect, test } from "./support/test";

function buildFile(name: string, content: string | Buffer) {
  return { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
}

const SEARCH_TERMS = {
  "ko-pt-table.jpg": ["쇠별", "30회", "1,650,000", "8월 31일", "24시간", "위약금", "(PT)"],
  "pdf-text.pdf": ["솔바람터", "2,000,000", "English summary"],
  "pdf-form.pdf": ["Total price $480"],
  "pdf-scanned.pdf": ["Tidewren", "$400", "7 Jun 2027", "weather"],
};

for (const [fileName, terms] of Object.entries(SEARCH_TERMS)) {
  test(`${fileName} becomes searchable, and the workers are released`, async ({ page }) => {
    await openContracts(page);

    await pickFiles(page, getContractPath(fileName));

    await waitForRecognition(page);
    await expectSearchToFind(page, terms);
    await expect.poll(() => page.workers()).toEqual([]);
  });
}

test("recognition resumes after a reload", async ({ page }) => {
  await openContracts(page);
  await pickFiles(page, getContractPath("en-pt-table.jpg"));
  await expect(page.getByRole("progressbar")).toBeVisible();

  await page.reload();

  await waitForRecognition(page);
  await expectSearchToFind(page, ["refund"]);
});

test("a sideways photo is read once it is rotated", async ({ page }) => {
  const photo = await readFile(getContractPath("en-pt-table.jpg"));
  // An EXIF segment with orientation 8, which turns the picture a quarter turn counterclockwise.
  const exif = Buffer.from(
    "ffe100224578696600004d4d002a00000008000101120003000000010008000000000000",
    "hex",
  );
  await openContracts(page);
  await pickFiles(
    page,
    buildFile("sideways.jpg", Buffer.concat([photo.subarray(0, 2), exif, photo.subarray(2)])),
  );
  await waitForRecognition(page);
  await expectText(page, "open it and rotate it");

  await pressButton(page, /^Open sideways/);
  await pressButton(page, "Rotate");
  await pressButton(page, "Close");

  await expect(getButton(page, "Retry")).toBeHidden();
  await waitForRecognition(page);
  await expectSearchToFind(page, ["Ironleaf"]);
});

test("only the first 30 pages of a PDF are read", async ({ page }) => {
  await page.setContent(
    Array.from(
      { length: 31 },
      (_, index) => `<p style="break-after: page">Sheet ${index + 1}</p>`,
    ).join(""),
  );
  const pdf = await page.pdf();
  await openContracts(page);

  await pickFiles(page, buildFile("long.pdf", pdf));

  await waitForRecognition(page);
  await expectText(page, "PDF · 31 pages");
  await expectText(page, "Only the first 30 pages were read.");
  await expect(page.getByTestId("contract-text")).toHaveText(/Sheet 30$/);
});

test("each refused file is named with its cause, and nothing is stored", async ({ page }) => {
  const truncateFixture = async (name: string) =>
    (await readFile(getContractPath(name))).subarray(0, 5000);
  await openContracts(page);

  await pickFiles(page, [
    buildFile("empty.pdf", ""),
    buildFile("cut.pdf", await truncateFixture("pdf-text.pdf")),
    buildFile("cut.jpg", await truncateFixture("en-pt-table.jpg")),
    buildFile("notes.txt", "Not a contract"),
  ]);

  await expect(page.getByRole("alert")).toHaveText([
    /^empty.pdf .* is empty/,
    /^cut.pdf .* is damaged/,
    /^cut.jpg .* is damaged/,
    /^notes.txt .* not supported/,
  ]);
  await expectStoredFileCount(page, 0);
});

test("a password-protected PDF is kept, with the reason and Retry", async ({ page }) => {
  await openContracts(page);

  await pickFiles(page, getContractPath("pdf-locked.pdf"));

  await waitForRecognition(page);
  await expectText(page, "This PDF is password-protected.");
  await expect(getButton(page, "Retry")).toBeVisible();
  await expectStoredFileCount(page, 1);
});

test("Retry succeeds once the language data can load", async ({ page, context }) => {
  await context.route("**/*.traineddata.gz", (route) => route.fulfill({ status: 304 }));
  await openContracts(page);
  await pickFiles(page, getContractPath("en-pt-table.jpg"));
  await waitForRecognition(page);
  await expectText(page, "The text reader didn't load.");

  await context.unrouteAll();
  await pressButton(page, "Retry");

  await expect(getButton(page, "Retry")).toBeHidden();
  await waitForRecognition(page);
  await expectSearchToFind(page, ["refund"]);
});

test("a PDF opens in a new tab", async ({ page }) => {
  await openContracts(page);
  await pickFiles(page, getContractPath("pdf-text.pdf"));

  const popup = page.waitForEvent("popup");
  await pressButton(page, "Open pdf-text.pdf, PDF · 2 pages");

  await expect(await popup).toHaveURL(/^blob:/);
});

test("deleting a file removes its bytes", async ({ page }) => {
  await openContracts(page);
  await pickFiles(page, getContractPath("pdf-text.pdf"));
  await expectStoredFileCount(page, 1);

  await pressButton(page, "Delete pdf-text.pdf");
  await pressDialogButton(page, "Delete");

  await expectText(page, "No contract yet");
  await expectStoredFileCount(page, 0);
});

test("Enter scrolls to the next match in another file and keeps the focus", async ({ page }) => {
  const ocrText = `A refund clause.\n${"Another clause.\n".repeat(60)}`;
  await openContracts(page, {
    contractFiles: [buildContractFile({ ocrText }), buildContractFile({ ocrText })],
  });
  await getField(page, "Search").fill("REFUND");
  await expect(page.getByTestId("match-count")).toHaveText("1 of 2 matches");

  await page.keyboard.press("Enter");

  await expect(
    page.getByTestId("contract-text").last().getByTestId("current-match"),
  ).toBeInViewport();
  await expect(getField(page, "Search")).toBeFocused();
});

test("the file list, search results and image viewer have no axe violations", async ({ page }) => {
  const contractFiles = [
    buildContractFile({ ocrText: "Refund\tA refund costs 10%." }),
    buildContractFile(),
  ];
  await openContracts(page, { contractFiles });
  await pickFiles(page, getContractPath("en-pt-table.jpg"));
  await pressButton(page, "Refund");
  await expectText(page, "1 of 2 matches");
  await expectNoAxeViolations(page);

  await pressButton(page, /^Open en-pt-table/);
  await pressButton(page, "Zoom in");
  await expectNoAxeViolations(page);
});
