import { type BrowserContext, expect, type Page } from "@playwright/test";

/** Grants the permission and records each notification that a page constructs. */
export async function recordNotifications(context: BrowserContext) {
  await context.grantPermissions(["notifications"]);
  await context.addInitScript(() => {
    window.recordedNotifications = [];
    window.Notification = new Proxy(Notification, {
      construct(target, args) {
        const notification = new target(...args);
        window.recordedNotifications.push(notification);
        return notification;
      },
    });
  });
}

/** Lists the titles recorded in every open tab. */
export async function listNotificationTitles(context: BrowserContext) {
  const listTitles = (page: Page) =>
    page.evaluate(async () => {
      // A delivery waits for a Web Lock, so a round trip to the lock manager flushes it.
      await navigator.locks.request("flush", () => {});
      return window.recordedNotifications.map(({ title }) => title.replace(/\s/g, " "));
    });
  return (await Promise.all(context.pages().map(listTitles))).flat();
}

/** Jumps to `isoTime`. Timers that are due by then fire once, as after a system sleep. */
export async function fastForwardTo(page: Page, isoTime: string) {
  await page.clock.fastForward(Date.parse(isoTime) - (await page.evaluate(() => Date.now())));
}

function readStoredText(page: Page) {
  return page.evaluate(() => Object.values(localStorage).join());
}

/** Waits until the app has stored the id of a reminder, which follows its scheduling. */
export async function waitForScheduledReminder(page: Page, localFireTime: string) {
  await expect.poll(() => readStoredText(page)).toContain(`-${localFireTime.replace(/\D/g, "")}`);
}

/** Waits until the app has stored a cancelled session with no notification ids. */
export async function waitForCancelledReminders(page: Page) {
  await expect.poll(() => readStoredText(page)).toMatch(/"cancelled"[^}]*"notificationIds":\[\]/);
}
