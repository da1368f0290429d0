// Founding, editing and deleting a group.

import {
  LIMITS,
  type Group,
  type GroupChanges,
  type NewGroup,
} from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { inLongTransaction, inTransaction } from '../../db/database';
import { ApiError, idTaken } from '../../helpers/errors';
import { translator } from '../../i18n';
import { lockAccount } from '../accounts/locks';
import { getUser } from '../accounts/users';
import { announceChange } from '../announce';
import { withdrawRoutes } from '../routes/sharing';
import { lockGroup, memberIdsOf, requireAdmin } from './access';
import { announceMembership, announceToGroup } from './announceToGroup';
import { keepPastTarget } from './goals';
import { issueInvite } from './membership/invites';
import { getGroup } from './readGroups';

/** Locks the rider, so that two new groups at once are counted in turn. */
async function requireGroupLimit(
  context: Context,
  userId: string
): Promise<void> {
  await lockAccount(context, userId);
  const owned = await context.db
    .selectFrom('groups')
    .select('id')
    .where('ownerId', '=', userId)
    .execute();
  if (owned.length > LIMITS.ownedGroups) {
    throw new ApiError(
      'too_many_groups',
      `You can own up to ${LIMITS.ownedGroups} groups.`
    );
  }
}

export async function createGroup(
  context: Context,
  userId: string,
  { paceBands = [], timeZone, ...group }: NewGroup
): Promise<Group> {
  const groupId = group.id;
  const { language } = await getUser(context, userId);
  const t = translator(language);
  await inTransaction(context, async transaction => {
    const { db, clock } = transaction;
    const created = await db
      .insertInto('groups')
      .values({
        ...group,
        ownerId: userId,
        paceBands: JSON.stringify(paceBands),
        timeZone:
          timeZone ??
          db.selectFrom('users').select('timeZone').where('id', '=', userId),
        createdAt: clock.now(),
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) {
      const { ownerId } = await lockGroup(transaction, groupId);
      if (ownerId === userId) return;
      throw idTaken('group');
    }
    await requireGroupLimit(transaction, userId);

    await db
      .insertInto('memberships')
      .values({ groupId, userId, role: 'admin', joinedAt: clock.now() })
      .execute();
    await db
      .insertInto('channels')
      .values({ kind: 'group', name: t('names.firstChannel'), groupId })
      .execute();
    await issueInvite(transaction, groupId);
  });
  await announceChange(context, [userId], 'groups', 'threads');
  return getGroup(context, userId, groupId);
}

export async function updateGroup(
  context: Context,
  userId: string,
  groupId: string,
  { paceBands, ...changes }: GroupChanges
): Promise<Group> {
  await inTransaction(context, async transaction => {
    await lockGroup(transaction, groupId);
    await requireAdmin(transaction, userId, groupId);
    if (changes.weeklyGoalKm) await keepPastTarget(transaction, groupId);
    await transaction.db
      .updateTable('groups')
      .set({
        ...changes,
        paceBands: paceBands ? JSON.stringify(paceBands) : sql`pace_bands`,
      })
      .where('id', '=', groupId)
      .execute();
  });
  await announceToGroup(context, groupId, 'groups', 'rides', 'threads');
  return getGroup(context, userId, groupId);
}

/**
 * Call under `lockGroup`. Its rides live on, private to the riders who are on
 * them. Gives its former members.
 */
export async function dissolveGroup(
  { db }: Context,
  groupId: string
): Promise<string[]> {
  const memberIds = await memberIdsOf({ db }, groupId);
  await db
    .updateTable('rides')
    .set({ visibility: 'private' })
    .where('groupId', '=', groupId)
    .where('visibility', '=', 'group')
    .execute();
  // The group's own series go with it. A private one only borrowed its bands.
  await db
    .updateTable('series')
    .set({ groupId: null })
    .where('groupId', '=', groupId)
    .where('visibility', '=', 'private')
    .execute();
  await withdrawRoutes({ db }, { groupId });
  await db.deleteFrom('groups').where('id', '=', groupId).execute();
  return memberIds;
}

export async function deleteGroup(
  context: Context,
  userId: string,
  groupId: string
): Promise<void> {
  const formerMemberIds = await inLongTransaction(
    context,
    async transaction => {
      const { ownerId } = await lockGroup(transaction, groupId);
      await requireAdmin(transaction, userId, groupId);
      if (ownerId !== userId) {
        throw new ApiError('forbidden', 'Only its owner can delete a group.');
      }
      return dissolveGroup(transaction, groupId);
    }
  );
  await announceMembership(context, groupId, formerMemberIds);
}
