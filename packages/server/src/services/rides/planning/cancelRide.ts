// Cancels a ride, and on request its later dates and the other pace groups too.

import type { CancelRequest, Ride } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { ApiError } from '../../../helpers/errors';
import { isOver, rideOver, type RideAccess, type RideRow } from '../access';
import { announcePlans } from '../announceRides';
import { getRide } from '../detail';
import { updateSeries } from '../series/series';
import { notifyOfPlans } from './planNotices';
import { lockManagedGroups } from './scope';

function requireCancellable({ may, state }: RideAccess): void {
  if (may.cancel || state === 'cancelled') return;
  if (state === 'finished') throw rideOver();
  throw new ApiError('ride_started', 'This ride is under way.');
}

/** Call with the rides locked. Answers are kept, in case of a new date. */
export async function markCancelled(
  transaction: Context,
  rides: RideRow[],
  causedBy: string | null,
  { reason, following }: CancelRequest = {}
): Promise<void> {
  await transaction.db
    .updateTable('rides')
    .set({ state: 'cancelled', reason: reason ?? '' })
    .where(sql<boolean>`id = any(${rides.map(ride => ride.id)})`)
    .execute();
  const news = { kind: 'rideCancelled', reason, following } as const;
  const notices = rides.map(ride => ({ ride, news }));
  await notifyOfPlans(transaction, notices, causedBy);
}

export async function cancelRide(
  context: Context,
  userId: string,
  rideId: string,
  { reason, ...scope }: CancelRequest
): Promise<Ride> {
  const rideIds = await inTransaction(context, async transaction => {
    const groups = await lockManagedGroups(transaction, userId, rideId, scope);
    for (const { ride, series } of groups) {
      requireCancellable(ride);
      if (series)
        await updateSeries(transaction, series.id, { status: 'ended' });
    }
    const rides = groups.flatMap(({ ride, laterRides }) => [
      ride,
      ...laterRides,
    ]);
    const open = rides.filter(ride => !isOver(ride));
    const following = groups.some(({ series }) => series !== null);
    await markCancelled(transaction, open, userId, { reason, following });
    return rides.map(ride => ride.id);
  });
  await announcePlans(context, rideIds);
  return getRide(context, userId, rideId);
}
