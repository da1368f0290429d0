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
export const MAX_SEGMENT = 30_000;

/** Many JSON writers send null for what a sensor did not measure. */
function reading(
  min: number,
  max: number
): z.ZodOptional<z.ZodType<number | undefined>> {
  const measured = z.number().min(min).max(max).nullable();
  return measured.transform(value => value ?? undefined).optional();
}

const epochMs = z.number().min(0).max(8e15).overwrite(Math.round);

export const sample = z.object({
  t: epochMs,
  lat: latField,
  lng: lngField,
  speedKmh: z.number().min(-1000).max(100_000).default(0),
  hidden: z.boolean().default(false),
  powerW: reading(-32_768, 32_767),
  ele: reading(-100_000, 100_000),
  accuracyM: reading(0, 1e8),
  /** Rises at each resume. Nothing is counted or drawn between segments. */
  segment: z.int().min(0).max(MAX_SEGMENT).optional(),
  /** The phone took its rider to be in a vehicle, so it is no live position. */
  carried: z.boolean().optional(),
});
export type Sample = z.infer<typeof sample>;

export const sampleBatch = z.object({
  samples: z.array(sample).max(LIMITS.samplesPerCall),
});

export interface TrackTotals {
  distanceM: number;
  movingSeconds: number;
  elapsedSeconds: number;
  /** Null when no height is known. */
  gainM: number | null;
}

export interface TrackFigures extends TrackTotals {
  /** While moving. Null with no power meter. */
  averagePowerW: number | null;
  /** Heights at even distances from start to end. Empty when none is known. */
  profile: number[];
}

/** What its owner has made of a recording. No edit deletes a sample. */
export interface TrackEdits {
  /** The trim. Null keeps that end. */
  fromT: number | null;
  toT: number | null;
  countsCarried: boolean;
}

export const UNTRIMMED = { fromT: null, toT: null };
export const UNEDITED: TrackEdits = { ...UNTRIMMED, countsCarried: false };

/** A request with no field at all undoes the trim. */
export const trackChanges = z
  .object({
    fromT: epochMs.nullable(),
    toT: epochMs.nullable(),
    countsCarried: z.boolean(),
  })
  .partial()
  .overwrite(given => (Object.keys(given).length > 0 ? given : UNTRIMMED));

export const trackQuery = z.object({
  /** For its owner: the track as if it were not trimmed. */
  whole: z.stringbool().default(false),
});

/** A part that was not ridden: too fast for a bike, or a hop with no fixes. */
export interface CarriedStretch {
  kind: 'vehicle' | 'hop';
  fromT: number;
  toT: number;
  distanceM: number;
}

export interface EditedTrack extends TrackEdits {
  /** Within the trim, carried ones included. `riddenSamples` leaves those out. */
  samples: Sample[];
  carried: CarriedStretch[];
}

/** Others get only the samples that count, and learn nothing of the rest. */
export interface Track extends EditedTrack, TrackFigures {
  rideId: string;
  userId: string;
}
