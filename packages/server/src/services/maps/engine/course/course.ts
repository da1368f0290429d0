// A line with what is known along it, and how that becomes a finished plan.

import {
  distancesAlong,
  encodeLine,
  estimateSeconds,
  totalClimb,
  type LatLng,
  type RoutePlan,
  type Turn,
} from '@softpedal/shared';
import { metresRidden, splitAtGaps } from '../../lines/gaps';
import type { Heights } from '../../lines/points';
import { cuesAlong } from '../cues/cuesAlong';
import { toSteps } from '../cues/steps';
import type { RiddenEdge } from './edges';
import { profileOf } from './profile';
import {
  mergeStretches,
  stretchesOf,
  toNotes,
  toRoadStretches,
  type Stretch,
} from './stretches';

export interface Course {
  points: LatLng[];
  cues: Turn[];
  stretches: Stretch[];
}

export function courseOf(points: LatLng[], edges: RiddenEdge[]): Course {
  return { points, cues: cuesAlong(edges), stretches: stretchesOf(edges) };
}

export function toPlan(course: Course, heights: Heights): RoutePlan {
  const distances = distancesAlong(course.points);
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
