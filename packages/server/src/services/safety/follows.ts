// Following. A row is never deleted and only its followee sets its scope, so
// nothing that a follower does wins back what was denied.

import type { Follow, FollowStatus, Scope } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import type { RateLimit } from '../../db/rateLimiter';
import { ApiError, invalidField, notFound } from '../../helpers/errors';
import { lockAccounts } from '../accounts/locks';
import { announceChange, announcePrivacyChange } from '../announce';
import { notify } from '../notifications/notify';
import { getProfile } from './profiles';

export type Pair = Pick<Follow, 'followerId' | 'followeeId'>;

const REQUESTS: RateLimit = { name: 'follow', tries: 300, perSeconds: 3600 };

export async function announceFollows(
  context: Context,
  ...userIds: string[]
): Promise<void> {
  await announcePrivacyChange(context, ...userIds);
  await announceChange(context, userIds, 'follows', 'posts', 'tracks');
}

/** Whether the followee has a new request to answer. */
function storeRequest(context: Context, pair: Pair): Promise<boolean> {
  return inTransaction(context, async transaction => {
    await lockAccounts(transaction, [pair.followerId, pair.followeeId]);
    const them = await getProfile(
      transaction,
      pair.followerId,
      pair.followeeId
    );
    if (them.blocked) {
      throw new ApiError('unblock_first', 'You have blocked this rider.');
    }
    if (them.myFollow) return false;

    const isBlocked = sql<boolean>`follows.status = 'blocked'`;
    const { status } = await transaction.db
      .insertInto('follows')
      .values({ ...pair, status: 'requested' })
      .onConflict(conflict =>
        conflict.columns(['followerId', 'followeeId']).doUpdateSet({
          status: sql`case when ${isBlocked} then 'blocked' else 'requested' end`,
          seemsRequested: isBlocked,
        })
      )
      .returning('status')
      .executeTakeFirstOrThrow();
    if (status !== 'requested') return false;

    const follower = await getProfile(
      transaction,
      pair.followeeId,
      pair.followerId
    );
    await notify(transaction, [pair.followeeId], {
      kind: 'followRequest',
      riderId: pair.followerId,
      riderName: follower.displayName,
    });
    return true;
  });
}

/** A blocked rider gets the same answer as anyone else. */
export async function requestFollow(
  context: Context,
  followerId: string,
  followeeId: string
): Promise<Follow> {
  if (followerId === followeeId) {
    throw invalidField('followeeId', 'that is you');
  }
  await context.rateLimiter.spend(REQUESTS, followerId);
  const pair = { followerId, followeeId };
  const isNew = await storeRequest(context, pair);
  const follower = await getProfile(context, followeeId, followerId);

  await announceChange(context, [followerId], 'follows');
  if (isNew) await announceChange(context, [followeeId], 'follows');
  return follower.theirFollow === 'accepted'
    ? { ...pair, status: 'accepted', scope: follower.scope }
    : { ...pair, status: 'requested', scope: null };
}

async function grantScope(
  context: Context,
  pair: Pair,
  scope: Scope,
  from: FollowStatus[]
): Promise<Follow> {
  await context.db
    .updateTable('follows')
    .set({ status: 'accepted', scope: JSON.stringify(scope) })
    .where(where => where.and(pair))
    .where('status', 'in', from)
    .returning('status')
    .executeTakeFirstOrThrow(() => notFound('follower'));
  await announceFollows(context, pair.followerId, pair.followeeId);
  return { ...pair, status: 'accepted', scope };
}

export function acceptFollower(
  context: Context,
  pair: Pair,
  scope: Scope
): Promise<Follow> {
  return grantScope(context, pair, scope, ['requested', 'accepted']);
}

export function changeScope(
  context: Context,
  pair: Pair,
  scope: Scope
): Promise<Follow> {
  return grantScope(context, pair, scope, ['accepted']);
}

/** A former follower then sees what any other rider on the ride does. */
export async function liftScope(context: Context, pair: Pair): Promise<void> {
  await context.db
    .updateTable('follows')
    .set({ scope: null })
    .where(where => where.and(pair))
    .where('status', '!=', 'accepted')
    .execute();
  await announceFollows(context, pair.followerId, pair.followeeId);
}

/** The follower's side of ending it, which leaves a block of them standing. */
export async function endOwnFollow({ db }: Context, pair: Pair): Promise<void> {
  await db
    .updateTable('follows')
    .set({
      status: sql`case when status = 'blocked' then status else 'ended' end`,
      seemsRequested: false,
    })
    .where(where => where.and(pair))
    .execute();
}

/** Also takes back a request. */
export async function unfollow(context: Context, pair: Pair): Promise<void> {
  await endOwnFollow(context, pair);
  await announceFollows(context, pair.followerId, pair.followeeId);
}

/** Also declines a request. */
export async function removeFollower(
  context: Context,
  pair: Pair
): Promise<void> {
  await context.db
    .updateTable('follows')
    .set({ status: 'ended' })
    .where(where => where.and(pair))
    .where('status', '!=', 'blocked')
    .execute();
  await announceFollows(context, pair.followerId, pair.followeeId);
}
