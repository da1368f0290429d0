// Every change to a ride or its riders locks the ride first. To rule out
// deadlocks, a transaction locks accounts, then groups, then series, then rides.

import { sql, type Expression, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { notFound } from '../../helpers/errors';
import { findVisibleRide, type RideAccess, type RideRow } from './access';

/** Riders move between pace groups, so it locks each ride's whole event. */
export async function lockRides(
  { db }: Context,
  which: Expression<SqlBool>
): Promise<RideRow[]> {
  const rides = db.selectFrom('rides').where(which);
  await db
    .selectFrom('rides')
    .select('id')
    .where('eventId', 'in', rides.select('eventId'))
    .orderBy('createdAt')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return rides.selectAll().orderBy('startsAt').execute();
}

export async function lockRide(
  transaction: Context,
  rideId: string
): Promise<RideRow> {
  const [ride] = await lockRides(transaction, sql`id = ${rideId}`);
  if (!ride) throw notFound('ride');
  return ride;
}

export async function lockVisibleRide(
  transaction: Context,
  userId: string,
  rideId: string
): Promise<RideAccess> {
  await lockRide(transaction, rideId);
  return findVisibleRide(transaction, userId, rideId);
}

/** Gives its pace groups. */
export function lockEvent(
  transaction: Context,
  eventId: string
): Promise<RideRow[]> {
  return lockRides(
    transaction,
    sql`event_id = ${eventId} and deleted_at is null`
  );
}
