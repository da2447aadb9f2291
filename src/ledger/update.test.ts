import { applyUpdate, buildLedger, buildPass, buildWriteContext, NOW } from "@test/builders";
import { addAttended } from "@test/ledgerUpdates";

import { createUpdateContext, revertLedgerChange } from "./update";

test.each([
  ["is now when the previous stamp is earlier", "2027-01-07T11:00:00.000", NOW],
  ["follows a previous stamp in the same millisecond", NOW, "2027-01-07T12:00:00.001"],
  [
    "follows a previous stamp from a zone further east",
    "2027-01-07T20:00:00.000",
    "2027-01-07T20:00:00.001",
  ],
  ["ignores a previous stamp from a wrong system clock", "2031-01-01T00:00:00.000", NOW],
])("the stamp %s", (_description, lastStampAt, expected) => {
  expect(createUpdateContext(buildPass({ lastStampAt }), buildWriteContext()).stamp).toBe(expected);
});

test("undo keeps a later change to another record", () => {
  const before = buildLedger();
  const after = applyUpdate(before, addAttended("2027-01-05"));
  const current = applyUpdate(after, addAttended("2027-01-06"));

  expect(revertLedgerChange(current, { before, after }).sessions).toMatchObject([
    { date: "2027-01-06" },
  ]);
});
