import { buildAppData, buildLedger } from "@test/builders";

import { addSession, expectFigures } from "./support/actions";
import { openApp } from "./support/storage";
import { test } from "./support/test";

test("a reload right after saving loses nothing", async ({ page }) => {
  await openApp(page, {
    data: buildAppData([buildLedger({ pass: { id: "p1" } })]),
    path: "/pass/p1",
  });

  await addSession(page, "2027-01-11");
  await page.reload();

  await expectFigures(page, { bookable: 9 });
});
