import type { LocalDateTime, UtcTimestamp, Weekday } from "../primitives";

export type Unsubscribe = () => void;

export interface Clock {
  getLocalTime(): LocalDateTime;
  getUtcTime(): UtcTimestamp;
}

export interface LocaleInfo {
  /** BCP 47 tag, such as `en-US`. */
  languageTag: string;
  firstWeekday: Weekday;
  /** `undefined` uses the default of `languageTag`. */
  uses24HourClock?: boolean;
  /** ISO 4217 code offered first for a new price. */
  currency: string;
  decimalSeparator: string;
}

export interface CoreServices {
  clock: Clock;
  locale: LocaleInfo;
  createId: () => string;
  playSuccessHaptic: () => void;
}
