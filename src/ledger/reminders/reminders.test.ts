import { buildAppData, buildHold, buildLedger, buildSession, NOW, TODAY } from "@test/builders";

import { shiftDays } from "@/utils/calendar";

import {
  listImminentDeadlines,
  listReminders,
  listReminderSessionIds,
  selectDueReminders,
} from "./reminders";

function listDue(ledgers, settings = {}, now = NOW) {
  const data = buildAppData(ledgers, { expiryEnabled: false, ...settings });
  return selectDueReminders(listReminders(data, now), now);
}

function listDueTimes(ledgers, settings) {
  return listDue(ledgers, settings).map(({ kind, fireAt }) => `${kind} ${fireAt.slice(5, 16)}`);
}

function buildLedgerWithSession(fields = {}, pass = {}) {
  return buildLedger({ pass, sessions: [buildSession(fields)] });
}

describe("start and deadline reminders", () => {
  const cancelDeadline = "2027-01-10T21:00:00.000";

  test.each(["count", "period"])("use separate offsets on a %s pass", (kind) => {
    const ledger = buildLedgerWithSession({ cancelDeadline }, { kind });
    expect(listDueTimes([ledger], { startOffsetMin: 30, deadlineOffsetMin: 720 })).toEqual([
      "deadline 01-10T09:00",
      "start 01-11T18:30",
    ]);
  });

  test.each([
    [{ remindStart: false }, "deadline 01-10T18:00"],
    [{ remindDeadline: false }, "start 01-11T18:00"],
    [{ cancelDeadline: undefined }, "start 01-11T18:00"],
  ])("with %p, only one is due", (fields, expected) => {
    expect(listDueTimes([buildLedgerWithSession({ cancelDeadline, ...fields })])).toEqual([
      expected,
    ]);
  });

  test.each(["planned", "waitlisted", "attended", "cancelled", "noShow"])(
    "a %s session has none",
    (state) => {
      const ledger = buildLedgerWithSession({ state, cancelDeadline });
      expect(listDue([ledger], { morningEnabled: true })).toEqual([]);
    },
  );

  test.each(["12:30", "13:00"])(
    "a past or current fire time is skipped (start %s)",
    (startTime) => {
      expect(listDue([buildLedgerWithSession({ date: TODAY, startTime })])).toEqual([]);
    },
  );
});

describe("the morning reminder", () => {
  const settings = { morningEnabled: true };

  test("is one per day and lists that day's confirmed sessions of all passes", () => {
    const ledgers = [
      { id: "evening" },
      { id: "dawn", startTime: "06:00" },
      { id: "muted", startTime: "12:00", remindMorning: false },
      { id: "planned", state: "planned" },
    ].map((fields) => buildLedgerWithSession({ remindStart: false, ...fields }));

    expect(listDueTimes(ledgers, settings)).toEqual(["morning 01-11T07:30"]);
    expect(listDue(ledgers, settings).flatMap(listReminderSessionIds)).toEqual([
      "dawn",
      "muted",
      "evening",
    ]);
  });

  test.each([{ remindMorning: false }, { startTime: "07:30" }])("is not due for %p", (fields) => {
    expect(listDue([buildLedgerWithSession({ remindStart: false, ...fields })], settings)).toEqual(
      [],
    );
  });
});

describe("expiry reminders", () => {
  const settings = { expiryEnabled: true };

  test("are due 14 and 3 days before the expiry", () => {
    expect(listDueTimes([buildLedger()], settings)).toEqual([
      "expiry 01-24T10:00",
      "expiry 02-04T10:00",
    ]);
  });

  test("move with a hold that extends the expiry", () => {
    const ledger = buildLedger({ pass: { holds: [buildHold("2027-01-10", "2027-01-16")] } });
    expect(listDueTimes([ledger], settings)).toEqual(["expiry 01-31T10:00", "expiry 02-11T10:00"]);
  });

  test.each([
    ["archived", { archived: true }],
    ["period", { kind: "period" }],
    ["fully booked", { totalCount: 1 }],
  ])("are not due for a pass that is %s", (_name, pass) => {
    expect(listDue([buildLedgerWithSession({ remindStart: false }, pass)], settings)).toEqual([]);
  });

  test("are not due when the setting is off", () => {
    expect(listDue([buildLedger()], { expiryEnabled: false })).toEqual([]);
  });
});

describe("52 weekly lessons with 156 reminders", () => {
  const dates = Array.from({ length: 52 }, (_, index) => shiftDays("2027-01-11", 7 * index));
  const ledger = buildLedger({
    sessions: dates.map((date) => buildSession({ date, cancelDeadline: `${date}T15:00:00.000` })),
  });

  test("schedule the earliest 60 and a refill notice", () => {
    const due = listDueTimes([ledger], { morningEnabled: true });
    expect(due.slice(59)).toEqual(["start 05-24T18:00", "refill 05-24T18:00"]);
  });

  test("need no refill notice once the rest fits", () => {
    const due = listDue([ledger], { morningEnabled: true }, `${dates[32]}T00:00:00.000`);
    expect(due.slice(59)).toMatchObject([{ kind: "start", fireAt: `${dates[51]}T18:00:00.000` }]);
  });
});

test.each([
  ["15:01", 0],
  ["15:00", 1],
  ["12:01", 1],
  ["12:00", 0],
])("at 12:00, a deadline at %s gives %i imminent deadlines", (time, expectedCount) => {
  const ledger = buildLedgerWithSession({ cancelDeadline: `${TODAY}T${time}:00.000` });
  const { settings } = buildAppData([], { deadlineOffsetMin: 180 });
  expect(listImminentDeadlines([ledger], settings, NOW)).toHaveLength(expectedCount);
});
