// Passes on the rides and series of an organizer who leaves, so that someone can
// still change or cancel them. It changes nobody's answer and uses no allowance.

import { sql } from 'kysely';
import type { Context } from '../../../context';
import { isOver, type RideRow } from '../access';
import { lockRide } from '../locks';
import { notifyOfRide } from '../news';
import { seriesRoles, updateSeries, type SeriesRow } from '../series/series';
import { markCancelled } from './cancelRide';

async function groupOwnerOf(
  { db }: Context,
  { groupId, visibility }: RideRow | SeriesRow
): Promise<string | null> {
  if (!groupId || visibility === 'private') return null;
  const { ownerId } = await db
    .selectFrom('groups')
    .select('ownerId')
    .where('id', '=', groupId)
    .executeTakeFirstOrThrow();
  return ownerId;
}

/** A leader, or else the group's owner, or else anyone who is going. */
async function heirOf(
  transaction: Context,
  ride: RideRow
): Promise<string | null> {
  const rider = await transaction.db
    .selectFrom('attendees')
    .select(['userId', 'role'])
    .where('rideId', '=', ride.id)
    .where('rsvp', '=', 'going')
    .orderBy(sql`role is distinct from 'leader'`)
    // An organizer who has finished would end the ride for everyone.
    .orderBy(sql`phase in ('finished', 'goneSilent')`)
    .orderBy('userId')
    .executeTakeFirst();
  if (rider?.role === 'leader') return rider.userId;
  return (await groupOwnerOf(transaction, ride)) ?? rider?.userId ?? null;
}

async function handOverSeries(
  transaction: Context,
  series: SeriesRow
): Promise<void> {
  const roles = await seriesRoles(transaction, series.id);
  const organizerId =
    roles.find(({ role }) => role === 'leader')?.userId ??
    (await groupOwnerOf(transaction, series));
  await updateSeries(
    transaction,
    series.id,
    organizerId ? { organizerId, inherited: true } : { status: 'ended' }
  );
}

/** Those of these that the leaver organizes. Take the leaver off them first. */
export async function handOver(
  transaction: Context,
  leaverId: string,
  rides: RideRow[],
  series: SeriesRow[]
): Promise<void> {
  const isTheirs = ({ organizerId }: RideRow | SeriesRow): boolean =>
    organizerId === leaverId;
  for (const own of series.filter(isTheirs)) {
    await handOverSeries(transaction, own);
  }

  const told = new Set<string>();
  for (const before of rides.filter(isTheirs)) {
    // Taking the organizer off may have finished it.
    const ride = isOver(before)
      ? before
      : await lockRide(transaction, before.id);
    const heirId = isOver(ride) ? null : await heirOf(transaction, ride);
    await transaction.db
      .updateTable('rides')
      .set({ organizerId: heirId, inherited: true })
      .where('id', '=', ride.id)
      .execute();
    const isPast =
      ride.state === 'planned' && ride.startsAt < transaction.clock.now();
    if (isOver(ride) || isPast) continue;
    if (!heirId) {
      await markCancelled(transaction, [ride], null);
      continue;
    }

    // An heir hears once of an event, and once of a series.
    const keys = [ride.eventId, ride.seriesId ?? ride.id].map(
      id => heirId + id
    );
    if (!keys.some(key => told.has(key))) {
      await notifyOfRide(transaction, ride, [heirId], {
        kind: 'rideHandedOver',
      });
    }
    keys.forEach(key => told.add(key));
  }
}
