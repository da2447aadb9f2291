import countryToCurrency from "country-to-currency";
import once from "lodash/once";

import { DEFAULT_CURRENCY } from "@/data/defaults";
import type { Weekday } from "@/types/primitives";
import type { LocaleInfo } from "@/types/services/core";

/** Firefox has no `getWeekInfo`. Its `firstDay` numbers Monday as 1 and Sunday as 7. */
type BrowserLocale = Pick<Intl.Locale, "region"> & { getWeekInfo?: () => { firstDay: number } };

/** Reads Intl directly: in a browser, expo-localization has no currency or first weekday. */
export function getLocaleInfo(): LocaleInfo {
  // Chromium on Linux can append a POSIX variant, such as `en-US@posix`, which Intl rejects.
  const languageTag = navigator.language.replace(/@.*/, "");
  const getLocale = once((): BrowserLocale => new Intl.Locale(languageTag).maximize());
  const formatHalf = once(() => (0.5).toLocaleString(languageTag));
  const currencies: Record<string, string | undefined> = countryToCurrency;

  // Getters, because the first screen needs none of these and loading their locale data is slow.
  return {
    languageTag,
    get firstWeekday() {
      return ((getLocale().getWeekInfo?.().firstDay ?? 1) % 7) as Weekday;
    },
    get currency() {
      return currencies[getLocale().region ?? ""] ?? DEFAULT_CURRENCY;
    },
    get decimalSeparator() {
      return formatHalf().includes(",") ? "," : ".";
    },
  };
}
