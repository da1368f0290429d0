// The figures of a whole track, from its clean samples.

import type { Sample, TrackFigures, TrackTotals } from '../contracts';
import { SLOWEST_MOVING_KMH } from '../fixCluster';
import { kmhBetween } from '../fixes';
import {
  climbOf,
  evenHeights,
  heightRuns,
  type HeightReading,
  type HeightRun,
} from './heights';
import { advanceOdometer, readOdometer, type Odometer } from './odometer';
import { trackLines } from '../samples';

/** One entry for each sample, null where the terrain is not known. */
type TerrainHeights = (number | null)[];

function measure(
  samples: Sample[],
  terrain: TerrainHeights
): { totals: TrackTotals; runs: HeightRun[] } {
  let odometer: Odometer | null = null;
  let index = 0;
  const runs = trackLines(samples).flatMap(line => {
    // Heights drift during a stop, so only those at the ends of legs count.
    const legEnds: HeightReading[] = [];
    for (const sample of line) {
      odometer = advanceOdometer(odometer, sample);
      const terrainM = terrain[index] ?? null;
      index += 1;
      if (odometer.legStart === sample || sample === line.at(-1))
        legEnds.push({ alongM: odometer.distanceM, terrainM, ele: sample.ele });
    }
    return heightRuns(legEnds);
  });
  return { totals: { ...readOdometer(odometer), gainM: climbOf(runs) }, runs };
}

/** Freewheeling counts as no power, and standing still not at all. */
function averagePower(samples: Sample[]): number | null {
  const readings = samples.flatMap((sample, index) => {
    const before = samples[index - 1];
    if (sample.powerW === undefined || !before) return [];
    return kmhBetween(before, sample) < SLOWEST_MOVING_KMH ? [] : sample.powerW;
  });
  if (readings.length === 0) return null;
  const total = readings.reduce((sum, watts) => sum + watts);
  return Math.round(total / readings.length);
}

export function trackTotals(
  samples: Sample[],
  terrain: TerrainHeights = []
): TrackTotals {
  return measure(samples, terrain).totals;
}

export function trackFigures(
  samples: Sample[],
  terrain: TerrainHeights = []
): TrackFigures {
  const { totals, runs } = measure(samples, terrain);
  return {
    ...totals,
    averagePowerW: averagePower(samples),
    profile: evenHeights(runs, totals.distanceM),
  };
}

/** For each sample, the metres ridden before it. */
export function distancesRidden(samples: Sample[]): number[] {
  let odometer: Odometer | null = null;
  return samples.map(sample => {
    odometer = advanceOdometer(odometer, sample);
    return odometer.distanceM;
  });
}
