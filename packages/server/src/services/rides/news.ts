// Tells a ride's people, and the live map, what has just been committed.

import type { Context } from '../../context';
import { announceChange } from '../announce';
import { notify } from '../notifications/notify';
import type { RideRow } from './access';
import { attendeeIds } from './attendees';

/** `formerIds` are riders who have just lost the ride. */
export async function announceRide(
  context: Context,
  rideId: string,
  formerIds: string[] = []
): Promise<void> {
  await context.bus.publish({ kind: 'rideChanged', rideId });
  const userIds = await attendeeIds(context, rideId, ['going', 'invited']);
  await announceChange(context, [...userIds, ...formerIds], 'rides');
}

export async function notifyOfPlan(
  context: Context,
  ride: RideRow,
  userIds: string[],
  kind: 'rideChanged' | 'rideCancelled'
): Promise<void> {
  await notify(
    context,
    userIds.filter(userId => userId !== ride.organizerId),
    { kind, rideId: ride.id, rideTitle: ride.title }
  );
}

export async function notifyFromRider(
  context: Context,
  ride: RideRow,
  riderId: string,
  userIds: string[],
  kind: 'rideInvitation' | 'crewStarting'
): Promise<void> {
  const rider = await context.db
    .selectFrom('users')
    .select('displayName as riderName')
    .where('id', '=', riderId)
    .executeTakeFirst();
  if (!rider) return;
  await notify(
    context,
    userIds.filter(userId => userId !== riderId),
    { kind, rideId: ride.id, rideTitle: ride.title, riderId, ...rider }
  );
}
