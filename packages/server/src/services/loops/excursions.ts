// One-way streets can take a planned loop out to a waypoint and back to where it
// had been, which its sketch did not show.

import { metresBetween, type Waypoint } from '@softpedal/shared';
import type { Footstep } from './footprint';

const AT_WAYPOINT_M = 40;
/** Nearer than this, the two legs have simply met at their waypoint. */
const EXCURSION_M = 150;

/** The first step at each waypoint in turn, or the nearest if it is off the road. */
function stepIndexesOf(waypoints: Waypoint[], steps: Footstep[]): number[] {
  let index = 0;
  return waypoints.map(waypoint => {
    const offM = steps
      .slice(index)
      .map(({ point }) => metresBetween(point, waypoint));
    const nearM = Math.max(Math.min(...offM), AT_WAYPOINT_M);
    index += offM.findIndex(metres => metres <= nearM);
    return index;
  });
}

/** Moves each waypoint but the stop back to where its two legs part. */
export function withoutExcursions(
  waypoints: Waypoint[],
  steps: Footstep[]
): Waypoint[] {
  const ends = [0, ...stepIndexesOf(waypoints, steps), steps.length];
  return waypoints.map((waypoint, index) => {
    const arriving = steps.slice(ends[index], ends[index + 1]);
    const leaving = steps.slice(ends[index + 1], ends[index + 2]);
    const ahead = new Set(leaving.map(({ square }) => square));
    const parting = arriving.find(({ square }) => ahead.has(square));
    if (!parting || waypoint.poiId) return waypoint;
    const backM = (leaving[0]?.alongM ?? 0) - parting.alongM;
    return backM > EXCURSION_M ? parting.point : waypoint;
  });
}
