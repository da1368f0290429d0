// Invites friends, fellow members, whole groups and guests to a ride.

import type { InvitationRequest, Ride } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { notFound } from '../../../helpers/errors';
import { memberIdsOf, requireMember } from '../../groups/access';
import { blockedEitherWay } from '../../safety/blocks';
import { friendIds } from '../../safety/profiles';
import {
  closedToRiders,
  findRideAccess,
  isOver,
  leadersOnly,
  type RideRow,
} from '../access';
import { announceRides } from '../announceRides';
import { getRide } from '../detail';
import { lockRide, lockVisibleRide } from '../locks';
import { notifyFromRider } from '../news';
import { requireRiderLimit } from './places';
import { writeInvitations, type Invitation } from './writer';

/**
 * Gives those who are newly invited. A rider who declined or was removed is
 * asked again only if they are among `askAgainIds`.
 */
async function invite(
  transaction: Context,
  ride: RideRow,
  invitation: Invitation,
  userIds: string[],
  askAgainIds: string[] = []
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from users
    where id = any(${userIds})
      and not ${blockedEitherWay(sql.val(invitation.invitedBy), sql.ref('id'))}
      and not ${blockedEitherWay(sql.val(ride.organizerId), sql.ref('id'))}
      and id not in (
        select user_id from attendees join rides on rides.id = ride_id
        where event_id = ${ride.eventId} and case
          when rsvp = 'declined' or barred then user_id <> all(${askAgainIds})
          else rsvp is not null
        end
      )
  `.execute(transaction.db);
  const newIds = rows.map(row => row.id);
  await requireRiderLimit(transaction, ride, newIds);
  await writeInvitations(transaction, ride, newIds, invitation);
  return newIds;
}

/**
 * Adds riders whom the caller is known to be in touch with. Anyone may pass
 * on a public ride, but only its leaders widen a closed one.
 */
export async function addInvitees(
  context: Context,
  userId: string,
  rideId: string,
  namedIds: string[],
  memberIds: string[] = []
): Promise<void> {
  await inTransaction(context, async transaction => {
    const ride = await lockVisibleRide(transaction, userId, rideId);
    const { may } = ride;
    if (!may.invite) throw may.join ? leadersOnly() : closedToRiders(ride);
    const newIds = await invite(
      transaction,
      ride,
      { invitedBy: userId, wasInvited: may.manage },
      [...namedIds, ...memberIds].filter(id => id !== userId),
      may.manage ? namedIds : []
    );
    const news = { kind: 'rideInvitation' } as const;
    await notifyFromRider(transaction, ride, newIds, news, userId);
  });
  await announceRides(context, [rideId]);
}

/**
 * Lets the holder of a ride's link answer for it. They stay a stranger to its
 * riders. One who was removed, or is blocked, finds no such ride.
 */
export async function admitGuest(
  context: Context,
  userId: string,
  rideId: string
): Promise<Ride> {
  await inTransaction(context, async transaction => {
    const ride = await lockRide(transaction, rideId);
    if (await findRideAccess(transaction, userId, rideId)) return;
    if (ride.deletedAt) throw notFound('ride');
    if (ride.solo || isOver(ride)) throw closedToRiders(ride);
    const byLink = { invitedBy: ride.organizerId, wasInvited: false };
    const newIds = await invite(transaction, ride, byLink, [userId]);
    if (newIds.length === 0) throw notFound('ride');
  });
  await announceRides(context, [rideId]);
  return getRide(context, userId, rideId);
}

export async function requireAcquaintances(
  { db }: Context,
  userId: string,
  otherIds: string[]
): Promise<void> {
  const { rows: strangers } = await sql`
    select unnest(${otherIds}::uuid[])
    except (${friendIds(userId)})
    except select theirs.user_id
      from memberships mine join memberships theirs using (group_id)
      where mine.user_id = ${userId} and theirs.user_id = any(${otherIds})
  `.execute(db);
  if (strangers.length > 0) throw notFound('friend or fellow member');
}

async function membersOfOwnGroups(
  context: Context,
  userId: string,
  groupIds: string[]
): Promise<string[]> {
  const memberIds: string[][] = [];
  for (const groupId of new Set(groupIds)) {
    await requireMember(context, userId, groupId);
    memberIds.push(await memberIdsOf(context, groupId));
  }
  return memberIds.flat();
}

export async function inviteToRide(
  context: Context,
  userId: string,
  rideId: string,
  { userIds, groupIds }: InvitationRequest
): Promise<Ride> {
  await requireAcquaintances(context, userId, userIds);
  const memberIds = await membersOfOwnGroups(context, userId, groupIds);
  await addInvitees(context, userId, rideId, userIds, memberIds);
  return getRide(context, userId, rideId);
}
