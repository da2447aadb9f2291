import noop from "lodash/noop";

import type { Unsubscribe } from "@/types/services/core";
import type {
  ReminderOptions,
  ReminderPath,
  ReminderPermission,
  ReminderServices,
} from "@/types/services/reminders";

import { claimDelivery, showNotification } from "./browserNotification";
import { createTimerQueue } from "./timerQueue";

function toReminderPermission(permission: NotificationPermission): ReminderPermission {
  return permission === "default" ? "undetermined" : permission;
}

/** Safari on iOS has notifications only in a web app that was added to the home screen. */
function isSupported(): boolean {
  return window.isSecureContext && "Notification" in window;
}

function subscribeToSystemChanges(listener: () => void): Unsubscribe {
  const controller = new AbortController();
  const { signal } = controller;
  document.addEventListener("visibilitychange", listener, { signal });
  // The query rejects in a browser without notifications.
  navigator.permissions
    ?.query({ name: "notifications" })
    .then((status) => status.addEventListener("change", listener, { signal }))
    .catch(noop);
  return () => controller.abort();
}

export function createReminderServices(): ReminderServices {
  const timerQueue = createTimerQueue();
  const deliveredById = new Map<string, Notification[]>();
  const tapListeners = new Set<(path: ReminderPath) => void>();

  async function deliverReminder(
    title: string,
    body: string,
    { id, path }: ReminderOptions,
  ): Promise<void> {
    try {
      if (!(await claimDelivery(id))) return;
      const onClick = (): void => tapListeners.forEach((listener) => listener(path));
      deliveredById.set(id, await showNotification({ id, path, title, body, onClick }));
    } catch (error) {
      console.warn(`Delivering reminder "${id}" failed.`, error);
    }
  }

  function subscribeToTaps(listener: (path: ReminderPath) => void): Unsubscribe {
    function handleWorkerMessage({ data }: MessageEvent): void {
      if (data?.type === "reminderClick") listener(data.path);
    }
    tapListeners.add(listener);
    navigator.serviceWorker?.addEventListener("message", handleWorkerMessage);
    return () => {
      tapListeners.delete(listener);
      navigator.serviceWorker?.removeEventListener("message", handleWorkerMessage);
    };
  }

  return {
    reminderScheduler: {
      async schedule(_sessionId, fireAt, title, body, options) {
        const fireAtMs = fireAt.getTime();
        if (fireAtMs > Date.now())
          timerQueue.addTask(options.id, fireAtMs, () => deliverReminder(title, body, options));
        return options.id;
      },
      async cancel(id) {
        const delivered = deliveredById.get(id) ?? [];
        timerQueue.removeTask(id);
        deliveredById.delete(id);
        for (const notification of delivered) notification.close();
      },
      permissionState: async () =>
        isSupported() ? toReminderPermission(Notification.permission) : "unsupported",
      requestPermission: async () =>
        isSupported()
          ? toReminderPermission(await Notification.requestPermission())
          : "unsupported",
    },
    notificationCenter: {
      requiresOpenApp: true,
      listNotificationIds: async () => [...timerQueue.listTaskIds(), ...deliveredById.keys()],
      subscribeToTaps,
      subscribeToSystemChanges,
    },
  };
}
