import { test as base, expect } from "@playwright/test";
import { NOW } from "@test/builders";

export { expect };

/**
 * Starts the clock at `now` and lets it run. Fails any test that logs a console error, throws an
 * uncaught error, or requests another origin.
 */
export const test = base.extend<{ now: string; violations: string[] }>({
  now: [`${NOW}Z`, { option: true }],
  violations: [
    async ({ context, baseURL, now }, runTest) => {
      const violations: string[] = [];
      context.on("weberror", (error) => violations.push(`Uncaught: ${error.error().stack}`));
      context.on("console", (message) => {
        if (message.type() === "error") violations.push(`Console error: ${message.text()}`);
      });
      context.on("request", (request) => {
        const { origin, protocol } = new URL(request.url());
        if (/^(http|ws)s?:$/.test(protocol) && origin !== baseURL)
          violations.push(`External request: ${request.url()}`);
      });
      await context.clock.install({ time: now });

      await runTest(violations);

      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});
