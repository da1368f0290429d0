// Groups as one rider sees them: singly, their own, and those to discover.

import {
  idField,
  webLink,
  type Group,
  type GroupListQuery,
  type Page,
} from '@softpedal/shared';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { wordsIn } from '../../db/search';
import { notFound } from '../../helpers/errors';
import { blockedEitherWay } from '../safety/blocks';

/** For a query that has the `groups` table. */
export const memberCount = sql<number>`(
  select count(*) from memberships where group_id = groups.id
)`;

const isMine = sql<boolean>`own.role is not null`;
const isPublic = sql<boolean>`groups.visibility = 'public'`;
const searchText = sql`plain_name(name || ' ' || description)`;

function isShared(userId: string, otherId: string): RawBuilder<boolean> {
  return sql`${isMine} and not ${blockedEitherWay(userId, otherId)}
    and groups.id in (select group_id from memberships where user_id = ${otherId})`;
}

/** A page of groups, largest first. */
async function findGroups(
  { db, settings }: Context,
  userId: string,
  conditions: Expression<SqlBool>[]
): Promise<Group[]> {
  const rows = await db
    .selectFrom('groups')
    .innerJoin('groupInvites', 'groupInvites.groupId', 'groups.id')
    .leftJoin('memberships as own', join =>
      join.onRef('own.groupId', '=', 'groups.id').on('own.userId', '=', userId)
    )
    .select(['id', 'name', 'description', 'visibility', 'ownerId'])
    .select(['paceBands', 'timeZone', 'weeklyGoalKm', 'code', 'expiresAt'])
    .select(['own.role as myRole', memberCount.as('memberCount')])
    .where(query => query.and(conditions))
    .orderBy('memberCount', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_LIMIT)
    .execute();

  return rows.map(({ code, expiresAt, ...group }) =>
    group.myRole === 'admin'
      ? {
          ...group,
          inviteCode: code,
          inviteUrl: webLink(settings.PUBLIC_URL, 'invite', code),
          inviteExpiresAt: expiresAt.toISOString(),
        }
      : group
  );
}

export async function getGroup(
  context: Context,
  userId: string,
  groupId: string
): Promise<Group> {
  const [group] = await findGroups(context, userId, [
    sql`groups.id = ${groupId}`,
    sql`(${isMine} or ${isPublic})`,
  ]);
  if (!group) throw notFound('group');
  return group;
}

export async function listGroups(
  context: Context,
  userId: string,
  { scope, q, sharedWith, cursor }: GroupListQuery
): Promise<Page<Group>> {
  const after = readCursor(cursor, z.tuple([z.int32(), idField]));
  const conditions =
    scope === 'mine' ? [isMine] : [isPublic, sql<boolean>`not ${isMine}`];
  if (q) conditions.push(...wordsIn(searchText, q));
  if (sharedWith) conditions.push(isShared(userId, sharedWith));
  if (after) conditions.push(sql`(${memberCount}, id) < (${sql.join(after)})`);

  const groups = await findGroups(context, userId, conditions);
  return toPage(groups, group => [group.memberCount, group.id]);
}
