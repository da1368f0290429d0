// Has every member's app fetch what changed in their group.

import type { Topic } from '@softpedal/shared';
import type { BaseContext } from '../../context';
import { announceChange, announcePrivacyChange } from '../announce';

export async function memberIdsOf(
  { db }: Pick<BaseContext, 'db'>,
  groupId: string
): Promise<string[]> {
  const members = await db
    .selectFrom('memberships')
    .select('userId')
    .where('groupId', '=', groupId)
    .execute();
  return members.map(member => member.userId);
}

export async function announceToGroup(
  context: Pick<BaseContext, 'db' | 'bus'>,
  groupId: string,
  ...topics: Topic[]
): Promise<void> {
  await announceChange(context, await memberIdsOf(context, groupId), ...topics);
}

/** What these riders may see, and who may see them, changed with it. */
export async function announceMembership(
  context: Pick<BaseContext, 'db' | 'bus'>,
  groupId: string,
  userIds: string[]
): Promise<void> {
  await announcePrivacyChange(context, ...userIds);
  await announceChange(context, userIds, 'groups', 'posts', 'rides', 'threads');
  await announceToGroup(context, groupId, 'groups', 'rides');
}
