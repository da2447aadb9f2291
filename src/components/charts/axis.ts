import range from "lodash/range";

const MAX_STEP_COUNT = 4;
const STEP_FACTORS = [1, 2, 5];

export interface ValueAxis {
  min: number;
  max: number;
  /** Evenly spaced whole numbers from `min` through `max`. */
  ticks: number[];
}

/** Returns an axis with round ticks that contains 0 and all of `values`. */
export function createValueAxis(values: readonly number[]): ValueAxis {
  const lowest = Math.min(0, ...values);
  const highest = Math.max(1, ...values);
  const minStep = Math.max(1, (highest - lowest) / MAX_STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);

  const min = Math.floor(lowest / step) * step;
  const max = Math.ceil(highest / step) * step;
  return { min, max, ticks: range(min, max + step, step) };
}

/** Returns the distance of `value` from the bottom of a plot of `plotHeight`. */
export function scaleValue({ min, max }: ValueAxis, value: number, plotHeight: number): number {
  return ((value - min) / (max - min)) * plotHeight;
}
