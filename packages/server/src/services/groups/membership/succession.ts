// Hands a group on. It always keeps an admin, and its owner is one of them.

import type { Group, GroupRole } from '@softpedal/shared';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { ApiError, notFound } from '../../../helpers/errors';
import { notify } from '../../notifications/notify';
import { lockGroup, requireMember, roleIn } from '../access';
import { announceToGroup } from '../announceToGroup';
import { getGroup } from '../readGroups';

interface Successor {
  userId: string;
  role: GroupRole;
}

/** The longest-standing other admin or, if there is none, other member. */
export function successorOf(
  { db }: Context,
  userId: string,
  groupId: string
): Promise<Successor | undefined> {
  return db
    .selectFrom('memberships')
    .select(['userId', 'role'])
    .where('groupId', '=', groupId)
    .where('userId', '!=', userId)
    .orderBy(member => member('role', '=', 'admin'), 'desc')
    .orderBy('joinedAt')
    .limit(1)
    .executeTakeFirst();
}

export async function setRole(
  { db }: Context,
  userId: string,
  groupId: string,
  role: GroupRole
): Promise<void> {
  await db
    .updateTable('memberships')
    .set({ role })
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .execute();
}

/** Does nothing unless the rider is the group's owner. */
async function passOwnership(
  context: Context,
  userId: string,
  groupId: string,
  heirId: string
): Promise<void> {
  const passed = await context.db
    .updateTable('groups')
    .set({ ownerId: heirId })
    .where('id', '=', groupId)
    .where('ownerId', '=', userId)
    .returning('name as groupName')
    .executeTakeFirst();
  if (passed)
    await notify(context, [heirId], {
      kind: 'groupHandedOver',
      groupId,
      ...passed,
    });
}

/** The former owner stays an admin. */
export async function handOverGroup(
  context: Context,
  userId: string,
  groupId: string,
  heirId: string
): Promise<Group> {
  await inTransaction(context, async transaction => {
    const { ownerId } = await lockGroup(transaction, groupId);
    await requireMember(transaction, userId, groupId);
    if (ownerId === heirId) return;
    if (ownerId !== userId)
      throw new ApiError('forbidden', 'Only the owner can hand the group on.');
    if (!(await roleIn(transaction, heirId, groupId))) throw notFound('member');
    await setRole(transaction, heirId, groupId, 'admin');
    await passOwnership(transaction, userId, groupId, heirId);
  });
  await announceToGroup(context, groupId, 'groups', 'rides');
  return getGroup(context, userId, groupId);
}

/** Call under `lockGroup`, before the rider leaves or becomes a plain member. */
export async function stepDown(
  context: Context,
  userId: string,
  groupId: string
): Promise<void> {
  const successor = await successorOf(context, userId, groupId);
  if (successor?.role !== 'admin') {
    throw new ApiError(
      'last_admin',
      'Make another member an admin first, or delete the group.'
    );
  }
  await passOwnership(context, userId, groupId, successor.userId);
}
