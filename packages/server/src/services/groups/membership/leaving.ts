// Leaving a group, or being removed from it. Access ends at once.

import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { announceRides } from '../../rides/announceRides';
import { withdrawRoutes } from '../../routes/sharing';
import { lockGroup, lockMember, memberIdsOf, requireMember } from '../access';
import { announceMembership } from '../announceToGroup';
import { leaveGroupRides } from './leaveGroupRides';
import { dissolveGroup } from '../groups';
import { setRole, stepDown, successorOf } from './succession';

async function endMembership(
  context: Context,
  userId: string,
  groupId: string
): Promise<void> {
  await stepDown(context, userId, groupId);
  await withdrawRoutes(context, { groupId, ownerId: userId });
  const { joinedAt } = await context.db
    .deleteFrom('memberships')
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .returning('joinedAt')
    .executeTakeFirstOrThrow();
  await context.db
    .insertInto('pastMemberships')
    .values({ groupId, userId, joinedAt, leftAt: context.clock.now() })
    .execute();
}

/** Gives the rides that the rider was taken off. */
async function leaveGroup(
  context: Context,
  userId: string,
  groupId: string,
  { wasRemoved }: { wasRemoved: boolean }
): Promise<string[]> {
  const { db } = context;
  await endMembership(context, userId, groupId);
  const rideIds = await leaveGroupRides(context, userId, groupId, {
    wasRemoved,
  });

  // Barring the code for them alone leaves the club's posters working.
  const barredCode = wasRemoved
    ? db
        .selectFrom('groupInvites')
        .select('code')
        .where('groupId', '=', groupId)
    : null;
  await db
    .insertInto('departures')
    .values({ groupId, userId, barredCode })
    .execute();
  return rideIds;
}

/** A rider who removes themselves is leaving, and may come back. */
export async function removeMember(
  context: Context,
  userId: string,
  groupId: string,
  memberId: string
): Promise<void> {
  const wasRemoved = memberId !== userId;
  const rideIds = await inTransaction(context, async transaction => {
    if (wasRemoved) {
      await lockMember(transaction, userId, groupId, memberId);
    } else {
      await lockGroup(transaction, groupId);
      await requireMember(transaction, userId, groupId);
    }
    return leaveGroup(transaction, memberId, groupId, { wasRemoved });
  });
  await announceRides(context, rideIds);
  await announceMembership(context, groupId, [memberId]);
}

async function handOn(
  context: Context,
  userId: string,
  groupId: string
): Promise<void> {
  await lockGroup(context, groupId);
  const successor = await successorOf(context, userId, groupId);
  if (!successor) {
    await dissolveGroup(context, groupId);
    return;
  }
  await setRole(context, successor.userId, groupId, 'admin');
  await endMembership(context, userId, groupId);
}

/**
 * For deleting an account: hands each group on, or deletes an empty one. Gives
 * the members left behind, for the caller to tell once it has committed.
 */
export function leaveAllGroups(
  context: Context,
  userId: string
): Promise<string[]> {
  return inTransaction(context, async transaction => {
    const memberships = await transaction.db
      .selectFrom('memberships')
      .select('groupId')
      .where('userId', '=', userId)
      .orderBy('groupId')
      .execute();
    const leftBehind: string[][] = [];
    for (const { groupId } of memberships) {
      await handOn(transaction, userId, groupId);
      leftBehind.push(await memberIdsOf(transaction, groupId));
    }
    return [...new Set(leftBehind.flat())];
  });
}
