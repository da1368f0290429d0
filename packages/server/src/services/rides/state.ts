// Keeps a ride's state in step with its riders.

import { RIDE_OVERDUE_MS, rideStateOf } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { fromNow } from '../../helpers/clock';
import type { RideRow } from './access';
import { announcePlans } from './announceRides';
import type { AttendeeRow } from './attendees';
import { lockRide } from './locks';

/** Their Start and Finish speak for the whole ride. */
export function leads(
  ride: RideRow,
  rider: Pick<AttendeeRow, 'userId' | 'role'>
): boolean {
  return rider.role === 'leader' || rider.userId === ride.organizerId;
}

/**
 * Call with the ride locked, after a rider's phase, role or answer has changed.
 * Gives the ride as it now stands.
 */
export async function updateRideState(
  { db, clock }: Context,
  rideId: string
): Promise<RideRow> {
  const ride = await db
    .selectFrom('rides')
    .selectAll()
    .where('id', '=', rideId)
    .executeTakeFirstOrThrow();
  if (ride.state === 'cancelled') return ride;
  const going = await db
    .selectFrom('attendees')
    .select(['userId', 'role', 'phase', 'phaseAt'])
    .where('rideId', '=', rideId)
    .where('rsvp', '=', 'going')
    .execute();
  const state = rideStateOf(
    going.map(rider => ({ ...rider, leads: leads(ride, rider) })),
    ride.startsAt.getTime(),
    clock.now().getTime()
  );
  // A ride that took place stays finished when those who rode it leave.
  const staysFinished = ride.state === 'finished' && state === 'planned';
  if (state === ride.state || staysFinished) return ride;
  await db
    .updateTable('rides')
    .set({ state })
    .where('id', '=', rideId)
    .execute();
  return { ...ride, state };
}

/** Finishes the rides that someone rode and the rest never came to. */
export async function finishOverdueRides(context: Context): Promise<void> {
  const overdue = await context.db
    .selectFrom('rides')
    .select('id')
    .where('state', '=', 'planned')
    .where('startsAt', '<=', fromNow(context.clock, -RIDE_OVERDUE_MS))
    .where(
      sql<boolean>`exists (
        select from attendees
        where ride_id = rides.id and rsvp = 'going' and phase <> 'waiting'
      )`
    )
    .execute();
  for (const { id } of overdue) {
    await inTransaction(context, async transaction => {
      await lockRide(transaction, id);
      await updateRideState(transaction, id);
    });
    await announcePlans(context, [id]);
  }
}
