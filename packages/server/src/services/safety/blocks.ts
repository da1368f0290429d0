// Blocks, as a condition that any query can use.

import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Context } from '../../context';

/** A rider's id, or a column such as `sql.ref('posts.authorId')`. */
export type RiderId = string | Expression<unknown>;

export function idsBlockedEitherWay(
  userId: RiderId
): RawBuilder<{ id: string }> {
  return sql`select followee_id as id from follows
    where follower_id = ${userId} and status = 'blocked'
    union all
    select follower_id from follows
    where followee_id = ${userId} and status = 'blocked'`;
}

/** Those whom the rider blocks, and those who block them. */
export async function blockedIds(
  { db }: Context,
  userId: string
): Promise<string[]> {
  const { rows } = await idsBlockedEitherWay(userId).execute(db);
  return rows.map(row => row.id);
}

export function blockedEitherWay(
  userId: RiderId,
  other: RiderId
): RawBuilder<boolean> {
  return sql<boolean>`coalesce(${other} in (${idsBlockedEitherWay(userId)}), false)`;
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
