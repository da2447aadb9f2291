import differenceBy from "lodash/differenceBy";
import isEqual from "lodash/isEqual";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";

import { DEFAULT_SETTINGS } from "@/data/defaults";
import type { AppData, PassLedger } from "@/types/appData";
import type { BackupComparison, PassConflict, RestoreSource } from "@/types/backup";
import type { Settings } from "@/types/settings";

import type { LedgerRecord } from "../documents";
import { RECORD_KINDS, type RecordKind } from "../keys";
import type { BackupContent } from "./parseBackupJson";

/** Drops what depends on the device: record order, `undefined`, `notificationIds` and `uri`. */
function normalizeLedger(ledger: PassLedger): unknown {
  const recordLists = RECORD_KINDS.map((kind) => sortBy<LedgerRecord>(ledger[kind], "id"));
  return JSON.parse(
    JSON.stringify([ledger.pass, recordLists], (key, value) =>
      key === "notificationIds" || key === "uri" ? undefined : value,
    ),
  );
}

function describeConflict(device: PassLedger, backup: PassLedger): PassConflict {
  const countDeviceOnly = (kind: RecordKind): number =>
    differenceBy<LedgerRecord, LedgerRecord>(device[kind], backup[kind], "id").length;
  const deviceOnlyCount = sumBy(RECORD_KINDS, countDeviceOnly);
  const deviceOnlySessionCount = countDeviceOnly("sessions");
  const isBackupNewer = Date.parse(backup.pass.updatedAt) > Date.parse(device.pass.updatedAt);
  return {
    device,
    backup,
    deviceOnlySessionCount,
    deviceOnlyOtherCount: deviceOnlyCount - deviceOnlySessionCount,
    defaultSource: isBackupNewer && deviceOnlyCount === 0 ? "backup" : "device",
  };
}

/** Returns the user's preferences from `source`, with the backup history of `history`. */
export function combineSettings(source: Settings, history: Partial<Settings>): Settings {
  const { lastBackupAt, backupSuggestionDismissedAt } = history;
  return { ...source, lastBackupAt, backupSuggestionDismissedAt };
}

function hasSamePreferences(first: Settings, second: Settings): boolean {
  return isEqual(combineSettings(first, {}), combineSettings(second, {}));
}

function getDefaultSettingsSource(device: Settings, backup: Settings): RestoreSource | undefined {
  if (hasSamePreferences(device, backup)) return undefined;
  return hasSamePreferences(device, DEFAULT_SETTINGS) ? "backup" : "device";
}

export function compareBackup(data: AppData, backup: BackupContent): BackupComparison {
  const newLedgers: PassLedger[] = [];
  const conflicts: PassConflict[] = [];
  for (const backupLedger of backup.ledgers) {
    const deviceLedger = data.ledgers.get(backupLedger.pass.id);
    if (!deviceLedger) newLedgers.push(backupLedger);
    else if (!isEqual(normalizeLedger(deviceLedger), normalizeLedger(backupLedger)))
      conflicts.push(describeConflict(deviceLedger, backupLedger));
  }
  return {
    newLedgers,
    conflicts,
    identicalPassCount: backup.ledgers.length - newLedgers.length - conflicts.length,
    defaultSettingsSource: getDefaultSettingsSource(data.settings, backup.settings),
  };
}
