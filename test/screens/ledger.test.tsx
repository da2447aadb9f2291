import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { buildAppData, buildLedger, buildSession } from "@test/builders";
import { renderApp } from "@test/renderApp";
import { expectFigure, fillFields, pressButton } from "@test/screenActions";
import { readStoredData } from "@test/storedData";
import { fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

const UNLOGGED = { sessions: [buildSession({ date: "2027-01-06" })] };

function renderPass(fields = {}, url = "/pass/p1") {
  return renderApp({
    url,
    data: buildAppData([buildLedger({ ...fields, pass: { ...fields.pass, id: "p1" } })]),
  });
}

/** Answers the platform's system picker with `date`. */
async function pickDate(label, date) {
  const selection = new Date(`${date}T12:00Z`);
  if (Platform.OS === "android") {
    jest
      .spyOn(DateTimePickerAndroid, "open")
      .mockImplementationOnce(({ onValueChange }) => onValueChange({}, selection));
    return pressButton(label);
  }
  await pressButton(label);
  fireEvent(screen.getByTestId("system-picker"), "change", {
    nativeEvent: { timestamp: selection.getTime(), utcOffset: 0 },
  });
  await pressButton("Done");
}

async function renderFilledPassForm() {
  const app = await renderApp({ url: "/pass/new" });
  await fillFields({ Name: "Strength", "Total count": "7,5" });
  return app;
}

test("a fresh install shows the empty state", async () => {
  await renderApp();

  expect(screen.getByText("No passes yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add pass" })).toBeOnTheScreen();
});

test("a new pass shows its balance on the list", async () => {
  await renderFilledPassForm();
  await pressButton("Save");
  await pressButton("Back");

  await expectFigure("bookable-count", "7.5");
});

test("the system picker sets a date", async () => {
  await renderFilledPassForm();
  await pickDate("Expiry date", "2027-02-06");
  await pressButton("Save");

  expect(screen.getByText(/expires Feb 6 · 30 days left/)).toBeOnTheScreen();
});

test("a double tap on Save stores one pass", async () => {
  const { services } = await renderFilledPassForm();
  const saveButton = screen.getByRole("button", { name: "Save" });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByTestId("balance-panel");

  expect((await readStoredData(services)).ledgers.size).toBe(1);
});

test("a failed write shows a toast and keeps the form", async () => {
  const { services } = await renderFilledPassForm();
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  services.primaryStore.failWrites = true;
  await pressButton("Save");

  expect(screen.getByTestId("toast")).toHaveTextContent(/Couldn't save/);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Strength");
});

test("leaving a changed form can be declined", async () => {
  const { getPathname } = await renderFilledPassForm();
  await pressButton("Back");
  await pressButton("Keep editing");

  expect(getPathname()).toBe("/pass/new");
});

test("a booking lowers the bookable count", async () => {
  await renderPass();
  await pressButton("Add session");
  await pressButton("Save");

  await expectFigure("bookable-count", "9");
});

test("a weekly repeat books the whole count", async () => {
  await renderPass({}, "/session/new?passId=p1");
  fireEvent(screen.getByLabelText("Repeat weekly"), "valueChange", true);
  await pressButton("Save");

  await expectFigure("bookable-count", "0");
});

test("Attended deducts one, and Undo gives it back", async () => {
  await renderPass(UNLOGGED);
  await pressButton("Attended");
  await expectFigure("ledger-balance", "9");

  await pressButton("Undo");
  await expectFigure("ledger-balance", "10");
});

test("an unsure no-show is confirmed as 0.5 from its row", async () => {
  await renderPass(UNLOGGED);
  await pressButton("No-show");
  await pressButton("Not sure yet");
  await pressButton("0.5");

  await expectFigure("ledger-balance", "9.5");
});

test("a lower figure from the center shows a mismatch", async () => {
  await renderPass();
  await pressButton("Update confirmed balance");
  await fillFields({ "Confirmed balance": "9" });
  await pressButton("Save");

  await expectFigure("mismatch-disputed", /Mismatch of 1/);
});

test("the planner skips a booked date", async () => {
  await renderPass({ sessions: [buildSession({ date: "2027-01-11" })] }, "/pass/p1/plan");
  await pressButton("Monday");

  await expectFigure("plan-dates", "Jan 18, 25 Feb 1");
});

test("a period pass has no plan", async () => {
  await renderPass({ pass: { kind: "period" } });
  await pressButton("Plan");

  expect(screen.getByText("Count planning does not apply to period passes.")).toBeOnTheScreen();
});

test("a pass is deleted from its menu after a confirmation", async () => {
  await renderPass();
  await pressButton("More");
  await pressButton("Delete pass");
  await pressButton("Delete");

  expect(await screen.findByText("No passes yet")).toBeOnTheScreen();
});

test("the agenda asks how a past class went", async () => {
  await renderPass(UNLOGGED, "/agenda");

  expect(screen.getByRole("heading", { name: "How did it go?" })).toBeOnTheScreen();
});
