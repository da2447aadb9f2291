import { millisecondsInDay, millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import { AppState, Platform } from "react-native";

import type { Clock } from "@/types/services/core";
import { fromUtcDate, toUtcDate } from "@/utils/calendar";

/** Returns a zone's offset from UTC at `epochMs`, in milliseconds, positive east of Greenwich. */
type OffsetGetter = (epochMs: number) => number;

function getDateOffsetMs(epochMs: number): number {
  return -new Date(epochMs).getTimezoneOffset() * millisecondsInMinute;
}

function createIntlOffsetGetter(timeZone: string): OffsetGetter {
  const format = new Intl.DateTimeFormat("en-US", {
    timeZone,
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
    second: "numeric",
    hourCycle: "h23",
  });
  return (epochMs) => {
    const fields = format.format(epochMs).split(/\D+/).map(Number);
    const [month = 1, day = 1, year = 0, hour = 0, minute = 0, second = 0] = fields;
    const wallClockMs = Date.UTC(year, month - 1, day, hour, minute, second);
    return wallClockMs - (epochMs - (epochMs % millisecondsInSecond));
  };
}

function getSystemTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function createSystemClock(): Clock {
  let getOffsetMs: OffsetGetter = getDateOffsetMs;

  // In Hermes, `Date` keeps the zone of the launch, whereas a new Intl formatter asks the system.
  if (Platform.OS !== "web") {
    const launchTimeZone = getSystemTimeZone();
    AppState.addEventListener("change", () => {
      const timeZone = getSystemTimeZone();
      getOffsetMs =
        timeZone === launchTimeZone ? getDateOffsetMs : createIntlOffsetGetter(timeZone);
    });
  }

  return {
    getUtcTime: () => new Date().toISOString(),
    getLocalTime() {
      const epochMs = Date.now();
      return fromUtcDate(new Date(epochMs + getOffsetMs(epochMs)));
    },
    convertToInstant(localTime) {
      const wallClockMs = toUtcDate(localTime).getTime();
      // The two candidates differ only within a day of a daylight-saving change.
      const candidates = [-millisecondsInDay, millisecondsInDay].map(
        (distanceMs) => wallClockMs - getOffsetMs(wallClockMs + distanceMs),
      );
      const matches = candidates.filter(
        (epochMs) => epochMs + getOffsetMs(epochMs) === wallClockMs,
      );
      return new Date(Math.min(...(matches.length > 0 ? matches : candidates)));
    },
  };
}

export const systemClock = createSystemClock();
