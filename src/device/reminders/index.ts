import { setNotificationHandler } from "expo-notifications";

import type { ReminderServices } from "@/types/services/reminders";

import { createNotificationCenter } from "./notificationCenter";
import { reminderScheduler } from "./scheduler";

export function createReminderServices(): ReminderServices {
  // Without a handler, a reminder that fires while the app is in the foreground is discarded.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return { reminderScheduler, notificationCenter: createNotificationCenter() };
}
