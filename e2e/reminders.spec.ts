import { buildAppData, buildLedger, buildSession, TODAY } from "@test/builders";
import { readFile } from "node:fs/promises";

import { expectNoAxeViolations } from "./support/accessibility";
import {
  addPass,
  addSession,
  expectText,
  fillFields,
  getButton,
  getField,
  getVisible,
  pressButton,
} from "./support/actions";
import {
  fastForwardTo,
  listNotificationTitles,
  recordNotifications,
  waitForCancelledReminders,
  waitForScheduledReminder,
} from "./support/notifications";
import { openApp } from "./support/storage";
import { expect, test } from "./support/test";

const TITLE = "Reformer 10 at 2:00 PM";

/** One class today at 14:00, with its start reminder at 13:00. */
function buildData(sessionFields = {}) {
  const session = buildSession({ id: "s1", date: TODAY, startTime: "14:00", ...sessionFields });
  return buildAppData([buildLedger({ pass: { id: "p1" }, sessions: [session] })]);
}

async function expectTitlesAt(page, isoTime, expectedTitles) {
  await fastForwardTo(page, isoTime);
  await expect.poll(() => listNotificationTitles(page.context())).toEqual(expectedTitles);
}

test.describe("with the permission granted", () => {
  test.beforeEach(({ context }) => recordNotifications(context));

  test("Reminders", async ({ page }) => {
    await openApp(page, { path: "/settings" });
    await pressButton(page, "30 min");
    await pressButton(page, "Back");
    await addPass(page, { Name: "Reformer 10", "Total count": "10" });
    await addSession(page, TODAY, "Booking confirmed", "14:00");
    await waitForScheduledReminder(page, `${TODAY}T13:30`);

    await expectTitlesAt(page, `${TODAY}T13:29Z`, []);
    await expectTitlesAt(page, `${TODAY}T13:30Z`, [TITLE]);

    await addSession(page, TODAY, "Booking confirmed", "15:30");
    await waitForScheduledReminder(page, `${TODAY}T15:00`);
    await getVisible(page, "session-row").filter({ hasText: "3:30" }).click();
    await pressButton(page, "Cancelled");
    await pressButton(page, "Save");
    await waitForCancelledReminders(page);

    await expectTitlesAt(page, `${TODAY}T15:01Z`, [TITLE]);
  });

  test("two tabs notify once", async ({ page, context }) => {
    await openApp(page, { data: buildData() });
    await openApp(await context.newPage(), { path: "/settings" });
    await expectText(context.pages()[1], "Allowed");

    await expectTitlesAt(page, `${TODAY}T13:00Z`, [TITLE]);
    await expectTitlesAt(page, `${TODAY}T13:02Z`, [TITLE]);
  });

  test("a reminder whose timer was delayed is still delivered", async ({ page }) => {
    await openApp(page, { data: buildData() });
    await waitForScheduledReminder(page, `${TODAY}T13:00`);

    await page.clock.setSystemTime(`${TODAY}T13:10Z`);
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

    await expectTitlesAt(page, `${TODAY}T13:12Z`, [TITLE]);
  });

  test("a click on a reminder opens its session", async ({ page }) => {
    await openApp(page, { data: buildData() });
    await waitForScheduledReminder(page, `${TODAY}T13:00`);
    await expectTitlesAt(page, `${TODAY}T13:00Z`, [TITLE]);

    await page.evaluate(() => window.recordedNotifications[0].dispatchEvent(new Event("click")));

    await expect(page).toHaveURL("/session/s1");
  });

  test("the morning reminder fires at the time entered in the settings", async ({ page }) => {
    await openApp(page, { data: buildData({ date: "2027-01-08" }), path: "/settings" });
    await page.getByRole("switch", { name: "Morning reminder" }).click();
    await expect(getField(page, "Morning time")).toHaveValue("07:30");
    await fillFields(page, { "Morning time": "08:15" });
    await waitForScheduledReminder(page, "2027-01-08T08:15");

    await expectTitlesAt(page, "2027-01-08T08:14Z", []);
    await expectTitlesAt(page, "2027-01-08T08:15Z", ["1 class today"]);
  });

  test.describe("in New York, where daylight saving starts on March 14", () => {
    test.use({ timezoneId: "America/New_York", now: "2027-03-08T12:00-05:00" });

    test("a weekly class and its reminders keep their clock time", async ({ page }) => {
      const title = "Reformer 10 at 7:00 PM";
      const ledger = buildLedger({ pass: { id: "p1", totalCount: 2, expiryDate: "2027-06-01" } });
      await openApp(page, { data: buildAppData([ledger]), path: "/session/new?passId=p1" });
      await fillFields(page, { Date: "2027-03-08", "Start time": "19:00" });
      await page.getByRole("switch", { name: "Repeat weekly" }).click();
      await pressButton(page, "Save");
      await waitForScheduledReminder(page, "2027-03-15T18:00");

      await expectTitlesAt(page, "2027-03-08T18:00-05:00", [title]);
      await expectTitlesAt(page, "2027-03-15T17:59-04:00", [title]);
      await expectTitlesAt(page, "2027-03-15T18:00-04:00", [title, title]);
    });
  });
});

test.describe("in a browser that notifies only through a service worker", () => {
  test.use({ serviceWorkers: "allow", permissions: ["notifications"] });

  test("a reminder is displayed, and a click opens its session", async ({ page, context }) => {
    await page.addInitScript(() => {
      window.Notification = new Proxy(Notification, {
        construct() {
          throw new TypeError("Illegal constructor.");
        },
      });
    });
    await openApp(page, { data: buildData() });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const [worker] = context.serviceWorkers();
    const countNotifications = async () => (await self.registration.getNotifications()).length;

    await fastForwardTo(page, `${TODAY}T13:00Z`);
    await expect.poll(() => worker.evaluate(countNotifications)).toBe(1);
    await worker.evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      const event = new NotificationEvent("notificationclick", { notification });
      // A synthetic event may neither extend the worker's lifetime nor focus a window.
      event.waitUntil = (promise) => promise.catch(() => {});
      self.dispatchEvent(event);
    });

    await expect(page).toHaveURL("/session/s1");
  });
});

test("the banner for a denied permission disappears once it is granted", async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await openApp(page, { data: buildData() });
  await pressButton(page, /^Reminders are off/);
  await expectText(page, "Notifications are blocked");
  await pressButton(page, "OK");

  await context.grantPermissions(["notifications"]);

  await expect(page.getByText("Reminders are off.")).toBeHidden();
});

test("Add to calendar downloads the upcoming bookings", async ({ page }) => {
  await openApp(page, { data: buildData(), path: "/agenda" });

  const downloadEvent = page.waitForEvent("download");
  await pressButton(page, "Add to calendar");
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe("punchbook.ics");
  expect(await readFile(await download.path(), "utf8")).toContain("DTSTART:20270107T140000\r\n");
});

test("the reminder settings, toggles and banners have no axe violations", async ({ page }) => {
  const data = buildData({ cancelDeadline: `${TODAY}T13:00:00.000` });
  await openApp(page, { data, path: "/settings" });
  await page.getByRole("switch", { name: "Morning reminder" }).click();
  await fillFields(page, { "Morning time": "" });
  await expectText(page, /Enter a time, or it stays 7:30/);
  await expectNoAxeViolations(page);

  await openApp(page, { path: "/agenda" });
  await expectNoAxeViolations(page);

  await getButton(page, /^Free cancellation ends/).click();
  await pressButton(page, "Note and reminders");
  await expectNoAxeViolations(page);
});
