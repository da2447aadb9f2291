import { buildLedger, buildSession, NOW, TODAY } from "@test/builders";

import { getUsualDuration, suggestNextSlot } from "./habits";

const TUESDAYS = ["2026-12-22", "2026-12-29", "2027-01-05"].map((date) =>
  buildSession({ date, startTime: "07:30", durationMin: 45, state: "attended" }),
);
const ONE_FRIDAY = buildSession({ date: "2027-01-01", state: "attended" });

test("with no history, a new session starts this evening", () => {
  expect(suggestNextSlot(buildLedger(), NOW)).toEqual({ date: TODAY, startTime: "19:00" });
});

test("a new session takes the usual weekday and time, ignoring an exception", () => {
  expect(suggestNextSlot(buildLedger({ sessions: [...TUESDAYS, ONE_FRIDAY] }), NOW)).toEqual({
    date: "2027-01-12",
    startTime: "07:30",
  });
});

test("a usual day that is already booked is skipped", () => {
  const sessions = [...TUESDAYS, buildSession({ date: "2027-01-12" })];
  expect(suggestNextSlot(buildLedger({ sessions }), NOW).date).toBe("2027-01-19");
});

test("the usual duration is the most frequent one", () => {
  expect(getUsualDuration(buildLedger({ sessions: [...TUESDAYS, ONE_FRIDAY] }))).toBe(45);
});
