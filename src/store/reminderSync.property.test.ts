import { createDateArbitrary, ledgerArbitrary, timeArbitrary } from "@test/arbitraries";
import { buildAppData, US_LOCALE } from "@test/builders";
import { buildSessionInput } from "@test/ledgerUpdates";
import { openReminderSync } from "@test/openReminderSync";
import * as fc from "fast-check";

import { getReminderContent } from "@/ledger/reminders/reminderContent";
import {
  listReminders,
  listReminderSessionIds,
  selectDueReminders,
} from "@/ledger/reminders/reminders";
import { addSeries } from "@/ledger/sessions/series";
import { deleteSessions, saveSession } from "@/ledger/sessions/sessionUpdates";
import { sessionStateSchema } from "@/types/session";
import { DEADLINE_OFFSETS_MIN, START_OFFSETS_MIN } from "@/types/settings";
import { listDates, shiftDays } from "@/utils/calendar";
import { createFormatter } from "@/utils/formatter";

import { undoLedgerChanges, updateLedgers } from "./ledgerActions";
import { deletePass } from "./passActions";
import { updateSettings } from "./settingsActions";

const IOS_PENDING_LIMIT = 64;
const formatter = createFormatter(US_LOCALE);

const inputArbitrary = fc
  .record({
    date: createDateArbitrary(-1, 10),
    startTime: timeArbitrary,
    remindStart: fc.boolean(),
    remindDeadline: fc.boolean(),
    remindMorning: fc.boolean(),
    result: fc.record({
      state: fc.oneof(fc.constant("confirmed"), fc.constantFrom(...sessionStateSchema.options)),
    }),
  })
  .map((fields) =>
    buildSessionInput({ ...fields, customDeadline: `${shiftDays(fields.date, -1)}T21:00:00.000` }),
  );

const settingsArbitrary = fc.record({
  startOffsetMin: fc.constantFrom(...START_OFFSETS_MIN),
  deadlineOffsetMin: fc.constantFrom(...DEADLINE_OFFSETS_MIN),
  morningEnabled: fc.boolean(),
  morningTime: timeArbitrary,
  expiryEnabled: fc.boolean(),
});

function getSessionId({ sessions }, index) {
  return sessions[index % sessions.length]?.id;
}

async function commitUpdate(app, update) {
  app.undoableChanges = await updateLedgers(app.store, [{ passId: app.passIds[0], update }]);
}

const ACTIONS = {
  addSeries: (app, { input, index }) =>
    commitUpdate(app, (ledger, context) =>
      addSeries(ledger, input, listDates(input.date, shiftDays(input.date, index)), context),
    ),
  editSession: (app, { input, index }) =>
    commitUpdate(app, (ledger, context) =>
      saveSession(ledger, getSessionId(ledger, index), input, context),
    ),
  deleteSession: (app, { index }) =>
    commitUpdate(app, (ledger) => deleteSessions(ledger, [getSessionId(ledger, index)])),
  renamePass: (app, { index }) =>
    commitUpdate(app, (ledger) => ({ ...ledger, pass: { ...ledger.pass, name: `Pass ${index}` } })),
  undoChange: (app) => undoLedgerChanges(app.store, app.undoableChanges),
  deleteOtherPass: (app) => deletePass(app.store, app.passIds[1]),
  changeSettings: (app, { settings }) => updateSettings(app.store, settings),
  advanceClock: (_app, { index }) => jest.advanceTimersByTime(index * 30 * 60_000),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  index: fc.nat(45),
  input: inputArbitrary,
  settings: settingsArbitrary,
});

/** Returns the due reminders. */
function expectSchedulerInSync({ store, services, scheduler }) {
  const { data } = store.getState();
  const now = services.clock.getLocalTime();
  const due = selectDueReminders(listReminders(data, now), now);

  const pending = [...scheduler.scheduled.values()]
    .filter(({ fireAt }) => fireAt > new Date())
    .map(({ id, fireAt, title, body }) => [id, fireAt.toISOString(), title, body].join());
  const expected = due.map((reminder) => {
    const { title, body } = getReminderContent(reminder, formatter);
    return [reminder.id, `${reminder.fireAt}Z`, title, body].join();
  });
  expect(pending.sort()).toEqual(expected.sort());
  expect(pending.length).toBeLessThanOrEqual(IOS_PENDING_LIMIT);

  const storedPairs = [...data.ledgers.values()]
    .flatMap((ledger) => ledger.sessions)
    .flatMap((session) => session.notificationIds.map((id) => `${session.id} ${id}`));
  const expectedPairs = due.flatMap((reminder) =>
    listReminderSessionIds(reminder).map((sessionId) => `${sessionId} ${reminder.id}`),
  );
  expect(storedPairs.sort()).toEqual(expectedPairs.sort());
  return due;
}

test("after any sequence of changes, the scheduler holds exactly what is due", async () => {
  const coveredKinds = new Set();

  await fc.assert(
    fc.asyncProperty(
      fc.tuple(ledgerArbitrary, ledgerArbitrary),
      fc.array(stepArbitrary, { minLength: 3, maxLength: 12 }),
      async (ledgers, steps) => {
        const app = {
          ...(await openReminderSync({ data: buildAppData(ledgers) })),
          passIds: ledgers.map((ledger) => ledger.pass.id),
          undoableChanges: [],
        };
        for (const step of steps) {
          await ACTIONS[step.action](app, step);
          await app.sync.syncChanges();
          for (const { kind } of expectSchedulerInSync(app)) coveredKinds.add(kind);
        }
      },
    ),
  );

  expect([...coveredKinds].sort()).toEqual(["deadline", "expiry", "morning", "refill", "start"]);
});
