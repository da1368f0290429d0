// Where each rider stands in the group, who may need help, and who has just
// come off the back.

import { SECOND_MS } from '../common/time';
import { forwardMedian } from './median';
import { hasLeftRoute, placesOnRoute } from './placesOnRoute';
import { placesWithoutRoute, type Side } from './placesWithoutRoute';
import type { LocatedRider } from './trackedRider';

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
  /** Only a rider who was seen with the group can be dropped by it. */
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

export function updateStandings(
  before: Standings,
  riders: LocatedRider[],
  { hasRoute, isOnline }: { hasRoute: boolean; isOnline: boolean },
  now: number
): Standings {
  const areOnRoute = hasRoute && !hasLeftRoute(riders);
  const wasDropped = (userId: string): boolean =>
    before.byRider.get(userId)?.contact === 'dropped';
  const { places, sides } = areOnRoute
    ? {
        places: placesOnRoute(riders, wasDropped),
        sides: new Map<string, Side>(),
      }
    : placesWithoutRoute(
        riders.filter(({ match }) => match || !hasRoute),
        before.sides
      );
  const medianM = forwardMedian([...places.values()]) ?? 0;

  const byRider = new Map<string, Standing>();
  for (const { userId, match } of riders) {
    const placeM = places.get(userId);
    if (placeM === undefined) continue;
    const known = before.byRider.get(userId) ?? {
      placeM,
      flaggedAt: null,
      contact: 'notSeen',
    };
    const behindM = match?.hasArrived ? 0 : medianM - placeM;
    // Whoever is behind on the route stays behind if the group then leaves it.
    if (areOnRoute && behindM > BACK_IN_GROUP_M) sides.set(userId, -1);
    // While I am offline the others only seem to fall back.
    byRider.set(
      userId,
      isOnline
        ? updateStanding(known, placeM, behindM, now)
        : { ...known, placeM }
    );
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
