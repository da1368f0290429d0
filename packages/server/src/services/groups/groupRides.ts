// What leaving a group, and coming back, does to a rider's place on its rides.

import { DAY_MS, isRecordingPhase, OVER_STATES } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { fromNow } from '../../helpers/clock';
import { isOver, type RideRow } from '../rides/access';
import { writeRsvp } from '../rides/attendance';
import { lockAndUpdateRideState } from '../rides/state';
import { lockGroup } from './access';

/** A phone with no signal may hold a track of a ride this old. */
const MAYBE_RIDDEN_MS = 30 * DAY_MS;

/** A condition for a query that has the `attendees` table. */
export const hasRidden = sql<boolean>`(phase <> 'waiting' or exists (
  select from samples
  where samples.ride_id = attendees.ride_id and samples.user_id = attendees.user_id
))`;

/** Of the rides that they organize, only those made for the group stay its. */
async function takeOwnRidesAlong(
  { db }: Context,
  userId: string,
  groupId: string
): Promise<void> {
  await sql`
    update rides
    set group_id = null,
      visibility = case visibility when 'public' then 'public' else 'private' end
    where group_id = ${groupId} and organizer_id = ${userId}
      and (solo or visibility <> 'group')
  `.execute(db);
}

/** So that someone can still change or cancel it. */
async function passToOwner(
  context: Context,
  groupId: string,
  ride: RideRow
): Promise<void> {
  const { ownerId } = await lockGroup(context, groupId);
  await context.db
    .updateTable('rides')
    .set({ organizerId: ownerId })
    .where('id', '=', ride.id)
    .execute();
  await writeRsvp(context, ride.id, ownerId, 'going');
}

/**
 * Public rides are open to anyone, so the rider stays on those. A recent ride
 * gets a `removed` row even if they never answered: a late track needs one.
 */
export async function takeOffRides(
  context: Context,
  userId: string,
  groupId: string
): Promise<string[]> {
  const { db, clock } = context;
  await takeOwnRidesAlong(context, userId, groupId);
  const rides = await db
    .selectFrom('rides')
    .selectAll()
    .where('groupId', '=', groupId)
    .where('visibility', '!=', 'public')
    .where(
      sql<boolean>`coalesce(
        (
          select rsvp <> 'removed' from attendees
          where ride_id = rides.id and user_id = ${userId}
        ),
        starts_at > ${fromNow(clock, -MAYBE_RIDDEN_MS)}
          and visibility = 'group' and not solo
      )`
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  const rideIds = rides.map(ride => ride.id);
  await sql`
    insert into attendees (ride_id, user_id, rsvp)
    select unnest(${rideIds}::uuid[]), ${userId}, 'removed'
    on conflict (ride_id, user_id) do update set rsvp = 'removed'
  `.execute(db);
  for (const ride of rides.filter(ride => !isOver(ride))) {
    if (ride.organizerId === userId) await passToOwner(context, groupId, ride);
    await lockAndUpdateRideState(context, ride.id);
  }
  return rideIds;
}

/** They are back on the rides that they rode, and may answer the rest afresh. */
export async function returnToRides(
  context: Context,
  userId: string,
  rideIds: string[]
): Promise<string[]> {
  const wasTakenOff = sql<boolean>`
    user_id = ${userId} and ride_id = any(${rideIds}) and rsvp = 'removed'`;
  await context.db
    .deleteFrom('attendees')
    .where(wasTakenOff)
    .where(place => place.not(hasRidden))
    .execute();
  const ridden = await context.db
    .updateTable('attendees')
    .set({ rsvp: 'going' })
    .where(wasTakenOff)
    .returning(['rideId', 'phase'])
    .execute();
  for (const { rideId, phase } of ridden) {
    if (isRecordingPhase(phase)) await lockAndUpdateRideState(context, rideId);
  }
  return ridden.map(place => place.rideId);
}

/** Years of rides that are over have no live map to tell. */
export async function announceRides(
  { bus, db }: Context,
  rideIds: string[]
): Promise<void> {
  const open = await db
    .selectFrom('rides')
    .select('id as rideId')
    .where(sql<boolean>`id = any(${rideIds})`)
    .where('state', 'not in', OVER_STATES)
    .execute();
  await Promise.all(
    open.map(({ rideId }) => bus.publish({ kind: 'rideChanged', rideId }))
  );
}
