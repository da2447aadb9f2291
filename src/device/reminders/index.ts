import type { ReminderServices } from "@/types/services/reminders";

export function createReminderServices(): ReminderServices {
  return {};
}
