// Where a rider who is off the route should rejoin it. The server finds the way
// to each of a few spots, and the best of those is chosen here.

import { bearingBetween, degreesTurned } from '../geometry/bearing';
import { metresBetween, type LatLng } from '../geometry/distance';
import { decodeLine, distancesAlong, pointAlong } from '../geometry/lines';
import type { Way } from './contracts';
import type { PreparedRoute } from './preparedRoute';

const PAST_DEPARTURE_M = 100;
/** Tried beyond the nearest place, since the nearest may have no road to it. */
const FURTHER_ON_M = [0, 400, 1000, 2500];
const SCAN_EVERY_M = 100;
/** The route further on than this is another leg of it, however near it runs. */
const HORIZON = { leastM: 3000, perMetreStrayed: 3 };
const JUNCTION_M = 50;
/** Below 1, so that the way back is no short cut across the ride. */
const WORTH_OF_ROUTE_GAINED = 0.5;
const TURNING_ROUND_M = 150;
const FIRST_STRETCH_M = 25;
const BACKWARDS_DEGREES = 120;

/** A place on the route, with the direction that the route has there. */
export interface RouteSpot extends LatLng {
  alongM: number;
  heading: number;
}

export interface WayToSpot {
  spot: RouteSpot;
  way: Way;
}

/** It is moved past a junction, where arriving "along the route" means nothing. */
export function spotAt(route: PreparedRoute, wantedM: number): RouteSpot {
  const { points, distances, steps, lengthM } = route;
  const junction = steps.find(
    ({ alongM, manoeuvre }) =>
      manoeuvre !== 'stop' && Math.abs(alongM - wantedM) < JUNCTION_M
  );
  const clearM = junction
    ? (junction.followedBy ?? junction).alongM + JUNCTION_M
    : wantedM;
  const alongM = Math.min(clearM, lengthM);
  const heading = bearingBetween(
    pointAlong(points, distances, alongM - FIRST_STRETCH_M / 2),
    pointAlong(points, distances, alongM + FIRST_STRETCH_M / 2)
  );
  return { ...pointAlong(points, distances, alongM), alongM, heading };
}

/** Whether a line sets off against the way that the rider is heading. */
export function leadsBack(
  { points, distances }: Pick<PreparedRoute, 'points' | 'distances'>,
  heading: number | null
): boolean {
  if (heading === null) return false;
  const bearing = bearingBetween(
    pointAlong(points, distances, 0),
    pointAlong(points, distances, FIRST_STRETCH_M)
  );
  return Math.abs(degreesTurned(heading, bearing)) > BACKWARDS_DEGREES;
}

function nearestBetween(
  { points, distances }: PreparedRoute,
  point: LatLng,
  fromM: number,
  toM: number
): number {
  let nearest = { alongM: fromM, awayM: Infinity };
  for (let alongM = fromM; alongM <= toM; alongM += SCAN_EVERY_M) {
    const awayM = metresBetween(point, pointAlong(points, distances, alongM));
    if (awayM < nearest.awayM) nearest = { alongM, awayM };
  }
  return nearest.alongM;
}

function horizonOf(
  route: PreparedRoute,
  leftAtM: number | null,
  point: LatLng
): number {
  // Someone yet to join a loop must not be sent to its last stretch.
  if (leftAtM === null) return route.lengthM / 2;
  const departure = pointAlong(route.points, route.distances, leftAtM);
  const strayedM = metresBetween(departure, point);
  return leftAtM + HORIZON.leastM + HORIZON.perMetreStrayed * strayedM;
}

/**
 * All lie ahead of where the rider left the route, and none beyond its next
 * stop. The first is the nearest as the crow flies.
 */
export function rejoinSpots(
  route: PreparedRoute,
  leftAtM: number | null,
  point: LatLng
): RouteSpot[] {
  const fromM = leftAtM === null ? 0 : leftAtM + PAST_DEPARTURE_M;
  const nextStop = route.stops.find(({ alongM }) => alongM > fromM);
  const lastM = nextStop?.alongM ?? route.lengthM;
  const toM = Math.min(lastM, horizonOf(route, leftAtM, point));
  const nearestM = nearestBetween(route, point, fromM, toM);
  const places = [...FURTHER_ON_M.map(metres => nearestM + metres), fromM];
  const distinct = new Set(places.map(alongM => Math.min(alongM, lastM)));
  return [...distinct].map(alongM => spotAt(route, alongM));
}

export function bestWayBack(
  options: WayToSpot[],
  heading: number | null
): WayToSpot | undefined {
  const costs = options.map(({ spot, way }) => {
    const points = decodeLine(way.polyline);
    const line = { points, distances: distancesAlong(points) };
    const turningM = leadsBack(line, heading) ? TURNING_ROUND_M : 0;
    return way.distanceM + turningM - WORTH_OF_ROUTE_GAINED * spot.alongM;
  });
  return options[costs.indexOf(Math.min(...costs))];
}
