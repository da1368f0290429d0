// A line with what is known along it, and how that becomes a finished plan.

import {
  distancesAlong,
  encodeLine,
  estimateSeconds,
  indexAlong,
  LIMITS,
  totalClimb,
  type LatLng,
  type RoutePlan,
  type Turn,
} from '@softpedal/shared';
import { ApiError } from '../../../helpers/errors';
import { cuesAlong } from './cues/cuesAlong';
import { toSteps } from './cues/steps';
import type { RiddenEdge } from './edges';
import { metresRidden, splitAtGaps } from './gaps';
import {
  mergeStretches,
  stretchesOf,
  toNotes,
  toRoadStretches,
  type Stretch,
} from './stretches';

/** A point this near the end of a tunnel or bridge is that end. */
const PORTAL_M = 3;

export type Heights = (number | null)[];

export interface Course {
  points: LatLng[];
  cues: Turn[];
  stretches: Stretch[];
}

export function lengthOf(points: LatLng[]): number {
  return distancesAlong(points).at(-1) ?? 0;
}

export function refuseIfTooLong(distanceM: number): void {
  if (distanceM <= LIMITS.routeM) return;
  throw new ApiError(
    'route_too_long',
    `A route can be at most ${LIMITS.routeM / 1000} km long.`
  );
}

export function courseOf(points: LatLng[], edges: RiddenEdge[]): Course {
  return { points, cues: cuesAlong(edges), stretches: stretchesOf(edges) };
}

/** The terrain says nothing of a road that runs under or over it. */
function onlyOnGround(
  heights: Heights,
  distances: number[],
  stretches: Stretch[]
): Heights {
  const known = [...heights];
  for (const { kind, fromM, toM } of stretches) {
    if (kind !== 'level') continue;
    const first = indexAlong(distances, fromM + PORTAL_M) + 1;
    known.fill(null, first, indexAlong(distances, toM - PORTAL_M) + 1);
  }
  return known;
}

/** An unknown height lies on the straight between its known neighbours. */
function fillGaps(heights: Heights, distances: number[]): number[] {
  const known = heights.filter(height => height !== null);
  const knownAt = distances.filter((_, index) => heights[index] !== null);
  return distances.map((alongM, index) => {
    const height = heights[index];
    if (typeof height === 'number') return height;
    const before = indexAlong(knownAt, alongM);
    const [from = 0, to = from] = known.slice(before, before + 2);
    const [fromM = 0, toM = Infinity] = knownAt.slice(before, before + 2);
    const share = alongM > fromM ? (alongM - fromM) / (toM - fromM) : 0;
    return from + (to - from) * share;
  });
}

export function toPlan(course: Course, heights: Heights): RoutePlan {
  const distances = distancesAlong(course.points);
  const stretches = mergeStretches(course.stretches);
  const onGround = onlyOnGround(heights, distances, stretches);
  const elevations = fillGaps(onGround, distances).map(
    height => Math.round(height * 10) / 10
  );
  const gaps = stretches.filter(({ kind }) => kind === 'gap');
  const lineM = distances.at(-1) ?? 0;
  const distanceM = metresRidden({ fromM: 0, toM: lineM }, gaps);
  const climbs = splitAtGaps(elevations, distances, gaps).map(totalClimb);
  const hasHeights = heights.some(height => height !== null);
  const gainM = hasHeights ? climbs.reduce((sum, climb) => sum + climb) : null;
  const steps = toSteps(course.cues, Math.round(lineM)).map(step => {
    const span = { fromM: step.alongM, toM: step.alongM + step.distanceM };
    return { ...step, distanceM: metresRidden(span, gaps) };
  });
  return {
    polyline: encodeLine(course.points),
    elevations,
    distanceM,
    gainM,
    estSeconds: estimateSeconds({ distanceM, gainM }),
    steps,
    notes: toNotes(stretches),
    stretches: toRoadStretches(stretches),
  };
}
