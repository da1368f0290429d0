// Opens the conversation with another rider, or that of a ride. Each is made
// the first time that it is asked for.

import type { Channel } from '@softpedal/shared';
import type { Context } from '../../context';
import { selectValue } from '../../db/selectValue';
import { ApiError } from '../../helpers/errors';
import { findVisibleRide } from '../rides/access';
import { hasBlocked } from '../safety/blocks';
import type { ChannelRow } from './access';
import { getChannel } from './threads';

function cannotMessage(): ApiError {
  return new ApiError('cannot_message', 'You cannot message this rider.');
}

/** The rider who is blocked is not told: what they send keeps its one tick. */
async function refuseIfBlocking(
  { db }: Context,
  userId: string,
  otherId: string
): Promise<void> {
  if (await selectValue(db, hasBlocked(userId, otherId))) throw cannotMessage();
}

/** A direct conversation takes no more once the other account is deleted. */
export async function requireReachablePeer(
  context: Context,
  userId: string,
  { firstUserId, secondUserId }: ChannelRow
): Promise<void> {
  const peerId = firstUserId === userId ? secondUserId : firstUserId;
  if (!peerId) throw cannotMessage();
  await refuseIfBlocking(context, userId, peerId);
}

export async function openDirectChannel(
  context: Context,
  userId: string,
  otherId: string
): Promise<Channel> {
  if (otherId === userId) throw cannotMessage();
  await refuseIfBlocking(context, userId, otherId);

  const [firstUserId, secondUserId] = [userId, otherId].sort();
  const { id } = await context.db
    .insertInto('channels')
    .values({ kind: 'direct', firstUserId, secondUserId })
    .onConflict(conflict =>
      conflict
        .columns(['firstUserId', 'secondUserId'])
        .doUpdateSet({ kind: 'direct' })
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return getChannel(context, userId, id);
}

/** It is for its organizer and those going or invited, not all who can see it. */
export async function openRideChannel(
  context: Context,
  userId: string,
  rideId: string
): Promise<Channel> {
  await findVisibleRide(context, userId, rideId);
  const { id } = await context.db
    .insertInto('channels')
    .values({ kind: 'ride', rideId })
    .onConflict(conflict =>
      conflict.column('rideId').doUpdateSet({ kind: 'ride' })
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return getChannel(context, userId, id);
}
