import type { CancelRule, Category, PassKind, Price } from "@/types/pass";
import type { CalendarDate } from "@/types/primitives";

export interface Finding<Value> {
  value: Value;
  /** The line of the contract that `value` was read from. */
  sourceLine: string;
}

/** One date, or the month-first and the day-first reading of a date such as 05/03/2027. */
export type DateReadings = [CalendarDate] | [CalendarDate, CalendarDate];

/** A field is absent when the contract does not state it, or states conflicting values. */
export interface ContractFindings {
  centerLabel?: Finding<string>;
  category?: Finding<Category>;
  kind?: Finding<PassKind>;
  totalCount?: Finding<number>;
  startDate?: Finding<DateReadings>;
  expiryDate?: Finding<DateReadings>;
  price?: Finding<Price>;
  cancelRule?: Finding<CancelRule>;
}

export interface Candidate<Value> extends Finding<Value> {
  /** The strength of the evidence. A candidate that scores 0 or less is never selected. */
  score: number;
}

/** Returns the candidate with the highest score, or `undefined` if different values share it. */
export function selectBest<Value>(candidates: Candidate<Value>[]): Finding<Value> | undefined {
  const topScore = Math.max(...candidates.map(({ score }) => score));
  const [best, ...tied] = candidates.filter(({ score }) => score > 0 && score === topScore);
  if (!best || tied.some(({ value }) => JSON.stringify(value) !== JSON.stringify(best.value)))
    return undefined;
  return { value: best.value, sourceLine: best.sourceLine };
}
