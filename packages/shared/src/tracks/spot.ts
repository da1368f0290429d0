// Net movement. Fixes gather in a spot around their mean until one falls
// outside it: noise never leaves a spot, and 2 km/h leaves it in 3 minutes.

import { SECOND_MS } from '../common/time';
import { metresBetween, pointBetween, type LatLng } from '../geometry/distance';
import type { TimedPoint } from './fixes';

export const SLOWEST_MOVING_KMH = 2;
export const SPOT_RADIUS_M = 50;
/** A rider at any usual pace is through a spot within this time. */
const PASSING_MS = 20 * SECOND_MS;
const AT_CENTRE_M = 15;

export interface Spot {
  centre: LatLng;
  fixCount: number;
  entry: TimedPoint;
  /** The first fixes, during which the rider may still have been rolling. */
  approach: TimedPoint[];
}

export function isLingering(spot: Spot, now: number): boolean {
  return now - spot.entry.t > PASSING_MS;
}

/** The spot with this fix in it, or a new one that has the fix as its entry. */
export function spotAfter(spot: Spot | null, fix: TimedPoint): Spot {
  if (!spot || metresBetween(spot.centre, fix) > SPOT_RADIUS_M) {
    return { centre: fix, fixCount: 1, entry: fix, approach: [fix] };
  }
  const fixCount = spot.fixCount + 1;
  return {
    centre: pointBetween(spot.centre, fix, 1 / fixCount),
    fixCount,
    entry: spot.entry,
    approach: isLingering(spot, fix.t)
      ? spot.approach
      : [...spot.approach, fix],
  };
}

/** When the rider came to rest in the spot. */
export function restingSince({
  approach,
  centre,
  entry,
  fixCount,
}: Spot): number {
  // The centre is the resting place only once most fixes were taken at rest.
  const arrival =
    fixCount > 2 * approach.length
      ? approach.find(fix => metresBetween(fix, centre) <= AT_CENTRE_M)
      : undefined;
  return (arrival ?? approach.at(-1) ?? entry).t;
}
