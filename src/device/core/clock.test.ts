import { AppState } from "react-native";

import { createSystemClock } from "./clock";

/** Reproduces Hermes after travel: Intl reports `timeZone`, and `Date` keeps its own zone. */
function createClockAfterTravel(timeZone) {
  const resolvedOptions = jest.spyOn(Intl.DateTimeFormat.prototype, "resolvedOptions");
  resolvedOptions.mockReturnValue({ timeZone: "Europe/London" });
  const clock = createSystemClock();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  resolvedOptions.mockReturnValue({ timeZone });
  handleAppStateChange("active");
  resolvedOptions.mockRestore();
  return clock;
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-07T15:00:07.250Z") }));

test("the local time is that of Date while the zone is unchanged", () => {
  jest.setSystemTime(new Date(2027, 6, 1, 8, 30));
  expect(createSystemClock().getLocalTime()).toBe("2027-07-01T08:30:00.000");
});

test.each([
  ["Asia/Seoul", "2027-01-08T00:00:07.250"],
  ["Asia/Kathmandu", "2027-01-07T20:45:07.250"],
  ["America/New_York", "2027-01-07T10:00:07.250"],
])("the local time follows a change of zone to %s", (timeZone, expected) => {
  expect(createClockAfterTravel(timeZone).getLocalTime()).toBe(expected);
});

test.each([
  ["standard time", "America/New_York", "2027-03-13T18:00", "2027-03-13T23:00"],
  ["daylight time", "America/New_York", "2027-03-14T18:00", "2027-03-14T22:00"],
  ["a skipped time", "America/New_York", "2027-03-14T02:30", "2027-03-14T06:30"],
  ["a repeated time", "America/New_York", "2027-11-07T01:30", "2027-11-07T05:30"],
  ["the hour after a change", "Pacific/Auckland", "2027-04-04T03:00", "2027-04-03T15:00"],
])("convertToInstant resolves %s in %s", (_name, timeZone, localTime, expectedUtc) => {
  const instant = createClockAfterTravel(timeZone).convertToInstant(`${localTime}:00.000`);
  expect(instant.toISOString()).toBe(`${expectedUtc}:00.000Z`);
});
