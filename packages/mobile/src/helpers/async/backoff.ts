// How long to wait before trying the server again.

import { SECOND_MS } from '@softpedal/shared';

const LONGEST_MS = 30 * SECOND_MS;

/** Partly random, so that phones do not all return in the same second. */
export function backoffMs(failures: number, longestMs = LONGEST_MS): number {
  const ceiling = Math.min(longestMs, SECOND_MS * 2 ** failures);
  return ceiling * (0.5 + Math.random() / 2);
}
