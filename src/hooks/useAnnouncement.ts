import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Announces `message` to a phone's screen reader. Browsers use the element's live region. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
