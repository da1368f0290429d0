// The order of a group that follows a route: metres along it.

import { metresBetween } from '../geometry/distance';
import { likelyPlaceNear, type RouteMatch } from '../guidance/matching';
import { forwardMedian } from '../common/median';
import type { LocatedRider } from './locatedRider';

/** Stops lie up to this far from the route, so any nearer is no detour. */
const DETOUR_M = 500;

interface JoinedRider extends LocatedRider {
  match: RouteMatch;
}

function hasJoined(rider: LocatedRider): rider is JoinedRider {
  return rider.match !== null;
}

function metresSinceLeaving({ match, point }: JoinedRider): number {
  return match.offM === null ? metresBetween(match.fix, point) : 0;
}

/** Erring backwards never makes anybody else seem dropped. */
function earliestPlace({ match }: JoinedRider): number {
  return likelyPlaceNear(match, 0);
}

function middleOf(riders: JoinedRider[]): JoinedRider | undefined {
  const places = riders.map(earliestPlace);
  return riders[places.indexOf(forwardMedian(places) ?? 0)];
}

/** When most of the group is on a detour, the route says nothing of its order. */
export function hasLeftRoute(riders: LocatedRider[]): boolean {
  const joined = riders.filter(hasJoined);
  const away = joined.filter(rider => metresSinceLeaving(rider) > DETOUR_M);
  return away.length > joined.length / 2;
}

/**
 * The place of each rider who has joined the route. One who could be on either
 * of two passes is put on that nearer the group, unless they have left it.
 */
export function placesOnRoute(
  riders: LocatedRider[],
  counted: LocatedRider[],
  wasDropped: (userId: string) => boolean
): Map<string, number> {
  const joined = riders.filter(hasJoined);
  const group = counted.filter(hasJoined);
  const onRoute = group.filter(({ match }) => match.offM !== null);
  const middle = middleOf(onRoute) ?? middleOf(group);
  if (!middle) return new Map();
  const middleM = earliestPlace(middle);

  const placeOf = (rider: JoinedRider): number => {
    const { userId, latest, match, point, sinceFixM } = rider;
    const isKnownApart = wasDropped(userId) || latest.signal !== undefined;
    const alongM = isKnownApart
      ? match.alongM
      : likelyPlaceNear(match, middleM);
    if (match.offM !== null) return alongM + sinceFixM;
    // Late in a detour, the others say more than the place where it began.
    const toGroupM = metresBetween(point, middle.point);
    return toGroupM < metresSinceLeaving(rider)
      ? Math.max(alongM, middleM - toGroupM)
      : alongM;
  };

  return new Map(joined.map(rider => [rider.userId, placeOf(rider)]));
}
