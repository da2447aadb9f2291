import { expect, type FileChooser, type Page } from "@playwright/test";

import { getField, pressButton } from "./actions";
import { openPass } from "./openPass";
import { listDatabaseKeys } from "./storage";

const RECOGNITION_TIMEOUT_MS = 60_000;

export function getContractPath(fileName: string) {
  return `e2e/fixtures/contracts/${fileName}`;
}

export function openContracts(page: Page, fields: Parameters<typeof openPass>[1] = {}) {
  return openPass(page, fields, "/pass/p1/contract");
}

export async function pickFiles(page: Page, files: Parameters<FileChooser["setFiles"]>[0]) {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, "Pick file");
  await (await chooser).setFiles(files);
}

export async function waitForRecognition(page: Page, fileCount = 1) {
  await expect(page.getByTestId("contract-file")).toHaveCount(fileCount);
  await expect(page.getByRole("progressbar")).toHaveCount(0, { timeout: RECOGNITION_TIMEOUT_MS });
}

export async function expectSearchToFind(page: Page, terms: string[]) {
  for (const term of terms) {
    await getField(page, "Search").fill(term);
    await expect(page.getByTestId("current-match").first(), term).toBeInViewport();
    await pressButton(page, "Clear");
    await expect(page.getByTestId("current-match")).toHaveCount(0);
  }
}

export async function expectStoredFileCount(page: Page, count: number) {
  await expect.poll(() => listDatabaseKeys(page, "punchbook-contracts")).toHaveLength(count);
}
