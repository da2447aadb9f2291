import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import palette from "@/data/palette.json";

/** Runs axe on the current screen in the dark theme and then in the light theme. */
export async function expectNoAxeViolations(page: Page) {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator("main").last()).toHaveCSS("--color-page", palette[colorScheme].page);
    await page.evaluate(() => {
      const finiteAnimations = document
        .getAnimations()
        .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
      finiteAnimations.forEach((animation) => animation.finish());
    });

    // Legacy mode runs in the page itself instead of opening a second one, which is faster.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const descriptions = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${colorScheme}: ${id}: ${node.html} ${node.failureSummary}`),
    );
    expect(descriptions).toEqual([]);
  }
}
