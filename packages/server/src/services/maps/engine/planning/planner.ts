// Plans a route through waypoints, leg by leg.

import {
  metresBetween,
  type LatLng,
  type RoadChoice,
  type RoutePlan,
} from '@softpedal/shared';
import { ApiError } from '../../../../helpers/errors';
import { lengthOf, refuseIfTooLong } from '../../lines/length';
import { toPlan } from '../course/course';
import type { Tasks } from '../messages';
import {
  SNAP_WITHIN_M,
  type Departure,
  type Valhalla,
} from '../valhalla/valhalla';
import { createJoiner } from './joinLegs';
import { createMemory } from './memory';
import { snapToRoad, type RoutingPoint } from './snap';
import { withoutSpurs } from './spurs';
import { throughVillages } from './villages';

const SAME_PLACE_M = 1;

export interface RoutingRequest {
  waypoints: RoutingPoint[];
  roads: RoadChoice;
}

function keyOf(...points: LatLng[]): string {
  return points.map(({ lat, lng }) => `${lat},${lng}`).join(' ');
}

function noRoute(waypointIndex: number, message: string): ApiError {
  return new ApiError('no_route', message, { waypointIndex });
}

function nullIfRefused(error: unknown): null {
  if (error instanceof ApiError) return null;
  throw error;
}

export function createPlanner(
  valhalla: Valhalla
): Pick<Tasks, 'snap' | 'plan' | 'planEach'> {
  const recallSnap = createMemory<LatLng | null>();
  const recallLine = createMemory<LatLng[] | null>(line => line?.length ?? 1);
  const joinLegs = createJoiner(valhalla);

  async function snap(waypoints: RoutingPoint[]): Promise<RoutingPoint[]> {
    const onRoads = await Promise.all(
      waypoints.map(waypoint =>
        recallSnap(`${keyOf(waypoint)} ${waypoint.isSettlement === true}`, () =>
          snapToRoad(valhalla, waypoint)
        )
      )
    );
    return waypoints.map((waypoint, waypointIndex) => {
      const onRoad = onRoads[waypointIndex];
      if (onRoad) return { ...waypoint, ...onRoad };
      const area = valhalla.region.name;
      throw new ApiError(
        'waypoint_off_map',
        `Waypoint ${waypointIndex + 1} is more than ${SNAP_WITHIN_M} m from a rideable road. The map covers ${area}.`,
        { waypointIndex, area }
      );
    });
  }

  async function lineBetween(
    from: Departure,
    to: LatLng,
    roads: RoadChoice
  ): Promise<LatLng[] | null> {
    if (metresBetween(from, to) < SAME_PLACE_M) return [from];
    return recallLine(`${keyOf(from, to)} ${from.heading} ${roads}`, () =>
      valhalla.route(from, to, roads)
    );
  }

  async function plan({
    waypoints,
    roads,
  }: RoutingRequest): Promise<RoutePlan> {
    const onRoads = await snap(waypoints);
    refuseIfTooLong(lengthOf(waypoints));

    const ends = onRoads.slice(1);
    const lines = await Promise.all(
      ends.map((to, index) => lineBetween(onRoads[index] ?? to, to, roads))
    );
    const legs = ends.map((to, index) => {
      const points = lines[index];
      if (points) return { points, to };
      throw noRoute(
        index + 1,
        `No rideable way leads to waypoint ${index + 2}.`
      );
    });
    const ridden = await throughVillages(legs, roads, lineBetween);
    const whole = await joinLegs(withoutSpurs(ridden));
    if (whole.lengthM === 0) {
      throw noRoute(1, 'The waypoints are all at the same place on the road.');
    }
    refuseIfTooLong(whole.lengthM);
    return toPlan(whole);
  }

  return {
    snap,
    plan,
    planEach: requests =>
      Promise.all(requests.map(request => plan(request).catch(nullIfRefused))),
  };
}
