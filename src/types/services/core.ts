import type { LocalDateTime, UtcTimestamp, Weekday } from "../primitives";

export type Unsubscribe = () => void;

export interface Clock {
  getLocalTime(): LocalDateTime;
  getUtcTime(): UtcTimestamp;
  /**
   * Returns the instant of `localTime` in the device's current zone. A time that a daylight-saving
   * change skips or repeats resolves to the earlier instant.
   */
  convertToInstant(localTime: LocalDateTime): Date;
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
