import { buildAppData, buildLedger, buildSession } from "@test/builders";

import { getWeekday, listDates, shiftDays } from "@/utils/calendar";

import {
  expectFigures,
  expectText,
  fillFields,
  getButton,
  getField,
  getVisible,
  openTab,
  pressButton,
  pressDialogButton,
  selectMenuItem,
} from "./support/actions";
import { openPass } from "./support/openPass";
import { openApp } from "./support/storage";
import { expect, test } from "./support/test";

test("three months of twice-weekly pilates take fewer than 90 taps", async ({ page }) => {
  test.slow();
  let tapCount = 0;

  async function tapButtons(...names) {
    for (const name of names)
      await getButton(page, name).or(page.getByRole("switch", { name })).first().click();
    tapCount += names.length;
  }

  async function fillField(label, value) {
    await getField(page, label).fill(value);
    tapCount += 1;
  }

  /** Starts the app afresh at `dateTime`, so that the tap that opens the pass is counted too. */
  async function openPassAt(dateTime) {
    await page.clock.setSystemTime(`${dateTime}Z`);
    await page.goto("/");
    await tapButtons(/^Pilates 26/);
  }

  await page.goto("/");
  await tapButtons("Add pass", "Pilates", "Price, cancellation rule, notes", "Hours ahead");
  await fillField("Name", "Pilates 26");
  await fillField("Total count", "26");
  await tapButtons("Save", "Add session", "Repeat weekly", "Monday", "Save");
  await expectFigures(page, { ledger: 26, bookable: 0 });

  const classDates = listDates("2027-01-07", "2027-04-05").filter((date) =>
    [1, 4].includes(getWeekday(date)),
  );
  const cancellations = {
    "2027-01-25": { dayOffset: -2, deduction: 0 },
    "2027-03-04": { dayOffset: 0, deduction: 1 },
  };
  const checkDates = ["2027-02-08", "2027-03-15"];
  let expectedLedger = 26;

  for (const date of classDates) {
    const cancellation = cancellations[date];
    if (cancellation) {
      await openPassAt(`${shiftDays(date, cancellation.dayOffset)}T09:00`);
      await tapButtons("Show actions", "Cancelled", String(cancellation.deduction));
    } else {
      await openPassAt(`${date}T20:00`);
      await tapButtons("Attended");
    }
    expectedLedger -= cancellation?.deduction ?? 1;
    await expectFigures(page, { ledger: expectedLedger });

    if (checkDates.includes(date)) {
      await tapButtons("Update confirmed balance", "Save");
      await expectFigures(page, { confirmed: expectedLedger });
    }
  }

  await expectFigures(page, { ledger: 1, bookable: 1 });
  expect(tapCount).toBeLessThan(90);
});

test("a member ill for two weeks freezes the pass and settles the booking inside the hold", async ({
  page,
}) => {
  await openPass(page, {
    pass: { expiryDate: "2027-04-18" },
    sessions: [buildSession({ date: "2027-02-10" })],
  });
  await selectMenuItem(page, "Holds and extensions");
  await pressButton(page, "Add hold");
  await fillFields(page, { "First day": "2027-02-08", "Last day": "2027-02-21" });
  await pressButton(page, "Save");
  await pressButton(page, "Settle these bookings");
  await expectText(page, "Expiry moved from Apr 18 to May 2");

  await expectText(page, "Booked during a hold");
  await pressButton(page, "Show actions");
  await pressButton(page, "Cancelled");
  await pressDialogButton(page, "0");
  await expectFigures(page, { ledger: 10, bookable: 10 });

  await pressButton(page, "Plan");
  await pressButton(page, "Monday");
  await expect(getVisible(page, "plan-dates")).toContainText("Feb 1, 22");
});

test("a parent with four passes follows one child at a time", async ({ page }) => {
  const passes = [
    { name: "Swim school", holderName: "Eldest" },
    { name: "Math", holderName: "Eldest" },
    { name: "Piano", holderName: "Youngest" },
    { name: "Reformer" },
  ];
  const ledgers = passes.map((pass) =>
    buildLedger({ pass, sessions: [buildSession({ date: "2027-01-06" })] }),
  );
  await openApp(page, { data: buildAppData(ledgers), path: "/" });

  await pressButton(page, "Eldest");
  await expect(getVisible(page, "pass-card")).toContainText(["Math", "Swim school"]);

  await openTab(page, "Agenda");
  await pressButton(page, "Youngest");
  await expect(getVisible(page, "session-row")).toHaveText([/Piano.*For Youngest/]);
  await pressButton(page, "Attended");
  await pressButton(page, "Everyone");
  await expect(getVisible(page, "session-row")).toHaveCount(3);
  await pressButton(page, "All attended");

  await openTab(page, "Passes");
  await expect(getVisible(page, "pass-card")).toContainText(["9 of 10 left", "9 of 10 left"]);
});
