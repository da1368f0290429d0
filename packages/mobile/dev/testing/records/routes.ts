// Sample routes and stops for the app's tests.

import {
  distancesAlong,
  encodeLine,
  estimateSeconds,
  type LatLng,
  type PoiDetail,
  type Route,
  type RoutePlan,
} from '@softpedal/shared';
import { MAYA } from '../testPhone';

export const ROUTE_ID = '00000000-0000-4000-8000-00000000b001';
export const STOP_ID = '00000000-0000-4000-8000-00000000b101';

/** From the square it is 11.1 km north to the mill, then 7.1 km east to the hill. */
export const SQUARE = { lat: 50, lng: 8 };
export const MILL = { lat: 50.1, lng: 8 };
export const HILL = { lat: 50.1, lng: 8.1 };

/** Straight legs that each climb 100 m. */
export function planThrough(points: LatLng[]): RoutePlan {
  const distanceM = Math.round(distancesAlong(points).at(-1) ?? 0);
  const gainM = 100 * (points.length - 1);
  return {
    polyline: encodeLine(points),
    elevations: points.map((_, index) => 100 * index),
    distanceM,
    gainM,
    estSeconds: estimateSeconds({ distanceM, gainM }),
    steps: [],
    notes: [],
  };
}

/** Maya's private route from the square by the mill to the hill. */
export function sampleRoute(changes: Partial<Route> = {}): Route {
  const waypoints = [SQUARE, MILL, HILL];
  return {
    ...planThrough(waypoints),
    id: ROUTE_ID,
    name: 'Mill and hill',
    thumbnail: encodeLine(waypoints),
    waypoints,
    roads: 'quiet',
    ownerId: MAYA.id,
    owner: MAYA,
    visibility: 'private',
    group: null,
    deleted: false,
    onMyRides: false,
    riderCount: 0,
    createdAt: '2027-01-02T10:00:00.000Z',
    ...changes,
  };
}

/** A café beside the sample route's first leg, open on arrival. */
export function sampleStop(changes: Partial<PoiDetail> = {}): PoiDetail {
  return {
    id: STOP_ID,
    sourceId: 'node/1',
    name: 'The Old Forge',
    category: 'cafe',
    lat: 50.05,
    lng: 8.0006,
    address: 'Forge Row, Ashmoor',
    phone: '+44 1632 960001',
    savedBy: null,
    savedCount: 0,
    notes: [],
    suitsGroup: true,
    alongM: 5560,
    offRouteM: 40,
    opening: {
      at: '2027-01-09T09:35:00.000Z',
      latestAt: '2027-01-09T09:35:00.000Z',
      timeZone: 'UTC',
      state: 'open',
      changesAt: '2027-01-09T16:00:00.000Z',
    },
    week: null,
    ...changes,
  };
}
