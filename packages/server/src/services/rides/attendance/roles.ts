// Names a ride's leaders and back marker, and lets a waiting rider in.

import type { AttendeeChanges, Ride, RideRole } from '@softpedal/shared';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { ApiError, notFound } from '../../../helpers/errors';
import { blockedEitherWay } from '../../safety/blocks';
import {
  closedToRiders,
  isOver,
  requireManager,
  type RideAccess,
  type RideRow,
} from '../access';
import { announcePlans } from '../announceRides';
import { findAttendee } from '../attendees';
import { getRide } from '../detail';
import { notifyFromRider, notifyOfRide } from '../news';
import { lockDates } from '../planning/scope';
import { resetRecordings } from '../riding/recordings';
import { requireSeriesManager, writeSeriesRole } from '../series/series';
import { refuseIfOutWithOthers } from './answers';
import { requireAcquaintances } from './invitations';
import { givePlace, rebalanceEvent, requireRiderLimit } from './places';
import { updatePlaces } from './writer';

function riderDeclined(): ApiError {
  return new ApiError('rider_declined', 'They have said that they cannot go.');
}

/** A role comes with a place, even on a full ride. Call with the ride locked. */
export async function giveRole(
  transaction: Context,
  ride: RideRow,
  riderId: string,
  role: RideRole
): Promise<void> {
  const rider = await findAttendee(transaction, ride.id, riderId);
  if (rider?.rsvp !== 'going') await givePlace(transaction, ride, riderId);
  // Or a Finish of theirs from before would now end the ride for everyone.
  if (rider && ride.state === 'planned') {
    await resetRecordings(transaction, ride.id, [riderId]);
  }
  await updatePlaces(transaction, [ride.id], [riderId], { role });
}

/** Someone who is on the ride, or else whom the caller could invite to it. */
async function requireAppointable(
  transaction: Context,
  ride: RideRow,
  userId: string,
  riderId: string
): Promise<void> {
  const rider = await findAttendee(transaction, ride.id, riderId);
  if (rider?.rsvp === 'declined') throw riderDeclined();
  if (!rider?.rsvp) await requireAcquaintances(transaction, userId, [riderId]);
  const blocked = await transaction.db
    .selectNoFrom([
      blockedEitherWay(riderId, userId).as('withCaller'),
      blockedEitherWay(riderId, ride.organizerId ?? userId).as('withOrganizer'),
    ])
    .executeTakeFirstOrThrow();
  if (blocked.withCaller || blocked.withOrganizer) throw notFound('rider');
}

/** `giveRole` at the wish of `userId`, of which the rider is told. */
export async function appoint(
  transaction: Context,
  ride: RideRow,
  userId: string,
  { riderId, role }: { riderId: string; role: RideRole }
): Promise<void> {
  if (riderId !== userId) {
    await requireAppointable(transaction, ride, userId, riderId);
  }
  await requireRiderLimit(transaction, ride, [riderId]);
  await refuseIfOutWithOthers(transaction, ride, riderId);
  await giveRole(transaction, ride, riderId, role);
  const news = { kind: 'roleGiven', role } as const;
  await notifyFromRider(transaction, ride, [riderId], news, userId);
}

async function letIn(
  transaction: Context,
  ride: RideAccess,
  riderId: string
): Promise<void> {
  requireManager(ride);
  const rider = await findAttendee(transaction, ride.id, riderId);
  if (rider?.rsvp === 'going') return;
  if (!ride.may.join) throw closedToRiders(ride);
  if (rider?.rsvp === 'declined') throw riderDeclined();
  if (rider?.rsvp !== 'waitlisted') throw notFound('waiting rider');
  await givePlace(transaction, ride, riderId);
  await notifyOfRide(transaction, ride, [riderId], { kind: 'placeGiven' });
}

/** Anyone may step down, and a member may lead a ride that has no leader. */
async function changeRole(
  transaction: Context,
  ride: RideAccess,
  userId: string,
  { riderId, role }: { riderId: string; role: RideRole | null }
): Promise<void> {
  const volunteers = role === 'leader' && ride.may.volunteer;
  if (riderId !== userId || (role && !volunteers)) requireManager(ride);
  if (!role) return updatePlaces(transaction, [ride.id], [riderId], { role });

  const rider = await findAttendee(transaction, ride.id, riderId);
  if (rider?.role === role) return;
  if (!ride.may.join) throw closedToRiders(ride);
  await appoint(transaction, ride, userId, { riderId, role });
}

/** A date that the rider has declined stays declined. */
async function carryRoleTo(
  transaction: Context,
  ride: RideRow,
  { riderId, role }: { riderId: string; role: RideRole | null }
): Promise<void> {
  if (!role) return updatePlaces(transaction, [ride.id], [riderId], { role });
  const rider = await findAttendee(transaction, ride.id, riderId);
  if (isOver(ride) || rider?.rsvp === 'declined') return;
  await giveRole(transaction, ride, riderId, role);
  await rebalanceEvent(transaction, ride.eventId);
}

export async function changeAttendee(
  context: Context,
  userId: string,
  { rideId, riderId }: { rideId: string; riderId: string },
  { role, rsvp, following }: AttendeeChanges
): Promise<Ride> {
  const rideIds = await inTransaction(context, async transaction => {
    const { ride, laterRides, series } = await lockDates(
      transaction,
      userId,
      rideId,
      { following }
    );
    if (rsvp) await letIn(transaction, ride, riderId);
    if (role !== undefined) {
      await changeRole(transaction, ride, userId, { riderId, role });
    }
    await rebalanceEvent(transaction, ride.eventId);
    if (role === undefined || !series) return [rideId];

    const stepsDown = riderId === userId && role === null;
    if (!stepsDown) await requireSeriesManager(transaction, series, userId);
    await writeSeriesRole(transaction, series, riderId, role);
    for (const later of laterRides) {
      await carryRoleTo(transaction, later, { riderId, role });
    }
    return [ride, ...laterRides].map(({ id }) => id);
  });
  await announcePlans(context, rideIds);
  return getRide(context, userId, rideId);
}
