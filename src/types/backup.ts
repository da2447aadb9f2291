import type { PassLedger } from "./appData";
import type { UtcTimestamp } from "./primitives";

export const BACKUP_APP_ID = "punchbook";
export const BACKUP_FORMAT_VERSION = 1;
export const BACKUP_JSON_NAME = "backup.json";
export const BACKUP_FILES_DIRECTORY = "files/";

export const MAX_BACKUP_MEGABYTES = 2000;
export const MAX_BACKUP_ENTRY_MEGABYTES = 64;
export const MAX_BACKUP_RECORDS = 50_000;

export type BackupProblem =
  | {
      type:
        | "empty"
        | "csv"
        | "notZip"
        | "truncated"
        | "encrypted"
        | "unsupportedCompression"
        | "tooManyBytes"
        | "missingJson"
        | "multipleBackups"
        | "notUtf8"
        | "invalidJson"
        | "otherApp"
        | "newerFormat"
        | "tooManyRecords";
    }
  | { type: "corruptEntry"; entryName: string }
  /** `path` locates the field in `backup.json`, as in `["sessions", 0, "date"]`. */
  | {
      type: "invalidField" | "duplicateId" | "unknownPass";
      path: (string | number)[];
      value: unknown;
    };

export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`Invalid backup: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}

export type RestoreSource = "device" | "backup";

/** A pass whose content differs between the device and the backup. */
export interface PassConflict extends Record<RestoreSource, PassLedger> {
  /** The number of sessions that taking the backup's version would remove. */
  deviceOnlySessionCount: number;
  /** The same for records of every other kind. */
  deviceOnlyOtherCount: number;
  defaultSource: RestoreSource;
}

export interface BackupComparison {
  newLedgers: PassLedger[];
  conflicts: PassConflict[];
  identicalPassCount: number;
  /** Undefined if the settings are the same on both sides. */
  defaultSettingsSource: RestoreSource | undefined;
}

/** The user's overrides of the defaults in `BackupComparison`. */
export interface RestoreChoices {
  sourceByPassId?: ReadonlyMap<string, RestoreSource>;
  settingsSource?: RestoreSource;
}

/** A validated backup that has not been applied yet. */
export interface RestorePreview extends BackupComparison {
  exportedAt: UtcTimestamp;
  passCount: number;
  sessionCount: number;
  contractFileCount: number;
  missingFileCount: number;
  /** Resolves to the number of passes that were added or replaced. */
  applyRestore(choices: RestoreChoices): Promise<number>;
}
