import { createTestId, US_LOCALE } from "@test/builders";

import type { CoreServices } from "@/types/services/core";
import { fromUtcDate, toUtcDate } from "@/utils/calendar";

/** The clock reads `Date` as UTC, so that `jest.setSystemTime` controls it in any zone. */
export function createCoreStandIns(): CoreServices {
  return {
    clock: {
      getLocalTime: () => fromUtcDate(new Date()),
      getUtcTime: () => new Date().toISOString(),
      convertToInstant: (localTime) => new Date(toUtcDate(localTime)),
    },
    locale: US_LOCALE,
    createId: createTestId,
    playSuccessHaptic() {},
  };
}
