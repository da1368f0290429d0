// Deletes rides. That never costs another rider their track.

import { DAY_MS } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { fromNow } from '../../../helpers/clock';
import { ApiError } from '../../../helpers/errors';
import { announceChange } from '../../announce';
import { releaseRideMedia } from '../../media/removal';
import { isOver, requireManager, type RideRow } from '../access';
import { announcePlans } from '../announceRides';
import { clearAnswers, updatePlaces } from '../attendance/writer';
import { interestedIds } from '../attendees';
import { lockVisibleRide } from '../locks';
import { updateRideState } from '../state';
import { markCancelled } from './cancelRide';

/** How long a deleted ride waits for a track from a phone that is offline. */
const KEEP_DELETED_MS = 90 * DAY_MS;

async function refuseDuringSos({ db }: Context, rideId: string): Promise<void> {
  const inSos = await db
    .selectFrom('attendees')
    .select('userId')
    .where('rideId', '=', rideId)
    .where('sosActive', '=', true)
    .executeTakeFirst();
  if (inSos) throw new ApiError('ride_in_sos', 'This ride has an open SOS.');
}

/**
 * Leaves the ride to those who rode it, and tells the rest that it is off.
 * Call with it locked. Gives its riders, to pass on to `announcePlans`.
 */
export async function markDeleted(
  transaction: Context,
  ride: RideRow,
  causedBy: string | null
): Promise<string[]> {
  const { db, clock } = transaction;
  const riderIds = await interestedIds(transaction, ride);
  if (!isOver(ride) && ride.startsAt > clock.now()) {
    await markCancelled(transaction, [ride], causedBy);
  }
  await clearAnswers(transaction, [ride.id], sql`phase = 'waiting'`);
  await updatePlaces(transaction, [ride.id], riderIds, { role: null });
  const { state } = await updateRideState(transaction, ride.id);
  await db
    .updateTable('rides')
    .set({
      organizerId: null,
      deletedAt: clock.now(),
      state: state === 'planned' ? 'cancelled' : state,
    })
    .where('id', '=', ride.id)
    .execute();
  return riderIds;
}

async function eraseOwnRecording(
  transaction: Context,
  userId: string,
  rideId: string
): Promise<void> {
  await sql`
    with own_track as (
      delete from tracks where ride_id = ${rideId} and user_id = ${userId}
    ), own_posts as (
      delete from posts where ride_id = ${rideId} and author_id = ${userId}
    )
    delete from attendees where ride_id = ${rideId} and user_id = ${userId}
  `.execute(transaction.db);
  await releaseRideMedia(transaction, userId, rideId);
}

export async function deleteRide(
  context: Context,
  userId: string,
  rideId: string
): Promise<void> {
  const riderIds = await inTransaction(context, async transaction => {
    const ride = await lockVisibleRide(transaction, userId, rideId);
    requireManager(ride);
    await refuseDuringSos(transaction, rideId);
    await eraseOwnRecording(transaction, userId, rideId);
    const riderIds = await markDeleted(transaction, ride, userId);
    // Nobody else can have ridden it, so there is no track to wait for.
    await sql`
      delete from rides
      where id = ${rideId} and (solo or visibility = 'private')
        and not exists (select from attendees where ride_id = ${rideId})
    `.execute(transaction.db);
    return riderIds;
  });
  await announcePlans(context, [rideId], riderIds);
  await announceChange(
    context,
    [userId],
    'rides',
    'tracks',
    'posts',
    'media',
    'account'
  );
}

export async function purgeDeletedRides({ db, clock }: Context): Promise<void> {
  await sql`
    delete from rides
    where deleted_at < ${fromNow(clock, -KEEP_DELETED_MS)}
      and not exists (select from tracks where ride_id = rides.id)
  `.execute(db);
}
