// A track is its owner's alone until they share it to a group. Its members
// then see the part outside the owner's zones, within their scope.

import {
  RECORDING_PHASES,
  type RoutePlan,
  type Scope,
} from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { ApiError, notFound } from '../../helpers/errors';
import type { Gzipped, GzippedFile } from '../../helpers/gzipped';
import { scopeOnPostedTrack } from '../groups/postedTrack';
import { blockedEitherWay } from '../safety/blocks';
import type { TrackKey } from './samples';

async function scopeOnTrack(
  { db }: Context,
  viewerId: string,
  { rideId, userId }: TrackKey
): Promise<Scope | null> {
  const share = await db
    .selectFrom('posts')
    .innerJoin('memberships', 'memberships.groupId', 'posts.groupId')
    .leftJoin('follows', join =>
      join.on('followerId', '=', viewerId).on('followeeId', '=', userId)
    )
    .select(['follows.status', 'follows.scope'])
    .select(blockedEitherWay(viewerId, userId).as('isBlocked'))
    .where('posts.rideId', '=', rideId)
    .where('posts.authorId', '=', userId)
    .where('memberships.userId', '=', viewerId)
    .limit(1)
    .executeTakeFirst();
  return scopeOnPostedTrack({
    isSelf: viewerId === userId,
    seesPost: share !== undefined && !share.isBlocked,
    isFollower: share?.status === 'accepted',
    grantedScope: share?.scope ?? null,
  });
}

/** A track is there from Start, or from its first sample, until it is deleted. */
export async function requireTrack(
  { db, liveWriter }: Context,
  { rideId, userId }: TrackKey
): Promise<void> {
  await liveWriter.flush();
  const isThisOne = sql`ride_id = ${rideId} and user_id = ${userId}`;
  const { rows } = await sql`
    select from attendees where ${isThisOne} and (
      phase = any(${RECORDING_PHASES})
      or exists (select from tracks where ${isThisOne})
      or exists (select from samples where ${isThisOne} and recorded)
    )
  `.execute(db);
  if (rows.length === 0) throw notFound('track');
}

export async function requireOwnTrack(
  context: Context,
  userId: string,
  key: TrackKey
): Promise<void> {
  if (key.userId !== userId)
    throw new ApiError('forbidden', 'Only its rider can do that with a track.');
  await requireTrack(context, key);
}

async function requireScope(
  context: Context,
  viewerId: string,
  key: TrackKey
): Promise<Scope> {
  const scope = await scopeOnTrack(context, viewerId, key);
  if (!scope?.location) throw notFound('track');
  await requireTrack(context, key);
  return scope;
}

/** `whole` has its owner see it untrimmed. */
export async function trackAsJson(
  context: Context,
  viewerId: string,
  key: TrackKey,
  whole = false
): Promise<Gzipped> {
  const scope = await requireScope(context, viewerId, key);
  return viewerId === key.userId
    ? context.workers.run('ownTrackAsJson', { ...key, whole }, viewerId)
    : context.workers.run('viewAsJson', { ...key, scope }, viewerId);
}

/** A file gets passed on, so even the owner's leaves hidden samples out. */
export async function trackAsGpx(
  context: Context,
  viewerId: string,
  key: TrackKey
): Promise<GzippedFile> {
  const scope = await requireScope(context, viewerId, key);
  const { title: name } = await context.db
    .selectFrom('rides')
    .select('title')
    .where('id', '=', key.rideId)
    .executeTakeFirstOrThrow(() => notFound('ride'));
  return context.workers.run('viewAsGpx', { ...key, scope, name }, viewerId);
}

/** Nothing is saved. Others may come to see a route, so zones are left out. */
export async function trackAsRoute(
  context: Context,
  userId: string,
  key: TrackKey
): Promise<RoutePlan> {
  await requireOwnTrack(context, userId, key);
  const line = await context.workers.run('trackAsLine', key, userId);
  return context.maps.describeLine(line, userId);
}
