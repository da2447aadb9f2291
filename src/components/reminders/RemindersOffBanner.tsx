import { type ReactNode, useDeferredValue, useMemo } from "react";
import { useStore } from "zustand";

import { useReminderPermissionStore } from "@/context/AppContext";
import { useScreenState } from "@/hooks/useScreenState";
import { listFutureReminders } from "@/ledger/reminders/reminders";

import { PermissionBanner } from "./PermissionBanner";

/** Shows `PermissionBanner` only while at least one reminder is ahead. */
export function RemindersOffBanner(): ReactNode {
  const { data, now } = useDeferredValue(useScreenState());
  const { permission, isDeliveryInexact } = useStore(useReminderPermissionStore());
  const lacksPermission =
    isDeliveryInexact || (permission !== undefined && permission !== "granted");
  const isVisible = useMemo(
    () => lacksPermission && listFutureReminders(data, now).length > 0,
    [data, lacksPermission, now],
  );
  return isVisible && <PermissionBanner />;
}
