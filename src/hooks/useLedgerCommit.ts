import { useMemo } from "react";

import { useAppStore, useOverlayStore, useServices } from "@/context/AppContext";
import { type PassUpdate, undoLedgerChanges, updateLedgers } from "@/store/ledgerActions";
import type { LedgerUpdate } from "@/types/appData";

import { useCoverageQuestion } from "./useCoverageQuestion";
import { useToast } from "./useToast";
import { useWrite } from "./useWrite";

/** Both functions resolve to whether the commit succeeded. `undoMessage` shows an Undo toast. */
interface LedgerCommit {
  commitUpdate(passId: string, update: LedgerUpdate, undoMessage?: string): Promise<boolean>;
  commitUpdates(updates: readonly PassUpdate[], undoMessage?: string): Promise<boolean>;
}

export function useLedgerCommit(): LedgerCommit {
  const store = useAppStore();
  const overlayStore = useOverlayStore();
  const { playSuccessHaptic } = useServices();
  const askCoverage = useCoverageQuestion();
  const runWrite = useWrite();
  const showToast = useToast();

  return useMemo(() => {
    async function commitUpdates(
      updates: readonly PassUpdate[],
      undoMessage?: string,
    ): Promise<boolean> {
      const answeredUpdates: PassUpdate[] = [];
      for (const { passId, update } of updates) {
        const answeredUpdate = await askCoverage(passId, update);
        if (!answeredUpdate) return false;
        answeredUpdates.push({ passId, update: answeredUpdate });
      }

      return runWrite(async () => {
        const changes = await updateLedgers(store, answeredUpdates);
        if (changes.length === 0) return;
        // The Undo of an earlier commit would overwrite this one.
        if (undoMessage === undefined) return overlayStore.setState({ toast: undefined });
        playSuccessHaptic();
        showToast({
          message: undoMessage,
          action: {
            label: "Undo",
            onPress: () => runWrite(() => undoLedgerChanges(store, changes)),
          },
        });
      });
    }

    return {
      commitUpdates,
      commitUpdate: (passId, update, undoMessage) =>
        commitUpdates([{ passId, update }], undoMessage),
    };
  }, [askCoverage, overlayStore, playSuccessHaptic, runWrite, showToast, store]);
}
