import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/chromium";

const PORT = 4173;

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 15_000,
    // The offline tests opt in. Elsewhere, precaching would only slow each test down.
    serviceWorkers: "block",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `npm run serve -- --port ${PORT} --quiet`, port: PORT },
});
