// Queues a notice about a ride, in the transaction that causes it.

import type { RideNews, RideNotice } from '@softpedal/shared';
import type { Context } from '../../context';
import { notify } from '../notifications/notify';
import { blockedIds } from '../safety/blocks';
import type { RideRow } from './access';

function noticeOf(ride: RideRow, news: RideNews): RideNotice {
  return {
    ...news,
    rideId: ride.id,
    rideTitle: ride.title,
    startsAt: ride.startsAt.toISOString(),
    timeZone: ride.timeZone,
  };
}

/** Names nobody. Those blocked either way with `causedBy` are left out. */
export async function notifyOfRide(
  transaction: Context,
  ride: RideRow,
  userIds: string[],
  news: RideNews,
  causedBy: string | null = null
): Promise<void> {
  if (userIds.length === 0) return;
  const leftOut = new Set(
    causedBy ? [causedBy, ...(await blockedIds(transaction, causedBy))] : []
  );
  const readerIds = userIds.filter(userId => !leftOut.has(userId));
  await notify(transaction, readerIds, noticeOf(ride, news));
}

/** Names the rider who caused it. */
export async function notifyFromRider(
  transaction: Context,
  ride: RideRow,
  userIds: string[],
  news: RideNews,
  riderId: string
): Promise<void> {
  const readerIds = userIds.filter(userId => userId !== riderId);
  if (readerIds.length === 0) return;
  const rider = await transaction.db
    .selectFrom('users')
    .select(['id as riderId', 'displayName as riderName'])
    .where('id', '=', riderId)
    .executeTakeFirstOrThrow();
  await notify(transaction, readerIds, { ...noticeOf(ride, news), ...rider });
}
