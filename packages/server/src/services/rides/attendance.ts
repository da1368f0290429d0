// Joining and leaving a ride.

import {
  isRecordingPhase,
  LIMITS,
  type Ride,
  type RsvpRequest,
} from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { ApiError } from '../../helpers/errors';
import {
  isOver,
  lockVisibleRide,
  requireOrganizer,
  rideOver,
  type RideRow,
  rideOpenTo,
} from './access';
import { attendeeIds, findAttendee, type AttendeeRow } from './attendees';
import { getRide } from './detail';
import { announceRide } from './news';
import { updateRideState } from './state';

/** Why these riders cannot be added, or null. Call with the ride locked. */
export async function refusalToAdd(
  context: Context,
  ride: RideRow,
  userIds: string[]
): Promise<ApiError | null> {
  if (ride.solo) return new ApiError('forbidden', 'This is a solo ride.');
  const present = await attendeeIds(context, ride.id, ['going', 'invited']);
  if (new Set([...present, ...userIds]).size <= LIMITS.attendees) return null;
  return new ApiError('ride_full', `A ride holds ${LIMITS.attendees} riders.`, {
    limit: LIMITS.attendees,
  });
}

export function writeRsvp(
  { db }: Context,
  rideId: string,
  userId: string,
  rsvp: AttendeeRow['rsvp']
): Promise<AttendeeRow> {
  return db
    .insertInto('attendees')
    .values({ rideId, userId, rsvp })
    .onConflict(conflict =>
      conflict.columns(['rideId', 'userId']).doUpdateSet({ rsvp })
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

function organizerStays(): ApiError {
  return new ApiError('forbidden', 'The organizer is always going.');
}

export async function answerRide(
  context: Context,
  userId: string,
  rideId: string,
  { rsvp }: RsvpRequest
): Promise<Ride> {
  await inTransaction(context, async inner => {
    const ride = await lockVisibleRide(inner, userId, rideId);
    const own = await findAttendee(inner, rideId, userId);
    if (own?.rsvp === rsvp) return;
    if (isOver(ride)) throw rideOver();
    if (ride.organizerId === userId) throw organizerStays();
    if (own?.rsvp === 'going' && isRecordingPhase(own.phase)) {
      throw new ApiError('ride_started', 'Finish your ride first.');
    }
    const joining = rsvp === 'going' ? [userId] : [];
    const refusal = await refusalToAdd(inner, ride, joining);
    if (refusal) throw refusal;
    await writeRsvp(inner, rideId, userId, rsvp);
    await updateRideState(inner, ride);
  });
  await announceRide(context, rideId, [userId]);
  return getRide(context, userId, rideId);
}

/** Saying no to an open ride keeps no place on it once it is closed. */
export async function removeDeclinedStrangers(
  { db }: Context,
  rideId: string
): Promise<void> {
  await sql`
    update attendees set rsvp = 'removed' from rides
    where rides.id = ${rideId} and ride_id = rides.id
      and rsvp = 'declined' and not was_invited
      and not ${rideOpenTo(sql.ref('attendees.userId'))}
  `.execute(db);
}

export async function removeAttendee(
  context: Context,
  userId: string,
  rideId: string,
  attendeeId: string
): Promise<void> {
  const formerIds = await inTransaction(context, async inner => {
    const ride = await lockVisibleRide(inner, userId, rideId);
    requireOrganizer(ride, userId);
    if (attendeeId === userId) throw organizerStays();
    if (!(await findAttendee(inner, rideId, attendeeId))) return [];
    await writeRsvp(inner, rideId, attendeeId, 'removed');
    await updateRideState(inner, ride);
    return [attendeeId];
  });
  await announceRide(context, rideId, formerIds);
}
