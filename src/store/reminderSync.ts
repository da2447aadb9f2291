import { Mutex } from "async-mutex";

import { getReminderContent } from "@/ledger/reminderContent";
import {
  assignNotificationIds,
  listReminders,
  listReminderSessionIds,
  type Reminder,
  selectDueReminders,
} from "@/ledger/reminders";
import type { AppData } from "@/types/appData";
import type { Services } from "@/types/services";
import { truncateToMinute } from "@/utils/calendar";
import type { Formatter } from "@/utils/formatter";

import type { AppStore } from "./appStore";
import { putLedgers } from "./ledgerActions";

/** Calls run in series and never reject: a failure is logged, and a later call retries. */
export interface ReminderSync {
  /** Makes the scheduler hold exactly the due reminders, and updates `notificationIds`. */
  syncChanges(): Promise<void>;
  /** Also schedules unchanged reminders again, because Android lists alarms that it has dropped. */
  syncAll(): Promise<void>;
}

export function createReminderSync(
  store: AppStore,
  { reminderScheduler, notificationCenter, clock }: Services,
  formatter: Formatter,
): ReminderSync {
  const mutex = new Mutex();
  /** The instant and text with which this process scheduled each id. */
  const signaturesById = new Map<string, string>();
  /** The state on which the last commit failed. The commit is retried only after it changes. */
  let failedCommitData: AppData | undefined;

  /** Keeps a reminder whose `fireAt` has passed, because its delivery may be delayed. */
  async function cancelObsolete(reminders: Reminder[]): Promise<void> {
    const validIds = new Set(reminders.map((reminder) => reminder.id));
    const listedIds = await notificationCenter.listNotificationIds();
    for (const id of new Set([...listedIds, ...signaturesById.keys()])) {
      if (validIds.has(id)) continue;
      signaturesById.delete(id);
      await reminderScheduler.cancel(id);
    }
  }

  async function scheduleIfChanged(reminder: Reminder): Promise<void> {
    const { id } = reminder;
    const { title, body, path } = getReminderContent(reminder, formatter);
    const fireAt = clock.convertToInstant(reminder.fireAt);
    const signature = JSON.stringify([fireAt.getTime(), title, body, path]);
    if (signaturesById.get(id) === signature) return;
    try {
      const [sessionId] = listReminderSessionIds(reminder);
      await reminderScheduler.schedule(sessionId, fireAt, title, body, { id, path });
      signaturesById.set(id, signature);
    } catch (error) {
      console.warn(`Scheduling reminder "${id}" failed.`, error);
    }
  }

  async function commitNotificationIds(scheduled: Reminder[]): Promise<void> {
    const assignIds = (data: AppData): AppData =>
      putLedgers(data, assignNotificationIds(data.ledgers.values(), scheduled));
    const { data } = store.getState();
    if (data === failedCommitData || assignIds(data) === data) return;
    try {
      await store.commit(assignIds);
    } catch (error) {
      failedCommitData = store.getState().data;
      throw error;
    }
  }

  async function syncScheduler(): Promise<void> {
    try {
      const isGranted = (await reminderScheduler.permissionState()) === "granted";
      const now = truncateToMinute(clock.getLocalTime());
      const reminders = isGranted ? listReminders(store.getState().data, now) : [];
      const due = selectDueReminders(reminders, now);

      await cancelObsolete([...reminders, ...due]);
      for (const reminder of due) await scheduleIfChanged(reminder);
      await commitNotificationIds(due.filter((reminder) => signaturesById.has(reminder.id)));
    } catch (error) {
      console.warn("Reminder sync failed.", error);
    }
  }

  return {
    syncChanges: () => mutex.runExclusive(syncScheduler),
    syncAll: () =>
      mutex.runExclusive(() => {
        signaturesById.clear();
        return syncScheduler();
      }),
  };
}
