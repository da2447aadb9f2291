import { buildAppData } from "@test/builders";
import { createTestServices } from "@test/createTestServices";
import { renderApp } from "@test/renderApp";
import { buildDisputedLedger } from "@test/reportBuilders";
import { fillFields, pressButton } from "@test/screenActions";
import { readStoredData } from "@test/storedData";
import { fireEvent, screen } from "expo-router/testing-library";

const data = buildAppData([buildDisputedLedger({ name: "개인 PT 1/2" })]);

test("Share PDF exports the statement under a valid file name", async () => {
  const { services } = await renderApp({ data, url: "/pass/disputed/statement" });

  await pressButton("Share PDF");

  expect(services.fileExporter.exportedFiles).toMatchObject([
    { name: "Statement 개인 PT 1 2 2027-01-07.pdf", mime: "application/pdf" },
  ]);
});

test("Print sends the refund estimate to the printer", async () => {
  const { services } = await renderApp({ data, url: "/pass/disputed/refund" });

  await pressButton("Print");

  expect(services.printer.printedDocuments).toEqual([expect.stringContaining("₩300,000")]);
});

test("a failed print shows a message", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const services = createTestServices();
  services.printer.printHtml = () => Promise.reject(new Error("No print service is installed."));
  await renderApp({ data, services, url: "/pass/disputed/statement" });

  await pressButton("Print");

  expect(await screen.findByText("Couldn't print. Try again.")).toBeOnTheScreen();
});

test("an edited fee is stored on the pass", async () => {
  const { services } = await renderApp({ data, url: "/pass/disputed/refund" });

  await fillFields({ "Fee (%)": "10" });

  const stored = await readStoredData(services);
  expect(stored.ledgers.get("disputed")?.pass.refundTerms).toEqual({ feePercent: 10 });
});

test("the refund estimate asks for a missing price", async () => {
  const ledger = buildDisputedLedger({ price: undefined });
  await renderApp({ data: buildAppData([ledger]), url: "/pass/disputed/refund" });

  expect(screen.getByText("No price yet")).toBeOnTheScreen();
});

test("Insights shows the cost per visit in the currency of the pass", async () => {
  await renderApp({ data, url: "/insights" });

  expect(screen.getByTestId("cost-per-visit")).toHaveTextContent("₩100,000");
});

test("the balance chart is drawn once its width is known", async () => {
  await renderApp({ data, url: "/pass/disputed" });
  await pressButton("Balance over time");
  const plot = await screen.findByTestId("balance-plot");

  fireEvent(plot, "layout", { nativeEvent: { layout: { width: 300 } } });

  expect(plot).not.toBeEmptyElement();
});
