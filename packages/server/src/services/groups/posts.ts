// Posting to a group's feed, and taking a post down.

import type { NewPost, Post } from '@softpedal/shared';
import type { Context, BaseContext } from '../../context';
import { inTransaction } from '../../db/database';
import { idTaken, notFound } from '../../helpers/errors';
import { announceChange } from '../announce';
import { requireTrack } from '../tracks/tracks';
import { requireAdmin, requireMember } from './access';
import { announceToGroup } from './announceToGroup';
import { getPost } from './feed';

async function attachOwnPhotos(
  { db }: Context,
  userId: string,
  postId: string,
  mediaIds: string[]
): Promise<void> {
  if (mediaIds.length === 0) return;
  const own = await db
    .selectFrom('media')
    .select('id')
    .where('id', 'in', mediaIds)
    .where('ownerId', '=', userId)
    .where('kind', '=', 'photo')
    .execute();
  if (own.length < mediaIds.length) throw notFound('photo');
  await db
    .insertInto('postMedia')
    .values(
      mediaIds.map((mediaId, position) => ({ postId, mediaId, position }))
    )
    .execute();
}

export async function createPost(
  context: Context,
  userId: string,
  groupId: string,
  { mediaIds, ...post }: NewPost
): Promise<Post> {
  await requireMember(context, userId, groupId);
  if (post.rideId) await requireTrack(context, { rideId: post.rideId, userId });

  await inTransaction(context, async transaction => {
    const { db, clock } = transaction;
    const created = await db
      .insertInto('posts')
      .values({ ...post, groupId, authorId: userId, createdAt: clock.now() })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (created) {
      return attachOwnPhotos(transaction, userId, post.id, [
        ...new Set(mediaIds),
      ]);
    }
    await db
      .selectFrom('posts')
      .select('id')
      .where(repeat => repeat.and({ id: post.id, groupId, authorId: userId }))
      .executeTakeFirstOrThrow(() => idTaken('post'));
  });
  await announceToGroup(context, groupId, 'posts');
  return getPost(context, userId, post.id);
}

/** Whoever wrote it. Its track is no longer shared, and its own photos go. */
export async function removePost(
  context: Pick<BaseContext, 'db' | 'bus'>,
  postId: string
): Promise<void> {
  const post = await context.db
    .deleteFrom('posts')
    .where('id', '=', postId)
    .returning(['groupId', 'authorId'])
    .executeTakeFirst();
  if (!post) return;
  await announceToGroup(context, post.groupId, 'posts', 'tracks');
  await announceChange(context, [post.authorId], 'media', 'account');
}

/** An author can take a post back even after leaving its group. */
export async function deletePost(
  context: Context,
  userId: string,
  postId: string
): Promise<void> {
  const { groupId, authorId } = await context.db
    .selectFrom('posts')
    .select(['groupId', 'authorId'])
    .where('id', '=', postId)
    .executeTakeFirstOrThrow(() => notFound('post'));
  if (authorId !== userId) await requireAdmin(context, userId, groupId);
  await removePost(context, postId);
}
