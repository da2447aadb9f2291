import { buildPass, buildSession, NOW, US_LOCALE } from "@test/builders";

import { DEFAULT_SETTINGS } from "@/data/defaults";
import { createFormatter } from "@/utils/formatter";

import { createCalendarFile } from "./calendarFile";

const CONTEXT = { settings: DEFAULT_SETTINGS, now: NOW, formatter: createFormatter(US_LOCALE) };

/** Returns the unfolded lines of the file that start with `prefix`. */
function listLines(prefix, { pass = {}, session = {} } = {}) {
  const booking = { pass: buildPass(pass), session: buildSession(session) };
  return createCalendarFile([booking], CONTEXT)
    .replace(/\r\n[ \t]/g, "")
    .split(/\r\n|\r|\n/)
    .filter((line) => line.startsWith(prefix));
}

test("an event has the session's clock times, with no zone", () => {
  expect(listLines("DTSTART")).toEqual(["DTSTART:20270111T190000"]);
  expect(listLines("DTEND")).toEqual(["DTEND:20270111T195000"]);
});

test("the uid depends only on the session id", () => {
  expect(listLines("UID", { session: { id: "s1" } })).toEqual(["UID:s1@punchbook"]);
});

test("the sequence number increases after an edit", () => {
  expect(listLines("SEQUENCE")).toEqual(["SEQUENCE:0"]);
  expect(listLines("SEQUENCE", { pass: { updatedAt: "2027-01-01T09:01:00.000Z" } })).toEqual([
    "SEQUENCE:60",
  ]);
});

test("alarms precede the deadline and the start by the configured offsets", () => {
  const session = { cancelDeadline: "2027-01-11T15:00:00.000" };
  expect(listLines("TRIGGER", { session })).toEqual(["TRIGGER:-PT420M", "TRIGGER:-PT60M"]);
});

test("a session with its reminder off has no alarm", () => {
  expect(listLines("BEGIN", { session: { remindStart: false } })).toEqual([
    "BEGIN:VCALENDAR",
    "BEGIN:VEVENT",
  ]);
});

test("delimiters in a name are escaped", () => {
  const pass = { name: "필라테스; 1,2\\3", holderName: "Mina" };
  expect(listLines("SUMMARY", { pass })).toEqual([String.raw`SUMMARY:필라테스\; 1\,2\\3 for Mina`]);
});

test.each(["\n", "\r\n", "\r"])("%j in the user's text starts no property", (lineBreak) => {
  const text = `a${lineBreak}STATUS:CANCELLED`;
  const fields = { pass: { name: text, centerLabel: text }, session: { note: text } };
  expect(listLines("STATUS", fields)).toEqual(["STATUS:CONFIRMED"]);
});
