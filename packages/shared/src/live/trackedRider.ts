// What the phone remembers of one rider from frame to frame.

import { MINUTE_MS, SECOND_MS } from '../common/time';
import { matchToRoute, type RouteMatch } from '../guidance/matching';
import { hasLostGps, updateMotion, type Motion } from '../guidance/motion';
import type { PreparedRoute } from '../guidance/preparedRoute';
import {
  NO_ROUTE_PROGRESS,
  updateRouteProgress,
  type RouteProgress,
} from '../guidance/routeProgress';
import type { LiveRider } from '../rides/frames';
import { isExcused } from '../rides/signals';
import { filterFix, NEW_FIX_FILTER, type FixFilter } from '../tracks/fixes';

const SIGNAL_LOST_AFTER_MS = MINUTE_MS;
const LONGEST_DELIVERY_MS = 6 * SECOND_MS;

export interface TrackedRider {
  latest: LiveRider;
  /** The last contact, by this phone's clock, as are the next two. */
  heardAt: number;
  statusSince: number;
  signalSince: number;
  filter: FixFilter;
  /** Null while we may not, or do not, know where the rider is. */
  motion: Motion | null;
  match: RouteMatch | null;
  progress: RouteProgress;
}

/**
 * Phones' clocks differ, so a fix that follows another is dated by its arrival
 * unless its own time is credible. The first one may really be old.
 */
function localTimeOf(t: number, heardAt: number, isFirst: boolean): number {
  const isCredible = isFirst || heardAt - t <= LONGEST_DELIVERY_MS;
  return t <= heardAt && isCredible ? t : heardAt;
}

function hearFrom(
  known: TrackedRider | undefined,
  latest: LiveRider,
  now: number
): TrackedRider {
  const isSameStatus = known && known.latest.status === latest.status;
  const isSameSignal = known && known.latest.signal === latest.signal;
  return {
    latest,
    heardAt: now - latest.ageMs,
    statusSince: isSameStatus ? known.statusSince : now,
    signalSince: isSameSignal ? known.signalSince : now,
    filter: known?.filter ?? NEW_FIX_FILTER,
    motion: known?.motion ?? null,
    match: known?.match ?? null,
    progress: known?.progress ?? NO_ROUTE_PROGRESS,
  };
}

export function trackRider(
  known: TrackedRider | undefined,
  latest: LiveRider,
  route: PreparedRoute | null,
  now: number,
  accuracyM?: number
): TrackedRider {
  const { status, t, lat, lng } = latest;
  const rider = hearFrom(known, latest, now);
  const isGone = status === 'notSharing' || status === 'finished';
  if (isGone || lat === undefined || lng === undefined) {
    return { ...rider, filter: NEW_FIX_FILTER, motion: null };
  }
  const fix = { t, lat, lng, accuracyM };
  const { filter, movesMarker } = filterFix(rider.filter, fix, now);
  if (!movesMarker) return { ...rider, filter };

  const fixedAt = localTimeOf(t, rider.heardAt, rider.motion === null);
  const match = route && matchToRoute(route, rider.match, fix);
  return {
    ...rider,
    filter,
    motion: updateMotion(rider.motion, fix, fixedAt, latest.speedKmh),
    match,
    progress: match
      ? updateRouteProgress(rider.progress, match, t)
      : NO_ROUTE_PROGRESS,
  };
}

export function isSilent({ heardAt }: TrackedRider, now: number): boolean {
  return now - heardAt >= SIGNAL_LOST_AFTER_MS;
}

/** The phone still reports, but its fixes stopped while it was moving. */
export function hasNoGps({ latest, motion, heardAt }: TrackedRider): boolean {
  return !!motion && latest.status !== 'paused' && hasLostGps(motion, heardAt);
}

/** Everyone who has not finished, and is neither late nor going home. */
export function expectedIdsOf(riders: Iterable<TrackedRider>): string[] {
  return [...riders]
    .map(({ latest }) => latest)
    .filter(({ status, signal }) => status !== 'finished' && !isExcused(signal))
    .map(({ userId }) => userId);
}
