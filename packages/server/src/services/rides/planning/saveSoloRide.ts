// Keeps a solo ride that was ridden past the limit, once there is room.

import type { Ride } from '@softpedal/shared';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { announceChange } from '../../announce';
import { fitsAllowance, tierLimit } from '../../plans/quota';
import { requireManager } from '../access';
import { getRide } from '../detail';
import { lockVisibleRide } from '../locks';

export async function saveSoloRide(
  context: Context,
  userId: string,
  rideId: string
): Promise<Ride> {
  await inTransaction(context, async transaction => {
    const fitsPlan = await fitsAllowance(transaction, userId, 'rides');
    const ride = await lockVisibleRide(transaction, userId, rideId);
    if (ride.saved) return;
    requireManager(ride);
    if (!fitsPlan) throw tierLimit('rides');
    await transaction.db
      .updateTable('rides')
      .set({ saved: true })
      .where('id', '=', rideId)
      .execute();
  });
  await announceChange(context, [userId], 'rides', 'tracks');
  return getRide(context, userId, rideId);
}
