// Blocks, as a condition that any query can use.

import { sql, type Expression, type RawBuilder } from 'kysely';

/** A rider's id, or a column such as `sql.ref('posts.authorId')`. */
type RiderId = string | Expression<unknown>;

export function blockedEitherWay(
  userId: RiderId,
  other: RiderId
): RawBuilder<boolean> {
  return sql<boolean>`coalesce(${other} in (
    select followee_id from follows
    where follower_id = ${userId} and status = 'blocked'
    union all
    select follower_id from follows
    where followee_id = ${userId} and status = 'blocked'
  ), false)`;
}

/** One way only, for what must look as usual to the rider who is blocked. */
export function hasBlocked(
  userId: RiderId,
  other: RiderId
): RawBuilder<boolean> {
  return sql<boolean>`coalesce(${other} in (
    select follower_id from follows
    where followee_id = ${userId} and status = 'blocked'
  ), false)`;
}
