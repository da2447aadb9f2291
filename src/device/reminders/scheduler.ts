import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { ReminderPermission, ReminderScheduler } from "@/types/services/reminders";

const CHANNEL_ID = "reminders";

/**
 * Android needs a channel before it prompts. Creating an existing channel keeps the user's
 * settings, and the result reports them. Resolves to `null` on systems without channels.
 */
async function createChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== "android") return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders",
    description: "Classes, cancellation deadlines and passes about to expire",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toReminderPermission({
  status,
  granted,
  canAskAgain,
  ios,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (status === "granted" || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL)
    return "granted";
  // Android 13+ reports `status: "denied"` before the first prompt, and combines it with
  // `granted: true` when notifications are disabled in a way that no prompt can change.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

async function getPermissionState(): Promise<ReminderPermission> {
  const channel = await createChannel();
  if (channel?.importance === Notifications.AndroidImportance.NONE) return "denied";
  return toReminderPermission(await Notifications.getPermissionsAsync());
}

export const reminderScheduler: ReminderScheduler = {
  async schedule(_sessionId, fireAt, title, body, { id, path }) {
    // With a past date, iOS throws and Android deletes the pending notification with this id.
    if (fireAt.getTime() <= Date.now()) return id;
    return Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      },
    });
  },
  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
  permissionState: getPermissionState,
  async requestPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
    return getPermissionState();
  },
};
