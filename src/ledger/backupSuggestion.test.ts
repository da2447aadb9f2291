import { buildAppData, buildLedger, TODAY } from "@test/builders";

import { shiftDays } from "@/utils/calendar";

import { shouldSuggestBackup } from "./backupSuggestion";

function getTimestamp(daysAgo: number | undefined) {
  return daysAgo === undefined ? undefined : `${shiftDays(TODAY, -daysAgo)}T12:00:00.000Z`;
}

test.each([
  ["a pass entered 29 days ago", { created: 29, updated: 1 }, false],
  ["a pass entered 30 days ago", { created: 30, updated: 30 }, true],
  ["a change after a recent backup", { created: 90, updated: 1, backup: 29 }, false],
  ["a change after an old backup", { created: 90, updated: 1, backup: 30 }, true],
  ["no change after an old backup", { created: 90, updated: 61, backup: 60 }, false],
  ["a recent dismissal", { created: 90, updated: 1, dismissed: 29 }, false],
  ["an old dismissal", { created: 90, updated: 1, dismissed: 30 }, true],
])("with %s (%j), the suggestion is %s", (_name, daysAgo: Record<string, number>, expected) => {
  const pass = {
    createdAt: getTimestamp(daysAgo.created),
    updatedAt: getTimestamp(daysAgo.updated),
  };
  const data = buildAppData([buildLedger({ pass })], {
    lastBackupAt: getTimestamp(daysAgo.backup),
    backupSuggestionDismissedAt: getTimestamp(daysAgo.dismissed),
  });

  expect(shouldSuggestBackup(data, getTimestamp(0)!)).toBe(expected);
});
