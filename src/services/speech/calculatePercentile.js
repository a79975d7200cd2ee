/** Returns the value that `share` (0 to 1) of the non-empty `values` do not exceed. */
export function calculatePercentile(values, share) {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues[Math.max(0, Math.ceil(share * values.length) - 1)];
}
