// Finds where on its line each of a course's own turns lies.

import {
  distancesAlong,
  metresBetween,
  type LatLng,
  type Turn,
} from '@softpedal/shared';
import type { FileTurn } from './read/contents';

const ON_THE_LINE_M = 20;
/** A turn that is not on the line costs a search to its end. */
const MOST_MISSES = 20;

/** The nearest point of the first pass of a place from `start` on, if any. */
function findPass(
  points: LatLng[],
  place: LatLng,
  start: number
): number | null {
  const awayM = (index: number): number => {
    const point = points[index];
    return point ? metresBetween(point, place) : Infinity;
  };
  for (let index = start; index < points.length; index++) {
    const hereM = awayM(index);
    if (hereM <= ON_THE_LINE_M && hereM < awayM(index + 1)) return index;
  }
  return null;
}

/** The turns are in riding order. */
export function placeTurns(turns: FileTurn[], points: LatLng[]): Turn[] {
  const distances = distancesAlong(points);
  const placed: Turn[] = [];
  let start = 0;
  for (const [tried, { manoeuvre, roadName, ...place }] of turns.entries()) {
    if (tried - placed.length > MOST_MISSES) return [];
    const index = findPass(points, place, start);
    if (index === null) continue;
    placed.push({ manoeuvre, roadName, alongM: distances[index] ?? 0 });
    start = index + 1;
  }
  return placed;
}
