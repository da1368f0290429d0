// What leaving a group, and coming back, does to a rider's place on its rides.

import { sql } from 'kysely';
import type { Context } from '../../context';
import { rideVisibleTo } from '../rides/access';

/**
 * Public rides are open to anyone, so the rider stays on those. Every other
 * ride gets a `removed` row, even one that they never answered: they may have
 * ridden it with no signal, and that row is what lets their track in later.
 */
export async function takeOffRides(
  { db }: Context,
  userId: string,
  groupId: string
): Promise<string[]> {
  const { rows } = await sql<{ rideId: string }>`
    insert into attendees (ride_id, user_id, rsvp)
    select id, ${userId}, 'removed' from rides
    where group_id = ${groupId} and visibility <> 'public'
      and ${rideVisibleTo(userId)}
    on conflict (ride_id, user_id) do update set rsvp = 'removed'
    returning ride_id
  `.execute(db);
  return rows.map(row => row.rideId);
}

/** They are back on the rides that they rode, and may answer the rest afresh. */
export async function returnToRides(
  { db }: Context,
  userId: string,
  rideIds: string[]
): Promise<string[]> {
  const isTheirPlace = sql<boolean>`user_id = ${userId} and ride_id = any(${rideIds}) and rsvp = 'removed'`;
  await db
    .deleteFrom('attendees')
    .where(isTheirPlace)
    .where('phase', '=', 'waiting')
    .execute();
  const ridden = await db
    .updateTable('attendees')
    .set({ rsvp: 'going' })
    .where(isTheirPlace)
    .returning('rideId')
    .execute();
  return ridden.map(place => place.rideId);
}

export async function announceRides(
  { bus }: Context,
  rideIds: string[]
): Promise<void> {
  await Promise.all(
    rideIds.map(rideId => bus.publish({ kind: 'rideChanged', rideId }))
  );
}
