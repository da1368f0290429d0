// What a rider records.

import { z } from 'zod';
import { latField, lngField } from '../common/fields';
import { LIMITS } from '../common/limits';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../common/time';

export const SAMPLE_INTERVAL_MS = 5 * SECOND_MS;
/**
 * The server stores what comes on the socket, so while samples stream an upload
 * only confirms them. A phone also uploads when it reconnects, and at Finish.
 */
export const UPLOAD_EVERY_MS = {
  streaming: 20 * MINUTE_MS,
  notStreaming: 3 * MINUTE_MS,
};
/** A recording that is not heard from for this long is closed. */
export const GONE_SILENT_AFTER_MS = 12 * HOUR_MS;

/** Many JSON writers send null for what a sensor did not measure. */
function reading(
  min: number,
  max: number
): z.ZodOptional<z.ZodType<number | undefined>> {
  const measured = z.number().min(min).max(max).nullable();
  return measured.transform(value => value ?? undefined).optional();
}

export const sample = z.object({
  /** Epoch milliseconds. */
  t: z.number().min(0).max(8e15).overwrite(Math.round),
  lat: latField,
  lng: lngField,
  speedKmh: z.number().min(-1000).max(100_000).default(0),
  hidden: z.boolean().default(false),
  powerW: reading(-32_768, 32_767),
  ele: reading(-100_000, 100_000),
  accuracyM: reading(0, 1e8),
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
