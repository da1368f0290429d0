// A rider's follow-me link. It is for one recording: after a Finish, a new
// Start does not bring it back.

import { isClosedPhase, type ShareLink } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { notFound } from '../../helpers/errors';
import { newLinkToken } from '../../helpers/secrets';
import { rideOver } from '../rides/access';
import { findAttendee } from '../rides/attendees';
import { toShareLink } from './shareLink';

/** A condition for a query that has `follow_links`. */
export const isOutlived = sql<boolean>`(follow_links.restarted_at is distinct from (
  select own.restarted_at from attendees own
  where own.ride_id = follow_links.ride_id and own.user_id = follow_links.user_id
))`;

export async function getFollowLink(
  context: Context,
  userId: string,
  rideId: string
): Promise<ShareLink> {
  const link = await context.db
    .selectFrom('followLinks')
    .select('token')
    .where(row => row.and({ rideId, userId }))
    .where(row => row.not(isOutlived))
    .executeTakeFirst();
  return toShareLink(context, 'followMe', link);
}

export async function makeFollowLink(
  context: Context,
  userId: string,
  rideId: string
): Promise<ShareLink> {
  const rider = await findAttendee(context, rideId, userId);
  if (!rider) throw notFound('ride');
  if (isClosedPhase(rider.phase)) throw rideOver();
  await sql`
    insert into follow_links (ride_id, user_id, token, restarted_at)
    select ride_id, user_id, ${newLinkToken()}, restarted_at from attendees
    where ride_id = ${rideId} and user_id = ${userId}
    on conflict (ride_id, user_id) do update
    set token = excluded.token, restarted_at = excluded.restarted_at
    where ${isOutlived}
  `.execute(context.db);
  return getFollowLink(context, userId, rideId);
}

export async function withdrawFollowLink(
  { db }: Context,
  userId: string,
  rideId: string
): Promise<void> {
  await db
    .deleteFrom('followLinks')
    .where(row => row.and({ rideId, userId }))
    .execute();
}
