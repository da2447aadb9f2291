import type {
  NotificationCenter,
  ReminderOptions,
  ReminderPath,
  ReminderPermission,
} from "@/types/services/reminders";

interface ScheduledReminder extends ReminderOptions {
  sessionId: string | undefined;
  fireAt: Date;
  title: string;
  body: string;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Records every call in `calls`. A notification stays in `scheduled` until it is cancelled. */
export function createReminderStandIns() {
  const tapListeners = new Set<(path: ReminderPath) => void>();
  const systemChangeListeners = new Set<() => void>();

  const reminderScheduler = {
    calls: [] as { method: "schedule" | "cancel" | "requestPermission"; id?: string }[],
    scheduled: new Map<string, ScheduledReminder>(),
    permission: "granted" as ReminderPermission,
    /** The user's answer to the permission prompt. */
    promptResult: "granted" as ReminderPermission,

    async schedule(
      sessionId: string | undefined,
      fireAt: Date,
      title: string,
      body: string,
      options: ReminderOptions,
    ) {
      this.calls.push({ method: "schedule", id: options.id });
      this.scheduled.set(options.id, { sessionId, fireAt, title, body, ...options });
      return options.id;
    },
    async cancel(id: string) {
      this.calls.push({ method: "cancel", id });
      this.scheduled.delete(id);
    },
    async permissionState() {
      return this.permission;
    },
    async requestPermission() {
      this.calls.push({ method: "requestPermission" });
      if (this.permission === "undetermined") this.permission = this.promptResult;
      return this.permission;
    },
  };

  const notificationCenter = {
    requiresOpenApp: false,
    exactAlarms: undefined as NotificationCenter["exactAlarms"],
    /** The path of the reminder whose tap launched the app. */
    launchPath: undefined as ReminderPath | undefined,

    openSettings() {},
    listNotificationIds: async () => [...reminderScheduler.scheduled.keys()],
    subscribeToTaps(listener: (path: ReminderPath) => void) {
      if (this.launchPath) listener(this.launchPath);
      this.launchPath = undefined;
      return addListener(tapListeners, listener);
    },
    subscribeToSystemChanges: (listener: () => void) =>
      addListener(systemChangeListeners, listener),

    emitTap: (path: ReminderPath) => tapListeners.forEach((listener) => listener(path)),
    emitSystemChange: () => systemChangeListeners.forEach((listener) => listener()),
  };

  return { reminderScheduler, notificationCenter };
}
