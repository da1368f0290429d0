// What the dashboard says of each rider.

import type { LatLng } from '../../geometry/distance';
import { isFixStale } from '../../guidance/motion';
import type { RiderStatus } from '../../rides/frames';
import type { LiveGroup } from '../liveGroup';
import {
  areBeside,
  isMoving,
  isOffRoute,
  type LocatedRider,
} from '../locatedRider';
import { asksToWait, type Signal } from '../../rides/signals';
import type { Situation } from '../situations';
import { hasNoGps, isSilent, type TrackedRider } from '../trackedRider';
import { separationOf, type Separation } from '../whereabouts';

export interface RiderView extends Separation {
  userId: string;
  isMe: boolean;
  status: RiderStatus;
  signal: Signal | null;
  /** Why they are not riding with the group. */
  trouble: Situation['trouble'];
  /** Who is with a rider who has asked the group to wait. */
  companionIds: string[];
  mayNeedHelp: boolean;
  isOffRoute: boolean;
  hasNoGps: boolean;
  /** Never while I am the one offline. */
  isSignalLost: boolean;
  /** I have been offline too long to say where they are, or who is ahead. */
  isOutOfDate: boolean;
  /** Since the last contact. */
  silentMs: number;
  /** Null unless their phone reports with a position that has grown old. */
  positionAgeMs: number | null;
  point: LatLng | null;
  speedKmh: number | null;
  powerW: number | null;
}

function companionsOf({ located }: LiveGroup, userId: string): string[] {
  const rider = located.get(userId);
  if (!rider || !asksToWait(rider.latest.signal)) return [];
  return [...located.values()]
    .filter(other => areBeside(rider, other))
    .map(other => other.userId);
}

/** Standing with someone who has asked us to wait is a stop from the first moment. */
function troubleOf(
  { situations }: LiveGroup,
  rider: LocatedRider,
  awaited: LocatedRider[]
): RiderView['trouble'] {
  const isHeldUp =
    !isMoving(rider) &&
    awaited.some(other => other === rider || areBeside(rider, other));
  if (isHeldUp) return 'stopped';
  return situations.byRider.get(rider.userId)?.trouble ?? null;
}

function viewOf(
  group: LiveGroup,
  rider: TrackedRider,
  awaited: LocatedRider[],
  now: number
): RiderView {
  const { latest, motion, heardAt } = rider;
  const { userId, status } = latest;
  const isMe = userId === group.myId;
  const located = group.located.get(userId);
  const { gapM, awayM } = separationOf(group, userId);
  const isUnheard = isSilent(rider, now);
  const isExpected = !isMe && status !== 'finished' && status !== 'notSharing';
  const isOutOfDate = isUnheard && isExpected && !group.isOnline;
  const hasOldFix = motion !== null && isFixStale(motion, heardAt);
  const hasFigures = !isUnheard && !hasOldFix;
  const flaggedAt = group.standings.byRider.get(userId)?.flaggedAt ?? null;
  return {
    userId,
    isMe,
    status,
    signal: latest.signal ?? null,
    trouble: located ? troubleOf(group, located, awaited) : null,
    companionIds: companionsOf(group, userId),
    mayNeedHelp: flaggedAt !== null,
    isOffRoute: !!located && isOffRoute(group.route, located),
    hasNoGps: hasNoGps(rider),
    isSignalLost: isUnheard && isExpected && group.isOnline,
    isOutOfDate,
    silentMs: now - heardAt,
    positionAgeMs:
      hasOldFix && status !== 'paused' ? now - motion.fixedAt : null,
    point: located?.point ?? null,
    speedKmh: hasFigures ? (latest.speedKmh ?? null) : null,
    powerW: hasFigures ? (latest.powerW ?? null) : null,
    gapM: isOutOfDate ? null : gapM,
    // The way to where an SOS was last seen is always worth telling.
    awayM: isOutOfDate && status !== 'sos' ? null : awayM,
  };
}

export function riderViews(group: LiveGroup, now: number): RiderView[] {
  const awaited = [...group.located.values()].filter(({ latest }) =>
    asksToWait(latest.signal)
  );
  return [...group.riders.values()].map(rider =>
    viewOf(group, rider, awaited, now)
  );
}
