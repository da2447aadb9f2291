import { buildMinimalBackup, zipBackup } from "@test/backups";
import { buildAppData, buildLedger, buildSession } from "@test/builders";
import { createTestServices } from "@test/createTestServices";
import { renderApp } from "@test/renderApp";
import { pressButton } from "@test/screenActions";
import { buildPickedFile } from "@test/standIns/files";
import { readStoredData, seedData } from "@test/storedData";
import { screen, waitFor } from "expo-router/testing-library";

const data = buildAppData([buildLedger()]);
const FIVE_WEEKS_LATER = "2027-02-05T12:00:00.000";
const SUGGESTION_TEXT = "No backup in the last 30 days.";

test("the empty first screen restores a backup and releases the picked file", async () => {
  const { services } = await renderApp();
  const file = buildPickedFile("backup.zip", zipBackup());
  services.filePicker.queue.push([file]);

  await pressButton("Restore from backup");
  await pressButton("Restore");

  expect(await screen.findByText("Restored 1 pass")).toBeOnTheScreen();
  expect(screen.getByText("Reformer 20")).toBeOnTheScreen();
  expect(file.isReleased).toBe(true);
});

test("a restore schedules the reminders of its bookings", async () => {
  const { services } = await renderApp({ url: "/settings" });
  const sessions = [buildSession({ id: "booking", passId: "p1" })];
  services.filePicker.queue.push([
    buildPickedFile("backup.zip", zipBackup({ ...buildMinimalBackup(), sessions })),
  ]);

  await pressButton("Restore from backup");
  await pressButton("Restore");

  await waitFor(() =>
    expect([...services.reminderScheduler.scheduled.values()]).toContainEqual(
      expect.objectContaining({ sessionId: "booking" }),
    ),
  );
});

test.each([
  ["Back up", ["punchbook-backup-2027-02-05.zip"]],
  ["Not now", []],
])("%s clears the backup suggestion", async (buttonName, expectedFileNames) => {
  const { services } = await renderApp({ data, now: FIVE_WEEKS_LATER });
  expect(screen.getByText(SUGGESTION_TEXT)).toBeOnTheScreen();

  await pressButton(buttonName);

  await waitFor(() => expect(screen.queryByText(SUGGESTION_TEXT)).not.toBeOnTheScreen());
  expect(services.fileExporter.exportedFiles.map(({ name }) => name)).toEqual(expectedFileNames);
});

test("Delete all data asks first and ends on the empty pass list", async () => {
  const { services } = await renderApp({ data, url: "/settings" });

  await pressButton("Delete all data");
  await pressButton("Delete everything");

  expect(await screen.findByText("No passes yet")).toBeOnTheScreen();
  expect((await readStoredData(services)).ledgers.size).toBe(0);
});

test("Try again opens the linked screen once the store is readable", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const services = createTestServices();
  await seedData(services, data);
  const readSpies = (["multiGet", "getAllKeys"] as const).map((method) =>
    jest.spyOn(services.primaryStore, method).mockRejectedValue(new Error("Database is locked")),
  );
  await renderApp({ services, url: "/settings" });
  expect(screen.getByText("Your data couldn't be opened")).toBeOnTheScreen();

  for (const spy of readSpies) spy.mockRestore();
  await pressButton("Try again");

  expect(await screen.findByText("No backup yet")).toBeOnTheScreen();
});
