import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useReminderPermissionStore, useServices } from "@/context/AppContext";

import { Banner } from "./Banner";

const OFF_BANNER = { icon: "bell-off", title: "Reminders are off." } as const;

/** Explains what blocks or delays reminders. Renders nothing if they can arrive on time. */
export function PermissionBanner(): ReactNode {
  const { openSettings, exactAlarms } = useServices().notificationCenter;
  const { permission, isDeliveryInexact, requestPermission } = useStore(
    useReminderPermissionStore(),
  );

  if (permission === "undetermined")
    return <Banner {...OFF_BANNER} message="Allow notifications." onPress={requestPermission} />;

  if (permission === "denied") {
    const message = openSettings
      ? "Allow notifications for Punchbook on this phone."
      : "Allow notifications for this site in your browser.";
    return <Banner {...OFF_BANNER} message={message} onPress={openSettings} />;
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
