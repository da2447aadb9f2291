import { roundAmount, sumByCurrency } from "./money";

test.each([
  ["USD", 33.33],
  ["KRW", 33],
  ["KWD", 33.333],
])("roundAmount rounds to the minor unit of %s", (currency, expected) => {
  expect(roundAmount(100 / 3, currency)).toBe(expected);
});

test("roundAmount rounds half a cent up despite binary error", () => {
  expect(roundAmount(1.5 * 0.15, "USD")).toBe(0.23);
});

test("sumByCurrency keeps currencies apart", () => {
  const totals = sumByCurrency([
    { amount: 0.1, currency: "USD" },
    { amount: 50_000, currency: "KRW" },
    { amount: 0.2, currency: "USD" },
  ]);

  expect(totals).toEqual([
    { amount: 50_000, currency: "KRW" },
    { amount: 0.3, currency: "USD" },
  ]);
});
