// A rider's own answer to a ride.

import {
  isRecordingPhase,
  type Ride,
  type RsvpRequest,
} from '@softpedal/shared';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { ApiError } from '../../../helpers/errors';
import { notifyOfLeavingInSos } from '../../sos/sosNews';
import { closedToRiders, type RideAccess, type RideRow } from '../access';
import { announceAnswer, announcePlans } from '../announceRides';
import { findPlaceInEvent } from '../attendees';
import { getRide } from '../detail';
import { lockVisibleRide } from '../locks';
import { notifyFromRider } from '../news';
import {
  givePlace,
  hasFreePlace,
  rebalanceEvent,
  requireRiderLimit,
} from './places';
import { updatePlaces, writeAnswer } from './writer';

/** Moving them would take them, and any SOS, from the group they are with. */
export async function refuseIfOutWithOthers(
  context: Context,
  ride: RideRow,
  userId: string
): Promise<void> {
  const place = await findPlaceInEvent(context, ride, userId);
  if (!place || place.rideId === ride.id) return;
  if (place.sosActive) {
    throw new ApiError('ride_in_sos', 'In SOS with another pace group.');
  }
  if (isRecordingPhase(place.phase)) {
    throw new ApiError('ride_started', 'Still out with another pace group.');
  }
}

async function answerGoing(
  transaction: Context,
  ride: RideAccess,
  userId: string
): Promise<void> {
  if (ride.myRsvp === 'waitlisted') return;
  if (ride.myRsvp === 'going') {
    await updatePlaces(transaction, [ride.id], [userId], { askedAgain: false });
    return;
  }
  if (!ride.may.join) throw closedToRiders(ride);
  await requireRiderLimit(transaction, ride, [userId]);
  await refuseIfOutWithOthers(transaction, ride, userId);
  if (await hasFreePlace(transaction, ride)) {
    await givePlace(transaction, ride, userId);
  } else {
    await writeAnswer(transaction, ride, userId, 'waitlisted');
  }
}

/** The one of the event's pace groups that this rider leads. */
function findLedRide(
  { db }: Context,
  { eventId }: RideRow,
  userId: string
): Promise<RideRow | undefined> {
  return db
    .selectFrom('rides')
    .innerJoin('attendees', 'attendees.rideId', 'rides.id')
    .selectAll('rides')
    .where(row =>
      row.and({ eventId, userId, role: 'leader', state: 'planned' })
    )
    .executeTakeFirst();
}

async function notifyIfNoLongerLeading(
  transaction: Context,
  led: RideRow,
  userId: string
): Promise<void> {
  if (!led.organizerId || (await findLedRide(transaction, led, userId))) return;
  const news = { kind: 'leaderLeft' } as const;
  await notifyFromRider(transaction, led, [led.organizerId], news, userId);
}

export async function answerRide(
  context: Context,
  userId: string,
  rideId: string,
  { rsvp }: RsvpRequest
): Promise<Ride> {
  const wasLeading = await inTransaction(context, async transaction => {
    const ride = await lockVisibleRide(transaction, userId, rideId);
    const led = await findLedRide(transaction, ride, userId);
    if (rsvp === 'going') {
      await answerGoing(transaction, ride, userId);
    } else {
      if (!ride.may.decline) throw closedToRiders(ride);
      await notifyOfLeavingInSos(transaction, [rideId], userId);
      await writeAnswer(transaction, ride, userId, 'declined');
    }
    if (led) await notifyIfNoLongerLeading(transaction, led, userId);
    await rebalanceEvent(transaction, ride.eventId);
    return led !== undefined;
  });
  // The group's cards name the leader too.
  if (wasLeading) await announcePlans(context, [rideId]);
  else await announceAnswer(context, rideId);
  return getRide(context, userId, rideId);
}
