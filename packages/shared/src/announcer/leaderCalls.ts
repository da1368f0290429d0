// What leaders and the back marker are told: who has stopped, strayed, split off,
// is late or has left, and when all are together again.

import { SECOND_MS } from '../common/time';
import type { Bunch } from '../live/bunches';
import type { LiveGroup } from '../live/liveGroup';
import { areBeside, isMoving, type LocatedRider } from '../live/locatedRider';
import { expectedIdsOf } from '../live/trackedRider';
import { isExcused } from '../rides/signals';
import type { Occasion } from './calls';
import { callAbout } from './groupCalls';

const SPLIT_LASTS_MS = 30 * SECOND_MS;

const idsOf = (riders: LocatedRider[]): string[] =>
  riders.map(({ userId }) => userId);

/** The rider first, then whoever is beside them. */
function partyOf({ located }: LiveGroup, rider: LocatedRider): LocatedRider[] {
  const others = [...located.values()];
  return [rider, ...others.filter(other => areBeside(rider, other))];
}

/** I can see it for myself, or one of them has said more than we could. */
function needsNoTelling({ myId }: LiveGroup, party: LocatedRider[]): boolean {
  return party.some(
    ({ userId, latest }) =>
      userId === myId || latest.signal || latest.status === 'sos'
  );
}

const stoppedAt = ({ motion }: LocatedRider): number =>
  motion.rest?.since ?? motion.fixedAt;

const stopKey = (rider: LocatedRider): string =>
  `stopped ${rider.userId} ${stoppedAt(rider)}`;

function stopOccasions(group: LiveGroup, rider: LocatedRider): Occasion[] {
  const party = partyOf(group, rider);
  if (needsNoTelling(group, party)) return [];
  const stopped = party.filter(one => one === rider || !isMoving(one));
  // Taking a signal back does not make news of the stop that it was about.
  if (stopped.some(one => one.signalSince > stoppedAt(one))) return [];
  // A paused phone sends no positions, so its rider may well be moving.
  const isPaused = stopped.every(({ latest }) => latest.status === 'paused');
  const call = callAbout(
    group,
    isPaused ? 'paused' : 'stopped',
    idsOf(stopped)
  );
  return [{ call, key: stopKey(rider), covers: stopped.map(stopKey) }];
}

function strayOccasions(group: LiveGroup, rider: LocatedRider): Occasion[] {
  const party = partyOf(group, rider);
  if (needsNoTelling(group, party)) return [];
  // The last fix on the route stays the same for as long as a rider is off it.
  const keyOf = ({ userId, match }: LocatedRider): string =>
    `strayed ${userId} ${match?.fix.t}`;
  const strays = party.filter(({ match }) => match?.offM === null);
  if (!strays.includes(rider)) return [];
  const call = callAbout(group, 'strayed', idsOf(strays));
  return [{ call, key: keyOf(rider), covers: strays.map(keyOf) }];
}

function riderOccasions(group: LiveGroup, rider: LocatedRider): Occasion[] {
  const { userId } = rider;
  const situation = group.situations.byRider.get(userId);
  if (situation?.trouble === 'stopped') return stopOccasions(group, rider);
  if (situation?.trouble === 'offRoute') return strayOccasions(group, rider);

  const isLatecomer =
    situation?.company === 'notMet' &&
    group.situations.byRider.get(group.myId)?.company === 'together' &&
    typeof group.standings.byRider.get(userId)?.flaggedAt === 'number' &&
    isMoving(rider);
  if (!isLatecomer) return [];
  return [
    { call: callAbout(group, 'chasing', [userId]), key: `late ${userId}` },
  ];
}

function excuseOccasions(group: LiveGroup): Occasion[] {
  const occasions: Occasion[] = [];
  for (const [userId, { latest, signalSince }] of group.riders) {
    if (!isExcused(latest.signal) || userId === group.myId) continue;
    occasions.push({
      call: { kind: latest.signal, userIds: [userId], where: null },
      key: `signal ${userId} ${signalSince}`,
      covers: [`late ${userId}`],
    });
  }
  return occasions;
}

function splitOccasions(
  group: LiveGroup,
  bunch: Bunch,
  now: number
): Occasion[] {
  const { main, byRider } = group.situations;
  if (!main || bunch === main) return [];
  const userIds = bunch.members.map(({ rider }) => rider.userId);
  const situations = userIds.flatMap(userId => byRider.get(userId) ?? []);
  const splitId = userIds.find(
    userId => now - (byRider.get(userId)?.splitSince ?? now) >= SPLIT_LASTS_MS
  );
  if (!splitId || situations.some(({ hasReason }) => hasReason)) return [];

  const keyOf = (userId: string): string =>
    `split ${userId} ${byRider.get(userId)?.companySince}`;
  // I am told of the bunch that I am not in, from its end that is nearer to me.
  const [mine, other] = userIds.includes(group.myId)
    ? [bunch, main]
    : [main, bunch];
  const otherIds = other.members.map(({ rider }) => rider.userId);
  if (other.front.placeM > mine.front.placeM) otherIds.reverse();
  const call = callAbout(group, 'split', otherIds);
  return [{ call, key: keyOf(splitId), covers: userIds.map(keyOf) }];
}

/** `missingIds` are those that I was told had lost the group. */
function reunionOccasions(
  { riders, situations }: LiveGroup,
  missingIds: readonly string[],
  now: number
): Occasion[] {
  if (missingIds.length === 0) return [];
  const expectedIds = expectedIdsOf(riders.values());
  const companyOf = (userId: string): string | undefined =>
    situations.byRider.get(userId)?.company;
  const awaitedIds = expectedIds.filter(id => missingIds.includes(id));
  const isWhole =
    awaitedIds.length > 0 &&
    awaitedIds.every(
      id => companyOf(id) === 'together' && !riders.get(id)?.latest.signal
    ) &&
    expectedIds.every(id => companyOf(id) !== 'apart');
  return isWhole
    ? [{ call: { kind: 'together' }, key: `together ${now}` }]
    : [];
}

export function leaderOccasions(
  group: LiveGroup,
  missingIds: readonly string[],
  now: number
): Occasion[] {
  const { located, situations } = group;
  return [
    ...[...located.values()].flatMap(rider => riderOccasions(group, rider)),
    ...excuseOccasions(group),
    ...situations.bunches.flatMap(bunch => splitOccasions(group, bunch, now)),
    ...reunionOccasions(group, missingIds, now),
  ];
}
