import difference from "lodash/difference";
import { useEffect, useRef } from "react";
import { useStore } from "zustand";

import { useReminderPermissionStore } from "@/context/AppContext";
import { listFutureReminders } from "@/ledger/reminders/reminders";
import type { AppState } from "@/store/appStore";

/** Requests the permission when a change adds a reminder: never at launch, and once per launch. */
export function useReminderPermissionPrompt({ data, now }: AppState): void {
  const { permission, requestPermission } = useStore(useReminderPermissionStore());
  const previousIdsRef = useRef<string[]>(undefined);
  const hasRequestedRef = useRef(false);

  useEffect(() => {
    if (permission !== "undetermined" || hasRequestedRef.current) return;
    const ids = listFutureReminders(data, now).map((reminder) => reminder.id);
    const addedIds = difference(ids, previousIdsRef.current ?? ids);
    previousIdsRef.current = ids;
    if (addedIds.length === 0) return;
    hasRequestedRef.current = true;
    void requestPermission();
  }, [data, now, permission, requestPermission]);
}
