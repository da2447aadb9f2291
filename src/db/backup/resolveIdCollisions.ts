import type { AppData } from "@/types/appData";

import type { LedgerRecord } from "../documents";
import type { BackupContent } from "./parseBackupJson";

function createRenamer<Item extends LedgerRecord>(deviceRecords: Item[]): (record: Item) => Item {
  const passIdById = new Map(deviceRecords.map(({ id, passId }) => [id, passId]));
  return (record) => {
    const isTaken = (passIdById.get(record.id) ?? record.passId) !== record.passId;
    return isTaken ? { ...record, id: `${record.passId}-${record.id}` } : record;
  };
}

/**
 * Sessions and contract files are looked up by id alone. Renames those of `backup` whose id another
 * pass on the device already uses, which happens with ids that another tool has written.
 */
export function resolveIdCollisions<Backup extends BackupContent>(
  data: AppData,
  backup: Backup,
): Backup {
  const deviceLedgers = [...data.ledgers.values()];
  const renameSession = createRenamer(deviceLedgers.flatMap(({ sessions }) => sessions));
  const renameFile = createRenamer(deviceLedgers.flatMap(({ contractFiles }) => contractFiles));
  const ledgers = backup.ledgers.map((ledger) => ({
    ...ledger,
    sessions: ledger.sessions.map(renameSession),
    contractFiles: ledger.contractFiles.map(renameFile),
  }));
  return { ...backup, ledgers };
}
