import { holdArbitrary } from "@test/arbitraries";
import { buildHold, buildPass } from "@test/builders";
import * as fc from "fast-check";

import { countUsableDays, getEffectiveExpiry } from "./holds";

const FEBRUARY_HOLD = buildHold("2027-02-08", "2027-02-21");

test.each([
  ["no hold", [], "2027-04-18"],
  ["a 14-day hold", [FEBRUARY_HOLD], "2027-05-02"],
  ["overlapping holds", [FEBRUARY_HOLD, buildHold("2027-02-15", "2027-02-22")], "2027-05-03"],
  ["days away only", [buildHold("2027-02-08", "2027-02-21", false)], "2027-04-18"],
  ["a hold across the expiry", [buildHold("2027-04-15", "2027-04-30")], "2027-05-04"],
  [
    "a hold within the extension",
    [FEBRUARY_HOLD, buildHold("2027-04-25", "2027-04-26")],
    "2027-05-04",
  ],
  ["a hold after the expiry", [buildHold("2027-04-19", "2027-04-30")], "2027-04-18"],
  ["a hold across the start", [buildHold("2026-12-20", "2027-01-02")], "2027-04-20"],
])("an April 18 expiry with %s", (_description, holds, expected) => {
  expect(getEffectiveExpiry(buildPass({ expiryDate: "2027-04-18", holds }))).toBe(expected);
});

test("extending holds preserve the number of usable days", () => {
  fc.assert(
    fc.property(fc.array(holdArbitrary), (holds) => {
      const pass = buildPass({ holds: holds.map((hold) => ({ ...hold, extendsExpiry: true })) });
      expect(countUsableDays(pass, pass.startDate, getEffectiveExpiry(pass))).toBe(38);
    }),
  );
});
