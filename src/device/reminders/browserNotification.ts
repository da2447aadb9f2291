import noop from "lodash/noop";

import type { ReminderOptions } from "@/types/services/reminders";

const ICON_URL = "/icons/icon-192.png";

interface BrowserNotification extends ReminderOptions {
  title: string;
  body: string;
  onClick: () => void;
}

/** Resolves to true in exactly one open tab. That tab holds the lock for `id` until it closes. */
export function claimDelivery(id: string): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(`punchbook-reminder-${id}`, { ifAvailable: true }, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(noop);
      })
      .catch(reject);
  });
}

/** Resolves to the notifications on display for `id`. */
export async function showNotification({
  id,
  path,
  title,
  body,
  onClick,
}: BrowserNotification): Promise<Notification[]> {
  const options = { body, tag: id, icon: ICON_URL, data: { path } };
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      onClick();
    };
    return [notification];
  } catch (error) {
    // Mobile browsers notify only through a service worker. `public/notificationClick.js`
    // handles the click.
    const registration = await navigator.serviceWorker.getRegistration();
    if (!registration) throw error;
    await registration.showNotification(title, options);
    return registration.getNotifications({ tag: id });
  }
}
