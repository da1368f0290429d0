// Who may read a group, and who may run it.

import type { GroupRole, GroupVisibility } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { selectValue } from '../../db/selectValue';
import { ApiError, notFound } from '../../helpers/errors';

type WithDb = Pick<Context, 'db'>;

export function memberIdsOf(
  { db }: WithDb,
  groupId: string
): Promise<string[]> {
  return selectValue(
    db,
    sql<
      string[]
    >`array(select user_id from memberships where group_id = ${groupId})`
  );
}

export async function roleIn(
  { db }: WithDb,
  userId: string,
  groupId: string
): Promise<GroupRole | null> {
  const membership = await db
    .selectFrom('memberships')
    .select('role')
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return membership?.role ?? null;
}

export async function requireMember(
  context: WithDb,
  userId: string,
  groupId: string
): Promise<GroupRole> {
  const role = await roleIn(context, userId, groupId);
  if (!role) throw notFound('group');
  return role;
}

export async function requireAdmin(
  context: WithDb,
  userId: string,
  groupId: string
): Promise<void> {
  if ((await requireMember(context, userId, groupId)) !== 'admin') {
    throw new ApiError('forbidden', 'Only an admin of the group can do that.');
  }
}

/**
 * Call first in a transaction that changes members, roles or the invite, so
 * that racing changes are judged one after the other.
 */
export function lockGroup(
  { db }: WithDb,
  groupId: string
): Promise<{ ownerId: string; visibility: GroupVisibility }> {
  return db
    .selectFrom('groups')
    .select(['ownerId', 'visibility'])
    .where('id', '=', groupId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('group'));
}

/** Locks the group for an admin who is about to change one of its members. */
export async function lockMember(
  context: WithDb,
  adminId: string,
  groupId: string,
  memberId: string
): Promise<void> {
  const { ownerId } = await lockGroup(context, groupId);
  await requireAdmin(context, adminId, groupId);
  if (!(await roleIn(context, memberId, groupId))) throw notFound('member');
  if (memberId === ownerId && adminId !== ownerId) {
    throw new ApiError(
      'group_owner',
      'The owner cannot be demoted or removed.'
    );
  }
}
