// The middle of a group.

/** With an even count it is the larger of the two in the middle. */
export function forwardMedian(values: number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}
