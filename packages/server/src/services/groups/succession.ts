// Keeps a group with an admin, and its owner among them, when one steps down.

import type { GroupRole } from '@softpedal/shared';
import type { Context } from '../../context';
import { ApiError } from '../../helpers/errors';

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
  await context.db
    .updateTable('groups')
    .set({ ownerId: successor.userId })
    .where('id', '=', groupId)
    .where('ownerId', '=', userId)
    .execute();
}
