import { createTestServices } from "@test/createTestServices";
import { renderApp } from "@test/renderApp";
import { fillFields, pressButton } from "@test/screenActions";
import { buildPickedFile } from "@test/standIns/files";
import { readStoredData, waitForMaintenance } from "@test/storedData";
import { act, screen } from "expo-router/testing-library";

const CONTRACT_TEXT = `Linden Studio
Pilates Agreement
Classes purchased\t20 classes
Start date\tFebruary 1, 2027
Expiry date\tJune 15, 2027
Total price\t£560.00
Cancel at least 12 hours before the class.`;

function expectDate(label: string, text: string) {
  expect(screen.getByRole("button", { name: label })).toHaveAccessibilityValue({ text });
}

async function openForm(text = CONTRACT_TEXT) {
  const services = createTestServices();
  const file = buildPickedFile("contract.pdf", "%PDF-1.7 contract");
  services.textRecognizer.text = text;
  services.filePicker.queue.push([file]);
  await renderApp({ services });
  await pressButton("Add pass");
  return { services, file };
}

async function pickContract(expectedStatus = /Filled in/) {
  await pressButton("Fill in from a contract");
  await pressButton("Pick file");
  await screen.findByText(expectedStatus);
}

/** Starts reading the contract, and returns a function that finishes the recognition. */
async function startSlowReading({ textRecognizer }) {
  let resolveText;
  textRecognizer.recognize = (_uri, { onProgress }) => {
    onProgress(0.4);
    return new Promise((resolve) => (resolveText = resolve));
  };
  await pickContract(/Reading the contract/);
  return () => act(async () => resolveText(CONTRACT_TEXT));
}

async function savePass(services) {
  await pressButton("Save");
  await screen.findByRole("button", { name: "Add session" });
  const { ledgers } = await act(() => readStoredData(services));
  return [...ledgers.values()][0];
}

describe("filling", () => {
  test("a filled field shows its source line", async () => {
    await openForm();
    await pickContract();

    expect(screen.getByLabelText("Total count")).toHaveDisplayValue("20");
    expect(screen.getByText(/Expiry date June 15, 2027/)).toBeOnTheScreen();
  });

  test("editing a filled field removes its source line", async () => {
    await openForm();
    await pickContract();
    await fillFields({ Price: "500" });

    expect(screen.queryByText(/Total price £560.00/)).toBeNull();
  });

  test("the folded section opens for a price, and can be closed again", async () => {
    await openForm();
    await pickContract();
    expect(screen.getByLabelText("Price")).toHaveDisplayValue("560");

    await pressButton("Price, cancellation rule, notes");
    expect(screen.queryByLabelText("Price")).toBeNull();
  });

  test("a default date is cleared when the contract has none", async () => {
    await openForm("Linden Studio\n10-class pack");
    await pickContract();

    expectDate("Expiry date", "Not set");
    expect(screen.getByText("No expiry date was found in the contract.")).toBeOnTheScreen();
  });

  test("ambiguous dates stay empty until a reading is chosen", async () => {
    await openForm("Valid from 05/03/2027 to 08/09/2027");
    await pickContract();
    expectDate("Start date", "Not set");
    expect(screen.getByRole("button", { name: "May 3, 2027 – Aug 9, 2027" })).toBeOnTheScreen();

    await pressButton("Mar 5, 2027 – Sep 8, 2027");
    expectDate("Start date", "Mar 5, 2027");
    expectDate("Expiry date", "Sep 8, 2027");
  });

  test("progress shows while the contract is read", async () => {
    const { services } = await openForm();
    await startSlowReading(services);

    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 40 });
  });

  test("Retry reads the contract again after a failure", async () => {
    const { services } = await openForm();
    services.textRecognizer.failure = "unexpected";
    await pickContract(/stopped before it finished/);

    services.textRecognizer.failure = undefined;
    await pressButton("Retry");
    expect(await screen.findByDisplayValue("Linden Studio")).toBeOnTheScreen();
  });
});

describe("the user's values", () => {
  test("text typed during recognition is kept", async () => {
    const { services } = await openForm();
    const finishReading = await startSlowReading(services);
    await fillFields({ "Total count": "12" });
    await finishReading();

    expect(screen.getByLabelText("Center")).toHaveDisplayValue("Linden Studio");
    expect(screen.getByLabelText("Total count")).toHaveDisplayValue("12");
  });

  test("a choice that equals the default is kept", async () => {
    const { services } = await openForm();
    await pressButton("PT");
    await pickContract();

    expect((await savePass(services)).pass.category).toBe("pt");
  });

  test("a chosen term runs from the contract's start date", async () => {
    await openForm();
    await pressButton("6 months");
    await pickContract();

    expectDate("Expiry date", "Jul 31, 2027");
  });
});

describe("the attachment", () => {
  test("nothing is stored before Save", async () => {
    const { services } = await openForm();
    const storedBefore = new Map(services.primaryStore.values);
    await pickContract();

    expect(services.primaryStore.values).toEqual(storedBefore);
    expect(services.fileStore.files.size).toBe(0);
  });

  test("Save stores the contract with its text, without reading it again", async () => {
    const { services } = await openForm();
    await pickContract();
    const { contractFiles } = await savePass(services);

    expect(contractFiles).toMatchObject([{ ocrStatus: "done", ocrText: CONTRACT_TEXT }]);
    expect([...services.fileStore.files.keys()]).toEqual([contractFiles[0].uri]);
    expect(services.textRecognizer.calls).toHaveLength(1);
  });

  test("a file that cannot be read is still attached", async () => {
    const { services } = await openForm();
    services.textRecognizer.failure = "passwordProtected";
    await pickContract(/password-protected/);
    await fillFields({ Name: "Locked", "Total count": "10" });

    expect((await savePass(services)).contractFiles).toHaveLength(1);
  });

  test("repeating a failed save stores the file once", async () => {
    const { services } = await openForm();
    const warn = jest.spyOn(console, "warn").mockImplementation();
    await pickContract();
    services.primaryStore.failWrites = true;
    await pressButton("Save");
    await screen.findByText(/Couldn't save/);

    services.primaryStore.failWrites = false;
    const { contractFiles } = await savePass(services);
    await waitForMaintenance(services);
    expect([...services.fileStore.files.keys()]).toEqual([contractFiles[0].uri]);
    warn.mockRestore();
  });

  test("a removed contract is not saved", async () => {
    const { services, file } = await openForm();
    await pickContract();
    await pressButton("Remove contract");

    expect(file.isReleased).toBe(true);
    expect((await savePass(services)).contractFiles).toEqual([]);
  });

  test("a contract removed during recognition fills in nothing", async () => {
    const { services } = await openForm();
    const finishReading = await startSlowReading(services);
    await pressButton("Remove contract");
    await finishReading();

    expect(screen.getByLabelText("Center")).toHaveDisplayValue("");
  });

  test("leaving asks first and deletes the temporary file", async () => {
    const { services, file } = await openForm();
    await startSlowReading(services);
    await pressButton("Back");
    expect(file.isReleased).toBe(false);

    await pressButton("Discard");
    await screen.findByText("No passes yet");
    expect(file.isReleased).toBe(true);
  });
});
