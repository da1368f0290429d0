// Watches a recording for stops, and says when each reminder is due.

import { MINUTE_MS } from '../common/time';
import { metresBetween, type LatLng } from '../geometry/distance';
import {
  filterFix,
  kmhBetween,
  NEW_FIX_FILTER,
  type FixFilter,
  type TimedPoint,
} from './fixes';
import {
  restingSince,
  SLOWEST_MOVING_KMH,
  RIDDEN_OFF_M,
  addFixToCluster,
  type FixCluster,
} from './fixCluster';

export const STOPPED_AFTER_MS = 3 * MINUTE_MS;
export const FINISH_REMINDER_AFTER_MS = 15 * MINUTE_MS;

export type StopReminder = 'pause' | 'finish';

/** Plain data of a fixed size, so it can be stored across a relaunch. */
export interface StillnessWatch {
  startedAt: number;
  filter: FixFilter;
  cluster: FixCluster | null;
  /** Outlasts its cluster, so that a stroll around the café is the same stop. */
  stop: { since: number; place: LatLng } | null;
  reminded: StopReminder | null;
}

/** Start a new watch at Start and at each Resume. */
export function startStillnessWatch(now: number): StillnessWatch {
  return {
    startedAt: now,
    filter: NEW_FIX_FILTER,
    cluster: null,
    stop: null,
    reminded: null,
  };
}

function stopAsOf(
  { cluster, stop, startedAt }: StillnessWatch,
  now: number
): StillnessWatch['stop'] {
  if (!cluster) return null;
  const since = Math.max(startedAt, restingSince(cluster));
  if (now - since < STOPPED_AFTER_MS) return stop;
  return { since: stop?.since ?? since, place: cluster.centre };
}

/** Takes fixes as they come, bad ones included. */
export function watchFix(
  watch: StillnessWatch,
  fix: TimedPoint,
  now: number
): StillnessWatch {
  const { filter, movesMarker } = filterFix(watch.filter, fix, now);
  if (!movesMarker) return { ...watch, filter };
  const moved = {
    ...watch,
    filter,
    cluster: addFixToCluster(watch.cluster, fix),
  };
  const stop = stopAsOf(watch, fix.t);
  const staysStopped =
    stop &&
    watch.cluster &&
    (metresBetween(stop.place, fix) <= RIDDEN_OFF_M ||
      kmhBetween(watch.cluster.entry, fix) < SLOWEST_MOVING_KMH);
  return staysStopped
    ? { ...moved, stop }
    : { ...moved, stop: null, reminded: null };
}

/** When movement ceased, once that is three minutes ago; else null. */
export function stoppedSince(
  watch: StillnessWatch,
  now: number
): number | null {
  if (watch.cluster) return stopAsOf(watch, now)?.since ?? null;
  return now - watch.startedAt >= STOPPED_AFTER_MS ? watch.startedAt : null;
}

/** Call it on a timer: fixes may not come. Each reminder is given once a stop. */
export function takeReminder(
  watch: StillnessWatch,
  now: number
): { watch: StillnessWatch; reminder: StopReminder | null } {
  const since = stoppedSince(watch, now);
  if (since === null) return { watch, reminder: null };
  const due = now - since >= FINISH_REMINDER_AFTER_MS ? 'finish' : 'pause';
  if (due === watch.reminded) return { watch, reminder: null };
  return {
    watch: { ...watch, stop: stopAsOf(watch, now), reminded: due },
    reminder: due,
  };
}
