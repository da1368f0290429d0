// When a phone sends its samples.

import { SAMPLE_INTERVAL_MS } from './contracts';

/**
 * Numbers the five seconds that `now` falls in. The phones of one ride send
 * together, which the server passes on as one frame, and other rides apart.
 */
export function sendSlotAt(now: number, rideId: string): number {
  const offsetMs = parseInt(rideId.slice(0, 4), 16);
  return Math.floor((now + offsetMs) / SAMPLE_INTERVAL_MS);
}
