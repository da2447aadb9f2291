import { millisecondsInMinute } from "date-fns/constants";

import type { Clock } from "@/types/services/core";
import { fromUtcDate } from "@/utils/calendar";

export const systemClock: Clock = {
  getUtcTime: () => new Date().toISOString(),
  getLocalTime() {
    const now = new Date();
    return fromUtcDate(new Date(now.getTime() - now.getTimezoneOffset() * millisecondsInMinute));
  },
};
