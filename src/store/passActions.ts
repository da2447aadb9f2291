import { createLedger, type PassInput } from "@/ledger/passes/passUpdates";
import { renewWithCarryOver } from "@/ledger/passes/renewal";
import type { ContractDraft } from "@/types/contractFile";
import type { FileStore } from "@/types/services/files";

import type { AppStore } from "./appStore";
import { attachDrafts } from "./contractActions";
import { putLedgers, requireLedger } from "./ledgerActions";

export interface AddPassOptions {
  /** The id of a pass whose unbooked count moves to the new pass. */
  carryOverPassId?: string;
  /** Stored in the same commit as the pass. */
  contractDrafts?: readonly ContractDraft[];
}

/** Resolves to the id of the new pass. */
export async function addPass(
  store: AppStore,
  fileStore: FileStore,
  input: PassInput,
  { carryOverPassId, contractDrafts = [] }: AddPassOptions = {},
): Promise<string> {
  let passId = "";
  await store.commit(async (data, context) => {
    const renewal =
      carryOverPassId === undefined
        ? undefined
        : renewWithCarryOver(requireLedger(data, carryOverPassId), input, context);
    const ledger = renewal?.created ?? createLedger(input, context);
    const created = await attachDrafts(fileStore, ledger, contractDrafts, context);
    passId = created.pass.id;
    return putLedgers(data, renewal ? [renewal.previous, created] : [created]);
  });
  return passId;
}

export function deletePass(store: AppStore, passId: string): Promise<void> {
  return store.commit((data) => {
    const ledgers = new Map(data.ledgers);
    ledgers.delete(passId);
    return { ...data, ledgers };
  });
}
