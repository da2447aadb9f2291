import { requireOptionalNativeModule } from "expo";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { AppState } from "react-native";

import type { NotificationCenter, ReminderPath } from "@/types/services/reminders";

/** The interface of `modules/exact-alarms`, which iOS and Expo Go do not have. */
type ExactAlarmsModule = NotificationCenter["exactAlarms"];

function getReminderPath(request: Notifications.NotificationRequest): ReminderPath | undefined {
  return request.content.data?.path as ReminderPath | undefined;
}

export function createNotificationCenter(): NotificationCenter {
  return {
    requiresOpenApp: false,
    exactAlarms: requireOptionalNativeModule<ExactAlarmsModule>("ExactAlarms") ?? undefined,
    openSettings: () => void openSettings(),

    async listNotificationIds() {
      const pending = await Notifications.getAllScheduledNotificationsAsync();
      const presented = await Notifications.getPresentedNotificationsAsync();
      // Android also lists notifications that are not reminders, such as its group summary.
      const delivered = presented.map(({ request }) => request).filter(getReminderPath);
      return [...pending, ...delivered].map((request) => request.identifier);
    },

    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const path = getReminderPath(notification.request);
        if (path) listener(path);
      }

      // The tap that launches the app precedes every listener.
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    subscribeToSystemChanges(listener) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") listener();
      });
      return () => subscription.remove();
    },
  };
}
