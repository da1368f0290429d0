// Where another rider is, as seen from me.

import { metresBetween } from '../geometry/distance';
import type { LiveGroup } from './liveGroup';
import { isOffRoute } from './locatedRider';

const ALONGSIDE_M = 30;

export interface Whereabouts {
  /** `away` is a straight distance, where ahead and behind have no meaning. */
  side: 'ahead' | 'behind' | 'away' | 'withMe' | 'withGroup';
  /** Rounded to what can be shown or said. */
  distanceM: number;
}

export interface Separation {
  /** Ahead of me, or behind if negative; of the group when I have no place in it. */
  gapM: number | null;
  /** The straight distance from me, for when there is no gap to tell. */
  awayM: number | null;
}

export function separationOf(
  { myId, route, located, standings }: LiveGroup,
  userId: string
): Separation {
  const me = located.get(myId);
  const rider = located.get(userId);
  const awayM = me && rider ? metresBetween(me.point, rider.point) : null;
  const theirs = standings.byRider.get(userId);
  const mine = standings.byRider.get(myId);
  if (!theirs || !rider) return { gapM: null, awayM };
  if (!mine) return { gapM: theirs.placeM - standings.medianM, awayM };

  const gapM = theirs.placeM - mine.placeM;
  if (!standings.areOnRoute) {
    return { gapM: awayM === null ? gapM : Math.sign(gapM) * awayM, awayM };
  }
  const hasStrayed = userId !== myId && isOffRoute(route, rider);
  return { gapM: hasStrayed ? null : gapM, awayM };
}

function roughly(metres: number): number {
  const stepM = metres < 1000 ? 10 : 100;
  return Math.round(metres / stepM) * stepM;
}

export function whereaboutsOf(
  { gapM, awayM }: Separation,
  isGapFromMe: boolean
): Whereabouts | null {
  const metres = gapM ?? awayM;
  if (metres === null) return null;
  if (Math.abs(metres) <= ALONGSIDE_M) {
    const isWithMe = isGapFromMe || gapM === null;
    return { side: isWithMe ? 'withMe' : 'withGroup', distanceM: 0 };
  }
  const distanceM = roughly(Math.abs(metres));
  if (gapM === null) return { side: 'away', distanceM };
  return { side: gapM > 0 ? 'ahead' : 'behind', distanceM };
}

/** Always from me: a gap to the group says nothing to someone outside it. */
export function whereaboutsFromMe(
  group: LiveGroup,
  userId: string
): Whereabouts | null {
  const { gapM, awayM } = separationOf(group, userId);
  const amPlaced = group.standings.byRider.has(group.myId);
  return whereaboutsOf({ gapM: amPlaced ? gapM : null, awayM }, true);
}
