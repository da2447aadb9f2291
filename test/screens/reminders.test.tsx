import { buildAppData, buildLedger, buildSession, TODAY } from "@test/builders";
import { createTestServices } from "@test/createTestServices";
import { renderApp } from "@test/renderApp";
import { pressButton } from "@test/screenActions";
import { act, screen, waitFor } from "expo-router/testing-library";

const OFF_TEXT = "Reminders are off.";

async function renderWithBooking({ url, session, permission = "granted", center } = {}) {
  const services = createTestServices();
  services.reminderScheduler.permission = permission;
  Object.assign(services.notificationCenter, center);
  const ledger = buildLedger({
    pass: { id: "p1" },
    sessions: [buildSession({ id: "s1", ...session })],
  });
  const data = buildAppData([ledger], { expiryEnabled: false });
  await renderApp({ url, services, data });
  await act(async () => {});
  return services;
}

function listFireTimes(scheduler) {
  return [...scheduler.scheduled.values()].map(({ fireAt }) => fireAt.toISOString().slice(11, 16));
}

test("the permission is not requested at launch", async () => {
  const { reminderScheduler } = await renderWithBooking({ permission: "undetermined" });

  expect(screen.getByText(OFF_TEXT)).toBeOnTheScreen();
  expect(reminderScheduler.calls).toEqual([]);
});

test("saving the first booking requests the permission and schedules its reminder", async () => {
  const { reminderScheduler } = await renderWithBooking({
    url: "/session/new?passId=p1",
    session: { state: "planned" },
    permission: "undetermined",
  });

  await pressButton("Save");

  await waitFor(() =>
    expect(reminderScheduler.calls).toMatchObject([
      { method: "requestPermission" },
      { method: "schedule" },
    ]),
  );
});

test("the banner for a denied permission opens the system settings", async () => {
  const openSettings = jest.fn();
  await renderWithBooking({ permission: "denied", center: { openSettings } });

  await pressButton(/Reminders are off/);

  expect(openSettings).toHaveBeenCalled();
});

test("a denied permission shows no banner while no reminder is due", async () => {
  await renderWithBooking({ permission: "denied", session: { state: "planned" } });
  expect(screen.queryByText(OFF_TEXT)).toBeNull();
});

test("returning with the permission granted hides the banner and schedules", async () => {
  const { reminderScheduler, notificationCenter } = await renderWithBooking({
    permission: "denied",
  });

  reminderScheduler.permission = "granted";
  await act(async () => notificationCenter.emitSystemChange());

  expect(screen.queryByText(OFF_TEXT)).toBeNull();
  expect(listFireTimes(reminderScheduler)).toEqual(["18:00"]);
});

test("a missing exact-alarm permission shows a link to its setting", async () => {
  const exactAlarms = { isAllowed: () => false, openSettings: jest.fn() };
  await renderWithBooking({ center: { exactAlarms } });

  await pressButton(/Reminders can arrive late/);

  expect(exactAlarms.openSettings).toHaveBeenCalled();
});

test("changing an offset in the settings reschedules", async () => {
  const { reminderScheduler } = await renderWithBooking({ url: "/settings" });

  await pressButton("15 min");

  await waitFor(() => expect(listFireTimes(reminderScheduler)).toEqual(["18:45"]));
});

test("the tap that launches the app opens the session", async () => {
  await renderWithBooking({ center: { launchPath: "/session/s1" } });
  expect(await screen.findByRole("heading", { name: "Edit session" })).toBeOnTheScreen();
});

test("a tap on the reminder of a deleted session shows the not-found screen", async () => {
  const { notificationCenter } = await renderWithBooking();

  await act(async () => notificationCenter.emitTap("/session/deleted"));

  expect(screen.getByRole("heading", { name: "Not found" })).toBeOnTheScreen();
});

test("a deadline that is too close for its reminder is announced on the agenda", async () => {
  await renderWithBooking({ url: "/agenda", session: { cancelDeadline: `${TODAY}T13:00:00.000` } });
  expect(screen.getByText("Free cancellation ends at 1:00 PM.")).toBeOnTheScreen();
});

test("Add to calendar exports the bookings in a runtime with no crypto global", async () => {
  const { fileExporter } = await renderWithBooking({ url: "/agenda" });
  delete globalThis.crypto;

  await pressButton("Add to calendar");

  expect(fileExporter.exportedFiles).toMatchObject([
    { mime: "text/calendar", text: expect.stringContaining("UID:s1@punchbook") },
  ]);
});

test("Add to calendar exports nothing when no booking is confirmed", async () => {
  const { fileExporter } = await renderWithBooking({
    url: "/agenda",
    session: { state: "planned" },
  });

  await pressButton("Add to calendar");

  expect(screen.getByText(/No confirmed bookings/)).toBeOnTheScreen();
  expect(fileExporter.exportedFiles).toEqual([]);
});
