import { buildAppData, TODAY } from "@test/builders";
import { buildDisputedLedger } from "@test/reportBuilders";

import { buildSampleData } from "../dev/sampleData";
import { expectNoAxeViolations } from "./support/accessibility";
import { expectText, getButton, getVisible, openTab, pressButton } from "./support/actions";
import { openApp } from "./support/storage";
import { expect, test } from "./support/test";

const data = buildSampleData(TODAY);

test("with no passes, Insights offers to add one", async ({ page }) => {
  await openApp(page);

  await openTab(page, "Insights");

  await expectText(page, "No insights yet");
  await expect(getButton(page, "Add pass")).toBeVisible();
});

test("the time range sets the figures and the chart", async ({ page }) => {
  await openApp(page, { data, path: "/insights" });
  await expect(getVisible(page, "visit-count")).toHaveText("18");

  await pressButton(page, "12 months");

  await expect(getVisible(page, "visit-count")).toHaveText("22");
  await expect(getVisible(page, "visit-chart")).toHaveAccessibleName(/September 2026: 2\./);
});

test("the holder filter limits the figures to one person", async ({ page }) => {
  const ledgers = ["Mina", "Jun"].map((name) =>
    buildDisputedLedger({ id: name, holderName: name }),
  );
  await openApp(page, { data: buildAppData(ledgers), path: "/insights" });
  await expect(getVisible(page, "visit-count")).toHaveText("10");

  await pressButton(page, "Jun");

  await expect(getVisible(page, "visit-count")).toHaveText("5");
});

test("the collapsed balance chart leaves the first session on a phone's screen", async ({
  page,
}) => {
  await openApp(page, { data, path: "/pass/reformer" });

  await expect(getButton(page, "Balance over time")).toBeInViewport();
  await expect(getVisible(page, "applied-count").first()).toBeInViewport();
});

test("the balance chart describes the history and the forecast", async ({ page }) => {
  await openApp(page, { data, path: "/pass/reformer" });

  await pressButton(page, "Balance over time");

  await expect(getVisible(page, "balance-chart")).toHaveAccessibleName(
    "Balance over time. From 20 on Nov 8 to 11 now. Forecast: 3 left on Feb 7.",
  );
});

test("Insights and the balance chart have no axe violations", async ({ page }) => {
  await openApp(page, { data, path: "/insights" });
  await pressButton(page, "Show as a list");
  await expectNoAxeViolations(page);

  await pressButton(page, /^Strength 10/);
  await pressButton(page, "Balance over time");
  await expectNoAxeViolations(page);
});
