import { Mutex } from "async-mutex";

import { getReminderContent } from "@/ledger/reminders/reminderContent";
import {
  assignNotificationIds,
  listReminders,
  listReminderSessionIds,
  type Reminder,
  selectDueReminders,
} from "@/ledger/reminders/reminders";
import type { AppData } from "@/types/appData";
import type { LocalDateTime } from "@/types/primitives";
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
  let lastCommitKey: string | undefined;

  async function cancelAllExcept(reminders: Reminder[]): Promise<void> {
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

  /**
   * Commits at most once a minute for the same inputs. Otherwise a failing store, or a second tab
   * that computes other ids, would cause a write loop.
   */
  async function commitNotificationIds(scheduled: Reminder[], now: LocalDateTime): Promise<void> {
    const assignIds = (data: AppData): AppData =>
      putLedgers(data, assignNotificationIds(data.ledgers.values(), scheduled));
    const { data } = store.getState();
    if (assignIds(data) === data) return;

    const stamps = [...data.ledgers.values()].map(({ pass }) => pass.lastStampAt);
    const commitKey = JSON.stringify([now, stamps, scheduled.map(({ id }) => id)]);
    if (commitKey === lastCommitKey) return;
    lastCommitKey = commitKey;
    await store.commit(assignIds);
  }

  async function syncScheduler(): Promise<void> {
    try {
      const isGranted = (await reminderScheduler.permissionState()) === "granted";
      const now = truncateToMinute(clock.getLocalTime());
      const reminders = isGranted ? listReminders(store.getState().data, now) : [];
      const due = selectDueReminders(reminders, now);
      // An elapsed reminder may still await a delayed delivery, or be on display.
      const elapsed = reminders.filter((reminder) => reminder.fireAt <= now);

      await cancelAllExcept([...elapsed, ...due]);
      for (const reminder of due) await scheduleIfChanged(reminder);
      const scheduled = due.filter((reminder) => signaturesById.has(reminder.id));
      await commitNotificationIds(scheduled, now);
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
