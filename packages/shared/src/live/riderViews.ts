// What the dashboard says of each rider.

import { metresBetween, type LatLng } from '../geometry/distance';
import type { RiderStatus } from '../rides/frames';
import type { LiveGroup } from './liveGroup';
import { isSilent, locateRiders } from './trackedRider';

export interface RiderView {
  userId: string;
  isMe: boolean;
  status: RiderStatus;
  mayNeedHelp: boolean;
  /** Never while I am the one offline. */
  isSignalLost: boolean;
  /** I have been offline too long to say where they are, or who is ahead. */
  isOutOfDate: boolean;
  /** Since the last contact. */
  silentMs: number;
  point: LatLng | null;
  speedKmh: number | null;
  powerW: number | null;
  /** Ahead of me, or behind if negative; of the group when I have no place in it. */
  gapM: number | null;
  /** The straight distance from me, for when there is no gap to tell. */
  awayM: number | null;
}

function gapOf(
  { myId, standings }: LiveGroup,
  userId: string,
  awayM: number | null
): number | null {
  const theirs = standings.byRider.get(userId);
  const mine = standings.byRider.get(myId);
  if (!theirs) return null;
  if (!mine) return theirs.placeM - standings.medianM;
  const gapM = theirs.placeM - mine.placeM;
  return standings.areOnRoute || awayM === null
    ? gapM
    : Math.sign(gapM) * awayM;
}

function urgency({ status, mayNeedHelp, gapM }: RiderView): number {
  if (status === 'sos') return 3;
  if (mayNeedHelp) return 2;
  return gapM === null ? 0 : 1;
}

/** Those in trouble first, then from the front to the back, then the rest. */
export function riderViews(group: LiveGroup, now: number): RiderView[] {
  const located = locateRiders(group.riders.values(), now);
  const points = new Map(located.map(({ userId, point }) => [userId, point]));
  const myPoint = points.get(group.myId);
  return [...group.riders.values()]
    .map((rider): RiderView => {
      const { userId, status, speedKmh = null, powerW = null } = rider.latest;
      const isMe = userId === group.myId;
      const point = points.get(userId) ?? null;
      const awayM = myPoint && point ? metresBetween(myPoint, point) : null;
      const isStale = isSilent(rider, now);
      const isExpected =
        !isMe && status !== 'finished' && status !== 'notSharing';
      const isOutOfDate = isStale && isExpected && !group.isOnline;
      const flaggedAt = group.standings.byRider.get(userId)?.flaggedAt ?? null;
      return {
        userId,
        isMe,
        status,
        mayNeedHelp: flaggedAt !== null,
        isSignalLost: isStale && isExpected && group.isOnline,
        isOutOfDate,
        silentMs: now - rider.heardAt,
        point,
        speedKmh: isStale ? null : speedKmh,
        powerW: isStale ? null : powerW,
        gapM: isOutOfDate ? null : gapOf(group, userId, awayM),
        // The way to where an SOS was last seen is always worth telling.
        awayM: isOutOfDate && status !== 'sos' ? null : awayM,
      };
    })
    .sort((a, b) => urgency(b) - urgency(a) || (b.gapM ?? 0) - (a.gapM ?? 0));
}
