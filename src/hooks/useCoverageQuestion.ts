import { useCallback } from "react";

import { useAppStore, useFormatter } from "@/context/AppContext";
import { answerCoverageQuestion, findCoverageQuestion } from "@/ledger/balance/checkCoverage";
import { createUpdateContext } from "@/ledger/update";
import type { LedgerUpdate } from "@/types/appData";
import { getDatePart } from "@/utils/calendar";

import { useDialog } from "./useDialog";

/**
 * Returns a function that asks which side of the last check `update` belongs on, where that
 * matters. It resolves to the update to commit, or `undefined` if the user dismisses the question.
 */
export function useCoverageQuestion(): (
  passId: string,
  update: LedgerUpdate,
) => Promise<LedgerUpdate | undefined> {
  const store = useAppStore();
  const { askQuestion } = useDialog();
  const { formatCount, formatDate } = useFormatter();

  return useCallback(
    async (passId, update) => {
      const before = store.getState().data.ledgers.get(passId);
      if (!before) return update;
      const context = createUpdateContext(before.pass, store.createWriteContext());
      const question = findCoverageQuestion({ before, after: update(before, context) }, context);
      if (!question) return update;

      const balance = formatCount(question.check.confirmedBalance);
      const date = formatDate(question.check.checkedOn, getDatePart(context.now));
      const isIncluded = await askQuestion({
        title: `Was this already in the center's ${balance}?`,
        message: `On ${date} the center said ${before.pass.name} had ${balance} left.`,
        options: [
          { label: "Yes, already in", answer: true, variant: "primary" },
          { label: "No, not in", answer: false },
        ],
      });
      return isIncluded === undefined ? undefined : answerCoverageQuestion(update, isIncluded);
    },
    [askQuestion, formatCount, formatDate, store],
  );
}
