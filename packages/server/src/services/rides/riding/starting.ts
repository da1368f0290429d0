// What Start does besides changing the rider's phase.

import { HOUR_MS, isEarly } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { fromNow } from '../../../helpers/clock';
import { findRideAccess, type RideRow } from '../access';
import {
  fitsRiderLimit,
  givePlace,
  hasFreePlace,
  rebalanceEvent,
} from '../attendance/places';
import { stopWaiting, updatePlaces, writeAnswer } from '../attendance/writer';
import {
  attendeeIds,
  findAttendee,
  findPlaceInEvent,
  leaderAndOrganizerIds,
  type AttendeeRow,
} from '../attendees';
import { notifyFromRider } from '../news';
import { leads } from '../state';

async function askForPlace(
  transaction: Context,
  ride: RideRow,
  { userId, rsvp, phase }: AttendeeRow
): Promise<void> {
  if (rsvp !== 'waitlisted') {
    await writeAnswer(transaction, ride, userId, 'waitlisted');
  }
  // Only their first Start asks.
  if (phase !== 'waiting') return;
  const leaderIds = await leaderAndOrganizerIds(transaction, ride);
  const news = { kind: 'placeRequested' } as const;
  await notifyFromRider(transaction, ride, leaderIds, news, userId);
}

/** A phone uploads each ride's presses apart, so a Start can be overtaken. */
async function hasChangedGroupSince(
  context: Context,
  ride: RideRow,
  userId: string,
  pressedAt: Date
): Promise<boolean> {
  const place = await findPlaceInEvent(context, ride, userId);
  if (!place?.phaseAt || place.phase === 'waiting') return false;
  return place.phaseAt > pressedAt;
}

/**
 * Start also means "going". A rider who cannot have a place records without
 * one. `rider` is as they were before the press.
 */
export async function joinByStarting(
  transaction: Context,
  ride: RideRow,
  rider: AttendeeRow,
  pressedAt: Date
): Promise<void> {
  const { rideId, userId } = rider;
  if (rider.rsvp === 'going') {
    await updatePlaces(transaction, [rideId], [userId], { askedAgain: false });
    return stopWaiting(transaction, ride, userId);
  }
  if (await hasChangedGroupSince(transaction, ride, userId, pressedAt)) return;
  const access = await findRideAccess(transaction, userId, rideId);
  const fits = await fitsRiderLimit(transaction, ride, [userId]);
  if (!access?.may.join || !fits) return;

  const getsIn = access.may.manage || (await hasFreePlace(transaction, ride));
  if (getsIn) await givePlace(transaction, ride, userId);
  else await askForPlace(transaction, ride, rider);
  await rebalanceEvent(transaction, ride.eventId);
}

/** A route's popularity is the number of different riders who started it. */
export async function countRouteRider(
  { db }: Context,
  { routeId }: RideRow,
  userId: string
): Promise<void> {
  if (!routeId) return;
  await sql`
    with newcomer as (
      insert into route_riders (route_id, user_id)
      values (${routeId}, ${userId})
      on conflict do nothing
      returning route_id
    )
    update routes set rider_count = rider_count + 1
    where id in (select route_id from newcomer)
  `.execute(db);
}

/** The riders hear of the first Start. An early one counts only from a leader. */
export async function notifyOfStart(
  transaction: Context,
  ride: RideRow,
  userId: string
): Promise<void> {
  if (ride.crewNotified || ride.state === 'cancelled') return;
  const rider = await findAttendee(transaction, ride.id, userId);
  if (rider?.rsvp !== 'going' || !rider.phaseAt) return;
  const isStale = rider.phaseAt < fromNow(transaction.clock, -HOUR_MS);
  const isTrial =
    isEarly(rider.phaseAt.getTime(), ride.startsAt.getTime()) &&
    !leads(ride, rider);
  if (isStale || isTrial) return;

  await transaction.db
    .updateTable('rides')
    .set({ crewNotified: true })
    .where('id', '=', ride.id)
    .execute();
  const goingIds = await attendeeIds(transaction, ride.id, ['going']);
  const news = { kind: 'crewStarting' } as const;
  await notifyFromRider(transaction, ride, goingIds, news, userId);
}
