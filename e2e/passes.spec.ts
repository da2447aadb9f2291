import { buildSession } from "@test/builders";

import {
  expectFigures,
  expectText,
  fillFields,
  getButton,
  getField,
  getVisible,
  pressButton,
  pressDialogButton,
  selectMenuItem,
} from "./support/actions";
import { openPass } from "./support/openPass";
import { expect, test } from "./support/test";

async function openFilledForm(page, fields = {}) {
  await page.goto("/");
  await pressButton(page, "Add pass");
  await fillFields(page, { Name: "Strength", "Total count": "10", ...fields });
}

test("an invalid count gets a message and nothing typed is lost", async ({ page }) => {
  await openFilledForm(page, { "Total count": "7,3" });
  await pressButton(page, "Save");

  await expect(page.getByRole("alert")).toHaveText(
    "Enter a number from 0 to 999, in steps of 0.5.",
  );
  await expect(getField(page, "Name")).toHaveValue("Strength");
});

test("Save scrolls to an error that is out of view", async ({ page }) => {
  await openFilledForm(page, { Name: "" });
  await pressButton(page, "Price, cancellation rule, notes");
  await fillFields(page, { Notes: "Front desk closes at nine" });
  await pressButton(page, "Save");

  await expect(page.getByText("Enter a name.")).toBeInViewport();
});

test("an expiry before the start is refused", async ({ page }) => {
  await openFilledForm(page, { "Expiry date": "2027-01-06" });
  await pressButton(page, "Save");

  await expect(page.getByRole("alert")).toHaveText("This can't be before the start date.");
});

test("a balance above the total warns and still saves", async ({ page }) => {
  await openFilledForm(page, { "Confirmed balance": "１２" });
  await expectText(page, "more than the total of 10");
  await pressButton(page, "Save");

  await expectFigures(page, { confirmed: 12, bookable: 12 });
});

test("a term of one month from January 31 ends in February", async ({ page }) => {
  await openFilledForm(page, { "Start date": "2027-01-31" });
  await pressButton(page, "1 month");

  await expect(getField(page, "Expiry date")).toHaveValue("2027-02-28");
});

test("a double tap on Save makes one pass", async ({ page }) => {
  await openFilledForm(page);
  await getButton(page, "Save").dblclick();
  await expectFigures(page, { ledger: 10 });
  await page.goto("/");

  await expect(getVisible(page, "pass-card")).toHaveCount(1);
});

test("the app's Back button asks before it discards a changed form", async ({ page }) => {
  await openFilledForm(page);
  await pressButton(page, "Back");
  await pressDialogButton(page, "Discard");

  await expectText(page, "No passes yet");
});

test("the browser's Back can be declined on a changed form", async ({ page }) => {
  await openFilledForm(page);
  await page.evaluate(() => history.back());
  await pressDialogButton(page, "Keep editing");

  await expect(page).toHaveURL("/pass/new");
  await expect(getField(page, "Name")).toHaveValue("Strength");
});

test("the browser's Back leaves a changed form once confirmed", async ({ page }) => {
  await openFilledForm(page);
  await page.evaluate(() => history.back());
  await pressDialogButton(page, "Discard");

  await expectText(page, "No passes yet");
  await expect(page).toHaveURL("/");
});

test("an archived pass is listed under Archived only", async ({ page }) => {
  await openPass(page);
  await selectMenuItem(page, "Archive");
  await pressButton(page, "Back");
  await expectText(page, "No active passes");

  await pressButton(page, "Archived");
  await expect(getVisible(page, "pass-card")).toHaveCount(1);
});

test("unarchiving returns a pass to Active", async ({ page }) => {
  await openPass(page, { pass: { archived: true } });
  await selectMenuItem(page, "Unarchive");
  await pressButton(page, "Back");

  await expect(getVisible(page, "pass-card")).toHaveCount(1);
});

test("a link to a deleted pass shows the not-found screen", async ({ page }) => {
  await openPass(page);
  await selectMenuItem(page, "Edit pass");
  await pressButton(page, "Delete pass");
  await pressDialogButton(page, "Delete");
  await expectText(page, "No passes yet");

  await page.goto("/pass/p1");
  await expectText(page, "This pass isn't here");
});

test("declining a change of kind keeps the counts", async ({ page }) => {
  await openPass(page, { sessions: [buildSession({ state: "attended" })] }, "/pass/p1/edit");
  await pressButton(page, "Period");
  await pressButton(page, "Save");
  await pressDialogButton(page, "Cancel");
  await pressButton(page, "Count");
  await pressButton(page, "Save");

  await expectFigures(page, { ledger: 9 });
});

test("a pass expires at midnight while the list is open", async ({ page }) => {
  await openPass(page, { pass: { totalCount: 4, expiryDate: "2027-01-07" } }, "/");
  await expectText(page, "Last day");

  await page.clock.fastForward("12:01:00");
  await pressButton(page, "Expired");

  await expect(getVisible(page, "pass-card")).toContainText("4 expired unused");
});

test("renewing carries the unbooked rest to the new pass", async ({ page }) => {
  await openPass(page, { sessions: [buildSession(), buildSession({ state: "attended" })] });
  await selectMenuItem(page, "Renew");
  await page.getByRole("switch", { name: "Carry over the 8 unbooked" }).click();
  await pressButton(page, "Save");
  await expectFigures(page, { ledger: 18 });

  await pressButton(page, "Back");
  await expectFigures(page, { ledger: 1, bookable: 0 });
});

const PASS_PATHS = ["", "/edit", "/renew", "/plan", "/checks", "/holds", "/adjustments"];

for (const path of [
  ...PASS_PATHS.map((suffix) => `/pass/p1${suffix}`),
  "/pass/new",
  "/session/new?passId=p1",
  "/session/s1",
  "/settings",
]) {
  test(`${path} opens from a link and Back leads to the list`, async ({ page }) => {
    await openPass(page, { sessions: [buildSession({ id: "s1" })] }, path);
    await expect(page.getByRole("heading", { level: 1 })).not.toHaveText("Not found");
    await pressButton(page, "Back");

    await expect(getVisible(page, "pass-card")).toBeVisible();
  });
}
