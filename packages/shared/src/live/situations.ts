// Notices, with no button pressed, who has lost the group and why: stopped, off
// route or split off. It also notices when they are back.

import { SECOND_MS } from '../common/time';
import { secondsAt } from '../geometry/speed';
import { restedMs } from '../guidance/motion';
import type { PreparedRoute } from '../guidance/preparedRoute';
import { averageKmh } from '../routes/estimate';
import {
  bunchesOf,
  chaserOf,
  gapBetween,
  largestOf,
  type Bunch,
} from './bunches';
import {
  besideAnyOf,
  isMoving,
  isOffRoute,
  isPositionCurrent,
  type LocatedRider,
} from './locatedRider';
import { isExcused } from '../rides/signals';
import type { Standings } from './standings';

const STOPPED_ALONE_MS = 30 * SECOND_MS;
const SPLIT_SECONDS = 45;

export interface Situation {
  /** Only someone who has been with the moving group can be apart from it. */
  company: 'notMet' | 'together' | 'apart';
  companySince: number;
  trouble: 'stopped' | 'offRoute' | null;
  /** Since they were last with the group, a signal or a trouble has said why. */
  hasReason: boolean;
  /** Since when 45 seconds of road have lain between them and the main bunch. */
  splitSince: number | null;
  /** Since when they have been moving beside a rider of the main bunch. */
  rollingSince: number | null;
}

export interface Situations {
  /** Of the riders who count, and whose position is current. */
  bunches: Bunch[];
  main: Bunch | null;
  byRider: ReadonlyMap<string, Situation>;
}

export const NO_SITUATIONS: Situations = {
  bunches: [],
  main: null,
  byRider: new Map(),
};

const NOT_MET: Situation = {
  company: 'notMet',
  companySince: 0,
  trouble: null,
  hasReason: false,
  splitSince: null,
  rollingSince: null,
};

/** How one rider stands to the main bunch at this moment. */
interface Sighting {
  isInMain: boolean;
  isBeside: boolean;
  isGroupMoving: boolean;
  isSplit: boolean;
  trouble: Situation['trouble'];
}

function hasStopped(rider: LocatedRider, now: number): boolean {
  const isPaused = rider.latest.status === 'paused';
  const pausedMs = isPaused ? now - rider.statusSince : 0;
  return Math.max(pausedMs, restedMs(rider.motion, now)) >= STOPPED_ALONE_MS;
}

/** Over the top of a climb a gap grows in metres alone, so the faster pace counts. */
function isSplit(main: Bunch, bunch: Bunch): boolean {
  const { paceKmh = averageKmh(), speedKmh } = chaserOf(main, bunch).motion;
  const gapM = Math.abs(gapBetween(main, bunch));
  return secondsAt(Math.max(paceKmh, speedKmh), gapM) >= SPLIT_SECONDS;
}

function companyAfter(
  before: Situation['company'],
  { isInMain, isBeside, isGroupMoving, trouble }: Sighting
): Situation['company'] {
  if (!isInMain || trouble) return before === 'notMet' ? before : 'apart';
  if (before === 'notMet') return isGroupMoving ? 'together' : before;
  return isBeside ? 'together' : before;
}

function updateSituation(
  before: Situation,
  rider: LocatedRider,
  sighting: Sighting,
  now: number
): Situation {
  const company = companyAfter(before.company, sighting);
  const isApart = company === 'apart';
  const trouble = isApart ? sighting.trouble : null;
  const { signal, status } = rider.latest;
  const hasSaidWhy = signal !== undefined || status === 'sos';
  const isRolling = sighting.isBeside && isMoving(rider);
  return {
    company,
    companySince: company === before.company ? before.companySince : now,
    trouble,
    hasReason: isApart && (before.hasReason || !!trouble || hasSaidWhy),
    splitSince: isApart && sighting.isSplit ? (before.splitSince ?? now) : null,
    rollingSince: isRolling ? (before.rollingSince ?? now) : null,
  };
}

function sightingsFrom(
  main: Bunch,
  before: Situations,
  route: PreparedRoute | null,
  now: number
): (rider: LocatedRider, bunch?: Bunch) => Sighting {
  const inMain = main.members.map(({ rider }) => rider);
  const onRoute = inMain.filter(({ match }) => match?.offM !== null);
  const keepsToRoute = onRoute.length >= inMain.length / 2;
  // Two who chase together are not back for being beside each other.
  const stayed = (keepsToRoute ? onRoute : inMain).filter(
    ({ userId }) => before.byRider.get(userId)?.company !== 'apart'
  );
  const isBesideCore = besideAnyOf(stayed.length > 0 ? stayed : inMain);
  const isGroupMoving =
    inMain.length > 1 && inMain.filter(isMoving).length >= inMain.length / 2;

  return (rider, bunch) => {
    const isBeside = isBesideCore(rider);
    const isBehind = !!bunch && gapBetween(main, bunch) < 0;
    const isAstray = keepsToRoute && isOffRoute(route, rider);
    let trouble: Situation['trouble'] = isAstray ? 'offRoute' : null;
    if ((isBehind || isAstray) && hasStopped(rider, now)) trouble = 'stopped';
    return {
      isInMain: bunch === main,
      isBeside,
      isGroupMoving,
      isSplit: !!bunch && !isBeside && isSplit(main, bunch),
      trouble: isBeside ? null : trouble,
    };
  };
}

/** A rider whose position is not current stays as they were last seen. */
export function updateSituations(
  before: Situations,
  riders: LocatedRider[],
  { route, standings }: { route: PreparedRoute | null; standings: Standings },
  now: number
): Situations {
  const current = riders.filter(rider => isPositionCurrent(rider, now));
  const excused = current.filter(({ latest }) => isExcused(latest.signal));
  const counted = current.filter(({ latest }) => !isExcused(latest.signal));
  const bunches = bunchesOf(counted, standings);
  const main = largestOf(bunches) ?? null;
  const byRider = new Map(before.byRider);
  if (!main) return { bunches, main, byRider };

  const sight = sightingsFrom(main, before, route, now);
  function update(rider: LocatedRider, bunch?: Bunch): void {
    const known = before.byRider.get(rider.userId) ?? NOT_MET;
    // Whoever has done the route may go where they like.
    const situation = rider.match?.hasArrived
      ? NOT_MET
      : updateSituation(known, rider, sight(rider, bunch), now);
    byRider.set(rider.userId, situation);
  }
  for (const bunch of bunches) {
    for (const { rider } of bunch.members) update(rider, bunch);
  }
  for (const rider of excused) update(rider);
  return { bunches, main, byRider };
}
