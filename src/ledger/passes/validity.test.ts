import { buildPass } from "@test/builders";

import { getTermEnd, getValidity } from "./validity";

test.each([
  ["2027-01-07", 3, "2027-04-06"],
  ["2027-01-31", 1, "2027-02-28"],
  ["2028-01-31", 1, "2028-02-29"],
  ["2027-03-01", 1, "2027-03-31"],
  ["2027-01-01", 12, "2027-12-31"],
])("a term from %s of %d months ends on %s", (startDate, monthCount, expected) => {
  expect(getTermEnd(startDate, monthCount)).toBe(expected);
});

test.each([
  ["2026-12-31", "notStarted", 38],
  ["2027-01-07", "running", 31],
  ["2027-02-07", "running", 0],
  ["2027-02-08", "expired", -1],
])("on %s the pass is %s with %d days left", (today, status, daysLeft) => {
  expect(getValidity(buildPass(), today)).toMatchObject({ status, daysLeft });
});
