import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useReminderPermissionStore, useServices } from "@/context/AppContext";
import { useDialog } from "@/hooks/useDialog";

import { Banner } from "./Banner";

const OFF_BANNER = { icon: "bell-off", title: "Reminders are off." } as const;

/** Explains what blocks or delays reminders. Renders nothing if they can arrive on time. */
export function PermissionBanner(): ReactNode {
  const { openSettings, exactAlarms } = useServices().notificationCenter;
  const { permission, isDeliveryInexact, requestPermission } = useStore(
    useReminderPermissionStore(),
  );
  const { askQuestion } = useDialog();

  function showBrowserInstructions(): void {
    void askQuestion({
      title: "Notifications are blocked",
      message:
        "Open this site's settings from the icon beside the address bar, and allow Notifications. Your reminder choices are still saved.",
      options: [{ label: "OK", answer: true, variant: "primary" }],
    });
  }

  if (permission === "undetermined" || permission === "denied") {
    const resolveDenial = openSettings ?? showBrowserInstructions;
    const onPress = permission === "denied" ? resolveDenial : requestPermission;
    return <Banner {...OFF_BANNER} message="Allow notifications." onPress={onPress} />;
  }

  if (permission === "unsupported") {
    const message = "This browser can't show them. Use Add to calendar on the Agenda tab.";
    return <Banner {...OFF_BANNER} message={message} />;
  }

  if (!isDeliveryInexact) return null;
  return (
    <Banner
      icon="clock"
      title="Reminders can arrive late."
      message={'Allow "Alarms & reminders".'}
      onPress={() => exactAlarms?.openSettings()}
    />
  );
}
