// Makes one course of legs that were routed apart.

import {
  metresBetween,
  offsetBetween,
  type LatLng,
  type Manoeuvre,
} from '@softpedal/shared';
import type { Course, Heights } from './course';
import type { Cue } from './cues';

/** Over less than this, rounding decides a direction. */
const SIGHT_M = 12;

export interface Leg extends Course {
  heights: Heights;
  lengthM: number;
}

/** From -180 to 180, positive to the right. */
function turnDegrees(before: LatLng, corner: LatLng, after: LatLng): number {
  const into = offsetBetween(before, corner);
  const out = offsetBetween(corner, after);
  const across = into.northM * out.eastM - into.eastM * out.northM;
  const ahead = into.eastM * out.eastM + into.northM * out.northM;
  return (Math.atan2(across, ahead) * 180) / Math.PI;
}

function manoeuvreFor(degrees: number): Manoeuvre {
  const size = Math.abs(degrees);
  if (size > 165) return 'uTurn';
  if (size > 135) return degrees > 0 ? 'sharpRight' : 'sharpLeft';
  if (size > 45) return degrees > 0 ? 'right' : 'left';
  if (size > 25) return degrees > 0 ? 'slightRight' : 'slightLeft';
  return 'straight';
}

/** Valhalla sees each leg alone, so it misses a turn at the waypoint itself. */
function turnBetween(arriving: Leg, leaving: Leg, alongM: number): Cue[] {
  const [corner] = leaving.points;
  if (!corner) return [];
  const isInSight = (point: LatLng): boolean =>
    metresBetween(corner, point) >= SIGHT_M;
  const before = arriving.points.findLast(isInSight);
  const after = leaving.points.find(isInSight);
  if (!before || !after) return [];

  const degrees = turnDegrees(before, corner, after);
  const roadName = leaving.cues[0]?.roadName ?? null;
  const lastCue = arriving.cues.findLast(cue => cue.manoeuvre !== 'arrive');
  const bendDegrees = roadName === lastCue?.roadName ? 60 : 25;
  if (Math.abs(degrees) <= bendDegrees) return [];
  return [{ manoeuvre: manoeuvreFor(degrees), roadName, alongM }];
}

export function joinLegs(legs: Leg[]): Leg {
  const points: LatLng[] = [];
  const heights: Heights = [];
  const cues: Course['cues'] = [];
  const stretches: Course['stretches'] = [];
  let startM = 0;
  legs.forEach((leg, index) => {
    const previous = legs[index - 1];
    if (previous) cues.push(...turnBetween(previous, leg, startM));
    for (const cue of leg.cues) {
      cues.push({ ...cue, alongM: startM + cue.alongM });
    }
    for (const { kind, fromM, toM } of leg.stretches) {
      stretches.push({ kind, fromM: startM + fromM, toM: startM + toM });
    }
    // A leg starts on the point where the one before it ended.
    points.pop();
    heights.pop();
    for (const point of leg.points) points.push(point);
    for (const height of leg.heights) heights.push(height);
    startM += leg.lengthM;
  });
  return { points, heights, cues, stretches, lengthM: startM };
}
