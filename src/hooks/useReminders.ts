import { router } from "expo-router";
import { useDeferredValue, useEffect, useState } from "react";
import { useStore } from "zustand";

import {
  useAppStore,
  useFormatter,
  useReminderPermissionStore,
  useServices,
} from "@/context/AppContext";
import { createReminderSync } from "@/store/reminderSync";

import { useReminderPermissionPrompt } from "./useReminderPermissionPrompt";

/** Keeps the scheduled notifications in sync with the data, and opens a reminder that is tapped. */
export function useReminders(): void {
  const services = useServices();
  const store = useAppStore();
  const formatter = useFormatter();
  const { permission, refreshPermission } = useStore(useReminderPermissionStore());
  const [sync] = useState(() => createReminderSync(store, services, formatter));
  // Deferred, so that a save is painted before the reminders are recomputed.
  const state = useDeferredValue(useStore(store));
  const { notificationCenter } = services;

  useReminderPermissionPrompt(state);

  useEffect(() => {
    if (permission !== undefined) void sync.syncChanges();
  }, [permission, state, sync]);

  useEffect(() => {
    void refreshPermission();
    return notificationCenter.subscribeToSystemChanges(() => {
      void refreshPermission();
      void sync.syncAll();
    });
  }, [notificationCenter, refreshPermission, sync]);

  useEffect(
    () => notificationCenter.subscribeToTaps((path) => router.push(path)),
    [notificationCenter],
  );
}
