// A group's feed as one member may see it, newest first, in one query a page.

import type { Page, Post, SharedTrack } from '@softpedal/shared';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { dateAndId, PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { notFound } from '../../helpers/errors';
import { riderIn } from '../accounts/riders';
import { rideTitleFor } from '../rides/titles';
import { blockedEitherWay } from '../safety/blocks';
import { requireMember } from './access';
import { scopeOnPostedTrack } from './postedTrack';

/** For a query that has the `posts` table. */
export const postMediaIds = sql<string[]>`array(
  select media_id from post_media where post_id = posts.id order by position
)`;

const visibleTrack = sql<SharedTrack | null>`(
  select json_build_object(
    'distanceM', visible_distance_m,
    'movingSeconds', visible_moving_seconds,
    'gainM', visible_gain_m,
    'lines', visible_lines
  )
  from tracks
  where tracks.ride_id = posts.ride_id and tracks.user_id = posts.author_id
)`;

/** False once the photos that were all of a post have been deleted. */
const hasContent = sql<boolean>`(
  posts.ride_id is not null or caption <> '' or ${postMediaIds} <> '{}'
)`;

async function findPosts(
  { db }: Context,
  userId: string,
  conditions: Expression<SqlBool>[]
): Promise<Post[]> {
  const rows = await db
    .selectFrom('posts')
    .leftJoin('rides', 'rides.id', 'posts.rideId')
    .leftJoin('follows', join =>
      join.on('followerId', '=', userId).onRef('followeeId', '=', 'authorId')
    )
    .selectAll('posts')
    .select([
      riderIn('posts.authorId').as('author'),
      postMediaIds.as('mediaIds'),
      rideTitleFor(userId).$castTo<string | null>().as('title'),
    ])
    .select([visibleTrack.as('track'), 'status', 'scope'])
    .where(post => post.and([...conditions, hasContent]))
    .where(post => post.not(blockedEitherWay(userId, post.ref('authorId'))))
    .orderBy('posts.createdAt', 'desc')
    .orderBy('posts.id', 'desc')
    .limit(PAGE_LIMIT)
    .execute();

  return rows.map(({ title, track, status, scope, ...post }) => {
    const allowed = scopeOnPostedTrack({
      isSelf: post.authorId === userId,
      seesPost: true,
      isFollower: status === 'accepted',
      grantedScope: scope,
    });
    return {
      ...post,
      ride: title ? { title, track: allowed?.location ? track : null } : null,
      createdAt: post.createdAt.toISOString(),
    };
  });
}

/** For a caller who has checked that the rider is in the post's group. */
export async function getPost(
  context: Context,
  userId: string,
  postId: string
): Promise<Post> {
  const [post] = await findPosts(context, userId, [sql`posts.id = ${postId}`]);
  if (!post) throw notFound('post');
  return post;
}

async function pageOfPosts(
  context: Context,
  userId: string,
  condition: Expression<SqlBool>,
  cursor: string | undefined
): Promise<Page<Post>> {
  const conditions = [condition];
  const last = readCursor(cursor, dateAndId);
  if (last) {
    conditions.push(sql`(posts.created_at, posts.id) < (${sql.join(last)})`);
  }
  const posts = await findPosts(context, userId, conditions);
  return toPage(posts, post => [post.createdAt, post.id]);
}

export async function listPosts(
  context: Context,
  userId: string,
  groupId: string,
  cursor: string | undefined
): Promise<Page<Post>> {
  await requireMember(context, userId, groupId);
  return pageOfPosts(context, userId, sql`posts.group_id = ${groupId}`, cursor);
}

/** The rides that a rider has posted to the caller's groups, each of them once. */
export function listPostedRides(
  context: Context,
  userId: string,
  authorId: string,
  cursor: string | undefined
): Promise<Page<Post>> {
  const isLatestShare = sql<boolean>`posts.id in (
    select distinct on (ride_id) id from posts join memberships using (group_id)
    where author_id = ${authorId} and user_id = ${userId} and ride_id is not null
    order by ride_id, created_at desc
  )`;
  return pageOfPosts(context, userId, isLatestShare, cursor);
}
