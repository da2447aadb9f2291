import {
  BackupError,
  MAX_BACKUP_ENTRY_MEGABYTES,
  MAX_BACKUP_MEGABYTES,
  MAX_BACKUP_RECORDS,
} from "@/types/backup";

const BYTES_PER_MEGABYTE = 1024 * 1024;

export function assertByteLimits(entryBytes: number, totalBytes: number): void {
  const isWithinLimits =
    entryBytes <= MAX_BACKUP_ENTRY_MEGABYTES * BYTES_PER_MEGABYTE &&
    totalBytes <= MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE;
  if (!isWithinLimits) throw new BackupError({ type: "tooManyBytes" });
}

/** Counts the items of every array in `backupJson`. */
export function assertRecordLimit(backupJson: object): void {
  const recordCount = Object.values(backupJson)
    .filter(Array.isArray)
    .reduce((total, records) => total + records.length, 0);
  if (recordCount > MAX_BACKUP_RECORDS) throw new BackupError({ type: "tooManyRecords" });
}
