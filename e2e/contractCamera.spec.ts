import type { Page } from "@playwright/test";
import { copyFile, mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { expectNoAxeViolations } from "./support/accessibility";
import { expectText, pressButton, pressDialogButton } from "./support/actions";
import {
  expectSearchToFind,
  expectStoredFileCount,
  getContractPath,
  openContracts,
  pickFiles,
  waitForRecognition,
} from "./support/contracts";
import { openPass } from "./support/openPass";
import { expect, test } from "./support/test";

test.use({
  launchOptions: async ({ launchOptions }, runTests) => {
    // Chromium plays a JPEG as a one-frame video if its extension is .mjpeg.
    const videoDirectory = await mkdtemp(path.join(tmpdir(), "punchbook-camera-"));
    const videoPath = path.join(videoDirectory, "contract.mjpeg");
    await copyFile(getContractPath("en-pt-table.jpg"), videoPath);
    await runTests({
      ...launchOptions,
      args: [
        "--use-fake-device-for-media-stream",
        `--use-file-for-fake-video-capture=${videoPath}`,
      ],
    });
    await rm(videoDirectory, { recursive: true });
  },
});

async function waitForRecognizerCache(page: Page) {
  const entries = await readdir("dist/recognizer", { recursive: true });
  const urls = entries.filter(path.extname).map((entry) => `/recognizer/${entry}`);
  const isCached = () =>
    page.evaluate(
      async (all) => (await Promise.all(all.map((url) => caches.match(url)))).every(Boolean),
      urls,
    );
  await expect.poll(isCached, { timeout: 60_000 }).toBe(true);
}

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow", permissions: ["camera"] });

  test("OCR offline", async ({ page, context }) => {
    await openPass(page);
    await waitForRecognizerCache(page);
    await context.setOffline(true);
    await page.reload();

    await pressButton(page, "Contract");
    await pressButton(page, "Photo");
    await pressButton(page, "Take photo");

    await waitForRecognition(page);
    await expect(page.getByTestId("contract-text")).toContainText("Personal Training Agreement");
    await expectSearchToFind(page, ["Ironleaf", "20 sessions", "1,300", "June 30", "no-show"]);
  });
});

test("Camera denied", async ({ page, context }) => {
  await context.grantPermissions([]);
  await openContracts(page);

  await pressButton(page, "Scan");

  await expect(page.getByRole("alert")).toContainText(/Camera access is off.*site settings/);
  await expectNoAxeViolations(page);
  await pickFiles(page, getContractPath("pdf-text.pdf"));
  await waitForRecognition(page);
  await expectSearchToFind(page, ["refund"]);
});

test.describe("scanning", () => {
  test.use({ permissions: ["camera"] });

  test.beforeEach(async ({ page }) => {
    await openContracts(page);
    await pressButton(page, "Scan");
    await pressButton(page, "Take photo");
    await expectText(page, "Scan page 2");
  });

  test("stores every page except a retaken one", async ({ page }) => {
    await pressButton(page, "Take photo");
    await pressButton(page, "Retake");
    await pressButton(page, "Take photo");
    await pressButton(page, "Done");

    await expect(page.getByTestId("contract-file")).toContainText(["Page 1", "Page 2"]);
    await expectStoredFileCount(page, 2);
  });

  test("captures at the camera's full resolution", async ({ page }) => {
    await expect(page.getByAltText("Page 1")).toHaveJSProperty("naturalHeight", 2048);
  });

  test("discarding stores nothing and turns the camera off", async ({ page }) => {
    const stream = await page
      .locator("video")
      .evaluateHandle((video: HTMLVideoElement) => video.srcObject as MediaStream);

    await pressButton(page, "Close");
    await pressDialogButton(page, "Discard");

    await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
    await expectStoredFileCount(page, 0);
  });

  test("has no axe violations", async ({ page }) => {
    await expectNoAxeViolations(page);
  });
});
