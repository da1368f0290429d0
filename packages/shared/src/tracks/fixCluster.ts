// Tells standing still from moving. Fixes join a cluster around their mean until
// one falls outside it. GPS noise never does, and 2 km/h does within 3 minutes.

import { SECOND_MS } from '../common/time';
import { metresBetween, pointBetween, type LatLng } from '../geometry/distance';
import type { TimedPoint } from './fixes';

export const SLOWEST_MOVING_KMH = 2;
const FIX_CLUSTER_RADIUS_M = 50;
/** Further than a stroll around the place of a stop. */
export const RIDDEN_OFF_M = 2 * FIX_CLUSTER_RADIUS_M;
/** A rider at any usual pace is through a cluster within this time. */
const PASSING_MS = 20 * SECOND_MS;
const AT_CENTRE_M = 15;

export interface FixCluster {
  centre: LatLng;
  fixCount: number;
  entry: TimedPoint;
  /** The first fixes, during which the rider may still have been rolling. */
  approach: TimedPoint[];
}

export function isLingering(cluster: FixCluster, now: number): boolean {
  return now - cluster.entry.t > PASSING_MS;
}

/** The cluster with this fix in it, or a new one that has the fix as its entry. */
export function addFixToCluster(
  cluster: FixCluster | null,
  fix: TimedPoint
): FixCluster {
  if (!cluster || metresBetween(cluster.centre, fix) > FIX_CLUSTER_RADIUS_M) {
    return { centre: fix, fixCount: 1, entry: fix, approach: [fix] };
  }
  const fixCount = cluster.fixCount + 1;
  return {
    centre: pointBetween(cluster.centre, fix, 1 / fixCount),
    fixCount,
    entry: cluster.entry,
    approach: isLingering(cluster, fix.t)
      ? cluster.approach
      : [...cluster.approach, fix],
  };
}

/** When the rider came to rest in the cluster. */
export function restingSince({
  approach,
  centre,
  entry,
  fixCount,
}: FixCluster): number {
  // The centre is the resting place only once most fixes were taken at rest.
  const arrival =
    fixCount > 2 * approach.length
      ? approach.find(fix => metresBetween(fix, centre) <= AT_CENTRE_M)
      : undefined;
  return (arrival ?? approach.at(-1) ?? entry).t;
}
