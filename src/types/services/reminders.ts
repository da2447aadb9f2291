import type { Unsubscribe } from "./core";

/** `undetermined` means that the system can still show its prompt. */
export type ReminderPermission = "granted" | "denied" | "undetermined" | "unsupported";

/** The route that a tap on a reminder opens. */
export type ReminderPath = "/agenda" | `/pass/${string}` | `/session/${string}`;

export interface ReminderOptions {
  /** The notification's id. Scheduling an id again replaces the pending notification. */
  id: string;
  path: ReminderPath;
}

export interface ReminderScheduler {
  /**
   * Resolves to the notification's id. Schedules nothing if `fireAt` is not in the future.
   * `sessionId` is undefined for a reminder that concerns no session.
   */
  schedule(
    sessionId: string | undefined,
    fireAt: Date,
    title: string,
    body: string,
    options: ReminderOptions,
  ): Promise<string>;
  /** Cancels a pending notification, or dismisses a delivered one. Ignores an unknown `id`. */
  cancel(id: string): Promise<void>;
  permissionState(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
}

/** The state and the events of the system that displays the scheduler's notifications. */
export interface NotificationCenter {
  /** True in a browser, where a closed tab cannot notify. */
  requiresOpenApp: boolean;
  /** Lists the notifications that are pending, or delivered and not yet dismissed. */
  listNotificationIds(): Promise<string[]>;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps(listener: (path: ReminderPath) => void): Unsubscribe;
  /** Reports that the permission, the time zone or the pending notifications may have changed. */
  subscribeToSystemChanges(listener: () => void): Unsubscribe;
  /** Undefined in a browser, which has no link to its settings. */
  openSettings?: () => void;
  /** Defined on Android only. Without the exact-alarm permission, delivery can be an hour late. */
  exactAlarms?: { isAllowed(): boolean; openSettings(): void };
}

export interface ReminderServices {
  reminderScheduler: ReminderScheduler;
  notificationCenter: NotificationCenter;
}
