import { useAppStore, useFormatter } from "@/context/AppContext";
import { countOverlaps, listBookings } from "@/ledger/sessions/overlap";
import {
  addSeries,
  canApplyToFollowing,
  editWithFollowing,
  listFollowingSessions,
} from "@/ledger/sessions/series";
import { deleteSessions, saveSession, type SessionInput } from "@/ledger/sessions/sessionUpdates";
import { applyLedgerUpdate } from "@/ledger/update";
import { putLedgers } from "@/store/ledgerActions";
import type { LedgerUpdate, PassLedger } from "@/types/appData";
import type { CalendarDate } from "@/types/primitives";
import type { Session } from "@/types/session";

import { useDialog } from "./useDialog";
import { useLedgerCommit } from "./useLedgerCommit";

/** Each function resolves to whether the change was committed. */
interface SessionEditing {
  submitNew(input: SessionInput, repeatDates: CalendarDate[] | undefined): Promise<boolean>;
  submitEdit(session: Session, input: SessionInput): Promise<boolean>;
  confirmDeletion(session: Session): Promise<boolean>;
}

export function useSessionEditing(ledger: PassLedger): SessionEditing {
  const passId = ledger.pass.id;
  const store = useAppStore();
  const { commitUpdate } = useLedgerCommit();
  const { askQuestion } = useDialog();
  const { formatQuantity } = useFormatter();

  function describeFollowing(followingCount: number): string {
    return `It repeats, with ${formatQuantity(followingCount, "more session")} after it.`;
  }

  function describeSeriesEdit(following: readonly Session[], editAll: LedgerUpdate): string {
    const edited = applyLedgerUpdate(ledger, editAll, store.createWriteContext());
    const bookings = listBookings(putLedgers(store.getState().data, [edited]).ledgers.values());
    const overlapCount = countOverlaps(
      bookings,
      following.map(({ id }) => id),
    );
    const warning =
      overlapCount > 0 ? ` If they change too, ${overlapCount} will overlap another booking.` : "";
    return describeFollowing(following.length) + warning;
  }

  return {
    submitNew(input, repeatDates) {
      if (!repeatDates)
        return commitUpdate(passId, (current, context) =>
          saveSession(current, undefined, input, context),
        );
      const message = `${formatQuantity(repeatDates.length, "session")} added`;
      return commitUpdate(
        passId,
        (current, context) => addSeries(current, input, repeatDates, context),
        message,
      );
    },

    async submitEdit(session, input) {
      const following = listFollowingSessions(ledger, session);
      const editOne: LedgerUpdate = (current, context) =>
        saveSession(current, session.id, input, context);
      const editAll: LedgerUpdate = (current, context) =>
        editWithFollowing(current, session, input, context);

      const includesFollowing =
        following.length > 0 &&
        canApplyToFollowing(session, input) &&
        (await askQuestion({
          title: "Change which sessions?",
          message: describeSeriesEdit(following, editAll),
          options: [
            { label: "Only this one", answer: false, variant: "primary" },
            { label: "This and following", answer: true },
            { label: "Cancel", answer: undefined },
          ],
        }));
      if (includesFollowing === undefined) return false;
      return commitUpdate(passId, includesFollowing ? editAll : editOne);
    },

    async confirmDeletion(session) {
      const following = listFollowingSessions(ledger, session);
      const isSeries = following.length > 0;
      const sessions = await askQuestion({
        title: "Delete this session?",
        message: isSeries
          ? describeFollowing(following.length)
          : "To keep a record of a class you called off, mark it Cancelled instead.",
        options: [
          { label: isSeries ? "Only this one" : "Delete", answer: [session], variant: "danger" },
          ...(isSeries
            ? [
                {
                  label: "This and following",
                  answer: [session, ...following],
                  variant: "danger" as const,
                },
              ]
            : []),
          { label: "Cancel", answer: undefined },
        ],
      });
      if (!sessions) return false;
      const sessionIds = sessions.map(({ id }) => id);
      return commitUpdate(
        passId,
        (current) => deleteSessions(current, sessionIds),
        `${formatQuantity(sessions.length, "session")} deleted`,
      );
    },
  };
}
