import type { Page } from "@playwright/test";
import { buildAppData, buildCheck, buildLedger, buildSession } from "@test/builders";
import { buildSync } from "esbuild";

import { encodeValue } from "@/db/envelope";
import { ROOT_KEY } from "@/db/keys";

import { expectNoAxeViolations } from "./support/accessibility";
import {
  addSession,
  expectFigures,
  expectText,
  fillFields,
  getButton,
  getField,
  getVisible,
  pressButton,
} from "./support/actions";
import {
  closeApp,
  openApp,
  readLocalStorage,
  waitForSnapshot,
  writeLocalStorage,
} from "./support/storage";
import { expect, test } from "./support/test";

const data = buildAppData([
  buildLedger({
    pass: { id: "p1" },
    sessions: [buildSession({ date: "2027-01-18" })],
    balanceChecks: [buildCheck({ confirmedBalance: 8, isOpening: true })],
  }),
]);
const PASS_PATH = "/pass/p1";

function changeLastDigit(value: string) {
  return value.replace(/\d(?=\D*$)/, (digit) => String((Number(digit) + 1) % 10));
}

async function deleteSnapshot(page: Page) {
  await page.evaluate(
    () =>
      new Promise(
        (resolve) =>
          (indexedDB.deleteDatabase("punchbook-snapshot").onsuccess = () => resolve(true)),
      ),
  );
}

test("a reload right after saving loses nothing", async ({ page }) => {
  await openApp(page, { data, path: PASS_PATH });

  await addSession(page, "2027-01-11");
  await expect(page).toHaveURL(PASS_PATH);
  await page.reload();

  await expectFigures(page, { bookable: 6 });
});

test("with full storage a save fails visibly, changes nothing and can be retried", async ({
  page,
}) => {
  await openApp(page, { data, path: PASS_PATH });
  await page.evaluate(() => {
    let filler = "";
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem("filler", filler + "x".repeat(length));
        filler += "x".repeat(length);
      } catch {}
    }
  });
  const entriesBefore = await readLocalStorage(page);

  await pressButton(page, "Add session");
  await fillFields(page, { Date: "2027-01-11" });
  await pressButton(page, "Save");

  await expectText(page, "Couldn't save");
  await expect(getField(page, "Date")).toHaveValue("2027-01-11");
  expect(await readLocalStorage(page)).toEqual(entriesBefore);

  await page.evaluate(() => localStorage.removeItem("filler"));
  await pressButton(page, "Save");
  await expectFigures(page, { bookable: 6 });
});

test("one changed digit in any stored key is repaired", async ({ page }) => {
  await openApp(page, { data });
  await waitForSnapshot(page);
  // The root comes last, because its repair writes a new index.
  const keys = (await readLocalStorage(page)).map(([key]) => key).filter((key) => key !== ROOT_KEY);
  expect(keys).toHaveLength(5);

  for (const key of [...keys, ROOT_KEY]) {
    await closeApp(page);
    const value = new Map(await readLocalStorage(page)).get(key)!;
    await writeLocalStorage(page, [[key, changeLastDigit(value)]]);
    await openApp(page);

    await expectText(page, "Your data was repaired");
    await expectFigures(page, { confirmed: 8, bookable: 7 });
  }
  await expectNoAxeViolations(page);
});

test("cleared localStorage is rebuilt from the snapshot, with the latest save", async ({
  page,
}) => {
  await openApp(page, { data, path: PASS_PATH });
  await addSession(page, "2027-01-11");
  await waitForSnapshot(page);

  await page.evaluate(() => localStorage.clear());
  await page.reload();

  await expectText(page, "Your data was repaired");
  await expectFigures(page, { bookable: 6 });
});

test("with no snapshot, unreadable data is reported, left untouched and exportable", async ({
  page,
}) => {
  await openApp(page, { data });
  await closeApp(page);
  await deleteSnapshot(page);
  const damagedEntries = (await readLocalStorage(page)).map(([key, value]): [string, string] => [
    key,
    value.slice(0, -5),
  ]);
  await writeLocalStorage(page, damagedEntries);

  await openApp(page);
  const download = page.waitForEvent("download");
  await pressButton(page, "Export raw data");

  expect((await download).suggestedFilename()).toBe("punchbook-raw-data-2027-01-07.zip");
  await expectText(page, "1 pass couldn't be read");
  await expect(page.getByText("No passes yet")).toBeHidden();
  await expect(getButton(page, "Restore from backup")).toBeVisible();
  expect(await readLocalStorage(page)).toEqual(damagedEntries);
  await expectNoAxeViolations(page);
});

test("data from a newer version is left untouched", async ({ page }) => {
  const entries: [string, string][] = [[ROOT_KEY, encodeValue({ formatVersion: 2 })]];
  await closeApp(page);
  await writeLocalStorage(page, entries);

  await openApp(page);

  await expectText(page, "Your data is from a newer version");
  await expectNoAxeViolations(page);
  expect(await readLocalStorage(page)).toEqual(entries);
});

test("two tabs that save at the same moment both show both sessions", async ({ page, context }) => {
  await openApp(page, { data, path: PASS_PATH });
  const otherPage = await context.newPage();
  await openApp(otherPage, { path: PASS_PATH });
  const tabs = [page, otherPage];
  for (const [index, tab] of tabs.entries()) {
    await pressButton(tab, "Add session");
    await fillFields(tab, { Date: `2027-01-1${index}` });
  }

  await Promise.all(tabs.map((tab) => pressButton(tab, "Save")));

  for (const tab of tabs) await expectFigures(tab, { bookable: 5 });
  await page.reload();
  await expect(getVisible(page, "session-row")).toHaveCount(3);
});

test("three tabs that commit as fast as they can lose no write", async ({ context }) => {
  const { outputFiles } = buildSync({
    entryPoints: ["e2e/support/commitLoop.ts"],
    globalName: "commitLoop",
    resolveExtensions: [".web.ts", ".ts", ".js"],
    bundle: true,
    write: false,
  });
  const tabs = [await context.newPage(), await context.newPage(), await context.newPage()];
  for (const tab of tabs) {
    await closeApp(tab);
    await tab.addScriptTag({ content: outputFiles[0].text });
  }

  const sessionCounts = await Promise.all(
    tabs.map((tab) => tab.evaluate<number>("commitLoop.addSessions(60)")),
  );

  expect(Math.max(...sessionCounts)).toBe(180);
});

test("a crashed screen offers a way back to the passes", async ({ page, violations }) => {
  await openApp(page, { data });
  await page.evaluate(() => {
    Object.defineProperty(document, "title", {
      get: () => "Punchbook",
      set(title: string) {
        if (title.startsWith("Agenda")) throw new Error("Injected crash");
      },
    });
  });

  await page.getByRole("tab", { name: "Agenda" }).click();
  await expectText(page, "Something went wrong");
  await expectNoAxeViolations(page);
  await pressButton(page, "Go to your passes");

  await expectFigures(page, { bookable: 7 });
  expect(violations.splice(0)).toEqual([expect.stringContaining("Injected crash")]);
});
