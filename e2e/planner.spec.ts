import { expectText, fillFields, getButton, getVisible, pressButton } from "./support/actions";
import { openPass } from "./support/openPass";
import { expect, test } from "./support/test";

function openPlanner(page, pass = {}) {
  return openPass(page, { pass }, "/pass/p1/plan");
}

async function saveThreePlans(page) {
  await openPlanner(page);
  for (const name of ["Monday", "Compare", "Friday", "Saturday", "Compare", "Sunday"])
    await pressButton(page, name);
  await fillFields(page, { Title: "Lazy" });
  await pressButton(page, "Save");
  await expectText(page, "Plans saved");
}

test("no selected day asks for one", async ({ page }) => {
  await openPlanner(page);

  await expect(getVisible(page, "scenario")).toContainText("Pick at least one day");
});

test("three saved plans survive a reload", async ({ page }) => {
  await saveThreePlans(page);
  await page.reload();

  await expect(getVisible(page, "scenario")).toContainText(["Mon", "Fri + Sat", "Lazy"]);
  await expect(getVisible(page, "plan-left-over")).toHaveText(["6", "0", "5"]);
});

test("a fourth plan is offered only after one is deleted", async ({ page }) => {
  await saveThreePlans(page);
  await expect(getButton(page, "Compare")).toBeHidden();

  await pressButton(page, "Delete this plan");
  await expect(getButton(page, "Compare")).toBeVisible();
});

test("a suggested plan uses the pass up", async ({ page }) => {
  await openPlanner(page);
  await pressButton(page, "Suggest a plan");

  await expect(getVisible(page, "plan-left-over")).toHaveText("0");
});

test("a suggestion says by how many daily visits fall short", async ({ page }) => {
  await openPlanner(page, { expiryDate: "2027-01-13" });
  await pressButton(page, "Suggest a plan");

  await expectText(page, "Even daily visits fall short by 3.");
});

test("an expired pass has no plan", async ({ page }) => {
  await openPlanner(page, { expiryDate: "2027-01-06" });

  await expectText(page, "Plan unavailable");
});
