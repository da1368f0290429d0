// Blocks and unblocks a rider. A block is the status of their follow.

import { sql } from 'kysely';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { invalidField } from '../../helpers/errors';
import { lockAccounts } from '../accounts/locks';
import { announceChange } from '../announce';
import { announceRides } from '../rides/announceRides';
import { separateRiders } from '../rides/attendance/removal';
import { announceFollows, endOwnFollow } from './follows';

async function announceBlock(
  context: Context,
  userId: string,
  otherId: string
): Promise<void> {
  await announceFollows(context, userId, otherId);
  await announceChange(context, [userId], 'rides', 'routes', 'threads');
}

/** Ends the follows both ways. A request of theirs goes on seeming to wait. */
export async function block(
  context: Context,
  userId: string,
  otherId: string
): Promise<void> {
  if (userId === otherId) {
    throw invalidField('userId', 'that is you');
  }
  const rideIds = await inTransaction(context, async transaction => {
    await lockAccounts(transaction, [userId, otherId]);
    await transaction.db
      .insertInto('follows')
      .values({ followerId: otherId, followeeId: userId, status: 'blocked' })
      .onConflict(conflict =>
        conflict.columns(['followerId', 'followeeId']).doUpdateSet({
          status: 'blocked',
          seemsRequested: sql`follows.seems_requested or follows.status = 'requested'`,
        })
      )
      .execute();
    await endOwnFollow(transaction, {
      followerId: userId,
      followeeId: otherId,
    });
    return separateRiders(transaction, userId, otherId);
  });
  await announceRides(context, rideIds, [otherId]);
  await announceBlock(context, userId, otherId);
}

export async function unblock(
  context: Context,
  userId: string,
  otherId: string
): Promise<void> {
  await context.db
    .updateTable('follows')
    .set({ status: 'ended', seemsRequested: false })
    .where('followerId', '=', otherId)
    .where('followeeId', '=', userId)
    .where('status', '=', 'blocked')
    .execute();
  await announceBlock(context, userId, otherId);
}
