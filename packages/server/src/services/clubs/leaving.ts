// Leaving a group, or being removed from it. Access ends at once.

import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { lockGroup, lockMember, requireMember } from './access';
import { announceMembership } from './announceToGroup';
import { announceRides, takeOffRides } from './groupRides';
import { dissolveGroup } from './groups';
import { setRole, stepDown, successorOf } from './succession';

/** Gives the rides that the rider was taken off. */
async function depart(
  context: Context,
  userId: string,
  groupId: string,
  { wasRemoved }: { wasRemoved: boolean }
): Promise<string[]> {
  const { db } = context;
  await stepDown(context, userId, groupId);
  const rideIds = await takeOffRides(context, userId, groupId);
  await db
    .deleteFrom('memberships')
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .execute();

  // Barring the code for them alone leaves the club's posters working.
  const barredCode = wasRemoved
    ? db
        .selectFrom('groupInvites')
        .select('code')
        .where('groupId', '=', groupId)
    : null;
  await db
    .insertInto('departures')
    .values({ groupId, userId, rideIds, barredCode })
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
  const rideIds = await inTransaction(context, async context => {
    if (wasRemoved) {
      await lockMember(context, userId, groupId, memberId);
    } else {
      await lockGroup(context, groupId);
      await requireMember(context, userId, groupId);
    }
    return depart(context, memberId, groupId, { wasRemoved });
  });
  await announceRides(context, rideIds);
  await announceMembership(context, groupId, [memberId]);
}

/** For deleting an account: hands each group on, or deletes an empty one. */
export async function leaveAllGroups(
  context: Context,
  userId: string
): Promise<void> {
  const memberships = await context.db
    .selectFrom('memberships')
    .select('groupId')
    .where('userId', '=', userId)
    .orderBy('groupId')
    .execute();

  for (const { groupId } of memberships) {
    const rideIds = await inTransaction(context, async context => {
      await lockGroup(context, groupId);
      const successor = await successorOf(context, userId, groupId);
      if (!successor) {
        await dissolveGroup(context, groupId);
        return [];
      }
      await setRole(context, successor.userId, groupId, 'admin');
      return depart(context, userId, groupId, { wasRemoved: false });
    });
    await announceRides(context, rideIds);
    await announceMembership(context, groupId, [userId]);
  }
}
