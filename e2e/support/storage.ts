import { expect, type Page } from "@playwright/test";
import { createTestId } from "@test/builders";
import { createFileStandIns } from "@test/standIns/files";
import { createStorageStandIns } from "@test/standIns/storage";
import { seedData } from "@test/storedData";

import { ROOT_KEY } from "@/db/keys";
import type { AppData } from "@/types/appData";

import { pressButton } from "./actions";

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

export function readLocalStorage(page: Page) {
  return page.evaluate(() => Object.entries<string>(localStorage).sort());
}

/** Resolves to the keys of one of the app's IndexedDB databases, or `[]` if it does not exist. */
export function listDatabaseKeys(page: Page, name: "punchbook-snapshot" | "punchbook-contracts") {
  return page.evaluate(async (databaseName) => {
    const databases = await indexedDB.databases();
    if (!databases.some((database) => database.name === databaseName)) return [];
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open(databaseName));
    const [storeName] = database.objectStoreNames;
    const keys = await getResult(
      database.transaction(storeName).objectStore(storeName).getAllKeys(),
    );
    database.close();
    return keys as string[];
  }, name);
}

export async function waitForSnapshot(page: Page) {
  const rootValue = await page.evaluate((key) => localStorage.getItem(key), ROOT_KEY);
  await expect
    .poll(() => listDatabaseKeys(page, "punchbook-snapshot"))
    .toContain(JSON.parse(rootValue!).content.indexKey);
}

export async function pickBackup(page: Page, bytes: Uint8Array, name = "backup.zip") {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, "Restore from backup");
  await (await chooser).setFiles({ name, mimeType: "application/zip", buffer: Buffer.from(bytes) });
}
