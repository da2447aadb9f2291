import type { Page } from "@playwright/test";
import { buildAppData, buildLedger } from "@test/builders";
import { buildDisputedLedger } from "@test/reportBuilders";
import { readFile } from "node:fs/promises";

import type { Pass } from "@/types/pass";

import { expectNoAxeViolations } from "./support/accessibility";
import {
  expectFigures,
  expectText,
  fillFields,
  getButton,
  getVisible,
  pressButton,
  selectMenuItem,
  updateBalance,
} from "./support/actions";
import { openApp } from "./support/storage";
import { expect, test } from "./support/test";

async function openReport(page: Page, report: "statement" | "refund", passFields?: Partial<Pass>) {
  const ledger = buildDisputedLedger(passFields);
  await openApp(page, { data: buildAppData([ledger]), path: `/pass/${ledger.pass.id}/${report}` });
}

/** Returns the body of the document on which `print` was called. */
async function printDocument(page: Page) {
  await pressButton(page, "Print or save PDF");
  return page.frameLocator("iframe").locator("body[data-printed]");
}

async function downloadCsv(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Export CSV"),
  ]);
  return readFile(await download.path());
}

test.beforeEach(async ({ context }) => {
  await context.addInitScript(() => {
    window.print = () => document.body.setAttribute("data-printed", "");
  });
});

test("a client disputing two classes prints a statement and a refund estimate", async ({
  page,
}) => {
  const disputed = buildDisputedLedger();
  const beforeDispute = buildLedger({
    ...disputed,
    balanceChecks: disputed.balanceChecks.slice(0, 1),
  });
  await openApp(page, { data: buildAppData([beforeDispute]) });

  await test.step("the center says 3 where the client counts 5", async () => {
    await getVisible(page, "pass-card").click();
    await updateBalance(page, "3");
    await expect(getVisible(page, "mismatch-disputed")).toContainText("Mismatch of 2");
  });

  await test.step("the statement shows that both cancellations were in time", async () => {
    await selectMenuItem(page, "Statement");
    const statement = await printDocument(page);
    await expect(statement).toContainText("first parted between Dec 15, 2026 and Jan 7, 2027");
    await expect(statement).toContainText("3 h before the deadline");
    await expect(statement).toContainText("40 min before the deadline");
    await expect(statement.locator("tr").last()).toHaveText("Ledger balance 3 5");
  });

  await test.step("the estimate shows the refund by both counts", async () => {
    await pressButton(page, "Back");
    await selectMenuItem(page, "Refund estimate");
    await fillFields(page, { "Fee (%)": "10" });
    await expect(getVisible(page, "refund-amount")).toHaveText(["₩200,000", "₩400,000"]);
    const estimate = await printDocument(page);
    await expect(estimate).toContainText("The contract decides.");
    await expect(estimate).toContainText("Refund ₩400,000");
  });
});

test("card, detail, planner and statement agree", async ({ page }) => {
  await openApp(page, { data: buildAppData([buildDisputedLedger()]) });

  await expectFigures(getVisible(page, "pass-card"), { bookable: 3 });
  await getVisible(page, "pass-card").click();
  await expectFigures(getVisible(page, "balance-panel"), { ledger: 3, bookable: 3 });
  await pressButton(page, "Plan");
  await expectText(page, "3 bookable");
  await pressButton(page, "Back");
  await selectMenuItem(page, "Statement");
  await expect(getVisible(page, "running-balance").last()).toHaveText("3");
});

test("a name with markup stays text in the printed statement", async ({ page }) => {
  await openReport(page, "statement", { name: "<b>x</b>" });

  await expect((await printDocument(page)).locator("h1")).toHaveText("<b>x</b>");
});

test("in the CSV, a formula stays text and a deduction stays a number", async ({ page }) => {
  await openReport(page, "statement", { name: "=1+1" });

  const csv = (await downloadCsv(page)).toString();

  expect(csv).toContain(`Pass,"'=1+1"`);
  expect(csv).toContain(",-1,9,9\r\n");
});

test("the CSV holds Korean names in UTF-8 with a byte order mark", async ({ page }) => {
  await openReport(page, "statement");

  const bytes = await downloadCsv(page);

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(bytes.toString()).toContain("Member,김민아");
});

test("the unit price and the fee are kept with the pass", async ({ page }) => {
  await openApp(page, { data: buildAppData([buildDisputedLedger()]), path: "/pass/disputed" });
  await selectMenuItem(page, "Refund estimate");

  await fillFields(page, { "Unit price": "120,000", "Fee (%)": "5" });
  await pressButton(page, "Back");
  await selectMenuItem(page, "Refund estimate");

  await expect(getVisible(page, "refund-amount")).toHaveText(["₩110,000", "₩350,000"]);
});

test("an invalid fee shows a message and leaves nothing to print", async ({ page }) => {
  await openReport(page, "refund");

  await fillFields(page, { "Fee (%)": "150" });

  await expectText(page, "Enter a percentage from 0 to 100");
  await expect(getButton(page, "Print or save PDF")).toBeHidden();
});

for (const report of ["statement", "refund"] as const) {
  test(`the ${report} screen has no axe violations`, async ({ page }) => {
    await openReport(page, report, { notes: "Ask for the manager" });

    await expectNoAxeViolations(page);
  });
}
