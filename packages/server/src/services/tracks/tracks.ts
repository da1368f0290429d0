// A track is its owner's alone until they share it to a group. Its members
// then see the part outside the owner's zones, within their scope.

import type { Scope } from '@softpedal/shared';
import type { Context } from '../../context';
import { notFound } from '../../helpers/errors';
import type { Gzipped, GzippedFile } from '../../helpers/gzipped';
import { scopeOnPostedTrack } from '../groups/postedTrack';
import { findAttendee } from '../rides/attendees';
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

async function requireScope(
  context: Context,
  viewerId: string,
  key: TrackKey
): Promise<Scope> {
  const scope = await scopeOnTrack(context, viewerId, key);
  const rider = await findAttendee(context, key.rideId, key.userId);
  if (!rider || !scope?.location) throw notFound('track');

  await context.liveWriter.flush();
  if (rider.phase === 'waiting') {
    await context.db
      .selectFrom('samples')
      .select('t')
      .where(sample => sample.and({ ...key, recorded: true }))
      .limit(1)
      .executeTakeFirstOrThrow(() => notFound('track'));
  }
  return scope;
}

export async function trackAsJson(
  context: Context,
  viewerId: string,
  rideId: string,
  userId: string
): Promise<Gzipped> {
  const scope = await requireScope(context, viewerId, { rideId, userId });
  const view = { rideId, userId, scope, showsHidden: viewerId === userId };
  return context.workers.run('viewAsJson', view, viewerId);
}

/** A file gets passed on, so even the owner's leaves hidden samples out. */
export async function trackAsGpx(
  context: Context,
  viewerId: string,
  rideId: string,
  userId: string
): Promise<GzippedFile> {
  const scope = await requireScope(context, viewerId, { rideId, userId });
  const { title: name } = await context.db
    .selectFrom('rides')
    .select('title')
    .where('id', '=', rideId)
    .executeTakeFirstOrThrow(() => notFound('ride'));
  const view = { rideId, userId, scope, showsHidden: false, name };
  return context.workers.run('viewAsGpx', view, viewerId);
}
