import { renderRouter, screen } from "expo-router/testing-library";

import { AppProvider } from "@/context/AppContext";

import { NOW } from "./builders";
import { createTestServices } from "./createTestServices";
import type { SeedOptions } from "./openStore";
import { seedData } from "./storedData";

type RenderOptions = SeedOptions & { url?: string; now?: string };

/** Renders the whole app at `url` with the clock at `now`, and waits for the first screen. */
export async function renderApp({
  url = "/",
  now = NOW,
  data,
  services = createTestServices(),
}: RenderOptions = {}) {
  if (data) await seedData(services, data);
  jest.useFakeTimers({ now: new Date(`${now}Z`) });
  const router = renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => <AppProvider services={services}>{children}</AppProvider>,
  });
  await screen.findAllByRole("heading");
  return { services, getPathname: router.getPathname };
}
