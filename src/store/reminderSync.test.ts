import { buildAppData, buildLedger, buildSession, NOW, TODAY } from "@test/builders";
import { addSession } from "@test/ledgerUpdates";
import { openReminderSync } from "@test/openReminderSync";

import { updateLedgers } from "./ledgerActions";
import { updateSettings } from "./settingsActions";

const REMINDER_ID = "start-s1-202701071330";
const ledger = buildLedger({
  pass: { id: "p1" },
  sessions: [buildSession({ id: "s1", date: TODAY, startTime: "14:00" })],
});

async function openSyncedStore(settings = {}) {
  const data = buildAppData([ledger], { startOffsetMin: 30, expiryEnabled: false, ...settings });
  const app = await openReminderSync({ data });
  app.scheduler.calls = [];
  return {
    ...app,
    getLedger: () => app.store.getState().data.ledgers.get("p1"),
    commitUpdate: (update) => updateLedgers(app.store, [{ passId: "p1", update }]),
  };
}

afterEach(() => jest.restoreAllMocks());

test("a confirmed session is scheduled and stores the notification id", async () => {
  const { scheduler, getLedger } = await openSyncedStore();

  expect([...scheduler.scheduled.values()]).toMatchObject([
    { id: REMINDER_ID, sessionId: "s1", fireAt: new Date(`${TODAY}T13:30Z`) },
  ]);
  expect(getLedger().sessions[0].notificationIds).toEqual([REMINDER_ID]);
});

test("storing notification ids changes no updatedAt", async () => {
  const { pass, sessions } = (await openSyncedStore()).getLedger();

  expect(pass.updatedAt).toBe(ledger.pass.updatedAt);
  expect(sessions[0].updatedAt).toBe(ledger.sessions[0].updatedAt);
});

test("a sync with nothing to change neither schedules nor commits", async () => {
  const { store, sync, scheduler } = await openSyncedStore();
  const commit = jest.spyOn(store, "commit");

  jest.setSystemTime(new Date(`${TODAY}T12:01Z`));
  await sync.syncChanges();

  expect(scheduler.calls).toEqual([]);
  expect(commit).not.toHaveBeenCalled();
});

test("a saved plan changes no reminder", async () => {
  const { sync, scheduler, commitUpdate } = await openSyncedStore({ expiryEnabled: true });
  const slots = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, time: "19:00" }));
  const plan = { id: "n1", passId: "p1", label: "", slots, fromDate: TODAY, createdAt: `${NOW}Z` };

  await commitUpdate((current) => ({ ...current, planScenarios: [plan] }));
  await sync.syncChanges();

  expect(scheduler.scheduled.size).toBe(3);
  expect(scheduler.calls).toEqual([]);
});

test("a sync at the fire time leaves the reminder to be delivered", async () => {
  const { sync, scheduler } = await openSyncedStore();

  jest.setSystemTime(new Date(`${TODAY}T13:30Z`));
  await sync.syncAll();

  expect(scheduler.calls).toEqual([]);
});

test.each([
  ["schedules a listed reminder again", "12:05", [{ method: "schedule", id: REMINDER_ID }]],
  ["leaves a delayed reminder to be delivered", "13:45", []],
  [
    "dismisses the reminder of a class that has started",
    "14:00",
    [{ method: "cancel", id: REMINDER_ID }],
  ],
])("a relaunch %s", async (_name, time, expectedCalls) => {
  const { services, scheduler } = await openSyncedStore();

  await openReminderSync({ services }, `${TODAY}T${time}`);

  expect(scheduler.calls).toEqual(expectedCalls);
});

test("an offset that moves the fire time into the past cancels the reminder", async () => {
  const { store, sync, scheduler } = await openSyncedStore();

  await updateSettings(store, { startOffsetMin: 1440 });
  await sync.syncChanges();

  expect(scheduler.scheduled.size).toBe(0);
});

test("a change of time zone moves the reminder's instant", async () => {
  const { services, sync, scheduler } = await openSyncedStore();

  services.clock.convertToInstant = (localTime) => new Date(`${localTime}-05:00`);
  await sync.syncChanges();

  expect(scheduler.scheduled.get(REMINDER_ID).fireAt).toEqual(new Date(`${TODAY}T18:30Z`));
});

test("a denied permission clears the reminders and keeps the toggles", async () => {
  const { sync, scheduler, getLedger } = await openSyncedStore();

  scheduler.permission = "denied";
  await sync.syncAll();

  expect(scheduler.scheduled.size).toBe(0);
  expect(getLedger().sessions[0]).toMatchObject({ remindStart: true, notificationIds: [] });
});

test("a reminder that fails to schedule is not stored, and blocks no other", async () => {
  const { sync, scheduler, commitUpdate, getLedger } = await openSyncedStore();
  jest.spyOn(console, "warn").mockImplementation();
  jest.spyOn(scheduler, "schedule").mockRejectedValueOnce(new Error("Alarm limit reached."));

  await commitUpdate(addSession({ date: "2027-01-11" }));
  await commitUpdate(addSession({ date: "2027-01-12" }));
  await sync.syncChanges();

  expect(getLedger().sessions.map((session) => session.notificationIds.length)).toEqual([1, 0, 1]);
});

test("a failed commit is not retried before the next minute", async () => {
  const { store, services, sync, commitUpdate } = await openSyncedStore();
  await commitUpdate(addSession({}));
  jest.spyOn(console, "warn").mockImplementation();
  const commit = jest.spyOn(store, "commit");

  services.primaryStore.failWrites = true;
  await sync.syncChanges();
  await sync.syncChanges();
  expect(commit).toHaveBeenCalledTimes(1);

  services.primaryStore.failWrites = false;
  jest.setSystemTime(new Date(`${TODAY}T12:01Z`));
  await sync.syncChanges();
  expect(commit).toHaveBeenCalledTimes(2);
});
