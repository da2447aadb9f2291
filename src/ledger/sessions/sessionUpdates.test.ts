import { applyUpdate, buildLedger, buildSession, NOW, TODAY } from "@test/builders";
import { addCheck, applyUpdates } from "@test/ledgerUpdates";

import { computeBalance } from "@/ledger/balance/balance";

import { attendToday, settleSessions } from "./sessionUpdates";

test("a walk-in adds an attended session that starts now", () => {
  const { sessions } = applyUpdate(buildLedger(), attendToday);
  expect(sessions).toMatchObject([
    { date: TODAY, startTime: "12:00", state: "attended", appliedCount: 1 },
  ]);
});

test("a walk-in settles today's nearest booking instead of adding a session", () => {
  const ledger = buildLedger({
    sessions: [buildSession({ date: TODAY }), buildSession({ date: TODAY, startTime: "11:00" })],
  });
  expect(applyUpdate(ledger, attendToday).sessions.map(({ state }) => state)).toEqual([
    "confirmed",
    "attended",
  ]);
});

test("a second walk-in on the same day changes nothing", () => {
  const ledger = applyUpdate(buildLedger(), attendToday);
  expect(applyUpdate(ledger, attendToday)).toBe(ledger);
});

test("a walk-in logged in the same minute as a check takes effect after it", () => {
  const ledger = applyUpdates(
    buildLedger(),
    [addCheck(10), attendToday],
    "2027-01-07T12:00:30.000",
  );
  expect(computeBalance(ledger, NOW)).toMatchObject({ ledgerCount: 9, disputedCount: 0 });
});

test("settling a settled session changes nothing", () => {
  const ledger = buildLedger({ sessions: [buildSession({ id: "settled", state: "attended" })] });
  expect(
    applyUpdate(ledger, (current, context) =>
      settleSessions(current, ["settled"], { state: "noShow" }, context),
    ),
  ).toBe(ledger);
});

test("a walk-in at 23:59 stays on its day", () => {
  const { sessions } = applyUpdates(
    buildLedger(),
    [addCheck(10), attendToday],
    `${TODAY}T23:59:30.000`,
  );
  expect(sessions).toMatchObject([{ date: TODAY, startTime: "23:59" }]);
});
