// Keeps a ride's state in step with its riders.

import { rideStateOf, type RideState } from '@softpedal/shared';
import type { Context } from '../../context';
import { lockRide, type RideRow } from './access';

/** Call with the ride locked, after a rider's phase or answer has changed. */
export async function updateRideState(
  { db }: Context,
  ride: RideRow
): Promise<RideState> {
  if (ride.state === 'cancelled') return ride.state;
  const going = await db
    .selectFrom('attendees')
    .select(['userId', 'phase', 'phaseAt'])
    .where('rideId', '=', ride.id)
    .where('rsvp', '=', 'going')
    .where('phase', '!=', 'waiting')
    .execute();
  const state = rideStateOf(
    going.map(row => ({
      ...row,
      isOrganizer: row.userId === ride.organizerId,
    })),
    ride.startsAt
  );
  // A ride that took place stays finished when those who rode it leave.
  const staysFinished = ride.state === 'finished' && state === 'planned';
  if (state === ride.state || staysFinished) return ride.state;
  await db
    .updateTable('rides')
    .set({ state })
    .where('id', '=', ride.id)
    .execute();
  return state;
}

/** For a transaction that has changed a ride's attendees by other means. */
export async function lockAndUpdateRideState(
  context: Context,
  rideId: string
): Promise<void> {
  await updateRideState(context, await lockRide(context, rideId));
}
