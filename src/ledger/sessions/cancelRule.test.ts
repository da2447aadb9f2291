import { applyUpdate, buildLedger } from "@test/builders";
import { addSession, buildPassInput, buildSessionInput } from "@test/ledgerUpdates";

import { editPass } from "@/ledger/passes/passUpdates";

import { computeRuleDeadline } from "./cancelRule";
import { saveSession } from "./sessionUpdates";

const CUSTOM_DEADLINE = "2027-01-09T08:00:00.000";

function buildBookedLedger(sessionFields = {}) {
  return applyUpdate(
    buildLedger({ pass: { cancelRule: { type: "hoursBefore", hours: 24 } } }),
    addSession(sessionFields),
  );
}

function getDeadlineAfter(ledger, update) {
  return applyUpdate(ledger, update).sessions[0].cancelDeadline;
}

function moveSession(fields) {
  return (ledger, context) =>
    saveSession(
      ledger,
      ledger.sessions[0].id,
      buildSessionInput({ date: "2027-01-13", ...fields }),
      context,
    );
}

function shortenRule(ledger, context) {
  return editPass(
    ledger,
    buildPassInput({ cancelRule: { type: "hoursBefore", hours: 2 } }),
    context,
  );
}

test.each([
  [{ type: "hoursBefore", hours: 24 }, "2027-03-13T07:00:00.000"],
  [{ type: "clockTime", daysBefore: 1, time: "21:00" }, "2027-03-13T21:00:00.000"],
  [{ type: "clockTime", daysBefore: 0, time: "09:00" }, "2027-03-14T07:00:00.000"],
])("rule %j gives a 07:00 class the deadline %s", (rule, expected) => {
  expect(computeRuleDeadline(rule, { date: "2027-03-14", startTime: "07:00" })).toBe(expected);
});

test("a rule deadline follows a moved session", () => {
  expect(getDeadlineAfter(buildBookedLedger(), moveSession({}))).toBe("2027-01-12T19:00:00.000");
});

test("a custom deadline stays when the session moves", () => {
  const fields = { customDeadline: CUSTOM_DEADLINE };
  expect(getDeadlineAfter(buildBookedLedger(fields), moveSession(fields))).toBe(CUSTOM_DEADLINE);
});

test("a changed rule updates an upcoming session", () => {
  expect(getDeadlineAfter(buildBookedLedger(), shortenRule)).toBe("2027-01-11T17:00:00.000");
});

test("a changed rule keeps a custom deadline", () => {
  expect(
    getDeadlineAfter(buildBookedLedger({ customDeadline: CUSTOM_DEADLINE }), shortenRule),
  ).toBe(CUSTOM_DEADLINE);
});

test("a changed rule keeps the deadline of a past session", () => {
  expect(getDeadlineAfter(buildBookedLedger({ date: "2027-01-05" }), shortenRule)).toBe(
    "2027-01-04T19:00:00.000",
  );
});
