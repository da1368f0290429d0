// The live state of a ride on one phone. Frames, my own fixes and the passing
// of time go in; each update answers a new state and leaves the old one alone.

import { SECOND_MS } from '../common/time';
import { matchToRoute } from '../guidance/matching';
import type { PreparedRoute } from '../guidance/preparedRoute';
import { NO_ROUTE_PROGRESS } from '../guidance/routeProgress';
import type { LiveRider, RiderStatus } from '../rides/frames';
import type { TimedPoint } from '../tracks/fixes';
import { locateRiders, type LocatedRider } from './locatedRider';
import { updateRollCalls, type RegroupSpot, type RollCall } from './rollCall';
import type { Signal } from '../rides/signals';
import { NO_SITUATIONS, updateSituations, type Situations } from './situations';
import {
  newlyDropped,
  NO_STANDINGS,
  updateStandings,
  type Standings,
} from './standings';
import { trackRider, type TrackedRider } from './trackedRider';

const BACK_WITH_GROUP_MS = 30 * SECOND_MS;

export interface LiveGroup {
  myId: string;
  route: PreparedRoute | null;
  isOnline: boolean;
  riders: ReadonlyMap<string, TrackedRider>;
  /** Those with a position, as of the last update. */
  located: ReadonlyMap<string, LocatedRider>;
  standings: Standings;
  situations: Situations;
  /** One for each regroup point, in the order given. */
  rollCalls: RollCall[];
  /** The others who came off the back in the last update: notify once for each. */
  justDropped: string[];
}

export interface OwnLocation {
  status: RiderStatus;
  signal?: Signal;
  /** My latest fix. Giving the same one again is harmless. */
  fix: (TimedPoint & { speedKmh?: number; powerW?: number }) | null;
}

export interface LiveGroupUpdate {
  /** From a `location` frame. Its row for me is ignored. */
  riders?: LiveRider[];
  mine?: OwnLocation;
  isOnline?: boolean;
  regroupPoints?: RegroupSpot[];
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
    located: new Map(),
    standings: NO_STANDINGS,
    situations: NO_SITUATIONS,
    rollCalls: [],
    justDropped: [],
  };
}

/** For a route that loads late, or changes mid-ride. Nobody is forgotten. */
export function moveGroupToRoute(
  { myId, isOnline, riders, rollCalls }: LiveGroup,
  route: PreparedRoute | null
): LiveGroup {
  const matched = new Map<string, TrackedRider>();
  for (const [userId, rider] of riders) {
    const { motion } = rider;
    const match = route && motion && matchToRoute(route, null, motion.fix);
    matched.set(userId, { ...rider, match, progress: NO_ROUTE_PROGRESS });
  }
  const fresh = startLiveGroup(myId, route);
  return { ...fresh, isOnline, riders: matched, rollCalls };
}

function trackRiders(
  { myId, route, riders: before }: LiveGroup,
  news: LiveGroupUpdate,
  now: number
): Map<string, TrackedRider> {
  const riders = new Map(before);
  for (const latest of news.riders ?? []) {
    const { userId } = latest;
    if (userId !== myId)
      riders.set(userId, trackRider(riders.get(userId), latest, route, now));
  }
  if (news.mine) {
    const { status, signal, fix } = news.mine;
    const latest = { t: now, ...fix, userId: myId, status, signal, ageMs: 0 };
    const known = riders.get(myId);
    riders.set(myId, trackRider(known, latest, route, now, fix?.accuracyM));
  }
  return riders;
}

export function updateLiveGroup(
  group: LiveGroup,
  news: LiveGroupUpdate,
  now: number
): LiveGroup {
  const { myId, route } = group;
  const isOnline = news.isOnline ?? group.isOnline;
  const riders = trackRiders(group, news, now);
  const onMap = locateRiders(riders.values(), now);
  const located = new Map(onMap.map(rider => [rider.userId, rider]));
  const standings = updateStandings(
    group.standings,
    onMap,
    { route, isOnline },
    now
  );
  const field = { route, riders, located, standings };
  const points =
    news.regroupPoints ?? group.rollCalls.map(({ point }) => point);
  return {
    ...field,
    myId,
    isOnline,
    situations: updateSituations(group.situations, onMap, field, now),
    rollCalls: updateRollCalls(group.rollCalls, points, field, now),
    justDropped: newlyDropped(group.standings, standings).filter(
      userId => userId !== myId
    ),
  };
}

/** Whether my signal has done its job: I am back with the group, and moving. */
export function isMySignalOver(
  { myId, riders, situations }: LiveGroup,
  now: number
): boolean {
  const me = riders.get(myId);
  const rollingSince = situations.byRider.get(myId)?.rollingSince ?? null;
  if (!me?.latest.signal || me.latest.signal === 'goingHome') return false;
  if (rollingSince === null) return false;
  return now - Math.max(rollingSince, me.signalSince) >= BACK_WITH_GROUP_MS;
}
