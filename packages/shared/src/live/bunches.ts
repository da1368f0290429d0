// Sorts riders who have a place in the group into bunches.

import type { LocatedRider } from './locatedRider';
import type { Standings } from './standings';

/** About 20 seconds of riding. */
const SPLIT_M = 150;

export interface Member {
  rider: LocatedRider;
  placeM: number;
}

export interface Bunch {
  /** From the front to the back. */
  members: Member[];
  front: Member;
  back: Member;
}

/** From the front to the back. */
export function bunchesOf(
  riders: LocatedRider[],
  { byRider }: Standings
): Bunch[] {
  const members = riders
    .flatMap(rider => {
      const standing = byRider.get(rider.userId);
      return standing ? { rider, placeM: standing.placeM } : [];
    })
    .sort((a, b) => b.placeM - a.placeM);

  const bunches: Bunch[] = [];
  for (const member of members) {
    const bunch = bunches.at(-1);
    if (bunch && bunch.back.placeM - member.placeM <= SPLIT_M) {
      bunch.members.push(member);
      bunch.back = member;
    } else {
      bunches.push({ members: [member], front: member, back: member });
    }
  }
  return bunches;
}

/** Of two that are equal, the first. */
export function largestOf<Some extends Bunch>(
  bunches: Some[]
): Some | undefined {
  return [...bunches].sort((a, b) => b.members.length - a.members.length)[0];
}

/** The open road from one bunch to another, which is negative if that is behind. */
export function gapBetween(from: Bunch, to: Bunch): number {
  const aheadM = to.back.placeM - from.front.placeM;
  return aheadM > 0 ? aheadM : Math.min(0, to.front.placeM - from.back.placeM);
}

/** A gap is timed at the pace of whoever has to close it. */
export function chaserOf(one: Bunch, other: Bunch): LocatedRider {
  return (one.front.placeM < other.front.placeM ? one : other).front.rider;
}
