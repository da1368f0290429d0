// The live state of a ride on one phone. Frames, my own fixes and the passing
// of time go in; each update answers a new state and leaves the old one alone.

import type { LiveRider, RiderStatus } from '../rides/frames';
import type { TimedPoint } from '../tracks/fixes';
import {
  NO_ROUTE_PROGRESS,
  updateRouteProgress,
  type RouteProgress,
} from './guidance';
import { matchToRoute } from './matching';
import type { PreparedRoute } from './preparedRoute';
import {
  newlyDropped,
  NO_STANDINGS,
  updateStandings,
  type Standings,
} from './standings';
import { locateRiders, trackRider, type TrackedRider } from './trackedRider';

export interface LiveGroup {
  myId: string;
  route: PreparedRoute | null;
  isOnline: boolean;
  riders: ReadonlyMap<string, TrackedRider>;
  standings: Standings;
  progress: RouteProgress;
  /** The others who came off the back in the last update: notify once for each. */
  justDropped: string[];
  /** I strayed from the route in the last update: warn once. */
  justLeftRoute: boolean;
}

export interface OwnLocation {
  status: RiderStatus;
  /** My latest fix. Giving the same one again is harmless. */
  fix: (TimedPoint & { speedKmh?: number; powerW?: number }) | null;
}

export interface LiveGroupUpdate {
  /** From a `location` frame. Its row for me is ignored. */
  riders?: LiveRider[];
  mine?: OwnLocation;
  isOnline?: boolean;
}

export function startLiveGroup(
  myId: string,
  route: PreparedRoute | null
): LiveGroup {
  return {
    myId,
    route,
    isOnline: true,
    riders: new Map(),
    standings: NO_STANDINGS,
    progress: NO_ROUTE_PROGRESS,
    justDropped: [],
    justLeftRoute: false,
  };
}

/** For a route that loads late, or changes mid-ride. Nobody is forgotten. */
export function moveGroupToRoute(
  { myId, isOnline, riders }: LiveGroup,
  route: PreparedRoute | null
): LiveGroup {
  const matched = new Map<string, TrackedRider>();
  for (const [userId, rider] of riders) {
    const { motion } = rider;
    const match = route && motion && matchToRoute(route, null, motion.fix);
    matched.set(userId, { ...rider, match });
  }
  return { ...startLiveGroup(myId, route), isOnline, riders: matched };
}

export function updateLiveGroup(
  group: LiveGroup,
  news: LiveGroupUpdate,
  now: number
): LiveGroup {
  const { myId, route } = group;
  const riders = new Map(group.riders);
  for (const latest of news.riders ?? []) {
    const { userId } = latest;
    if (userId !== myId)
      riders.set(userId, trackRider(riders.get(userId), latest, route, now));
  }

  let { progress } = group;
  if (news.mine) {
    const { status, fix } = news.mine;
    const known = riders.get(myId);
    const latest = { t: now, ...fix, userId: myId, status, ageMs: 0 };
    const me = trackRider(known, latest, route, now, fix?.accuracyM);
    riders.set(myId, me);
    if (me.match && me.match !== known?.match)
      progress = updateRouteProgress(progress, me.match);
  }

  const isOnline = news.isOnline ?? group.isOnline;
  const standings = updateStandings(
    group.standings,
    locateRiders(riders.values(), now),
    { hasRoute: route !== null, isOnline },
    now
  );
  const justDropped = newlyDropped(group.standings, standings).filter(
    userId => userId !== myId
  );
  const justLeftRoute =
    progress.isOffRoute &&
    !group.progress.isOffRoute &&
    !riders.get(myId)?.match?.hasArrived;
  return {
    myId,
    route,
    isOnline,
    riders,
    standings,
    progress,
    justDropped,
    justLeftRoute,
  };
}
