// A straight ride north at 24 km/h, one sample every 5 s, and seeded noise.

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { moveBy, type LatLng } from '../../geometry';
import type { Sample } from '../contracts';

export const START = Date.UTC(2027, 0, 9, 9);
export const LATER = START + 24 * 3_600_000;

export function p(index: number, changes: Partial<Sample> = {}): Sample {
  return {
    t: START + 5000 * index,
    lat: 50 + 0.0003 * index,
    lng: 8,
    speedKmh: 24,
    hidden: false,
    ...changes,
  };
}

export function range(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function points(
  first: number,
  last: number,
  changes: Partial<Sample> = {}
) {
  return range(first, last).map(index => p(index, changes));
}

export const LINE = points(0, 12);

export const JITTER_FOR_20_MINUTES = range(0, 240).map(index =>
  p(index, { lat: index % 2 ? 49.99996 : 50.00004 })
);

/** Moves each point by a normal error of 10 m on each axis. */
export function gpsNoise(seed: number) {
  const generator = mersenne(seed);
  return <Point extends LatLng>(point: Point): Point => {
    const errorM = 10 * Math.sqrt(-2 * Math.log(1 - uniformFloat64(generator)));
    const angle = 2 * Math.PI * uniformFloat64(generator);
    const error = {
      eastM: errorM * Math.cos(angle),
      northM: errorM * Math.sin(angle),
    };
    return { ...point, ...moveBy(point, error) };
  };
}
