import { buildAppData, buildLedger } from "@test/builders";
import { readdir } from "node:fs/promises";

import { addSession, expectFigures, pressButton } from "./support/actions";
import { openApp } from "./support/storage";
import { expect, test } from "./support/test";

test.use({ serviceWorkers: "allow" });

test.beforeEach(async ({ page }) => {
  await openApp(page, { data: buildAppData([buildLedger({ pass: { id: "p1" } })]) });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
});

test("after one visit, any route opens, saves and backs up offline", async ({ page, context }) => {
  await context.setOffline(true);

  await openApp(page, { path: "/pass/p1" });
  await addSession(page, "2027-01-11");
  await expect(page).toHaveURL("/pass/p1");
  await page.reload();
  await expectFigures(page, { bookable: 9 });

  await openApp(page, { path: "/settings" });
  const download = page.waitForEvent("download");
  await pressButton(page, "Back up");
  expect((await download).suggestedFilename()).toBe("punchbook-backup-2027-01-07.zip");
});

test("the recognizer files are cached without being used", async ({ page, context }) => {
  const entries = await readdir("dist/recognizer", { recursive: true, withFileTypes: true });
  const countCachedFiles = () =>
    page.evaluate(async () => {
      const name = (await caches.keys()).find((key) => key.includes("recognizer"));
      return name ? (await (await caches.open(name)).keys()).length : 0;
    });

  await expect
    .poll(countCachedFiles, { timeout: 60_000 })
    .toBe(entries.filter((entry) => entry.isFile()).length);

  await context.setOffline(true);
  const status = await page.evaluate(
    async () => (await fetch("/recognizer/languages/eng.traineddata.gz")).status,
  );
  expect(status).toBe(200);
});

test("the browser finds the app installable", async ({ page, context }) => {
  const session = await context.newCDPSession(page);

  const { installabilityErrors } = await session.send("Page.getInstallabilityErrors");

  // Playwright's contexts are private windows, which cannot install any app.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
});
