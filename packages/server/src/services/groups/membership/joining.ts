// Joining a group, by invite or because it is public. Twice is harmless.

import type { Group } from '@softpedal/shared';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { ApiError, notFound } from '../../../helpers/errors';
import { lockGroup } from '../access';
import { announceMembership } from '../announceToGroup';
import { previewInvite } from './invites';
import { getGroup } from '../readGroups';

async function addMembership(
  context: Context,
  userId: string,
  groupId: string,
  inviteCode: string | null
): Promise<void> {
  const { db, clock } = context;
  const { visibility } = await lockGroup(context, groupId);
  if (!inviteCode && visibility !== 'public') throw notFound('group');
  // The code may have been reset while this waited for the lock.
  if (inviteCode) await previewInvite(context, inviteCode);

  const departure = await db
    .deleteFrom('departures')
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .returning('barredCode')
    .executeTakeFirst();
  const hasNewerInvite = inviteCode && inviteCode !== departure?.barredCode;
  if (departure?.barredCode && !hasNewerInvite) {
    throw new ApiError(
      'removed_from_group',
      'You were removed from this group. Ask an admin for a new invite.'
    );
  }

  await db
    .insertInto('memberships')
    .values({ groupId, userId, role: 'member', joinedAt: clock.now() })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function joinGroup(
  context: Context,
  userId: string,
  groupId: string,
  inviteCode: string | null = null
): Promise<Group> {
  await inTransaction(context, transaction =>
    addMembership(transaction, userId, groupId, inviteCode)
  );
  await announceMembership(context, groupId, [userId]);
  return getGroup(context, userId, groupId);
}

export async function joinByInvite(
  context: Context,
  userId: string,
  typed: string
): Promise<Group> {
  const { groupId, inviteCode } = await previewInvite(context, typed);
  return joinGroup(context, userId, groupId, inviteCode);
}
