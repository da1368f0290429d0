// The ground that a line covers, as the squares of a grid. Two lines share a
// road where they share squares, also if they keep to its two sides.

import {
  distancesAlong,
  offsetBetween,
  pointAlong,
  roadMixOf,
  type LatLng,
  type RoutePlan,
} from '@softpedal/shared';
import { readGivenLine } from '../maps/lines/givenLine';
import type { Tally } from './wish';

const SQUARE_M = 80;
const STEP_M = 30;
const SQUARES_A_ROW = 20_000;
/** A line that is back in a square after this long has been away from it. */
const AWAY_M = 300;

export interface Footstep {
  point: LatLng;
  alongM: number;
  square: number;
}

export interface Footprint {
  steps: Footstep[];
  /** Where on the line each square is first entered. */
  squares: Map<number, number>;
  tally: Tally;
  /** What `sharedM` has worked out so far. */
  overlaps: Map<Footprint, number>;
}

export function footprintOf(
  { polyline, gainM, stretches }: Partial<RoutePlan> & { polyline: string },
  gridOrigin: LatLng
): Footprint {
  const points = readGivenLine({ polyline });
  const distances = distancesAlong(points);
  const distanceM = distances.at(-1) ?? 0;
  const steps: Footstep[] = [];
  const squares = new Map<number, number>();
  let repeatedM = 0;
  for (let alongM = 0; alongM < distanceM + STEP_M; alongM += STEP_M) {
    const point = pointAlong(points, distances, alongM);
    const { eastM, northM } = offsetBetween(gridOrigin, point);
    const square =
      Math.round(northM / SQUARE_M) * SQUARES_A_ROW +
      Math.round(eastM / SQUARE_M);
    const firstM = squares.get(square) ?? alongM;
    if (alongM - firstM > AWAY_M) repeatedM += STEP_M;
    squares.set(square, firstM);
    steps.push({ point, alongM, square });
  }
  const { mainRoad: mainRoadM, rough: roughM } = roadMixOf(stretches);
  const tally = { distanceM, gainM: gainM ?? 0, mainRoadM, roughM, repeatedM };
  return { steps, squares, tally, overlaps: new Map() };
}

function overlapOf(line: Footprint, other: Footprint): number {
  const overlapM =
    line.overlaps.get(other) ??
    line.steps.filter(({ square }) => other.squares.has(square)).length *
      STEP_M;
  line.overlaps.set(other, overlapM);
  return overlapM;
}

/** How much of a line runs on roads that the others use. */
export function sharedM(line: Footprint, others: Footprint[]): number {
  return others.reduce((sum, other) => sum + overlapOf(line, other), 0);
}
