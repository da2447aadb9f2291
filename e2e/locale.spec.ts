import { buildSession } from "@test/builders";

import { expectText, fillFields, getVisible, pressButton } from "./support/actions";
import { openPass } from "./support/openPass";
import { expect, test } from "./support/test";

test.use({ locale: "de-DE" });

test("counts and times follow the locale", async ({ page }) => {
  await openPass(page, { sessions: [buildSession({ state: "noShow", appliedCount: 0.5 })] });

  await expect(getVisible(page, "ledger-balance")).toHaveText("9,5");
  await expect(getVisible(page, "session-row")).toContainText("19:00");
});

test("the week starts on the locale's first day", async ({ page }) => {
  await openPass(page, {}, "/pass/p1/plan");

  await expect(
    page.getByRole("group", { name: "Weekdays" }).getByRole("button").first(),
  ).toHaveAccessibleName("Montag");
});

test("a price is read and shown in the locale's format and currency", async ({ page }) => {
  await openPass(page, { pass: { expiryDate: "2027-01-06" } }, "/pass/p1/edit");
  await pressButton(page, "Price, cancellation rule, notes");
  await fillFields(page, { Price: "1.250,50" });
  await pressButton(page, "Save");

  await expectText(page, "10 expired unused (1.250,50 €)");
});
