import uniqWith from "lodash/uniqWith";

import type { PassLedger } from "@/types/appData";

function isSameHolder(first: string | undefined, second: string): boolean {
  return first?.toLowerCase() === second.toLowerCase();
}

/** Lists the distinct holder names in sorted order, ignoring case. */
export function listHolderNames(ledgers: readonly PassLedger[]): string[] {
  return uniqWith(ledgers.flatMap(({ pass }) => pass.holderName ?? []).sort(), isSameHolder);
}

export function filterByHolder(ledgers: readonly PassLedger[], holderName: string): PassLedger[] {
  return ledgers.filter(({ pass }) => isSameHolder(pass.holderName, holderName));
}
