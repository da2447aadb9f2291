import { createReminderSync } from "@/store/reminderSync";
import { createFormatter } from "@/utils/formatter";

import { NOW } from "./builders";
import { openStore, type SeedOptions } from "./openStore";

/** Sets the clock to `now`, opens a store and runs the sync of an app launch. */
export async function openReminderSync(options: SeedOptions, now = NOW) {
  jest.useFakeTimers({ now: new Date(`${now}Z`) });
  const { store, services } = await openStore(options);
  const sync = createReminderSync(store, services, createFormatter(services.locale));
  await sync.syncChanges();
  return { store, services, sync, scheduler: services.reminderScheduler };
}
