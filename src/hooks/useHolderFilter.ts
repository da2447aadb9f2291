import { useMemo, useState } from "react";

import { filterByHolder, listHolderNames } from "@/ledger/passes/holders";
import type { AppData, PassLedger } from "@/types/appData";

export interface HolderSelection {
  holderNames: string[];
  selectedName: string | undefined;
  onSelect: (holderName: string | undefined) => void;
}

/** Returns the selected holder's ledgers, or all ledgers, with the props of `HolderFilter`. */
export function useHolderFilter(ledgersById: AppData["ledgers"]): [PassLedger[], HolderSelection] {
  const [requestedName, onSelect] = useState<string>();

  return useMemo(() => {
    const ledgers = [...ledgersById.values()];
    const holderNames = listHolderNames(ledgers);
    const selectedName =
      holderNames.length < 2 ? undefined : holderNames.find((name) => name === requestedName);
    return [
      selectedName === undefined ? ledgers : filterByHolder(ledgers, selectedName),
      { holderNames, selectedName, onSelect },
    ];
  }, [ledgersById, requestedName]);
}
