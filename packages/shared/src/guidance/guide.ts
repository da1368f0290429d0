// Follows my own fixes along the ride's route, and along a detour while there is
// one. It knows nothing of the group. Each update answers a new state.

import { MINUTE_MS, SECOND_MS } from '../common/time';
import { metresBetween, type LatLng } from '../geometry/distance';
import type { TimedPoint } from '../tracks/fixes';
import type { Way } from './contracts';
import { ARRIVED_WITHIN_M, matchToRoute, type RouteMatch } from './matching';
import { isPedalling, updateMotion, type Motion } from './motion';
import { prepareRoute, type PreparedRoute } from './preparedRoute';
import {
  NO_ROUTE_PROGRESS,
  stopAt,
  updateRouteProgress,
  type RouteProgress,
} from './routeProgress';

/** Doubles each time, so that a rider who knows better is not nagged. */
const REPLAN_AFTER_MS = { first: 15 * SECOND_MS, longest: 4 * MINUTE_MS };
const FOLLOWED_M = 200;

export type Destination =
  | { kind: 'route' | 'group' | 'finish' }
  | { kind: 'stop'; name: string; alongM: number }
  | { kind: 'rider'; userId: string };

export interface Detour {
  destination: Destination;
  target: LatLng;
  /** Where the target lies on the route, if it does. */
  rejoinM: number | null;
  /** Null when none could be planned. The rider is then pointed at the target. */
  way: Way | null;
}

export interface FollowedLine {
  line: PreparedRoute;
  match: RouteMatch | null;
  progress: RouteProgress;
}

export interface TakenDetour extends Detour {
  followed: FollowedLine | null;
  takenAt: number;
  /** How many it has replaced since the rider last followed one. */
  replaced: number;
}

export interface Guide {
  motion: Motion | null;
  route: FollowedLine | null;
  detour: TakenDetour | null;
  /** The last detour that was ridden to its end. */
  reached: { destination: Destination; at: number } | null;
  /** The `offRouteSince` of the absence for which I turned the way back down. */
  declinedAbsence: number | null;
  /** The route no longer leads me, though a detour still can. */
  isGoingHome: boolean;
}

export const NEW_GUIDE: Guide = {
  motion: null,
  route: null,
  detour: null,
  reached: null,
  declinedAbsence: null,
  isGoingHome: false,
};

/** Fixes drift this far around a rider who stands. */
const DRIFT_M = 80;

/** Drift must not carry a rider past a turn, or onto another pass of the line. */
function withoutDrift(
  { match, progress }: FollowedLine,
  { fix, rest }: Motion
): TimedPoint {
  if (!rest || !match || progress.strayFixes > 0) return fix;
  return metresBetween(match.fix, fix) < DRIFT_M
    ? { ...match.fix, t: fix.t }
    : fix;
}

function follow(followed: FollowedLine, motion: Motion): FollowedLine {
  const { line, progress } = followed;
  const fix = withoutDrift(followed, motion);
  const match = matchToRoute(line, followed.match, fix);
  if (!match) return followed;
  return { line, match, progress: updateRouteProgress(progress, match, fix.t) };
}

function startFollowing(
  line: PreparedRoute,
  motion: Motion | null
): FollowedLine {
  const followed = { line, match: null, progress: NO_ROUTE_PROGRESS };
  return motion ? follow(followed, motion) : followed;
}

export function isOnLine(
  followed: FollowedLine | null
): followed is FollowedLine & { match: RouteMatch } {
  return !!followed?.match && followed.progress.offRouteSince === null;
}

export function hasReached(
  { followed, target }: TakenDetour,
  point: LatLng
): boolean {
  const toGoM = isOnLine(followed)
    ? followed.line.lengthM - followed.match.alongM
    : metresBetween(point, target);
  return toGoM <= ARRIVED_WITHIN_M;
}

/** The route's own cue at the junction where a detour joins is for another road. */
function skipTo(route: FollowedLine, alongM: number): FollowedLine {
  const furthestM = Math.max(route.progress.furthestM, alongM);
  return { ...route, progress: { ...route.progress, furthestM } };
}

/** For a route that loads late, or changes mid-ride. */
export function guideAlong(guide: Guide, line: PreparedRoute | null): Guide {
  const { motion, isGoingHome } = guide;
  const route = line && startFollowing(line, motion);
  return { ...NEW_GUIDE, motion, isGoingHome, route };
}

/** No way back is planned unasked until I have been on the route again. */
export function endDetour(guide: Guide): Guide {
  const declinedAbsence = guide.route?.progress.offRouteSince ?? null;
  return { ...guide, detour: null, declinedAbsence };
}

export function setGoingHome(guide: Guide, isGoingHome: boolean): Guide {
  if (isGoingHome === guide.isGoingHome) return guide;
  const leadsHome = guide.detour?.destination.kind === 'finish';
  const detour = isGoingHome && !leadsHome ? null : guide.detour;
  return { ...guide, detour, isGoingHome };
}

export function takeDetour(guide: Guide, detour: Detour, now: number): Guide {
  const followed =
    detour.way && startFollowing(prepareRoute(detour.way), guide.motion);
  const before = guide.detour;
  const wasFollowed = (before?.followed?.match?.followedM ?? 0) > FOLLOWED_M;
  const replaced = before && !wasFollowed ? before.replaced + 1 : 0;
  return { ...guide, detour: { ...detour, followed, takenAt: now, replaced } };
}

/** Takes only fixes that can be believed. */
export function updateGuide(
  guide: Guide,
  fix: TimedPoint & { speedKmh?: number },
  now: number
): Guide {
  const motion = updateMotion(guide.motion, fix, now, fix.speedKmh);
  const route = guide.route && follow(guide.route, motion);
  if (!guide.detour) return { ...guide, motion, route };

  const { destination, rejoinM } = guide.detour;
  const followed =
    guide.detour.followed && follow(guide.detour.followed, motion);
  const detour = { ...guide.detour, followed };
  // At the finish of a loop, the route would begin again.
  if (hasReached(detour, fix) && destination.kind !== 'finish') {
    return {
      ...guide,
      motion,
      route: route && skipTo(route, rejoinM ?? 0),
      detour: null,
      reached: { destination, at: now },
    };
  }
  const foundOwnWay =
    destination.kind === 'route' && isOnLine(route) && !isOnLine(followed);
  return { ...guide, motion, route, detour: foundOwnWay ? null : detour };
}

/** Off the route, and neither by choice, at one of its stops, nor done with it. */
function hasStrayed(guide: Guide, point: LatLng): boolean {
  const { route, declinedAbsence, isGoingHome } = guide;
  if (!route?.match || route.match.hasArrived || isGoingHome) return false;
  const absence = route.progress.offRouteSince;
  if (absence === null || absence === declinedAbsence) return false;
  return !stopAt(route.line, point);
}

/** Where a way must be planned to, unasked, because the rider has none to follow. */
export function lacksWayTo(guide: Guide, now: number): Destination | null {
  const { detour, motion } = guide;
  if (!motion) return null;
  if (!detour) {
    const isLost = isPedalling(motion) && hasStrayed(guide, motion.fix);
    return isLost ? { kind: 'route' } : null;
  }
  const { first, longest } = REPLAN_AFTER_MS;
  const dueAt =
    detour.takenAt + Math.min(longest, first * 2 ** detour.replaced);
  return now >= dueAt && !isOnLine(detour.followed) ? detour.destination : null;
}
