// What a rider records.

import { z } from 'zod';
import { latField, lngField } from '../common/fields';
import { LIMITS } from '../common/limits';
import { HOUR_MS, SECOND_MS } from '../common/time';

export const SAMPLE_INTERVAL_MS = 5 * SECOND_MS;
/** A recording that is not heard from for this long is closed. */
export const GONE_SILENT_AFTER_MS = 12 * HOUR_MS;

export const sample = z.object({
  /** Epoch milliseconds. */
  t: z.number().min(0).max(8e15).overwrite(Math.round),
  lat: latField,
  lng: lngField,
  speedKmh: z.number().min(-1000).max(100_000).default(0),
  hidden: z.boolean().default(false),
  powerW: z.number().min(-32_768).max(32_767).optional(),
  ele: z.number().min(-100_000).max(100_000).optional(),
  accuracyM: z.number().min(0).max(1e8).optional(),
  /** Rises at each resume. Nothing is counted or drawn between segments. */
  segment: z.int().min(0).max(30_000).optional(),
});
export type Sample = z.infer<typeof sample>;

export const sampleBatch = z.object({
  samples: z.array(sample).max(LIMITS.samplesPerCall),
});

export interface TrackTotals {
  distanceM: number;
  movingSeconds: number;
  elapsedSeconds: number;
  gainM: number;
}

export interface Track extends TrackTotals {
  rideId: string;
  userId: string;
  samples: Sample[];
}
