// The time and timers, handed in so that a whole ride can be replayed quickly.

import type { Unsubscribe } from '@softpedal/shared';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  after(delayMs: number, run: () => void): Unsubscribe;
  every(intervalMs: number, run: () => void): Unsubscribe;
}
