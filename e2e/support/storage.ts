import { expect, type Page } from "@playwright/test";
import { createTestId } from "@test/builders";
import { createFileStandIns } from "@test/standIns/files";
import { createStorageStandIns } from "@test/standIns/storage";
import { seedData } from "@test/storedData";

import type { AppData } from "@/types/appData";

const BLANK_PATH = "/blank.html";

/** Opens an empty page on the app's origin, from which storage can be changed with no app running. */
export async function closeApp(page: Page) {
  await page.route(BLANK_PATH, (route) => route.fulfill({ contentType: "text/html", body: "" }));
  await page.goto(BLANK_PATH);
  await page.unroute(BLANK_PATH);
}

export async function writeLocalStorage(page: Page, entries: [string, string][]) {
  await page.evaluate((pairs) => {
    for (const [key, value] of pairs) localStorage.setItem(key, value);
  }, entries);
}

/** Stores `data` in the repository's format, opens `path` and waits for the first screen. */
export async function openApp(
  page: Page,
  { data, path = "/" }: { data?: AppData; path?: string } = {},
) {
  if (data) {
    const services = {
      ...createStorageStandIns(),
      ...createFileStandIns(),
      createId: createTestId,
    };
    await seedData(services, data);
    await closeApp(page);
    await writeLocalStorage(page, [...services.primaryStore.values]);
  }
  await page.goto(path);
  await expect(page.getByRole("heading").first()).toBeVisible();
}
