// What deleting an account does to its rides. A ride that others have joined
// stays whole for them, and passes to one of them unless it is over.

import { sql } from 'kysely';
import type { Context } from '../../context';
import { involves } from '../rides/access';
import { takeOffRides } from '../rides/attendance/removal';
import { lockRides } from '../rides/locks';
import { deleteRide } from '../rides/planning/deleteRide';
import { handOver } from '../rides/planning/handOver';
import { dropSeriesRoles, lockSeries } from '../rides/series/series';

/** As if the organizer had deleted each, so that invitees are told. */
export async function deleteUnjoinedRides(
  context: Context,
  userId: string
): Promise<void> {
  const unjoined = await context.db
    .selectFrom('rides')
    .select('id')
    .where('organizerId', '=', userId)
    .where('solo', '=', false)
    .where(
      sql<boolean>`not exists (
        select from attendees
        where ride_id = rides.id and user_id <> ${userId}
          and (rsvp = 'going' or phase <> 'waiting' or sos_active)
      )`
    )
    // A group's coming ride is handed over, whether or not anyone has answered.
    .where(
      sql<boolean>`not exists (
        select from memberships
        where group_id = rides.group_id and user_id <> ${userId}
          and visibility <> 'private' and state = 'planned'
          and starts_at > ${context.clock.now()}
      )`
    )
    .execute();
  for (const { id } of unjoined) await deleteRide(context, userId, id);
}

/** Gives the unfinished rides that the rider was on. */
export async function leaveRides(
  transaction: Context,
  userId: string
): Promise<string[]> {
  const { db } = transaction;
  await db
    .deleteFrom('rides')
    .where('organizerId', '=', userId)
    .where('solo', '=', true)
    .execute();

  const series = await lockSeries(transaction, sql`organizer_id = ${userId}`);
  const rides = await lockRides(transaction, involves(userId));
  await dropSeriesRoles(transaction, series, userId);
  const unfinishedIds = await takeOffRides(transaction, rides, userId);
  await handOver(transaction, userId, rides, series);
  return unfinishedIds;
}
