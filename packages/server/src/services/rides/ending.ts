// Cancels and deletes rides. Neither ever costs another rider their track.

import { DAY_MS, type Ride } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { fromNow } from '../../helpers/clock';
import { ApiError } from '../../helpers/errors';
import { announceChange } from '../announce';
import {
  lockVisibleRide,
  requireOrganizer,
  rideOver,
  type RideRow,
} from './access';
import { attendeeIds } from './attendees';
import { getRide } from './detail';
import { announceRide, notifyOfPlan } from './news';
import { updateRideState } from './state';

/** How long a deleted ride waits for a track from a phone that is offline. */
const KEEP_DELETED_MS = 90 * DAY_MS;

export async function cancelRide(
  context: Context,
  userId: string,
  rideId: string
): Promise<Ride> {
  const before = await inTransaction(context, async inner => {
    const ride = await lockVisibleRide(inner, userId, rideId);
    requireOrganizer(ride, userId);
    if (ride.state === 'cancelled') return ride;
    if (ride.state === 'finished') throw rideOver();
    if (ride.state !== 'planned') {
      throw new ApiError('ride_started', 'This ride is under way.');
    }
    await inner.db
      .updateTable('rides')
      .set({ state: 'cancelled' })
      .where('id', '=', rideId)
      .execute();
    return ride;
  });

  if (before.state === 'planned') {
    const userIds = await attendeeIds(context, rideId, ['going', 'invited']);
    await notifyOfPlan(context, before, userIds, 'rideCancelled');
  }
  await announceRide(context, rideId);
  return getRide(context, userId, rideId);
}

/** Takes the organizer's part away, and leaves the ride to those who rode. */
async function abandon(
  context: Context,
  userId: string,
  ride: RideRow
): Promise<void> {
  const { db, clock } = context;
  await sql`
    with own_track as (
      delete from tracks where ride_id = ${ride.id} and user_id = ${userId}
    ), own_posts as (
      delete from posts where ride_id = ${ride.id} and author_id = ${userId}
    )
    delete from attendees where ride_id = ${ride.id} and user_id = ${userId}
  `.execute(db);
  await db
    .updateTable('attendees')
    .set({ rsvp: 'removed' })
    .where('rideId', '=', ride.id)
    .where('phase', '=', 'waiting')
    .execute();
  const abandoned = await db
    .updateTable('rides')
    .set({
      organizerId: null,
      deletedAt: clock.now(),
      state: ride.state === 'planned' ? 'cancelled' : ride.state,
    })
    .where('id', '=', ride.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await updateRideState(context, abandoned);
}

async function othersMayHaveRidden(
  { db }: Context,
  ride: RideRow
): Promise<boolean> {
  if (ride.visibility !== 'private' && !ride.solo) return true;
  const other = await db
    .selectFrom('attendees')
    .select('userId')
    .where('rideId', '=', ride.id)
    .where('userId', '!=', ride.organizerId)
    .limit(1)
    .executeTakeFirst();
  return other !== undefined;
}

async function refuseDuringSos({ db }: Context, rideId: string): Promise<void> {
  const inSos = await db
    .selectFrom('attendees')
    .select('userId')
    .where('rideId', '=', rideId)
    .where('sosActive', '=', true)
    .executeTakeFirst();
  if (inSos) throw new ApiError('ride_in_sos', 'This ride has an open SOS.');
}

export async function deleteRide(
  context: Context,
  userId: string,
  rideId: string
): Promise<void> {
  const { ride, userIds } = await inTransaction(context, async inner => {
    const ride = await lockVisibleRide(inner, userId, rideId);
    requireOrganizer(ride, userId);
    await refuseDuringSos(inner, rideId);
    const userIds = await attendeeIds(inner, rideId, ['going', 'invited']);
    if (await othersMayHaveRidden(inner, ride)) {
      await abandon(inner, userId, ride);
    } else {
      await inner.db.deleteFrom('rides').where('id', '=', rideId).execute();
    }
    return { ride, userIds };
  });

  await announceRide(context, rideId, userIds);
  await announceChange(context, [userId], 'tracks', 'posts');
  if (ride.state === 'planned' && ride.startsAt > context.clock.now()) {
    await notifyOfPlan(context, ride, userIds, 'rideCancelled');
  }
}

export async function purgeDeletedRides({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('rides')
    .where('deletedAt', '<', fromNow(clock, -KEEP_DELETED_MS))
    .where(
      sql<boolean>`not exists (select from tracks where ride_id = rides.id)`
    )
    .execute();
}
