/** Returns the value that a `quantile` share of `values` lies below, or 0 for no values. */
export function getQuantile(values: ArrayLike<number>, quantile: number): number {
  return Float64Array.from(values).sort()[Math.floor(quantile * values.length)] ?? 0;
}
