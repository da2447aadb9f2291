import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import noop from "lodash/noop";
import { Platform } from "react-native";

import type { CoreServices } from "@/types/services/core";

import { systemClock } from "./clock";
import { getLocaleInfo } from "./locale";

function playSuccessHaptic(): void {
  // The call rejects on a device with no haptic engine.
  if (Platform.OS !== "web") notificationAsync(NotificationFeedbackType.Success).catch(noop);
}

export function createCoreServices(): CoreServices {
  return {
    clock: systemClock,
    locale: getLocaleInfo(),
    createId: () => randomUUID(),
    playSuccessHaptic,
  };
}
