// The list of the other riders. Figures are rounded to what a card can show,
// so that a card changes only when it would look different.

import { MINUTE_MS } from '../../common/time';
import { asksToWait, isExcused } from '../../rides/signals';
import { whereaboutsOf, type Whereabouts } from '../whereabouts';
import type { LiveView } from './liveView';
import type { RiderView } from './riderViews';

export interface RiderCard extends Pick<
  RiderView,
  | 'userId'
  | 'status'
  | 'signal'
  | 'trouble'
  | 'mayNeedHelp'
  | 'isOffRoute'
  | 'hasNoGps'
  | 'isSignalLost'
  | 'speedKmh'
  | 'powerW'
> {
  isOnMap: boolean;
  /** Null unless their signal is lost, or mine. */
  silentMinutes: number | null;
  /** Null unless their phone reports with a position that has grown old. */
  positionMinutes: number | null;
  side: Whereabouts['side'] | null;
  distanceM: number;
}

function urgencyOf(rider: RiderView): number {
  if (rider.status === 'sos') return 5;
  if (rider.mayNeedHelp || asksToWait(rider.signal)) return 4;
  if (rider.status === 'finished') return 0;
  if (isExcused(rider.signal)) return 1;
  return rider.isSignalLost || rider.hasNoGps || rider.trouble ? 3 : 2;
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
    .map(rider => ({ rider, urgency: urgencyOf(rider), bunch: bunchOf(rider) }))
    .sort(
      (a, b) =>
        b.urgency - a.urgency ||
        b.bunch - a.bunch ||
        (a.rider.userId < b.rider.userId ? -1 : 1)
    )
    .map(({ rider }) => ({
      userId: rider.userId,
      status: rider.status,
      signal: rider.signal,
      trouble: rider.trouble,
      mayNeedHelp: rider.mayNeedHelp,
      isOffRoute: rider.isOffRoute,
      hasNoGps: rider.hasNoGps,
      isSignalLost: rider.isSignalLost,
      speedKmh: rider.speedKmh,
      powerW: rider.powerW,
      isOnMap: rider.point !== null,
      silentMinutes:
        rider.isSignalLost || rider.isOutOfDate
          ? Math.floor(rider.silentMs / MINUTE_MS)
          : null,
      positionMinutes:
        rider.positionAgeMs === null
          ? null
          : Math.round(rider.positionAgeMs / MINUTE_MS),
      ...(whereaboutsOf(rider, isFromMe) ?? { side: null, distanceM: 0 }),
    }));
}
