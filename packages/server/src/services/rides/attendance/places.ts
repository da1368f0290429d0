// A ride's places and its waiting list. Call all of these with the ride locked.

import {
  INTERESTED_RSVPS,
  LIMITS,
  OVER_STATES,
  UNDERWAY_STATES,
} from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { ApiError } from '../../../helpers/errors';
import { findStrangers } from '../../live/roster';
import type { RideRow } from '../access';
import { attendeeIds } from '../attendees';
import { notifyFromRider, notifyOfRide } from '../news';
import { updateRideState } from '../state';
import { writeAnswer } from './writer';

/** A condition for a query that has the `rides` table. */
const offersPlace = sql<boolean>`(
  rides.state <> all(${OVER_STATES})
  and (rides.max_riders is null or rides.max_riders > (
    select count(*) from attendees where ride_id = rides.id and rsvp = 'going'
  ))
)`;

export async function hasFreePlace(
  { db }: Context,
  ride: RideRow
): Promise<boolean> {
  const { isFree } = await db
    .selectFrom('rides')
    .select(offersPlace.as('isFree'))
    .where('id', '=', ride.id)
    .executeTakeFirstOrThrow();
  return isFree;
}

/** The most that any ride holds, counting the waiting and the invited too. */
export async function fitsRiderLimit(
  transaction: Context,
  ride: RideRow,
  userIds: string[]
): Promise<boolean> {
  const present = await attendeeIds(transaction, ride.id, INTERESTED_RSVPS);
  const { size } = new Set([...present, ...userIds]);
  return size <= Math.max(LIMITS.attendees, present.length);
}

export async function requireRiderLimit(
  transaction: Context,
  ride: RideRow,
  userIds: string[]
): Promise<void> {
  if (await fitsRiderLimit(transaction, ride, userIds)) return;
  const limit = LIMITS.attendees;
  throw new ApiError('ride_full', `A ride holds ${limit} riders.`, { limit });
}

/** Whether or not one is free. Those who are out hear of a stranger. */
export async function givePlace(
  transaction: Context,
  ride: RideRow,
  userId: string
): Promise<void> {
  await writeAnswer(transaction, ride, userId, 'going');
  if (!UNDERWAY_STATES.includes(ride.state)) return;
  const { strangerToIds } = await findStrangers(transaction, ride.id, userId);
  const news = { kind: 'strangerJoined' } as const;
  await notifyFromRider(transaction, ride, strangerToIds, news, userId);
}

/** Fills free places in the order of waiting, and updates each ride's state. */
export async function rebalanceEvent(
  transaction: Context,
  eventId: string
): Promise<void> {
  const rides = transaction.db
    .selectFrom('rides')
    .where('eventId', '=', eventId);
  const nextInLine = rides
    .innerJoin('attendees as waiting', 'waiting.rideId', 'rides.id')
    .selectAll('rides')
    .select('waiting.userId')
    .where('waiting.rsvp', '=', 'waitlisted')
    .where(offersPlace)
    .orderBy('waiting.waitingOrder')
    .limit(1);

  // One at a time, since a rider who moves up frees a place in another group.
  let next = await nextInLine.executeTakeFirst();
  while (next) {
    const { userId, ...ride } = next;
    await givePlace(transaction, ride, userId);
    await notifyOfRide(transaction, ride, [userId], { kind: 'placeGiven' });
    next = await nextInLine.executeTakeFirst();
  }
  const begun = await rides
    .select('id')
    .where(
      sql<boolean>`(state <> 'planned' or exists (
        select from attendees where ride_id = rides.id and phase <> 'waiting'
      ))`
    )
    .execute();
  for (const { id } of begun) await updateRideState(transaction, id);
}
