// The time and timers, handed in so that a whole ride can be replayed quickly.

import type { Stop } from '@softpedal/shared';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  after(delayMs: number, run: () => void): Stop;
  every(intervalMs: number, run: () => void): Stop;
}
