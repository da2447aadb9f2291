import { applyLedgerUpdate, type LedgerChange, revertLedgerChange } from "@/ledger/update";
import type { AppData, LedgerUpdate, PassLedger } from "@/types/appData";

import type { AppStore } from "./appStore";

export interface PassUpdate {
  passId: string;
  update: LedgerUpdate;
}

export function putLedgers(data: AppData, ledgers: readonly PassLedger[]): AppData {
  if (ledgers.length === 0) return data;
  const entries = ledgers.map((ledger) => [ledger.pass.id, ledger] as const);
  return { ...data, ledgers: new Map([...data.ledgers, ...entries]) };
}

export function requireLedger(data: AppData, passId: string): PassLedger {
  const ledger = data.ledgers.get(passId);
  if (!ledger) throw new Error(`No ledger exists for passId "${passId}".`);
  return ledger;
}

/** Commits `updates` atomically, one per pass, and resolves to the ledgers that changed. */
export async function updateLedgers(
  store: AppStore,
  updates: readonly PassUpdate[],
): Promise<LedgerChange[]> {
  const changes: LedgerChange[] = [];
  await store.commit((data, context) => {
    for (const { passId, update } of updates) {
      const before = requireLedger(data, passId);
      const after = applyLedgerUpdate(before, update, context);
      if (after !== before) changes.push({ before, after });
    }
    return putLedgers(
      data,
      changes.map((change) => change.after),
    );
  });
  return changes;
}

export async function undoLedgerChanges(
  store: AppStore,
  changes: readonly LedgerChange[],
): Promise<void> {
  await updateLedgers(
    store,
    changes.map((change) => ({
      passId: change.after.pass.id,
      update: (ledger) => revertLedgerChange(ledger, change),
    })),
  );
}
