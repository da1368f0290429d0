// What deleting an account does to its rides and routes. A ride that others
// have joined stays whole for them, with its route and no organizer.

import { sql } from 'kysely';
import type { Context } from '../../context';
import { deleteRide } from '../rides/ending';
import { followRiders } from '../rides/state';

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
          and (rsvp = 'going' or phase <> 'waiting')
      )`
    )
    .execute();
  for (const { id } of unjoined) await deleteRide(context, userId, id);
}

/** Gives the unfinished rides that the rider was on. */
export async function leaveRides(
  context: Context,
  userId: string
): Promise<string[]> {
  const { db } = context;
  await db
    .deleteFrom('rides')
    .where('organizerId', '=', userId)
    .where('solo', '=', true)
    .execute();

  const unfinished = await db
    .selectFrom('rides')
    .innerJoin('attendees', 'attendees.rideId', 'rides.id')
    .selectAll('rides')
    .where('attendees.userId', '=', userId)
    .where('rides.state', 'in', ['planned', 'active', 'paused'])
    .orderBy('rides.id')
    .forNoKeyUpdate('rides')
    .execute();
  await db.deleteFrom('attendees').where('userId', '=', userId).execute();
  for (const ride of unfinished) await followRiders(context, ride);

  await sql`
    update sos_alerts set alerted_ids = array_remove(alerted_ids, ${userId})
    where ${userId} = any(alerted_ids)
  `.execute(db);
  return unfinished.map(ride => ride.id);
}

/** Routes of deleted accounts that are in no library and on no ride. */
export async function purgeOwnerlessRoutes({ db }: Context): Promise<void> {
  await sql`
    delete from routes
    where owner_id is null and deleted_at is not null
      and not exists (select from rides where route_id = routes.id)
  `.execute(db);
}

/** Published routes stay in the community's library. */
export async function giveUpRoutes(
  context: Context,
  userId: string
): Promise<void> {
  await context.db
    .updateTable('routes')
    .set({ ownerId: null, deletedAt: context.clock.now() })
    .where('ownerId', '=', userId)
    .where(eb =>
      eb('visibility', '!=', 'public').or('deletedAt', 'is not', null)
    )
    .execute();
  await purgeOwnerlessRoutes(context);
}
