import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useReminderPermissionStore } from "@/context/AppContext";
import { useScreenState } from "@/hooks/useScreenState";
import { listFutureReminders } from "@/ledger/reminders";

import { PermissionBanner } from "./PermissionBanner";

/** Shows `PermissionBanner` only while the user has a reminder to miss. */
export function RemindersOffBanner(): ReactNode {
  const { data, now } = useScreenState();
  const { permission, isDeliveryInexact } = useStore(useReminderPermissionStore());
  const isOff = permission !== undefined && permission !== "granted";
  const isVisible = (isOff || isDeliveryInexact) && listFutureReminders(data, now).length > 0;
  return isVisible && <PermissionBanner />;
}
