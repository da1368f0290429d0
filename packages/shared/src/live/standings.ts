// Where each rider stands in the group, who may need help, and who has just
// come off the back.

import { SECOND_MS } from '../common/time';
import { forwardMedian } from '../common/median';
import type { PreparedRoute } from '../guidance/preparedRoute';
import { areBeside, isOffRoute, type LocatedRider } from './locatedRider';
import { hasLeftRoute, placesOnRoute } from './placesOnRoute';
import { placesWithoutRoute, type Side } from './placesWithoutRoute';
import { asksToWait, isExcused } from '../rides/signals';
import { hasNoGps } from './trackedRider';

const HELP_BEHIND_M = 1000;
/** Keeps the flag from flickering for a rider who hovers at the limit. */
const HELP_ENDS_M = 950;
const BACK_IN_GROUP_M = 300;
/** Three fixes, so that one odd moment wakes nobody's phone. */
const DROP_CERTAIN_MS = 15 * SECOND_MS;

export interface Standing {
  /** Larger is further ahead. */
  placeM: number;
  /** Since when the rider may need help. */
  flaggedAt: number | null;
  /** Only a rider who left the group for no known reason was dropped by it. */
  contact: 'notSeen' | 'withGroup' | 'dropped';
}

export interface Standings {
  /** Whether places are metres along the route. */
  areOnRoute: boolean;
  medianM: number;
  byRider: ReadonlyMap<string, Standing>;
  sides: ReadonlyMap<string, Side>;
}

export const NO_STANDINGS: Standings = {
  areOnRoute: false,
  medianM: 0,
  byRider: new Map(),
  sides: new Map(),
};

const NOT_SEEN: Standing = { placeM: 0, flaggedAt: null, contact: 'notSeen' };

function updateStanding(
  before: Standing,
  placeM: number,
  behindM: number,
  now: number
): Standing {
  const limitM = before.flaggedAt === null ? HELP_BEHIND_M : HELP_ENDS_M;
  if (behindM <= limitM) {
    const contact = behindM <= BACK_IN_GROUP_M ? 'withGroup' : before.contact;
    return { placeM, flaggedAt: null, contact };
  }
  const flaggedAt = before.flaggedAt ?? now;
  const isDropped =
    before.contact === 'withGroup' && now - flaggedAt >= DROP_CERTAIN_MS;
  return { placeM, flaggedAt, contact: isDropped ? 'dropped' : before.contact };
}

/** We know why the rider is behind, or cannot know that they are. */
function isGapExplained(
  rider: LocatedRider,
  waitedFor: LocatedRider[],
  route: PreparedRoute | null
): boolean {
  return (
    rider.latest.signal !== undefined ||
    rider.latest.status === 'sos' ||
    hasNoGps(rider) ||
    waitedFor.some(other => areBeside(rider, other)) ||
    (rider.latest.status === 'riding' && isOffRoute(route, rider))
  );
}

export function updateStandings(
  before: Standings,
  riders: LocatedRider[],
  { route, isOnline }: { route: PreparedRoute | null; isOnline: boolean },
  now: number
): Standings {
  const joined = riders.filter(({ match }) => match || !route);
  const expected = joined.filter(
    rider => !isExcused(rider.latest.signal) && !hasNoGps(rider)
  );
  const counted = expected.length > 0 ? expected : joined;
  const areOnRoute = route !== null && !hasLeftRoute(counted);
  const wasDropped = (userId: string): boolean =>
    before.byRider.get(userId)?.contact === 'dropped';
  const { places, sides } = areOnRoute
    ? {
        places: placesOnRoute(joined, counted, wasDropped),
        sides: new Map<string, Side>(),
      }
    : placesWithoutRoute(joined, counted, before.sides);
  const medianM =
    forwardMedian(counted.flatMap(({ userId }) => places.get(userId) ?? [])) ??
    0;
  const waitedFor = riders.filter(
    ({ latest }) => asksToWait(latest.signal) || latest.status === 'sos'
  );

  const byRider = new Map<string, Standing>();
  for (const rider of joined) {
    const { userId, match } = rider;
    const placeM = places.get(userId);
    if (placeM === undefined) continue;
    const known = before.byRider.get(userId) ?? NOT_SEEN;
    const behindM = match?.hasArrived ? 0 : medianM - placeM;
    const isBehind = behindM > BACK_IN_GROUP_M;
    // Whoever is behind on the route stays behind if the group then leaves it.
    if (areOnRoute && isBehind) sides.set(userId, -1);

    if (!isOnline) {
      // While I am offline the others only seem to fall back.
      byRider.set(userId, { ...known, placeM });
    } else if (
      isBehind &&
      isGapExplained(rider, waitedFor, areOnRoute ? route : null)
    ) {
      byRider.set(userId, { ...NOT_SEEN, placeM });
    } else {
      byRider.set(userId, updateStanding(known, placeM, behindM, now));
    }
  }
  return { areOnRoute, medianM, byRider, sides };
}

export function newlyDropped(before: Standings, after: Standings): string[] {
  return [...after.byRider.keys()].filter(
    userId =>
      after.byRider.get(userId)?.contact === 'dropped' &&
      before.byRider.get(userId)?.contact !== 'dropped'
  );
}
