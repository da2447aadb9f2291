import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";

import { useAppStore } from "@/context/AppContext";
import { useToast } from "@/hooks/useToast";
import type { AppState } from "@/store/appStore";

import { openPassList } from "./openPassList";

function selectMessage({ damage, isRepairNoticeVisible }: AppState): string | undefined {
  if (damage) return "Some saved data is damaged";
  return isRepairNoticeVisible ? "Your data was repaired" : undefined;
}

/** Points to the pass list's recovery notice when the app is on another screen. */
export function RecoveryToast(): null {
  const message = useStore(useAppStore(), selectMessage);
  const pathname = usePathname();
  const showToast = useToast();
  const showMessage = useEffectEvent((text: string) => {
    if (pathname === "/") return;
    showToast({ message: text, action: { label: "Details", onPress: openPassList } });
  });
  useEffect(() => {
    if (message) showMessage(message);
  }, [message]);
  return null;
}
