// How long to wait before trying failed work again.

import { SECOND_MS } from '@softpedal/shared';

/** One second after the first failure, then twice as long each time. */
export function backoffMs(failures: number, longestMs: number): number {
  return Math.min(SECOND_MS * 2 ** (failures - 1), longestMs);
}
