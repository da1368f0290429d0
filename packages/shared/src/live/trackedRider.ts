// What the phone remembers of one rider from frame to frame.

import { MINUTE_MS, SECOND_MS } from '../common/time';
import type { LatLng } from '../geometry/distance';
import type { LiveRider } from '../rides/frames';
import { filterFix, NEW_FIX_FILTER, type FixFilter } from '../tracks/fixes';
import { matchToRoute, type RouteMatch } from './matching';
import {
  metresSinceFix,
  updateMotion,
  pointBeyondFix,
  type Motion,
} from './motion';
import type { PreparedRoute } from './preparedRoute';

const SIGNAL_LOST_AFTER_MS = MINUTE_MS;
const LONGEST_DELIVERY_MS = 6 * SECOND_MS;

export interface TrackedRider {
  latest: LiveRider;
  /** The last contact, by this phone's clock. */
  heardAt: number;
  filter: FixFilter;
  /** Null while we may not, or do not, know where the rider is. */
  motion: Motion | null;
  match: RouteMatch | null;
}

/** A rider with a position, brought forward to the present. */
export interface LocatedRider {
  userId: string;
  motion: Motion;
  match: RouteMatch | null;
  point: LatLng;
  sinceFixM: number;
}

/** Phones' clocks differ, so a fix's own time counts only when it is credible. */
function localTimeOf(t: number, heardAt: number): number {
  return t <= heardAt && heardAt - t <= LONGEST_DELIVERY_MS ? t : heardAt;
}

export function trackRider(
  known: TrackedRider | undefined,
  latest: LiveRider,
  route: PreparedRoute | null,
  now: number,
  accuracyM?: number
): TrackedRider {
  const { status, t, lat, lng } = latest;
  const { motion = null, match = null } = known ?? {};
  const heardAt = now - latest.ageMs;
  const isGone = status === 'notSharing' || status === 'finished';
  if (isGone || lat === undefined || lng === undefined) {
    return { latest, heardAt, filter: NEW_FIX_FILTER, motion: null, match };
  }
  const fix = { t, lat, lng, accuracyM };
  const { filter, movesMarker } = filterFix(
    known?.filter ?? NEW_FIX_FILTER,
    fix,
    now
  );
  if (!movesMarker) return { latest, heardAt, filter, motion, match };
  return {
    latest,
    heardAt,
    filter,
    motion: updateMotion(motion, fix, localTimeOf(t, heardAt), latest.speedKmh),
    match: route && matchToRoute(route, match, fix),
  };
}

export function isSilent({ heardAt }: TrackedRider, now: number): boolean {
  return now - heardAt >= SIGNAL_LOST_AFTER_MS;
}

export function locateRiders(
  riders: Iterable<TrackedRider>,
  now: number
): LocatedRider[] {
  const located: LocatedRider[] = [];
  for (const { latest, motion, match } of riders) {
    if (!motion) continue;
    const sinceFixM =
      latest.status === 'riding' ? metresSinceFix(motion, now) : 0;
    const point = pointBeyondFix(motion, sinceFixM);
    located.push({ userId: latest.userId, motion, match, point, sinceFixM });
  }
  return located;
}
