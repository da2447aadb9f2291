import * as v from "valibot";

import { nameSchema } from "@/types/primitives";

import { countInputSchema, createAmountInputSchema, isInputDate } from "./inputSchemas";

test.each(["7,5", "7.5", " 7.5 ", "７．５", "７，５", "7.50", "٧٫٥"])(
  "the count %j is 7.5",
  (text) => {
    expect(v.parse(countInputSchema, text)).toBe(7.5);
  },
);

test.each(["7,3", "1e2", "-1", "1000", "1,000", "0x10", "1 0", ""])(
  "the count %j gets a message with the allowed range",
  (text) => {
    expect(v.safeParse(countInputSchema, text).issues[0].message).toBe(
      "Enter a number from 0 to 999, in steps of 0.5.",
    );
  },
);

test.each([
  ["1,800,000", ".", 1800000],
  ["1,800,000원", ".", 1800000],
  ["$1,250.50", ".", 1250.5],
  ["1,25,000", ".", 125000],
  ["1.250,50", ",", 1250.5],
  ["1 250,50 €", ",", 1250.5],
  ["1.250", ",", 1250],
  ["1.250,50", ".", 1250.5],
  ["12.5", ",", 12.5],
])("the amount %j with decimal separator %j is %d", (text, decimalSeparator, expected) => {
  expect(v.parse(createAmountInputSchema(decimalSeparator), text)).toBe(expected);
});

test.each(["1.250", "1,2,3", "-5", "free", "9999999999999"])(
  "the amount %j is rejected where the decimal separator is a period",
  (text) => {
    expect(v.is(createAmountInputSchema("."), text)).toBe(false);
  },
);

test.each(["2027-02-30", "0027-01-01", "2027-1-1", ""])("%j is not a valid date", (text) => {
  expect(isInputDate(text)).toBe(false);
});

test.each([
  [40, true],
  [41, false],
])("a padded name of %d emoji is valid: %s", (length, expected) => {
  expect(v.is(nameSchema, ` ${"🧘".repeat(length)} `)).toBe(expected);
});
