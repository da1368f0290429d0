// What deleting an account does to its rides. A ride that others have joined
// stays whole for them, and passes to one of them unless it is over.

import { OVER_STATES } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { RideRow } from '../rides/access';
import { deleteRide } from '../rides/ending';
import { updateRideState } from '../rides/state';

/** As if the organizer had deleted each, so that invitees are told. */
export async function deleteUnjoinedRides(
  context: Context,
  userId: string
): Promise<void> {
  // Their own SOS goes with the account, and must not hold a ride back.
  await context.db
    .updateTable('attendees')
    .set({ sosActive: false })
    .where('userId', '=', userId)
    .where('sosActive', '=', true)
    .execute();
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
    .execute();
  for (const { id } of unjoined) await deleteRide(context, userId, id);
}

/** So that someone can still change or cancel it. With nobody going, it is off. */
async function handOn({ db }: Context, ride: RideRow): Promise<void> {
  const heir = await db
    .selectFrom('attendees')
    .leftJoin('memberships', join =>
      join
        .onRef('memberships.userId', '=', 'attendees.userId')
        .on('memberships.groupId', '=', ride.groupId)
    )
    .select('attendees.userId')
    .where('rideId', '=', ride.id)
    .where('rsvp', '=', 'going')
    // An organizer who has finished would end the ride for everyone.
    .orderBy(sql`phase in ('finished', 'goneSilent')`)
    .orderBy('role')
    .orderBy('joinedAt')
    .limit(1)
    .executeTakeFirst();
  await db
    .updateTable('rides')
    .set(heir ? { organizerId: heir.userId } : { state: 'cancelled' })
    .where('id', '=', ride.id)
    .execute();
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
    .where('rides.state', 'not in', OVER_STATES)
    .orderBy('rides.id')
    .forNoKeyUpdate('rides')
    .execute();
  await db.deleteFrom('attendees').where('userId', '=', userId).execute();
  for (const ride of unfinished) {
    const state = await updateRideState(context, ride);
    if (ride.organizerId === userId && state !== 'finished') {
      await handOn(context, ride);
    }
  }
  return unfinished.map(ride => ride.id);
}
