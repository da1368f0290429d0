// What leaving a group does to a rider's part in its rides.

import { sql } from 'kysely';
import type { Context } from '../../../context';
import { involves, isOver } from '../../rides/access';
import { notifyOfRemoval, takeOffRides } from '../../rides/attendance/removal';
import { updatePlaces } from '../../rides/attendance/writer';
import { lockRides } from '../../rides/locks';
import { handOver } from '../../rides/planning/handOver';
import { dropSeriesRoles, lockSeries } from '../../rides/series/series';

/** Their private and solo rides only borrowed the group's bands. */
async function takeOwnRidesAlong(
  { db }: Context,
  userId: string,
  groupId: string
): Promise<void> {
  const isOwn = sql`group_id = ${groupId} and organizer_id = ${userId}`;
  await sql`
    with own_series as (
      update series set group_id = null where ${isOwn} and visibility = 'private'
    )
    update rides
    set group_id = null,
      visibility = case visibility when 'public' then 'public' else 'private' end
    where ${isOwn} and (solo or visibility = 'private')
  `.execute(db);
}

/**
 * Public rides are open to anyone, so the rider stays on those, though not as a
 * leader. Gives the rides to announce.
 */
export async function leaveGroupRides(
  transaction: Context,
  userId: string,
  groupId: string,
  { wasRemoved }: { wasRemoved: boolean }
): Promise<string[]> {
  const ofGroup = sql<boolean>`group_id = ${groupId}`;
  // Every open ride, so that an answer given at this moment is not missed.
  await lockSeries(transaction, ofGroup);
  await lockRides(transaction, sql`${ofGroup} and state <> 'finished'`);
  await takeOwnRidesAlong(transaction, userId, groupId);

  const series = await lockSeries(transaction, ofGroup);
  const rides = await lockRides(
    transaction,
    sql`${ofGroup} and ${involves(userId)}`
  );
  const lost = rides.filter(ride => ride.visibility !== 'public');
  for (const ride of lost) {
    if (wasRemoved && !isOver(ride))
      await notifyOfRemoval(transaction, ride, userId);
  }

  const rideIds = rides.map(ride => ride.id);
  await dropSeriesRoles(transaction, series, userId);
  await updatePlaces(transaction, rideIds, [userId], { role: null });
  await takeOffRides(transaction, lost, userId);
  await handOver(transaction, userId, rides, series);
  return rides.filter(ride => !isOver(ride)).map(ride => ride.id);
}
