import { createLedger, type PassInput } from "@/ledger/passUpdates";
import { renewWithCarryOver } from "@/ledger/renewal";

import type { AppStore } from "./appStore";
import { putLedgers, requireLedger } from "./ledgerActions";

export interface AddPassOptions {
  /** The id of a pass whose unbooked count moves to the new pass. */
  carryOverPassId?: string;
}

/** Resolves to the id of the new pass. */
export async function addPass(
  store: AppStore,
  input: PassInput,
  { carryOverPassId }: AddPassOptions = {},
): Promise<string> {
  let passId = "";
  await store.commit((data, context) => {
    const renewal =
      carryOverPassId === undefined
        ? undefined
        : renewWithCarryOver(requireLedger(data, carryOverPassId), input, context);
    const created = renewal?.created ?? createLedger(input, context);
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
