import { buildAdjustment, buildCheck, buildHold, buildSession } from "@test/builders";

import { expectNoAxeViolations } from "./support/accessibility";
import { getButton, pressButton } from "./support/actions";
import { openPass } from "./support/openPass";
import { expect, test } from "./support/test";

/** Produces every notice, pill and kind of row. */
const LEDGER_FIELDS = {
  pass: { startDate: "2026-12-01", holds: [buildHold("2027-01-10", "2027-01-12")] },
  balanceChecks: [buildCheck({ confirmedBalance: 7 })],
  adjustments: [buildAdjustment()],
  sessions: [
    buildSession({ id: "s1", date: "2027-01-04", state: "cancelled", outcome: "needsCheck" }),
    buildSession({ date: "2027-01-06" }),
    buildSession(),
  ],
};

const SCREENS = [
  { name: "pass list", path: "/" },
  { name: "agenda", path: "/agenda" },
  { name: "month view", path: "/agenda", buttons: ["Month view"] },
  { name: "deduction sheet", path: "/agenda", buttons: ["Cancelled"] },
  { name: "toast", path: "/agenda", buttons: ["Attended"] },
  { name: "pass detail", path: "/pass/p1" },
  { name: "pass menu", path: "/pass/p1", buttons: ["More"] },
  { name: "confirmation dialog", path: "/pass/p1", buttons: ["More", "Delete pass"] },
  { name: "balance sheet", path: "/pass/p1", buttons: ["Update confirmed balance"] },
  {
    name: "pass form with errors",
    path: "/pass/new",
    buttons: ["Price, cancellation rule, notes", "Save"],
  },
  { name: "edit form", path: "/pass/p1/edit" },
  { name: "renewal form", path: "/pass/p1/renew" },
  { name: "planner", path: "/pass/p1/plan", buttons: ["Suggest a plan"] },
  { name: "balance history", path: "/pass/p1/checks" },
  { name: "holds", path: "/pass/p1/holds" },
  { name: "hold sheet", path: "/pass/p1/holds", buttons: ["Add hold"] },
  { name: "adjustments", path: "/pass/p1/adjustments" },
  { name: "adjustment sheet", path: "/pass/p1/adjustments", buttons: ["Add adjustment"] },
  { name: "session form", path: "/session/s1", buttons: ["Note and reminders"] },
  { name: "not-found screen", path: "/missing" },
];

for (const { name, path, buttons = [] } of SCREENS) {
  test(`axe finds no violation: ${name}`, async ({ page }) => {
    await openPass(page, LEDGER_FIELDS, path);
    await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
    for (const button of buttons) await pressButton(page, button);

    await expectNoAxeViolations(page);
  });
}

test("axe finds no violation: repeat preview", async ({ page }) => {
  await openPass(page, LEDGER_FIELDS, "/session/new?passId=p1");
  await page.getByRole("switch", { name: "Repeat weekly" }).click();

  await expectNoAxeViolations(page);
});

test("focus never reaches the screen behind a sheet", async ({ page }) => {
  await openPass(page);
  await getButton(page, "More").press("Enter");

  for (let pressCount = 0; pressCount < 15; pressCount += 1) {
    await page.keyboard.press("Tab");
    await expect(page.locator("main :focus")).toHaveCount(0);
  }
});

test("Escape closes a sheet and returns the focus to its button", async ({ page }) => {
  await openPass(page);
  await getButton(page, "Update confirmed balance").press("Enter");
  await page.getByRole("dialog").press("Escape");

  await expect(getButton(page, "Update confirmed balance")).toBeFocused();
});
