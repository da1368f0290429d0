// Takes riders off rides: by a leader, by a block, or when a ride closes.

import { INTERESTED_RSVPS } from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { ApiError } from '../../../helpers/errors';
import { notifyOfLeavingInSos } from '../../sos/sosNews';
import { isOver, requireManager, rideOpenTo, type RideRow } from '../access';
import { announcePlans } from '../announceRides';
import { findAttendee } from '../attendees';
import { lockRides, lockVisibleRide } from '../locks';
import { notifyOfRide } from '../news';
import {
  deleteRegroupPoints,
  sendRegroupPoints,
} from '../riding/regroupPoints';
import { dropSeriesRoles, lockSeries } from '../series/series';
import { rebalanceEvent } from './places';
import { clearAnswers, writeBar } from './writer';

/**
 * Call with the rides locked. The rider's recordings stay theirs. Gives the
 * ids of the rides that are not over.
 */
export async function takeOffRides(
  transaction: Context,
  rides: RideRow[],
  userId: string
): Promise<string[]> {
  const rideIds = rides.map(ride => ride.id);
  await notifyOfLeavingInSos(transaction, rideIds, userId);
  await clearAnswers(transaction, rideIds, sql`user_id = ${userId}`);
  await deleteRegroupPoints(transaction, rideIds, userId);
  const open = rides.filter(ride => !isOver(ride));
  for (const { eventId } of open) await rebalanceEvent(transaction, eventId);
  return open.map(ride => ride.id);
}

/** Call before the rider is taken off. */
export async function notifyOfRemoval(
  transaction: Context,
  ride: RideRow,
  userId: string
): Promise<void> {
  const rider = await findAttendee(transaction, ride.id, userId);
  if (!rider?.rsvp || !INTERESTED_RSVPS.includes(rider.rsvp)) return;
  await notifyOfRide(transaction, ride, [userId], { kind: 'removedFromRide' });
}

export async function removeAttendee(
  context: Context,
  userId: string,
  rideId: string,
  riderId: string
): Promise<void> {
  await inTransaction(context, async transaction => {
    const ride = await lockVisibleRide(transaction, userId, rideId);
    requireManager(ride);
    if (riderId === userId || riderId === ride.organizerId) {
      throw new ApiError(
        'forbidden',
        'You cannot remove yourself or the organizer.'
      );
    }
    await notifyOfRemoval(transaction, ride, riderId);
    await takeOffRides(transaction, [ride], riderId);
    await writeBar(transaction, rideId, riderId);
  });
  await announcePlans(context, [rideId], [riderId]);
  await sendRegroupPoints(context, rideId);
}

/** A condition on `rides`: the guest is on it only by the host's leave. */
function isGuestOf(hostId: string, guestId: string): RawBuilder<boolean> {
  return sql`exists (
    select from attendees where ride_id = rides.id and user_id = ${guestId}
      and case when rsvp in ('invited', 'declined')
        then ${hostId} in (invited_by, organizer_id)
        else rsvp is not null and organizer_id = ${hostId} and visibility = 'private'
      end
  )`;
}

/**
 * For a block: each loses the other's invitations, and their places on the
 * other's private rides. Gives the rides to announce.
 */
export async function separateRiders(
  transaction: Context,
  oneId: string,
  otherId: string
): Promise<string[]> {
  const { db, clock } = transaction;
  const pair = [oneId, otherId];
  const series = await lockSeries(
    transaction,
    sql`organizer_id = any(${pair})`
  );
  const isCurrent = sql<boolean>`(state <> 'finished' or starts_at > ${clock.now()})`;
  // All of their rides, so that an invitation sent at this moment is not missed.
  await lockRides(
    transaction,
    sql`${isCurrent} and id in (
      select id from rides where organizer_id = any(${pair})
      union select ride_id from attendees where user_id = any(${pair})
    )`
  );

  async function turnAway(hostId: string, guestId: string): Promise<string[]> {
    const hosted = series.filter(({ organizerId }) => organizerId === hostId);
    await dropSeriesRoles(transaction, hosted, guestId);
    const rides = await db
      .selectFrom('rides')
      .selectAll()
      .where(isCurrent)
      .where(isGuestOf(hostId, guestId))
      .execute();
    return takeOffRides(transaction, rides, guestId);
  }
  return [
    ...(await turnAway(oneId, otherId)),
    ...(await turnAway(otherId, oneId)),
  ];
}

/** Saying no to an open ride keeps no way in once it is closed. */
export function dropDeclinedOutsiders(
  transaction: Context,
  rideId: string
): Promise<void> {
  return clearAnswers(
    transaction,
    [rideId],
    sql`rsvp = 'declined' and not was_invited and not exists (
      select from rides
      where id = ${rideId} and ${rideOpenTo(sql.ref('attendees.userId'))}
    )`
  );
}
