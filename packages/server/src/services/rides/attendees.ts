// Looks up the riders on a ride.

import { INTERESTED_RSVPS, type Rider, type Rsvp } from '@softpedal/shared';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import { photoUrlFor } from '../accounts/riders';
import { blockedEitherWay } from '../safety/blocks';
import type { RideRow } from './access';

export type AttendeeRow = Selectable<Tables['attendees']>;

export interface NamedAttendee extends AttendeeRow, Omit<Rider, 'id'> {
  /** Either way, with the viewer. */
  isBlocked: boolean;
}

export function findAttendee(
  { db }: Pick<Context, 'db'>,
  rideId: string,
  userId: string
): Promise<AttendeeRow | undefined> {
  return db
    .selectFrom('attendees')
    .selectAll()
    .where('rideId', '=', rideId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** A rider is going on one of an event's pace groups at most. */
export function findPlaceInEvent(
  { db }: Context,
  { eventId }: RideRow,
  userId: string
): Promise<AttendeeRow | undefined> {
  return db
    .selectFrom('attendees')
    .innerJoin('rides', 'rides.id', 'attendees.rideId')
    .selectAll('attendees')
    .where(row => row.and({ eventId, userId, rsvp: 'going' }))
    .executeTakeFirst();
}

/** With `about`, it leaves out those who must hear nothing of that rider. */
export async function attendeeIds(
  { db }: Context,
  rideId: string,
  answers: Rsvp[],
  about?: string
): Promise<string[]> {
  let query = db
    .selectFrom('attendees')
    .select('userId')
    .where('rideId', '=', rideId)
    .where('rsvp', 'in', answers);
  if (about) {
    query = query.where(blockedEitherWay(about, sql.ref('userId')), '=', false);
  }
  return (await query.execute()).map(row => row.userId);
}

function withOrganizer({ organizerId }: RideRow, userIds: string[]): string[] {
  return organizerId ? [...new Set([organizerId, ...userIds])] : userIds;
}

/** Those who hear of a change to the plan. */
export async function interestedIds(
  context: Context,
  ride: RideRow
): Promise<string[]> {
  const riderIds = await attendeeIds(context, ride.id, INTERESTED_RSVPS);
  return withOrganizer(ride, riderIds);
}

export async function leaderAndOrganizerIds(
  { db }: Context,
  ride: RideRow
): Promise<string[]> {
  const leaders = await db
    .selectFrom('attendees')
    .select('userId')
    .where('rideId', '=', ride.id)
    .where('role', '=', 'leader')
    .execute();
  const leaderIds = leaders.map(leader => leader.userId);
  return withOrganizer(ride, leaderIds);
}

/** By name, with the waiting list last. The caller picks whom to show. */
export function namedAttendees(
  { db }: Context,
  viewerId: string,
  rideId: string
): Promise<NamedAttendee[]> {
  return db
    .selectFrom('attendees')
    .innerJoin('users', 'users.id', 'attendees.userId')
    .selectAll('attendees')
    .select([
      'users.displayName',
      photoUrlFor(viewerId).as('photoUrl'),
      blockedEitherWay(viewerId, sql.ref('users.id')).as('isBlocked'),
    ])
    .where('rideId', '=', rideId)
    .orderBy('waitingOrder', order => order.nullsFirst())
    .orderBy('users.displayName')
    .orderBy('users.id')
    .execute();
}
