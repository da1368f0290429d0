// What everyone on a ride is told of the others: an SOS, a call to wait, a rider
// who may need help, and a new regroup point.

import { SECOND_MS } from '../common/time';
import { metresBetween } from '../geometry/distance';
import type { LiveGroup } from '../live/liveGroup';
import { isPointInUse, type RollCall } from '../live/rollCall';
import { asksToWait } from '../rides/signals';
import { isSilent } from '../live/trackedRider';
import { whereaboutsFromMe, whereaboutsOf } from '../live/whereabouts';
import type { Occasion, RiderCall, Scene } from './calls';

const SOS_AGAIN_MS = 30 * SECOND_MS;
/** Those dropped together are flagged within moments of each other. */
const DROPPED_TOGETHER_M = 150;

/** Several riders are placed by the first of them. */
export function callAbout(
  group: LiveGroup,
  kind: RiderCall['kind'],
  userIds: string[]
): RiderCall {
  return { kind, userIds, where: whereaboutsFromMe(group, userIds[0] ?? '') };
}

export function sosOccasions({ group, openedSosIds }: Scene): Occasion[] {
  const occasions: Occasion[] = [];
  for (const [userId, { latest, statusSince }] of group.riders) {
    if (latest.status !== 'sos' || userId === group.myId) continue;
    if (openedSosIds.includes(userId)) continue;
    occasions.push({
      call: callAbout(group, 'sos', [userId]),
      key: `sos ${userId} ${statusSince}`,
      againAfterMs: SOS_AGAIN_MS,
    });
  }
  return occasions;
}

function waitOccasions(group: LiveGroup): Occasion[] {
  const occasions: Occasion[] = [];
  for (const [userId, { latest, signalSince }] of group.riders) {
    if (!asksToWait(latest.signal) || userId === group.myId) continue;
    occasions.push({
      call: callAbout(group, latest.signal, [userId]),
      key: `signal ${userId} ${signalSince}`,
    });
  }
  return occasions;
}

function helpOccasions(group: LiveGroup, now: number): Occasion[] {
  const standings = [...group.standings.byRider].filter(
    ([userId]) => userId !== group.myId
  );
  const keyOf = (userId: string): string =>
    `help ${userId} ${group.situations.byRider.get(userId)?.companySince}`;
  const myPlaceM = group.standings.byRider.get(group.myId)?.placeM ?? Infinity;

  return standings.flatMap(([userId, { contact, flaggedAt, placeM }]) => {
    const rider = group.riders.get(userId);
    if (!rider || contact !== 'dropped' || flaggedAt === null) return [];
    const isWith = (otherM: number): boolean =>
      Math.abs(otherM - placeM) <= DROPPED_TOGETHER_M;
    if (isWith(myPlaceM)) return [];
    const userIds = standings
      .filter(([, other]) => isWith(other.placeM))
      .map(([otherId]) => otherId);
    const kind = isSilent(rider, now) ? 'unheard' : 'mayNeedHelp';
    const call = callAbout(group, kind, userIds);
    return { call, key: keyOf(userId), covers: userIds.map(keyOf) };
  });
}

function regroupOccasion(
  { myId, located, standings }: LiveGroup,
  { point, alongM }: RollCall
): Occasion {
  const me = located.get(myId);
  const mine = standings.byRider.get(myId);
  const separation = {
    gapM: mine && alongM !== null ? alongM - mine.placeM : null,
    awayM: me ? metresBetween(me.point, point) : null,
  };
  const where = whereaboutsOf(separation, true);
  return {
    call: { kind: 'regroup', note: point.note, where },
    key: `regroup ${point.id}`,
  };
}

export function groupOccasions(group: LiveGroup, now: number): Occasion[] {
  return [
    ...waitOccasions(group),
    ...helpOccasions(group, now),
    ...group.rollCalls
      .filter(call => isPointInUse(call) && call.point.creatorId !== group.myId)
      .map(call => regroupOccasion(group, call)),
  ];
}
