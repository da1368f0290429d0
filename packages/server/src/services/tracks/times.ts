// Which times a track may have, whether it comes from a phone or from a file.

import {
  DAY_MS,
  HOUR_MS,
  isDatedAhead,
  LIMITS,
  thinSamples,
  type Sample,
} from '@softpedal/shared';
import { ApiError } from '../../helpers/errors';

/** A fix dated this far from the rest of its batch had a wrong clock. */
export const STRAY_MS = 30 * DAY_MS;

export function withBelievableTimes(samples: Sample[], now: Date): Sample[] {
  const sorted = thinSamples(samples).filter(
    sample => !isDatedAhead(sample, now.getTime())
  );
  const middle = sorted[Math.floor(sorted.length / 2)]?.t ?? 0;
  return sorted.filter(({ t }) => Math.abs(t - middle) < STRAY_MS);
}

export function refuseLongTrack(lastingMs: number): void {
  if (lastingMs <= LIMITS.trackHours * HOUR_MS) return;
  throw new ApiError(
    'track_too_long',
    `A track lasts at most ${LIMITS.trackHours} hours.`,
    { hours: LIMITS.trackHours }
  );
}
