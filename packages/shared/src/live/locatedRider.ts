// A rider with a position, brought forward to the present.

import {
  METRES_PER_DEGREE,
  metresBetween,
  type LatLng,
} from '../geometry/distance';
import { indexAlong } from '../geometry/lines';
import {
  hasLostGps,
  metresSinceFix,
  pointBeyondFix,
  type Motion,
} from '../guidance/motion';
import type { PreparedRoute } from '../guidance/preparedRoute';
import { stopAt } from '../guidance/routeProgress';
import { isSilent, type TrackedRider } from './trackedRider';

const BESIDE_M = 75;

export interface LocatedRider extends TrackedRider {
  userId: string;
  motion: Motion;
  point: LatLng;
  sinceFixM: number;
}

/** Whether the rider can be taken to be where their marker is. */
export function isPositionCurrent(rider: LocatedRider, now: number): boolean {
  if (isSilent(rider, now)) return false;
  return rider.latest.status === 'paused' || !hasLostGps(rider.motion, now);
}

export function locateRiders(
  riders: Iterable<TrackedRider>,
  now: number
): LocatedRider[] {
  const located: LocatedRider[] = [];
  for (const rider of riders) {
    const { latest, motion } = rider;
    if (!motion) continue;
    const sinceFixM =
      latest.status === 'riding' ? metresSinceFix(motion, now) : 0;
    // Spelled out, since adding fields to a spread object is several times as slow.
    located.push({
      userId: latest.userId,
      latest,
      heardAt: rider.heardAt,
      statusSince: rider.statusSince,
      signalSince: rider.signalSince,
      filter: rider.filter,
      motion,
      match: rider.match,
      progress: rider.progress,
      point: pointBeyondFix(motion, sinceFixM),
      sinceFixM,
    });
  }
  return located;
}

export function areBeside(one: LocatedRider, other: LocatedRider): boolean {
  return one !== other && metresBetween(one.point, other.point) <= BESIDE_M;
}

/** For asking about many riders. It measures only to those about as far north. */
export function besideAnyOf(
  others: LocatedRider[]
): (rider: LocatedRider) => boolean {
  const northwards = [...others].sort((a, b) => a.point.lat - b.point.lat);
  const lats = northwards.map(({ point }) => point.lat);
  const reach = BESIDE_M / METRES_PER_DEGREE;
  return rider => {
    const { lat } = rider.point;
    return northwards
      .slice(indexAlong(lats, lat - reach), indexAlong(lats, lat + reach) + 1)
      .some(other => areBeside(rider, other));
  };
}

export function isOffRoute(
  route: PreparedRoute | null,
  { progress, match, point }: LocatedRider
): boolean {
  if (!route || progress.offRouteSince === null) return false;
  return !match?.hasArrived && !stopAt(route, point);
}

export function isMoving({ latest, motion }: LocatedRider): boolean {
  return latest.status !== 'paused' && motion.speedKmh > 0;
}
