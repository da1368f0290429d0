// Other riders as one viewer sees them: singly, found by name, and in the
// viewer's own lists.

import {
  idField,
  storableText,
  findsStrangers,
  asSinglePage,
  type FollowStatus,
  type Page,
  type RiderListQuery,
  type RiderProfile,
} from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { wordsIn } from '../../db/search';
import { notFound } from '../../helpers/errors';
import { photoUrlFor } from '../accounts/riders';
import { hasBlocked } from './blocks';

type Condition = RawBuilder<unknown>;

function followerIds(
  userId: string,
  status: FollowStatus | 'blocked'
): RawBuilder<string> {
  return sql`select follower_id from follows
    where followee_id = ${userId} and status = ${status}`;
}

/** Friends are accepted follows in either direction. */
export function friendIds(userId: string): RawBuilder<string> {
  return sql`${followerIds(userId, 'accepted')}
    union select followee_id from follows
    where follower_id = ${userId} and status = 'accepted'`;
}

function fellowMemberIds(userId: string): RawBuilder<string> {
  return sql`select fellow.user_id
    from memberships own join memberships fellow using (group_id)
    where own.user_id = ${userId} and fellow.user_id <> ${userId}
      and not ${hasBlocked(userId, sql.ref('fellow.userId'))}`;
}

const LISTS = {
  followers: userId => followerIds(userId, 'accepted'),
  requests: userId => followerIds(userId, 'requested'),
  blocked: userId => followerIds(userId, 'blocked'),
  friends: friendIds,
  fellowMembers: fellowMemberIds,
  restricted: userId => sql`select follower_id from follows
    where followee_id = ${userId} and status = 'ended'
      and not scope @> '{"location": true, "speed": true}'`,
  following: userId => sql`select followee_id from follows
    where follower_id = ${userId}
      and (status in ('requested', 'accepted') or seems_requested)`,
} satisfies Record<string, (userId: string) => RawBuilder<unknown>>;

export type RiderList = keyof typeof LISTS;

/** By name, with names that begin as typed first. */
async function pageOfProfiles(
  { db }: Context,
  viewerId: string,
  included: Condition,
  { q, cursor }: RiderListQuery
): Promise<Page<RiderProfile>> {
  const sortKey = sql`
    (not starts_with(search_name, plain_name(${q})))::int || search_name`;
  const conditions = [included, ...wordsIn(sql`search_name`, q)];
  const after = readCursor(cursor, z.tuple([storableText, idField]));
  if (after) conditions.push(sql`(${sortKey}, id) > (${sql.join(after)})`);

  const { rows } = await sql<RiderProfile & { sortKey: string }>`
    select id, display_name, sort_key,
      ${photoUrlFor(viewerId)} as photo_url,
      case when mine.seems_requested then 'requested'
        when mine.status in ('requested', 'accepted') then mine.status
      end as my_follow,
      case when theirs.status in ('requested', 'accepted') then theirs.status
      end as their_follow,
      theirs.scope,
      theirs.status is not distinct from 'blocked' as blocked
    from (
      select id, ${sortKey} as sort_key from users
      where ${sql.join(conditions, sql` and `)}
      order by sort_key, id limit ${PAGE_LIMIT}
    ) page
    join users using (id)
    left join follows mine
      on mine.follower_id = ${viewerId} and mine.followee_id = users.id
    left join follows theirs
      on theirs.follower_id = users.id and theirs.followee_id = ${viewerId}
    order by sort_key, id
  `.execute(db);

  const { items, nextCursor } = toPage(rows, row => [row.sortKey, row.id]);
  return { items: items.map(({ sortKey, ...rider }) => rider), nextCursor };
}

export async function getProfile(
  context: Context,
  viewerId: string,
  riderId: string
): Promise<RiderProfile> {
  const isThem = sql`id = ${riderId}`;
  const { items } = await pageOfProfiles(context, viewerId, isThem, { q: '' });
  if (!items[0]) throw notFound('rider');
  return items[0];
}

/**
 * There is no directory of all riders: finding a stranger takes three letters
 * of their name, or all of a shorter one.
 */
export async function searchRiders(
  context: Context,
  viewerId: string,
  query: RiderListQuery
): Promise<Page<RiderProfile>> {
  if (!query.q) return asSinglePage([]);
  const isKnown = sql`(
    id in (${friendIds(viewerId)} union ${fellowMemberIds(viewerId)})
    or search_name = plain_name(${query.q})
  )`;
  const isFindable = sql`
    id <> ${viewerId} and not ${hasBlocked(viewerId, sql.ref('users.id'))}
    and ${findsStrangers(query.q) ? sql`true` : isKnown}`;
  return pageOfProfiles(context, viewerId, isFindable, query);
}

export function listRiders(
  context: Context,
  viewerId: string,
  list: RiderList,
  query: RiderListQuery
): Promise<Page<RiderProfile>> {
  // As an array, so that riders are read by key and the table is not scanned.
  // Fellow members can be thousands, and then a join is quicker.
  const ids = LISTS[list](viewerId);
  const isListed =
    list === 'fellowMembers'
      ? sql`id in (${ids})`
      : sql`id = any(array(${ids}))`;
  return pageOfProfiles(context, viewerId, isListed, query);
}
