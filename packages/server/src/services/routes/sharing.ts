// Whom a route is shared with. A group has it only while its owner is a member.

import type { NewRoute, RouteVisibility } from '@softpedal/shared';
import type { Context } from '../../context';
import { invalidField } from '../../helpers/errors';
import { announceChange } from '../announce';
import { lockGroup, requireMember } from '../groups/access';
import { announceToGroup } from '../groups/announceToGroup';

export interface Audience {
  visibility: RouteVisibility;
  groupId: string | null;
}

/** Call it in the transaction that stores the answer. */
export async function checkAudience(
  transaction: Context,
  ownerId: string,
  { visibility, groupId }: Pick<NewRoute, keyof Audience>
): Promise<Audience> {
  if (visibility !== 'group') return { visibility, groupId: null };
  if (!groupId) throw invalidField('groupId', 'required');
  await lockGroup(transaction, groupId);
  await requireMember(transaction, ownerId, groupId);
  return { visibility, groupId };
}

/** Makes a group's routes private again: all of them, or one owner's. */
export async function withdrawRoutes(
  { db }: Pick<Context, 'db'>,
  which: { groupId: string; ownerId?: string }
): Promise<void> {
  await db
    .updateTable('routes')
    .set({ visibility: 'private', groupId: null })
    .where(route => route.and(which))
    .execute();
}

/** To its owner, and to the groups that have it or had it. */
export async function announceRoute(
  context: Context,
  ownerId: string,
  ...groupIds: (string | null | undefined)[]
): Promise<void> {
  await announceChange(context, [ownerId], 'routes');
  for (const groupId of new Set(groupIds)) {
    if (groupId) await announceToGroup(context, groupId, 'routes');
  }
}
