// A group's members and their roles.

import {
  GROUP_ROLES,
  idField,
  storableText,
  type Member,
  type MemberChanges,
  type MemberListQuery,
  type Page,
} from '@softpedal/shared';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { PAGE_LIMIT, readCursor, toPage } from '../../../db/paging';
import { wordsIn } from '../../../db/search';
import { notFound } from '../../../helpers/errors';
import { photoUrlFor } from '../../accounts/riders';
import { announceChange } from '../../announce';
import { lockMember, requireMember } from '../access';
import { announceToGroup } from '../announceToGroup';
import { setRole, stepDown } from './succession';

// Admins sort first. Only the start of a name counts, to keep cursors short.
const SORTED_CHARACTERS = 30;
const sortKey = sql`role, left(display_name, ${sql.lit(SORTED_CHARACTERS)}), user_id`;
const cursorShape = z.tuple([z.enum(GROUP_ROLES), storableText, idField]);

async function findMembers(
  { db }: Context,
  viewerId: string,
  groupId: string,
  conditions: Expression<SqlBool>[]
): Promise<Member[]> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['groupId', 'userId', 'role', 'joinedAt', 'displayName'])
    .select(photoUrlFor(viewerId).as('photoUrl'))
    .where('groupId', '=', groupId)
    .where(query => query.and(conditions))
    .orderBy(sortKey)
    .limit(PAGE_LIMIT)
    .execute();
  return rows.map(row => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}

export async function listMembers(
  context: Context,
  userId: string,
  groupId: string,
  { q, cursor }: MemberListQuery
): Promise<Page<Member>> {
  await requireMember(context, userId, groupId);
  const after = readCursor(cursor, cursorShape);
  const conditions = q ? wordsIn(sql`search_name`, q) : [];
  if (after) conditions.push(sql`(${sortKey}) > (${sql.join(after)})`);

  const members = await findMembers(context, userId, groupId, conditions);
  return toPage(members, member => [
    member.role,
    [...member.displayName].slice(0, SORTED_CHARACTERS).join(''),
    member.userId,
  ]);
}

export async function updateMember(
  context: Context,
  userId: string,
  groupId: string,
  memberId: string,
  { role }: MemberChanges
): Promise<Member> {
  await inTransaction(context, async transaction => {
    await lockMember(transaction, userId, groupId, memberId);
    if (role === 'member') await stepDown(transaction, memberId, groupId);
    await setRole(transaction, memberId, groupId, role);
  });
  await announceToGroup(context, groupId, 'groups');
  // An admin also manages the group's rides.
  await announceChange(context, [memberId], 'rides');
  const [member] = await findMembers(context, userId, groupId, [
    sql`user_id = ${memberId}`,
  ]);
  if (!member) throw notFound('member');
  return member;
}
