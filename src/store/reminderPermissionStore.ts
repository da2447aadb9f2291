import { createStore, type StoreApi } from "zustand/vanilla";

import type { ReminderPermission, ReminderServices } from "@/types/services/reminders";

export interface ReminderPermissionState {
  /** Undefined until the first `refreshPermission` has resolved. */
  permission?: ReminderPermission;
  /** True if Android's exact-alarm permission is missing. */
  isDeliveryInexact: boolean;
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<void>;
}

export type ReminderPermissionStore = StoreApi<ReminderPermissionState>;

export function createReminderPermissionStore({
  reminderScheduler,
  notificationCenter,
}: ReminderServices): ReminderPermissionStore {
  return createStore<ReminderPermissionState>((setState) => {
    async function publishPermission(result: Promise<ReminderPermission>): Promise<void> {
      try {
        setState({
          permission: await result,
          isDeliveryInexact: notificationCenter.exactAlarms?.isAllowed() === false,
        });
      } catch (error) {
        console.warn("Reading the notification permission failed.", error);
      }
    }

    return {
      isDeliveryInexact: false,
      refreshPermission: () => publishPermission(reminderScheduler.permissionState()),
      requestPermission: () => publishPermission(reminderScheduler.requestPermission()),
    };
  });
}
