import { getCalendars, getLocales } from "expo-localization";

import { DEFAULT_CURRENCY } from "@/data/defaults";
import type { Weekday } from "@/types/primitives";
import type { LocaleInfo } from "@/types/services/core";

export function getLocaleInfo(): LocaleInfo {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    // expo-localization numbers Sunday as 1.
    firstWeekday: ((calendar.firstWeekday ?? 2) - 1) as Weekday,
    uses24HourClock: calendar.uses24hourClock ?? undefined,
    currency: locale.currencyCode ?? DEFAULT_CURRENCY,
    decimalSeparator: locale.decimalSeparator === "," ? "," : ".",
  };
}
