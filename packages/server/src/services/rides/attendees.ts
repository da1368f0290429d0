// Looks up the riders on a ride.

import type { Rider, Rsvp } from '@softpedal/shared';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import { photoUrl } from '../accounts/riders';
import { blockedEitherWay } from '../safety/blocks';

export type AttendeeRow = Selectable<Tables['attendees']>;
export type NamedAttendee = AttendeeRow & Omit<Rider, 'id'> & { rsvp: Rsvp };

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

export function attendeesSeenBy(
  { db }: Context,
  viewerId: string,
  rideId: string
): Promise<NamedAttendee[]> {
  return db
    .selectFrom('attendees')
    .innerJoin('users', 'users.id', 'attendees.userId')
    .selectAll('attendees')
    .select(['users.displayName', photoUrl.as('photoUrl')])
    .where('rideId', '=', rideId)
    .where('rsvp', '!=', 'removed')
    .where(blockedEitherWay(viewerId, sql.ref('users.id')), '=', false)
    .orderBy('users.displayName')
    .orderBy('users.id')
    .$narrowType<{ rsvp: Rsvp }>()
    .execute();
}
