import { millisecondsInDay } from "date-fns/constants";

import type { AppData } from "@/types/appData";
import type { UtcTimestamp } from "@/types/primitives";

export const BACKUP_INTERVAL_DAYS = 30;

/**
 * True if there are changes since the last backup, and `BACKUP_INTERVAL_DAYS` have passed since
 * that backup (or the first pass) and since the suggestion was last dismissed.
 */
export function shouldSuggestBackup({ ledgers, settings }: AppData, nowUtc: UtcTimestamp): boolean {
  const { lastBackupAt, backupSuggestionDismissedAt } = settings;
  const isOverdue = (timestamp: UtcTimestamp): boolean =>
    Date.parse(nowUtc) - Date.parse(timestamp) >= BACKUP_INTERVAL_DAYS * millisecondsInDay;
  if (backupSuggestionDismissedAt && !isOverdue(backupSuggestionDismissedAt)) return false;

  const passes = [...ledgers.values()].map(({ pass }) => pass);
  if (!lastBackupAt) return passes.some(({ createdAt }) => isOverdue(createdAt));
  return (
    isOverdue(lastBackupAt) &&
    passes.some(({ updatedAt }) => Date.parse(updatedAt) > Date.parse(lastBackupAt))
  );
}
