import { buildMinimalBackup, zipBackup } from "@test/backups";
import { buildAppData, buildLedger, buildSession } from "@test/builders";
import { strFromU8, strToU8, unzipSync } from "fflate";
import { readFile } from "node:fs/promises";

import { expectNoAxeViolations } from "./support/accessibility";
import { expectFigures, expectText, getButton, pressButton } from "./support/actions";
import {
  listDatabaseKeys,
  openApp,
  pickBackup,
  readLocalStorage,
  waitForSnapshot,
} from "./support/storage";
import { expect, test } from "./support/test";

const PDF_TEXT = "%PDF-1.4 contract";
const contractFile = {
  id: "f1",
  passId: "p1",
  uri: "files/contract.pdf",
  mime: "application/pdf",
  pageCount: 1,
  ocrStatus: "done",
  addedAt: "2027-01-01T09:00:00.000Z",
};
const backupZip = zipBackup(
  { ...buildMinimalBackup(), contractFiles: [contractFile] },
  { "files/contract.pdf": strToU8(PDF_TEXT) },
);

test("a downloaded backup brings everything back after Delete all data", async ({ page }) => {
  await openApp(page, { path: "/settings" });
  await pickBackup(page, backupZip);
  await pressButton(page, "Restore");
  await expectText(page, "Restored 1 pass");
  await waitForSnapshot(page);

  const download = page.waitForEvent("download");
  await pressButton(page, "Back up");
  const downloadedZip = await readFile(await (await download).path());
  await expectText(page, "Last backup made Jan 7, 2027");
  expect(strFromU8(unzipSync(downloadedZip)["files/f1.pdf"])).toBe(PDF_TEXT);

  await pressButton(page, "Delete all data");
  await pressButton(page, "Delete everything");
  await expectText(page, "No passes yet");
  expect(await readLocalStorage(page)).toHaveLength(1);
  expect(await listDatabaseKeys(page, "punchbook-snapshot")).toEqual([]);
  expect(await listDatabaseKeys(page, "punchbook-contracts")).toEqual([]);

  await pickBackup(page, downloadedZip);
  await pressButton(page, "Restore");
  await expectText(page, "Restored 1 pass");
  await expectFigures(page, { confirmed: 13, bookable: 12 });
  expect(await listDatabaseKeys(page, "punchbook-contracts")).toEqual(["f1.pdf"]);
});

test("a pass that differs keeps the device's version unless the user picks the backup's", async ({
  page,
}) => {
  const ledger = buildLedger({ pass: { id: "p1" }, sessions: [buildSession(), buildSession()] });
  await openApp(page, { data: buildAppData([ledger]), path: "/settings" });

  await pickBackup(page, backupZip);
  await expect(getButton(page, /^Keep this device's 2 sessions · changed Jan 1/)).toHaveAttribute(
    "aria-pressed",
    "true",
  );
  await pressButton(page, /^Use the backup's .*1 session · changed Dec 30/);
  await expectText(page, "This removes 2 sessions");
  await expectNoAxeViolations(page);
  await pressButton(page, "Restore");
  await pressButton(page, "Back");

  await expectFigures(page, { confirmed: 13, bookable: 12 });
});

test("a cut-off backup names the cause and changes nothing", async ({ page }) => {
  await openApp(page, { data: buildAppData([buildLedger()]), path: "/settings" });
  const entriesBefore = await readLocalStorage(page);

  await pickBackup(page, backupZip.slice(0, -40));

  await expectText(page, "This zip file is cut off");
  expect(await readLocalStorage(page)).toEqual(entriesBefore);
  await expectNoAxeViolations(page);
});
