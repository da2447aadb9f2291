import groupBy from "lodash/groupBy";
import memoize from "lodash/memoize";
import round from "lodash/round";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";

import type { Price } from "@/types/pass";

/** The number of decimal digits that a double holds exactly. */
const SIGNIFICANT_DIGITS = 15;

const getMinorUnitDigits = memoize(
  (currency: string) =>
    new Intl.NumberFormat("en", { style: "currency", currency }).resolvedOptions()
      .maximumFractionDigits,
);

/** Rounds half up to the minor unit of `currency`: cents for USD, whole won for KRW. */
export function roundAmount(amount: number, currency: string): number {
  // `toPrecision` removes binary error, which would round 1.5 * 0.15 = 0.22499… down.
  return round(Number(amount.toPrecision(SIGNIFICANT_DIGITS)), getMinorUnitDigits(currency));
}

export function roundPrice({ amount, currency }: Price): Price {
  return { amount: roundAmount(amount, currency), currency };
}

/** Returns one total per currency, sorted by currency code. */
export function sumByCurrency(prices: readonly Price[]): Price[] {
  const totals = Object.entries(groupBy(prices, (price) => price.currency)).map(
    ([currency, group]) => roundPrice({ amount: sumBy(group, (price) => price.amount), currency }),
  );
  return sortBy(totals, (total) => total.currency);
}
