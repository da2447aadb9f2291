import { buildAppData, buildLedger, buildSession, NOW, US_LOCALE } from "@test/builders";

import { createFormatter } from "@/utils/formatter";

import { getReminderContent } from "./reminderContent";
import { listReminders } from "./reminders";

const formatter = createFormatter({ ...US_LOCALE, uses24HourClock: true });
const swimLedger = buildLedger({
  pass: { id: "p1", name: "Swim 10", holderName: "Mina", centerLabel: "Harbor Pool" },
  sessions: [buildSession({ id: "s1", cancelDeadline: "2027-01-10T21:00:00.000" })],
});

function getContent(kind, settings = {}, ledgers = [swimLedger]) {
  const reminders = listReminders(buildAppData(ledgers, settings), NOW);
  return getReminderContent(
    reminders.find((reminder) => reminder.kind === kind),
    formatter,
  );
}

test("a start reminder gives the holder and the clock time", () => {
  expect(getContent("start")).toEqual({
    title: "Swim 10 for Mina at 19:00",
    body: "Harbor Pool · 50 min class",
    path: "/session/s1",
  });
});

test("a start reminder on the previous day adds the date and the open deadline", () => {
  expect(getContent("start", { startOffsetMin: 1440 })).toMatchObject({
    title: "Swim 10 for Mina on Mon, Jan 11 at 19:00",
    body: "Harbor Pool · 50 min class · Free cancellation ends at 21:00",
  });
});

test("a deadline reminder gives the deadline and the class", () => {
  expect(getContent("deadline")).toEqual({
    title: "Free cancellation ends at 21:00",
    body: "Swim 10 for Mina on Mon, Jan 11 at 19:00. If you can't go, tell Harbor Pool before then.",
    path: "/session/s1",
  });
});

test("a morning reminder lists several classes in order and opens the agenda", () => {
  const otherLedger = buildLedger({ sessions: [buildSession({ startTime: "10:00" })] });
  expect(getContent("morning", { morningEnabled: true }, [swimLedger, otherLedger])).toEqual({
    title: "2 classes today",
    body: "Reformer 10 at 10:00\nSwim 10 for Mina at 19:00",
    path: "/agenda",
  });
});

test("a morning reminder for one class opens its session", () => {
  expect(getContent("morning", { morningEnabled: true }).path).toBe("/session/s1");
});

test("an expiry reminder gives the unbooked count and opens the pass", () => {
  expect(getContent("expiry")).toEqual({
    title: "Swim 10 for Mina expires on Sun, Feb 7",
    body: "9 classes not booked yet.",
    path: "/pass/p1",
  });
});
