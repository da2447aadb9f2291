import { buildPass } from "@test/builders";
import * as v from "valibot";

import { createRefundFormSchema } from "./refundForm";

const pass = { ...buildPass({ totalCount: 3 }), price: { amount: 100, currency: "USD" } };
const schema = createRefundFormSchema(pass, ".");

test.each(["7.5", "7,5", " 7.5 % ", "７.５％"])("the fee %j is 7.5", (feePercent) => {
  expect(v.parse(schema, { unitPrice: "", feePercent }).feePercent).toBe(7.5);
});

test.each(["101", "-1", "1e2", "ten"])("the fee %j is rejected", (feePercent) => {
  expect(v.is(schema, { unitPrice: "", feePercent })).toBe(false);
});

test.each(["", "33.33"])("the unit price %j means the default", (unitPrice) => {
  expect(v.parse(schema, { unitPrice, feePercent: "" }).unitPrice).toBeUndefined();
});

test("a unit price may have a symbol and grouping", () => {
  expect(v.parse(schema, { unitPrice: "$1,200", feePercent: "" }).unitPrice).toBe(1200);
});
