// The first place ahead of the group that a rider can reach before it does.

import { metresBetween, type LatLng } from '../geometry/distance';
import { pointAlong } from '../geometry/lines';
import { MAX_WAY_TARGETS } from './contracts';
import { secondsAt, stopsAhead } from './outlook';
import type { PreparedRoute } from './preparedRoute';
import { spotAt, type RouteSpot, type WayToSpot } from './wayBack';

const SCAN_EVERY_M = 250;
/** Few roads are straighter than this. */
const ROAD_PER_STRAIGHT_M = 1.15;
const LEAST_LEAD_SECONDS = 60;

export interface Chase {
  /** The front of the main bunch. */
  group: { alongM: number; kmh: number };
  me: { point: LatLng; kmh: number };
}

export interface Meeting extends WayToSpot {
  /** How long before the group I would be there. */
  leadSeconds: number;
}

function leadAt({ group, me }: Chase, alongM: number, wayM: number): number {
  return secondsAt(group.kmh, alongM - group.alongM) - secondsAt(me.kmh, wayM);
}

/** More are taken early on, where a better guess saves the most riding alone. */
function thinOut(places: number[]): number[] {
  const last = MAX_WAY_TARGETS - 1;
  const kept = new Set(
    Array.from({ length: MAX_WAY_TARGETS }, (_, index) =>
      Math.round((places.length - 1) * (index / last) ** 2)
    )
  );
  return places.filter((_, index) => kept.has(index));
}

/**
 * The spots worth asking the way to, in riding order. They end at the group's
 * next stop, since nobody knows when it will leave there.
 */
export function meetingSpots(route: PreparedRoute, chase: Chase): RouteSpot[] {
  const { group, me } = chase;
  const lastM = stopsAhead(route, group.alongM)[0]?.alongM ?? route.lengthM;
  const inReach: number[] = [];
  for (let alongM = group.alongM; alongM < lastM; alongM += SCAN_EVERY_M) {
    const point = pointAlong(route.points, route.distances, alongM);
    const leastM = ROAD_PER_STRAIGHT_M * metresBetween(me.point, point);
    if (leadAt(chase, alongM, leastM) >= LEAST_LEAD_SECONDS) {
      inReach.push(alongM);
    }
  }
  return thinOut(inReach).map(alongM => spotAt(route, alongM));
}

/** A ferry keeps its own time, so a way with one promises nothing. */
export function firstMeeting(
  options: WayToSpot[],
  chase: Chase
): Meeting | undefined {
  return options
    .filter(({ way }) => way.steps.every(step => step.manoeuvre !== 'ferry'))
    .map(({ spot, way }) => ({
      spot,
      way,
      leadSeconds: leadAt(chase, spot.alongM, way.distanceM),
    }))
    .find(({ leadSeconds }) => leadSeconds >= LEAST_LEAD_SECONDS);
}
