import { renderApp } from "@test/renderApp";
import { screen } from "expo-router/testing-library";

test("a fresh install shows the empty state", async () => {
  await renderApp();

  expect(screen.getByText("No passes yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add pass" })).toBeOnTheScreen();
});
