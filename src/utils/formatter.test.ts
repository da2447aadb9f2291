import { TODAY, US_LOCALE } from "@test/builders";

import { createFormatter } from "./formatter";

const american = createFormatter(US_LOCALE);
const german = createFormatter({ ...US_LOCALE, languageTag: "de-DE" });

test("counts follow the locale", () => {
  expect(german.formatCount(8.5)).toBe("8,5");
});

test("negative zero has no sign", () => {
  expect(american.formatSignedCount(-0)).toBe("0");
});

test("the device's 24-hour setting overrides the locale", () => {
  expect(createFormatter({ ...US_LOCALE, uses24HourClock: true }).formatTime("19:00")).toBe(
    "19:00",
  );
});

test.each([
  ["2027-02-07", "Feb 7"],
  ["2026-12-30", "Dec 30"],
  ["2026-02-07", "Feb 7, 2026"],
  ["2028-01-06", "Jan 6, 2028"],
])("%s is shown as %s in January 2027", (date, expected) => {
  expect(american.formatDate(date, TODAY)).toBe(expected);
});

test.each([
  [{ amount: 84, currency: "USD" }, "$84"],
  [{ amount: 84.5, currency: "USD" }, "$84.50"],
  [{ amount: 33333.33, currency: "KRW" }, "₩33,333"],
])("the price %j is shown as %s", (price, expected) => {
  expect(american.formatPrice(price)).toBe(expected);
});

test.each([
  [50, "50 min"],
  [90, "1 h 30 min"],
  [180, "3 h"],
  [1440, "1 day"],
  [4400, "3 days"],
])("%d minutes are shown as %s", (durationMin, expected) => {
  expect(american.formatDuration(durationMin)).toBe(expected);
});
