import { US_LOCALE } from "@test/builders";
import mapValues from "lodash/mapValues";

import { createFills, mergeFillValues } from "./contractFills";
import { getNewPassValues } from "./passFormValues";

const defaultValues = getNewPassValues("2027-01-07", US_LOCALE);

/** Returns the form's values after a contract that states `found` is read. */
function fillForm(found, { typed = {}, filledEarlier = {}, decimalSeparator = "." } = {}) {
  const findings = mapValues(found, (value) => ({ value, sourceLine: "line" }));
  const values = { ...defaultValues, ...filledEarlier, ...typed };
  const snapshot = { values, defaultValues, editedNames: new Set(Object.keys(typed)) };
  return { ...values, ...mergeFillValues(createFills(findings, snapshot, decimalSeparator)) };
}

test("a typed amount does not get the contract's currency", () => {
  const price = { amount: 800000, currency: "KRW" };

  expect(fillForm({ price }, { typed: { amount: "600" } })).toMatchObject({
    amount: "600",
    currency: "USD",
  });
});

test("a period contract does not hide a typed count", () => {
  expect(fillForm({ kind: "period" }, { typed: { totalCount: "10" } }).kind).toBe("count");
});

test("a field that the user emptied again is filled", () => {
  expect(fillForm({ totalCount: 20 }, { typed: { totalCount: " " } }).totalCount).toBe("20");
});

test("a date that the user picked is kept when the contract has none", () => {
  expect(fillForm({}, { typed: { startDate: "2027-02-01" } }).startDate).toBe("2027-02-01");
});

test("no value remains from an earlier contract", () => {
  expect(fillForm({ totalCount: 20 }, { filledEarlier: { amount: "600" } }).amount).toBe("");
});

test("the amount uses the locale's decimal separator", () => {
  const price = { amount: 1250.5, currency: "EUR" };

  expect(fillForm({ price }, { decimalSeparator: "," }).amount).toBe("1250,5");
});

test.each([
  [{ category: "pilates", totalCount: 10 }, "Pilates 10"],
  [{ category: "swimming", kind: "period" }, "Swimming pass"],
  [{ category: "other", centerLabel: "Wildmint Yoga", totalCount: 5 }, "Wildmint Yoga 5"],
  [{ centerLabel: "W".repeat(50), totalCount: 5 }, `${"W".repeat(38)} 5`],
  [{ totalCount: 5 }, ""],
])("for %j the suggested name is %j", (found, expected) => {
  expect(fillForm(found).name).toBe(expected);
});

test("a typed name is kept", () => {
  expect(fillForm({ category: "pilates" }, { typed: { name: "Mine" } }).name).toBe("Mine");
});
