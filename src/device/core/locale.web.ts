import countryToCurrency from "country-to-currency";

import { DEFAULT_CURRENCY } from "@/data/defaults";
import type { Weekday } from "@/types/primitives";
import type { LocaleInfo } from "@/types/services/core";

/** Firefox has no `getWeekInfo`. Its `firstDay` numbers Monday as 1 and Sunday as 7. */
type BrowserLocale = Pick<Intl.Locale, "region"> & { getWeekInfo?: () => { firstDay: number } };

/** Reads Intl directly: in a browser, expo-localization has no currency or first weekday. */
export function getLocaleInfo(): LocaleInfo {
  // Chromium on Linux can append a POSIX variant, such as `en-US@posix`, which Intl rejects.
  const languageTag = navigator.language.replace(/@.*/, "");
  const locale: BrowserLocale = new Intl.Locale(languageTag).maximize();
  const currencies: Record<string, string | undefined> = countryToCurrency;
  return {
    languageTag,
    firstWeekday: ((locale.getWeekInfo?.().firstDay ?? 1) % 7) as Weekday,
    currency: currencies[locale.region ?? ""] ?? DEFAULT_CURRENCY,
    decimalSeparator: (0.5).toLocaleString(languageTag).includes(",") ? "," : ".",
  };
}
