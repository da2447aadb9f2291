import { renderRouter, screen } from "expo-router/testing-library";

import { AppProvider } from "@/context/AppContext";

import { NOW } from "./builders";
import { createTestServices } from "./createTestServices";

/** Renders the whole app at `url` with the clock at `now`, and waits for the first screen. */
export async function renderApp({ url = "/", now = NOW, services = createTestServices() } = {}) {
  jest.useFakeTimers({ now: new Date(`${now}Z`) });
  const router = renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => <AppProvider services={services}>{children}</AppProvider>,
  });
  await screen.findAllByRole("heading");
  return { services, getPathname: router.getPathname };
}
