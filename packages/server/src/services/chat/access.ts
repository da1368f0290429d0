// Who is in a channel. It is read from the group or the ride each time, so
// leaving or removal ends access at once.

import { INTERESTED_RSVPS } from '@softpedal/shared';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { BaseContext, Context } from '../../context';
import { selectValue } from '../../db/selectValue';
import type { Tables } from '../../db/tables';
import { notFound } from '../../helpers/errors';
import { roleIn } from '../groups/access';
import { findRideAccess } from '../rides/access';

export type ChannelRow = Selectable<Tables['channels']>;

const isOnRide = sql`attendees.rsvp = any(${INTERESTED_RSVPS})`;

/** A subquery, for listing: it starts from the rider's own rows. */
export function channelIdsOf(userId: string): RawBuilder<string> {
  return sql<string>`(
    select theirs.id from memberships
    join channels theirs using (group_id)
    where memberships.user_id = ${userId}
    union all
    select theirs.id from attendees
    join channels theirs using (ride_id)
    where attendees.user_id = ${userId} and ${isOnRide}
    union all
    select theirs.id from rides
    join channels theirs on theirs.ride_id = rides.id
    where rides.organizer_id = ${userId}
    union all
    select theirs.id from channels theirs
    where theirs.first_user_id = ${userId} or theirs.second_user_id = ${userId}
  )`;
}

/** A subquery for a query that has the `channels` table. */
export const channelMembers = sql<{ userId: string; joinedAt: Date }>`(
  select user_id, joined_at from memberships
  where memberships.group_id = channels.group_id
  union all
  select user_id, timestamptz 'epoch' from attendees
  where attendees.ride_id = channels.ride_id and ${isOnRide}
  union all
  select organizer_id, timestamptz 'epoch' from rides
  where rides.id = channels.ride_id and organizer_id is not null and not exists (
    select from attendees
    where attendees.ride_id = rides.id and user_id = organizer_id and ${isOnRide}
  )
  union all
  select channels.first_user_id, timestamptz 'epoch'
  where channels.first_user_id is not null
  union all
  select channels.second_user_id, timestamptz 'epoch'
  where channels.second_user_id is not null
)`;

/** A condition for a query that has the `channels` table. */
export function channelVisibleTo(userId: string): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from ${channelMembers} member where member.user_id = ${userId}
  )`;
}

export async function requireChannel(
  { db }: BaseContext,
  userId: string,
  channelId: string
): Promise<ChannelRow> {
  return db
    .selectFrom('channels')
    .selectAll()
    .where('id', '=', channelId)
    .where(channelVisibleTo(userId))
    .executeTakeFirstOrThrow(() => notFound('channel'));
}

/** An admin of the channel's group, or a leader of its ride. */
export async function moderates(
  context: Context,
  userId: string,
  { groupId, rideId }: Pick<ChannelRow, 'groupId' | 'rideId'>
): Promise<boolean> {
  if (groupId) return (await roleIn(context, userId, groupId)) === 'admin';
  const ride = rideId ? await findRideAccess(context, userId, rideId) : null;
  return ride?.may.manage ?? false;
}

export async function requireMessageIn(
  { db }: BaseContext,
  channelId: string,
  messageId: string
): Promise<void> {
  await db
    .selectFrom('messages')
    .select('id')
    .where('id', '=', messageId)
    .where('channelId', '=', channelId)
    .executeTakeFirstOrThrow(() => notFound('message'));
}

export function idsInChannel(channelId: string): RawBuilder<string[]> {
  return sql`array(
    select member.user_id from channels
    cross join lateral ${channelMembers} member
    where channels.id = ${channelId}
  )`;
}

export function channelMemberIds(
  { db }: BaseContext,
  channelId: string
): Promise<string[]> {
  return selectValue(db, idsInChannel(channelId));
}

/** A change to a message locks its channel first, as a new message does. */
export function lockChannelOf(
  { db }: Pick<BaseContext, 'db'>,
  messageId: string
): Promise<ChannelRow> {
  const holder = db
    .selectFrom('messages')
    .select('channelId')
    .where('id', '=', messageId);
  return db
    .selectFrom('channels')
    .selectAll()
    .where('id', '=', holder)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('message'));
}
