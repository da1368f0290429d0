// Has every member's app fetch what changed in their group.

import type { Topic } from '@softpedal/shared';
import type { BaseContext } from '../../context';
import {
  announceChange,
  announceChangeTo,
  announcePrivacyChange,
} from '../announce';
import { memberIdsOf } from './access';

type Announcer = Pick<BaseContext, 'db' | 'bus'>;

export async function announceToGroup(
  context: Announcer,
  groupId: string,
  ...topics: Topic[]
): Promise<void> {
  await announceChange(context, await memberIdsOf(context, groupId), ...topics);
}

/** A rider's track counts towards the weekly goal of each of their groups. */
export async function announceGoals(
  context: Announcer,
  userId: string
): Promise<void> {
  const memberships = await context.db
    .selectFrom('memberships')
    .select('groupId')
    .where('userId', '=', userId)
    .execute();
  for (const { groupId } of memberships) {
    const memberIds = await memberIdsOf(context, groupId);
    await announceChangeTo(context, memberIds, 'tracks', [groupId]);
  }
}

/** What these riders may see, and who may see them, changed with it. */
export async function announceMembership(
  context: Announcer,
  groupId: string,
  userIds: string[]
): Promise<void> {
  await announcePrivacyChange(context, ...userIds);
  await announceChange(
    context,
    userIds,
    'groups',
    'posts',
    'rides',
    'routes',
    'stops',
    'threads'
  );
  await announceToGroup(context, groupId, 'groups', 'rides');
}
