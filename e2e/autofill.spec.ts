import type { Page } from "@playwright/test";

import { expectNoAxeViolations } from "./support/accessibility";
import {
  expectFigures,
  expectText,
  fillFields,
  getButton,
  getField,
  pressButton,
} from "./support/actions";
import { getContractPath, pickFiles } from "./support/contracts";
import { openApp } from "./support/storage";
import { expect, test } from "./support/test";

const RECOGNITION_TIMEOUT_MS = 60_000;

async function pickContract(page: Page, file) {
  await pressButton(page, "Fill in from a contract");
  await pickFiles(page, file);
}

async function expectFilledValues(page: Page, valuesByLabel: Record<string, string>) {
  await expect(page.getByText("Filled in.")).toBeVisible({ timeout: RECOGNITION_TIMEOUT_MS });
  for (const [label, value] of Object.entries(valuesByLabel))
    await expect(getField(page, label)).toHaveValue(value);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { path: "/pass/new" });
});

test("an English photo becomes a pass with its contract attached", async ({ page }) => {
  await pickContract(page, getContractPath("en-pt-table.jpg"));
  await expectFilledValues(page, {
    Name: "PT 20",
    Center: "Ironleaf Fitness",
    "Start date": "2027-03-02",
    "Expiry date": "2027-06-30",
    Price: "1300",
    "Hours before the class": "24",
  });
  await expectText(page, "Total price $1,300.00");

  await pressButton(page, "Save");
  await expectFigures(page, { confirmed: 20 });
  await page.reload();
  await pressButton(page, "Contract");
  await expectText(page, "Personal Training Agreement");
});

test("a Korean photo fills in the fields that were not typed", async ({ page }) => {
  await pickContract(page, getContractPath("ko-pt-table.jpg"));
  await fillFields(page, { Center: "My gym" });

  await expectFilledValues(page, {
    Center: "My gym",
    "Total count": "30",
    "Start date": "2027-03-02",
    "Expiry date": "2027-08-31",
    Price: "1650000",
    Currency: "KRW",
  });
});

test("an empty file is refused with its cause", async ({ page }) => {
  await pickContract(page, { name: "blank.pdf", mimeType: "application/pdf", buffer: Buffer.of() });

  await expectText(page, "The file is empty.");
  await expect(getButton(page, "Fill in from a contract")).toBeEnabled();
});

test("the source sheet has no axe violations", async ({ page }) => {
  await pressButton(page, "Fill in from a contract");
  await expect(getButton(page, "Scan")).toBeVisible();

  await expectNoAxeViolations(page);
});

test("a filled form with a date choice has no axe violations", async ({ page, context }) => {
  const printPage = await context.newPage();
  await printPage.setContent(
    "<h1>Linden Studio</h1><p>10 classes for $200, valid from 05/03/2027 to 08/09/2027.</p>",
  );
  const buffer = await printPage.pdf();
  await printPage.close();
  await pickContract(page, { name: "card.pdf", mimeType: "application/pdf", buffer });
  await expect(getButton(page, "Mar 5, 2027 – Sep 8, 2027")).toBeVisible();

  await expectNoAxeViolations(page);
});
