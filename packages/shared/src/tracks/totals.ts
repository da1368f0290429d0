// A track's totals: for a whole track, and running while it is recorded.

import { SECOND_MS } from '../common/time';
import type { Sample, TrackTotals } from './contracts';
import {
  filterFix,
  NEW_FIX_FILTER,
  unconfirmedFixes,
  type FixFilter,
} from './fixes';
import { lineClimb, type SampleOnTerrain } from './heights';
import { advanceOdometer, closeLeg, type Odometer } from './odometer';
import { trackLines } from './samples';

export type TotalsSoFar = Omit<TrackTotals, 'gainM'>;

/** Plain data of a fixed size, however long the ride. */
export interface RunningTotals {
  filter: FixFilter<Sample>;
  odometer: Odometer | null;
}

export const NEW_RUNNING_TOTALS: RunningTotals = {
  filter: NEW_FIX_FILTER,
  odometer: null,
};

function readOdometer(odometer: Odometer | null): TotalsSoFar {
  if (!odometer) return { distanceM: 0, movingSeconds: 0, elapsedSeconds: 0 };
  const { distanceM, movingMs, startedAt, last } = closeLeg(odometer);
  return {
    distanceM: Math.round(distanceM),
    movingSeconds: Math.round(movingMs / SECOND_MS),
    elapsedSeconds: Math.round((last.t - startedAt) / SECOND_MS),
  };
}

/** Takes samples as they are recorded, bad fixes included. */
export function addToTotals(
  running: RunningTotals,
  sample: Sample,
  now: number
): RunningTotals {
  const { filter, confirmed } = filterFix(running.filter, sample, now);
  return {
    filter,
    odometer: confirmed.reduce(advanceOdometer, running.odometer),
  };
}

export function totalsSoFar({ filter, odometer }: RunningTotals): TotalsSoFar {
  return readOdometer(
    unconfirmedFixes(filter).reduce(advanceOdometer, odometer)
  );
}

/**
 * The totals of clean samples. `terrainHeights` has one entry for each sample,
 * null where the terrain is not known.
 */
export function trackTotals(
  samples: Sample[],
  terrainHeights: (number | null)[] = []
): TrackTotals {
  // A new field after the spread would give each object a shape of its own in V8.
  const onTerrain = samples.map((sample, index) => ({
    terrainM: terrainHeights[index] ?? null,
    ...sample,
  }));
  let odometer: Odometer | null = null;
  let gainM = 0;
  for (const line of trackLines(onTerrain)) {
    // Heights drift during a stop, so only those at the ends of legs count.
    const legEnds: SampleOnTerrain[] = [];
    for (const sample of line) {
      odometer = advanceOdometer(odometer, sample);
      if (odometer.legStart === sample || sample === line.at(-1))
        legEnds.push(sample);
    }
    gainM += lineClimb(legEnds);
  }
  return { ...readOdometer(odometer), gainM };
}
