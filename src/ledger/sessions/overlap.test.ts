import { buildLedger, buildSession } from "@test/builders";

import { findOverlap, listBookings } from "./overlap";

test.each([
  ["starts inside it", { startTime: "00:30" }, true],
  ["starts as it ends", { startTime: "01:00" }, false],
  ["runs past midnight into it", { date: "2027-01-10", startTime: "23:30" }, true],
  ["is cancelled", { startTime: "00:30", state: "cancelled" }, false],
])("a span from midnight to 01:00 and a session that %s", (_description, fields, expected) => {
  const bookings = listBookings([
    buildLedger({ sessions: [buildSession({ date: "2027-01-11", ...fields })] }),
  ]);
  expect(
    findOverlap(bookings, { date: "2027-01-11", startTime: "00:00", durationMin: 60 }) !==
      undefined,
  ).toBe(expected);
});
