// The order of a group with no route: straight distances from the rider in its
// middle, signed by the way that the group has lately been moving.

import {
  metresBetween,
  offsetBetween,
  type LatLng,
} from '../geometry/distance';
import type { TimedPoint } from '../tracks/fixes';
import { forwardMedian } from '../common/median';
import type { LocatedRider } from './locatedRider';

/** Any less movement may be noise, and gives no direction. */
const SHORTEST_HEADING_M = 60;
/** Within this distance a road is straight enough to go by heading alone. */
const IN_SIGHT_M = 150;
const ON_TRAIL_M = 80;

/** 1 is ahead of the middle of the group, and -1 behind it. */
export type Side = 1 | -1;

export interface PlacesWithoutRoute {
  places: Map<string, number>;
  /** Sides proved by one rider passing where another was. Bends do not change them. */
  sides: Map<string, Side>;
}

function newestCrumb(
  { motion }: LocatedRider,
  fits: (crumb: TimedPoint) => boolean
): TimedPoint | undefined {
  return [...motion.trail].reverse().find(fits);
}

function hasHeading(rider: LocatedRider): boolean {
  const { trail, fix } = rider.motion;
  return trail.some(crumb => metresBetween(crumb, fix) >= SHORTEST_HEADING_M);
}

function middleRider(riders: LocatedRider[]): LocatedRider | undefined {
  const centre = {
    lat: forwardMedian(riders.map(({ point }) => point.lat)) ?? 0,
    lng: forwardMedian(riders.map(({ point }) => point.lng)) ?? 0,
  };
  const moving = riders.filter(hasHeading);
  const distances = moving.map(({ point }) => metresBetween(centre, point));
  return moving[distances.indexOf(Math.min(...distances))];
}

/** The further away the point, the longer the stretch that gives the heading. */
function sideByHeading(
  middle: LocatedRider,
  point: LatLng,
  apartM: number
): Side {
  const stretchM = Math.max(apartM, SHORTEST_HEADING_M);
  const from =
    newestCrumb(
      middle,
      crumb => metresBetween(crumb, middle.point) >= stretchM
    ) ?? middle.motion.trail[0];
  const back = offsetBetween(middle.point, from ?? middle.point);
  const { eastM, northM } = offsetBetween(middle.point, point);
  return eastM * back.eastM + northM * back.northM > 0 ? -1 : 1;
}

/** When the rider was last at the point, or 0. */
function lastPassed(rider: LocatedRider, point: LatLng): number {
  return (
    newestCrumb(rider, crumb => metresBetween(crumb, point) <= ON_TRAIL_M)?.t ??
    0
  );
}

function sideByTrails(
  middle: LocatedRider,
  rider: LocatedRider
): Side | undefined {
  const riderLedAt = lastPassed(rider, middle.point);
  const middleLedAt = lastPassed(middle, rider.point);
  if (riderLedAt === middleLedAt) return undefined;
  return riderLedAt > middleLedAt ? 1 : -1;
}

/** Nobody has a place until somebody has moved. */
export function placesWithoutRoute(
  riders: LocatedRider[],
  counted: LocatedRider[],
  knownSides: ReadonlyMap<string, Side>
): PlacesWithoutRoute {
  const places = new Map<string, number>();
  const sides = new Map<string, Side>();
  const middle = middleRider(counted);
  if (!middle) return { places, sides };
  for (const rider of riders) {
    const apartM = metresBetween(middle.point, rider.point);
    const proved =
      apartM > IN_SIGHT_M
        ? (sideByTrails(middle, rider) ?? knownSides.get(rider.userId))
        : undefined;
    if (proved) sides.set(rider.userId, proved);
    const side = proved ?? sideByHeading(middle, rider.point, apartM);
    places.set(rider.userId, side * apartM);
  }
  return { places, sides };
}
