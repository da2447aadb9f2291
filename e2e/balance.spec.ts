import { buildCheck, buildSession, TODAY } from "@test/builders";

import {
  expectFigures,
  expectText,
  fillFields,
  getField,
  getVisible,
  pressButton,
  pressDialogButton,
  selectMenuItem,
} from "./support/actions";
import { openPass } from "./support/openPass";
import { expect, test } from "./support/test";

function openCheckedPass(page, confirmedBalance, sessions = []) {
  return openPass(page, {
    sessions,
    balanceChecks: [buildCheck({ confirmedBalance, checkedAt: `${TODAY}T09:50:00.000` })],
  });
}

async function expectNoDispute(page, ledgerCount) {
  await expect(getVisible(page, "balance-panel")).not.toContainText("Accept the center's figure");
  await expectFigures(page, { ledger: ledgerCount });
}

test("a difference that sessions explain is a calm line", async ({ page }) => {
  await openCheckedPass(page, 10);
  await pressButton(page, "Attended today");

  await expect(getVisible(page, "mismatch-explained")).toHaveText(
    "Mismatch of 1, explained by 1 session since Jan 7.",
  );
});

test("a dispute shows on the card and says whose figure is lower", async ({ page }) => {
  await openCheckedPass(page, 9);
  await pressButton(page, "Back");

  await expect(getVisible(page, "pass-card")).toContainText(
    "Mismatch of 1. The center's figure is lower than yours.",
  );
});

test("accepting the center's figure ends a dispute", async ({ page }) => {
  await openCheckedPass(page, 9);
  await pressButton(page, "Accept the center's figure");

  await expectNoDispute(page, 9);
});

test("the sheet says when a figure settles the mismatch", async ({ page }) => {
  await openCheckedPass(page, 9);
  await pressButton(page, "Update confirmed balance");
  await pressButton(page, "One more");

  await expectText(page, "This settles the mismatch.");
});

test("a check cannot be in the future", async ({ page }) => {
  await openPass(page);
  await pressButton(page, "Update confirmed balance");
  await fillFields(page, { At: "18:00" });
  await pressButton(page, "Save");

  await expect(page.getByRole("alert")).toHaveText("This can't be in the future.");
});

test("a figure net of bookings is added back, and the choice is remembered", async ({ page }) => {
  await openPass(page, { sessions: [buildSession(), buildSession({ date: "2027-01-14" })] });
  await pressButton(page, "Update confirmed balance");
  await fillFields(page, { "Confirmed balance": "8" });
  await page.getByRole("switch").click();
  await expectText(page, "8 + 2 booked = 10");
  await pressButton(page, "Save");

  await pressButton(page, "Update confirmed balance");
  await expect(page.getByRole("switch")).toBeChecked();
  await expect(getField(page, "Confirmed balance")).toHaveValue("8");
});

test("a check can be corrected in the history", async ({ page }) => {
  await openCheckedPass(page, 1);
  await selectMenuItem(page, "Balance history");
  await getVisible(page, "record-row").click();
  await fillFields(page, { "Confirmed balance": "10" });
  await pressButton(page, "Save");
  await pressButton(page, "Back");

  await expectNoDispute(page, 10);
});

test("a check can be deleted from the history", async ({ page }) => {
  await openCheckedPass(page, 1);
  await selectMenuItem(page, "Balance history");
  await getVisible(page, "record-row").click();
  await pressButton(page, "Delete");

  await expectText(page, "No balance checks yet");
});

test("a class that the center deducted at check-in counts once", async ({ page }) => {
  await openCheckedPass(page, 9, [buildSession({ date: TODAY, startTime: "10:00" })]);
  await pressButton(page, "Attended");
  await expectText(page, "Was this already in the center's 9?");
  await pressDialogButton(page, "Yes, already in");

  await expectNoDispute(page, 9);
});

test("a partial return after the check raises the ledger", async ({ page }) => {
  await openCheckedPass(page, 9, [
    buildSession({ date: "2027-01-04", state: "noShow", outcome: "needsCheck" }),
  ]);
  await pressButton(page, "0.5");
  await pressDialogButton(page, "No, not in");

  await expectNoDispute(page, 9.5);
});

test("a bonus that explains the center's higher figure counts once", async ({ page }) => {
  await openCheckedPass(page, 11);
  await selectMenuItem(page, "Adjustments");
  await pressButton(page, "Add adjustment");
  await pressButton(page, "Save");
  await pressDialogButton(page, "Yes, already in");
  await pressButton(page, "Back");

  await expectNoDispute(page, 11);
});

test("the browser's Back asks before it discards a changed sheet", async ({ page }) => {
  await openPass(page, {}, "/");
  await getVisible(page, "pass-card").click();
  await pressButton(page, "Update confirmed balance");
  await pressButton(page, "One less");
  await page.evaluate(() => history.back());
  await pressDialogButton(page, "Keep editing");

  await expect(getField(page, "Confirmed balance")).toHaveValue("9");
});

test("a later save withdraws the Undo of an earlier one", async ({ page }) => {
  await openPass(page);
  await pressButton(page, "Attended today");
  await pressButton(page, "Update confirmed balance");
  await pressButton(page, "Save");

  await expect(page.getByTestId("toast")).toBeHidden({ timeout: 2000 });
});
