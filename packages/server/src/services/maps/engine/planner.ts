// Plans a route leg by leg. Legs are remembered, so moving one waypoint routes
// only the two beside it again.

import { metresBetween, type LatLng, type RoutePlan } from '@softpedal/shared';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../../../helpers/errors';
import { courseOf, lengthOf, refuseIfTooLong, toPlan } from './course';
import { joinLegs, type Leg } from './joinLegs';
import { densify } from './points';
import { snapToRoad } from './snap';
import { SNAP_WITHIN_M, type Valhalla } from './valhalla';

/** A straight road has few points, and could pass over a hill between two. */
const HEIGHT_EVERY_M = 50;
const SAME_PLACE_M = 1;
const REMEMBERED_WAYPOINTS = 10_000;
/** About 15,000 km of road. */
const REMEMBERED_POINTS = 500_000;

function keyOf(...points: LatLng[]): string {
  return points.map(({ lat, lng }) => `${lat},${lng}`).join(' ');
}

function noRoute(waypointIndex: number, message: string): ApiError {
  return new ApiError('no_route', message, { waypointIndex });
}

export function createPlanner(
  valhalla: Valhalla
): (waypoints: LatLng[]) => Promise<RoutePlan> {
  const knownSnaps = new LRUCache<string, LatLng>({
    max: REMEMBERED_WAYPOINTS,
  });
  const knownLegs = new LRUCache<string, Leg>({
    max: REMEMBERED_WAYPOINTS,
    maxSize: REMEMBERED_POINTS,
    sizeCalculation: leg => leg.points.length,
  });

  async function snap(
    waypoint: LatLng,
    waypointIndex: number
  ): Promise<LatLng> {
    const key = keyOf(waypoint);
    const onRoad =
      knownSnaps.get(key) ?? (await snapToRoad(valhalla, waypoint));
    if (!onRoad) {
      const area = valhalla.region.name;
      throw new ApiError(
        'waypoint_off_map',
        `Waypoint ${waypointIndex + 1} is more than ${SNAP_WITHIN_M} m from a rideable road. The map covers ${area}.`,
        { waypointIndex, area }
      );
    }
    knownSnaps.set(key, onRoad);
    return onRoad;
  }

  async function legBetween(from: LatLng, to: LatLng): Promise<Leg | null> {
    const key = keyOf(from, to);
    const known = knownLegs.get(key);
    if (known) return known;
    const routed = await valhalla.route(from, to);
    if (!routed) return null;
    const course = await courseOf(valhalla, routed);
    const points = densify(course.points, HEIGHT_EVERY_M);
    const heights = await valhalla.heightsAt(points);
    const leg = { ...course, points, heights, lengthM: lengthOf(points) };
    knownLegs.set(key, leg);
    return leg;
  }

  return async waypoints => {
    const hops: { from: LatLng; to: LatLng; index: number }[] = [];
    let from: LatLng | undefined;
    for (const [index, waypoint] of waypoints.entries()) {
      const to = await snap(waypoint, index);
      if (from && metresBetween(from, to) < SAME_PLACE_M) continue;
      if (from) hops.push({ from, to, index });
      from = to;
    }
    refuseIfTooLong(lengthOf(waypoints));

    const found = await Promise.all(
      hops.map(hop => legBetween(hop.from, hop.to))
    );
    const legs = hops.map(({ index }, hop) => {
      const leg = found[hop];
      if (leg) return leg;
      throw noRoute(index, `No rideable way leads to waypoint ${index + 1}.`);
    });
    const whole = joinLegs(legs);
    if (whole.lengthM === 0) {
      throw noRoute(1, 'The waypoints are all at the same place on the road.');
    }
    refuseIfTooLong(whole.lengthM);
    return toPlan(whole, whole.heights);
  };
}
