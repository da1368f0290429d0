// What a rider tells the group with a tap, before Start or on the road.

import { isClosedPhase, type SignalRequest } from '@softpedal/shared';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { ApiError } from '../../../helpers/errors';
import { announceChange } from '../../announce';
import type { RideRow } from '../access';
import { announceRides } from '../announceRides';
import { findAttendee, type AttendeeRow } from '../attendees';
import { lockVisibleRide } from '../locks';
import { notifyFromRider } from '../news';

/** Those who have started hear it from their own phone. */
async function tellLeadersOfLateness(
  transaction: Context,
  ride: RideRow,
  userId: string
): Promise<void> {
  const leaders = await transaction.db
    .selectFrom('attendees')
    .select('userId')
    .where('rideId', '=', ride.id)
    .where('role', 'is not', null)
    .where('phase', '=', 'waiting')
    .execute();
  const leaderIds = leaders.map(leader => leader.userId);
  const news = { kind: 'runningLate' } as const;
  await notifyFromRider(transaction, ride, leaderIds, news, userId);
}

/** Gives the rider as they were before, or null if nothing has changed. */
async function writeSignal(
  transaction: Context,
  userId: string,
  rideId: string,
  { signal, at }: SignalRequest
): Promise<AttendeeRow | null> {
  const ride = await lockVisibleRide(transaction, userId, rideId);
  if (signal && !ride.may.watch) {
    throw new ApiError('forbidden', 'Only those going can do that.');
  }
  const rider = await findAttendee(transaction, rideId, userId);
  if (!rider || isClosedPhase(rider.phase)) return null;
  const now = transaction.clock.now();
  const signalAt = at && new Date(at) < now ? new Date(at) : now;
  if (rider.signalAt && signalAt < rider.signalAt) return null;

  await transaction.db
    .updateTable('attendees')
    .set({ signal, signalAt })
    .where(row => row.and({ rideId, userId }))
    .execute();
  if (signal === 'late' && rider.signalAt === null) {
    await tellLeadersOfLateness(transaction, ride, userId);
  }
  return signal === rider.signal ? null : rider;
}

/** A press that is older than the last, or arrives after Finish, is ignored. */
export async function setSignal(
  context: Context,
  userId: string,
  rideId: string,
  request: SignalRequest
): Promise<void> {
  const rider = await inTransaction(context, transaction =>
    writeSignal(transaction, userId, rideId, request)
  );
  if (rider?.phase === 'waiting') {
    await announceRides(context, [rideId]);
  } else if (rider) {
    // The others get it in a frame, and need not fetch the ride again.
    await context.bus.publish({ kind: 'rideChanged', rideId });
    await announceChange(context, [userId], 'rides');
  }
}

/** Nobody is late for a ride that has been given a new time. */
export async function clearSignals(
  { db }: Context,
  rideId: string
): Promise<void> {
  await db
    .updateTable('attendees')
    .set({ signal: null, signalAt: null })
    .where('rideId', '=', rideId)
    .where('signalAt', 'is not', null)
    .execute();
}
