// The list of the other riders. Figures are rounded to what a card can show,
// so that a card changes only when it would look different.

import { MINUTE_MS } from '../common/time';
import type { LiveView } from './liveView';
import type { RiderView } from './riderViews';

const ALONGSIDE_M = 30;

export interface RiderCard extends Pick<
  RiderView,
  'userId' | 'status' | 'mayNeedHelp' | 'isSignalLost' | 'speedKmh' | 'powerW'
> {
  isOnMap: boolean;
  /** Null unless their signal is lost, or mine. */
  silentMinutes: number | null;
  /** `away` is a straight distance, to a rider with no place in the group. */
  whereabouts: 'ahead' | 'behind' | 'away' | 'withMe' | 'withGroup' | null;
  distanceM: number;
}

function roughly(metres: number): number {
  const stepM = metres < 1000 ? 10 : 100;
  return Math.round(metres / stepM) * stepM;
}

function whereaboutsOf(
  { gapM, awayM }: RiderView,
  isFromMe: boolean
): Pick<RiderCard, 'whereabouts' | 'distanceM'> {
  const metres = gapM ?? awayM;
  if (metres === null) return { whereabouts: null, distanceM: 0 };
  if (Math.abs(metres) <= ALONGSIDE_M) {
    const isWithMe = isFromMe || gapM === null;
    return { whereabouts: isWithMe ? 'withMe' : 'withGroup', distanceM: 0 };
  }
  const distanceM = roughly(Math.abs(metres));
  if (gapM === null) return { whereabouts: 'away', distanceM };
  return { whereabouts: gapM > 0 ? 'ahead' : 'behind', distanceM };
}

function urgencyOf(rider: RiderView): number {
  if (rider.status === 'sos') return 4;
  if (rider.mayNeedHelp) return 3;
  if (rider.isSignalLost) return 2;
  return rider.status === 'finished' ? 0 : 1;
}

/**
 * The worst first, then bunch by bunch from the back. Within a bunch the order
 * is fixed, or rows would swap under the thumb at each change of the lead.
 */
export function riderCards({ riders, strip }: LiveView): RiderCard[] {
  const bunchNumbers = new Map(
    strip.bunches.flatMap(({ userIds }, index) =>
      userIds.map(userId => [userId, index] as const)
    )
  );
  const bunchOf = ({ userId }: RiderView): number =>
    bunchNumbers.get(userId) ?? -1;
  const isFromMe = riders.some(({ isMe, gapM }) => isMe && gapM !== null);

  return riders
    .filter(({ isMe }) => !isMe)
    .sort(
      (a, b) =>
        urgencyOf(b) - urgencyOf(a) ||
        bunchOf(b) - bunchOf(a) ||
        (a.userId < b.userId ? -1 : 1)
    )
    .map(rider => ({
      userId: rider.userId,
      status: rider.status,
      mayNeedHelp: rider.mayNeedHelp,
      isSignalLost: rider.isSignalLost,
      speedKmh: rider.speedKmh,
      powerW: rider.powerW,
      isOnMap: rider.point !== null,
      silentMinutes:
        rider.isSignalLost || rider.isOutOfDate
          ? Math.floor(rider.silentMs / MINUTE_MS)
          : null,
      ...whereaboutsOf(rider, isFromMe),
    }));
}
