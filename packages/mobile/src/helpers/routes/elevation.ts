// A route's heights as a fixed number of even samples, so that drawing a
// 1,000 km route costs no more than drawing a short one.

import {
  distancesAlong,
  indexAlong,
  offsetBetween,
  pointAlong,
  type LatLng,
  type Offset,
} from '@softpedal/shared';

const INTERVALS = 200;
/** Over less than this, a gradient is mostly the terrain data's noise. */
const SHORTEST_SLOPE_M = 100;
/** So that a flat route does not look like a mountain stage. */
const SMALLEST_RANGE_M = 60;

/** Where each colour of the charts begins, in per cent uphill. */
export const GRADIENT_FROM = { hard: 4, steep: 8 } as const;
export const EFFORTS = ['easy', 'hard', 'steep'] as const;
export type Effort = (typeof EFFORTS)[number];

/** Its offset is from the start of the route. */
export interface ProfileSample extends Offset {
  alongM: number;
  heightM: number;
  /** From 0 at the lowest point, to 1 at the top of a chart. */
  rise: number;
  /** Per cent. */
  gradient: number;
}

export interface Profile {
  samples: ProfileSample[];
  lengthM: number;
  lowM: number;
  highM: number;
  /** The height at the top of a chart. */
  topM: number;
}

export function effortOf(gradient: number): Effort {
  if (gradient >= GRADIENT_FROM.steep) return 'steep';
  return gradient >= GRADIENT_FROM.hard ? 'hard' : 'easy';
}

export function heightRange(
  heights: number[]
): Pick<Profile, 'lowM' | 'highM' | 'topM'> {
  const lowM = heights.reduce((low, height) => Math.min(low, height));
  const highM = heights.reduce((high, height) => Math.max(high, height));
  return { lowM, highM, topM: Math.max(highM, lowM + SMALLEST_RANGE_M) };
}

export function profileOf(line: LatLng[], heights: number[]): Profile {
  const distances = distancesAlong(line);
  const lengthM = distances.at(-1) ?? 0;
  const { lowM, highM, topM } = heightRange(heights);
  const start = pointAlong(line, distances, 0);
  const reachM = Math.max(lengthM / INTERVALS, SHORTEST_SLOPE_M) / 2;

  function heightAt(alongM: number): number {
    const index = indexAlong(distances, alongM);
    const [fromM = 0, toM = fromM] = distances.slice(index, index + 2);
    const [from = 0, to = from] = heights.slice(index, index + 2);
    return from + ((to - from) * (alongM - fromM)) / (toM - fromM || 1);
  }

  const samples = Array.from({ length: INTERVALS + 1 }, (_, index) => {
    const alongM = (lengthM * index) / INTERVALS;
    const heightM = heightAt(alongM);
    const fromM = Math.max(alongM - reachM, 0);
    const toM = Math.min(alongM + reachM, lengthM);
    return {
      ...offsetBetween(start, pointAlong(line, distances, alongM)),
      alongM,
      heightM,
      rise: (heightM - lowM) / (topM - lowM),
      gradient: (100 * (heightAt(toM) - heightAt(fromM))) / (toM - fromM || 1),
    };
  });
  return { samples, lengthM, lowM, highM, topM };
}

/** The index of the sample nearest to a place on the route. */
export function sampleIndexAt({ lengthM }: Profile, alongM: number): number {
  return Math.min(Math.round((INTERVALS * alongM) / (lengthM || 1)), INTERVALS);
}

/** Round figures for an axis from 0 to `length`, clear of both its ends. */
export function axisMarks(length: number): number[] {
  const step =
    [1, 2, 5, 10, 20, 25, 50, 100].find(size => size * 4.5 > length) ?? 250;
  return [step, 2 * step, 3 * step].filter(mark => mark < length * 0.75);
}
