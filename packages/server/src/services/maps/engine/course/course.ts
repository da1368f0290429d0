// A line with what is known along it, and how that becomes a finished plan.

import {
  distancesAlong,
  encodeLine,
  estimateSeconds,
  metresRidden,
  totalClimb,
  type LatLng,
  type RoutePlan,
  type Turn,
} from '@softpedal/shared';
import { splitAtGaps } from '../../lines/gaps';
import type { Heights } from '../../lines/points';
import { toSteps } from '../cues/steps';
import { profileOf } from './profile';
import {
  mergeStretches,
  toNotes,
  toRoadStretches,
  type Stretch,
} from './stretches';

/** What the roads under a line tell of it. */
export interface RoadFacts {
  cues: Turn[];
  stretches: Stretch[];
}

export interface Course extends RoadFacts {
  points: LatLng[];
  heights: Heights;
}

export function toPlan(course: Course): RoutePlan {
  const { points, heights } = course;
  const distances = distancesAlong(points);
  const stretches = mergeStretches(course.stretches);
  const elevations = profileOf(heights, distances, stretches);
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
    polyline: encodeLine(points),
    elevations,
    distanceM,
    gainM,
    estSeconds: estimateSeconds({ distanceM, gainM }),
    steps,
    notes: toNotes(stretches),
    stretches: toRoadStretches(stretches),
  };
}
