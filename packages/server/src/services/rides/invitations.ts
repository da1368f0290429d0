// Invites friends, clubmates and whole groups to a ride.

import type { InvitationRequest, Ride } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { notFound } from '../../helpers/errors';
import { blockedEitherWay } from '../safety/blocks';
import { friendIds } from '../safety/profiles';
import { isOver, lockVisibleRide, requireOrganizer, rideOver } from './access';
import { refusalToAdd } from './attendance';
import { getRide } from './detail';
import { announceRide, notifyFromRider } from './news';

/**
 * Adds riders whom the caller is known to be in touch with. Anyone may pass
 * on a public ride, but only the organizer widens a closed one.
 */
export async function addInvitees(
  context: Context,
  userId: string,
  rideId: string,
  namedIds: string[],
  memberIds: string[] = []
): Promise<void> {
  const { ride, newIds } = await inTransaction(context, async inner => {
    const ride = await lockVisibleRide(inner, userId, rideId);
    if (ride.visibility !== 'public') requireOrganizer(ride, userId);
    if (isOver(ride)) throw rideOver();

    // A removed rider comes back only when the organizer names them.
    const forgivenIds = ride.organizerId === userId ? namedIds : [];
    const { rows } = await sql<{ id: string }>`
      select id from users
      where id = any(${[...namedIds, ...memberIds]})
        and not ${blockedEitherWay(userId, sql.ref('id'))}
        and not ${blockedEitherWay(ride.organizerId ?? userId, sql.ref('id'))}
        and id not in (
          select user_id from attendees
          where ride_id = ${rideId}
            and not (rsvp = 'removed' and user_id = any(${forgivenIds}))
        )
    `.execute(inner.db);
    const newIds = rows.map(row => row.id);
    const refusal = await refusalToAdd(inner, ride, newIds);
    if (refusal) throw refusal;

    await sql`
      insert into attendees (ride_id, user_id, rsvp, was_invited)
      select ${rideId}, unnest(${newIds}::uuid[]), 'invited', true
      on conflict (ride_id, user_id) do update
      set rsvp = 'invited', was_invited = true
    `.execute(inner.db);
    return { ride, newIds };
  });

  await notifyFromRider(context, ride, userId, newIds, 'rideInvitation');
  await announceRide(context, rideId);
}

async function requireAcquaintances(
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
  if (strangers.length > 0) throw notFound('friend or clubmate');
}

async function membersOfOwnGroups(
  { db }: Context,
  userId: string,
  groupIds: string[]
): Promise<string[]> {
  if (groupIds.length === 0) return [];
  const members = await db
    .selectFrom('memberships')
    .select('userId')
    .where('groupId', 'in', groupIds)
    .execute();
  const own = members.filter(member => member.userId === userId);
  if (own.length < new Set(groupIds).size) throw notFound('group');
  return members.map(member => member.userId);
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
