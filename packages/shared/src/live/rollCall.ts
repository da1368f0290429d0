// A regroup point's roll call: who is there, when the rest are due, and whether
// the point has served its purpose.

import { SECOND_MS } from '../common/time';
import { bearingBetween, degreesTurned } from '../geometry/bearing';
import { metresBetween, type LatLng } from '../geometry/distance';
import { restedMs, secondsToRide } from '../guidance/motion';
import { passesNear } from '../guidance/preparedRoute';
import { asksToWait } from '../rides/signals';
import type { LiveGroup } from './liveGroup';
import { isPositionCurrent, type LocatedRider } from './locatedRider';
import { expectedIdsOf } from './trackedRider';

const HERE_WITHIN_M = 75;
/** A group that overshoots a point by less than this is still gathering at it. */
const OVERSHOOT_M = 300;
/** A pass further off than this is the way home, if the group has made one already. */
const NEXT_PASS_WITHIN_M = 5000;
/** Someone who leaves by less than this, to fetch a straggler, is coming back. */
const ERRAND_M = 1500;
const RED_LIGHT_MS = 90 * SECOND_MS;

export interface RegroupSpot extends LatLng {
  id: string;
  creatorId?: string;
  note?: string;
}

export interface RollCall {
  point: RegroupSpot;
  /** Its place on the route, if it and the group are on one. */
  alongM: number | null;
  /** How many are expected. */
  total: number;
  here: string[];
  /** The soonest first. */
  due: { userId: string; inSeconds: number }[];
  passed: string[];
  /** Silent, not sharing, without GPS, or not moving toward it. */
  unknown: string[];
  lastDueSeconds: number | null;
  /** Everyone who has been seen there. */
  visitors: string[];
  /** All who can be seen have gathered and left. It never comes back. */
  isRetired: boolean;
}

type Field = Pick<LiveGroup, 'route' | 'riders' | 'located' | 'standings'>;
type Answer = 'here' | 'passed' | 'elsewhere' | { inSeconds: number };

/** Where the route passes the point more than once, the group's next pass counts. */
function placeOnRoute(
  { route, standings }: Field,
  point: LatLng
): number | null {
  if (!route || !standings.areOnRoute) return null;
  const places = passesNear(route, point).map(({ alongM }) => alongM);
  const groupM = standings.medianM - OVERSHOOT_M;
  const nextM = places.find(alongM => alongM >= groupM);
  const lastM = places.filter(alongM => alongM < groupM).at(-1);
  const isNear = nextM !== undefined && nextM - groupM <= NEXT_PASS_WITHIN_M;
  return (isNear ? nextM : (lastM ?? nextM)) ?? null;
}

function isUnderWay({ latest, motion }: LocatedRider, now: number): boolean {
  if (latest.status !== 'riding') return false;
  if (motion.speedKmh > 0) return true;
  const hasRidden = motion.paceKmh !== undefined;
  const isHeldUp = asksToWait(latest.signal);
  return hasRidden && !isHeldUp && restedMs(motion, now) <= RED_LIGHT_MS;
}

/** On a winding road the heading alone would say no at every bend. */
function isClosingIn({ motion }: LocatedRider, point: LatLng): boolean {
  const { fix, trail, heading } = motion;
  const earlier = trail.at(-2);
  if (earlier) return metresBetween(fix, point) < metresBetween(earlier, point);
  if (heading === null) return false;
  return Math.abs(degreesTurned(heading, bearingBetween(fix, point))) < 90;
}

/** `routeM` is the way to the point along the route, where that is known. */
function answerOf(
  rider: LocatedRider,
  point: LatLng,
  { routeM, hasVisited }: { routeM: number | null; hasVisited: boolean },
  now: number
): Answer {
  const { motion, progress } = rider;
  const straightM = metresBetween(motion.fix, point);
  const toGoM = Math.max(routeM ?? 0, straightM);
  if (straightM <= HERE_WITHIN_M && toGoM <= OVERSHOOT_M) return 'here';
  if (routeM !== null && routeM < 0) return 'passed';

  const isOnRoute = routeM !== null && progress.offRouteSince === null;
  const isFacing = isOnRoute
    ? progress.turnedBack === null
    : isClosingIn(rider, point);
  const hasMovedOn = toGoM > ERRAND_M || (routeM === null && !isFacing);
  if (hasVisited && hasMovedOn) return 'passed';
  if (!isFacing || !isUnderWay(rider, now)) return 'elsewhere';
  return { inSeconds: secondsToRide(motion, toGoM) };
}

function callRoll(
  field: Field,
  point: RegroupSpot,
  visitors: string[],
  now: number
): RollCall {
  const alongM = placeOnRoute(field, point);
  const expectedIds = expectedIdsOf(field.riders.values());
  const due: RollCall['due'] = [];
  const roll: Record<'here' | 'passed' | 'elsewhere' | 'unseen', string[]> = {
    here: [],
    passed: [],
    elsewhere: [],
    unseen: [],
  };

  for (const userId of expectedIds) {
    const rider = field.located.get(userId);
    const standing = field.standings.byRider.get(userId);
    const way = {
      routeM: alongM !== null && standing ? alongM - standing.placeM : null,
      hasVisited: visitors.includes(userId),
    };
    const isSeen = rider && isPositionCurrent(rider, now);
    const answer = isSeen ? answerOf(rider, point, way, now) : 'unseen';
    if (typeof answer === 'string') roll[answer].push(userId);
    else due.push({ userId, ...answer });
  }

  const { here, passed, elsewhere, unseen } = roll;
  const hasAllLeft = passed.length + unseen.length === expectedIds.length;
  due.sort((a, b) => a.inSeconds - b.inSeconds);
  return {
    point,
    alongM,
    total: expectedIds.length,
    here,
    due,
    passed,
    unknown: [...elsewhere, ...unseen],
    lastDueSeconds: due.at(-1)?.inSeconds ?? null,
    visitors: [...new Set([...visitors, ...here])],
    isRetired:
      visitors.length > 0 && hasAllLeft && passed.length > unseen.length,
  };
}

export function updateRollCalls(
  before: RollCall[],
  points: RegroupSpot[],
  field: Field,
  now: number
): RollCall[] {
  return points.map(point => {
    const known = before.find(call => call.point.id === point.id);
    if (known?.isRetired) return known;
    return callRoll(field, point, known?.visitors ?? [], now);
  });
}

/** Whether anybody is at the point or may still come to it. */
export function isPointInUse(call: RollCall): boolean {
  const { isRetired, here, due, passed } = call;
  return !isRetired && (here.length + due.length > 0 || passed.length === 0);
}

/** The next point on the route that is in use, or else the newest. */
export function currentRollCall(calls: RollCall[]): RollCall | undefined {
  const inUse = calls.filter(isPointInUse);
  const [next] = inUse
    .filter(({ alongM }) => alongM !== null)
    .sort((a, b) => (a.alongM ?? 0) - (b.alongM ?? 0));
  return next ?? inUse.at(-1);
}
