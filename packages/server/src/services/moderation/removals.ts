// Deletes a ride, a group or a route on the operator's word, whoever owns it.

import { sql } from 'kysely';
import type { Context, OperatorContext } from '../../context';
import { inLongTransaction, inTransaction } from '../../db/database';
import { announceChange } from '../announce';
import { lockGroup } from '../groups/access';
import { announceMembership } from '../groups/announceToGroup';
import { dissolveGroup } from '../groups/groups';
import { announcePlans } from '../rides/announceRides';
import { lockRides } from '../rides/locks';
import { markDeleted } from '../rides/planning/deleteRide';
import { lockSeries, updateSeries } from '../rides/series/series';

/** A repeating ride's coming dates have the same words, so they go too. */
export async function removeRide(
  context: Context,
  rideId: string
): Promise<void> {
  const riderIds: string[] = [];
  const rideIds = await inTransaction(context, async transaction => {
    const [series] = await lockSeries(
      transaction,
      sql`id = (select series_id from rides where id = ${rideId})`
    );
    if (series) await updateSeries(transaction, series.id, { status: 'ended' });
    const rides = await lockRides(
      transaction,
      sql`deleted_at is null and (id = ${rideId} or (series_id = ${series?.id ?? null} and state = 'planned'))`
    );
    for (const ride of rides)
      riderIds.push(...(await markDeleted(transaction, ride, null)));
    return rides.map(ride => ride.id);
  });
  await announcePlans(context, rideIds, riderIds);
}

export async function removeGroup(
  context: Context,
  groupId: string
): Promise<void> {
  const memberIds = await inLongTransaction(context, async transaction => {
    await lockGroup(transaction, groupId);
    return dissolveGroup(transaction, groupId);
  });
  await announceMembership(context, groupId, memberIds);
}

/** It leaves every library, and stays for the rides that use it. */
export async function removeRoute(
  context: OperatorContext,
  routeId: string
): Promise<void> {
  const route = await context.db
    .updateTable('routes')
    .set({ deletedAt: context.clock.now() })
    .where('id', '=', routeId)
    .returning('ownerId')
    .executeTakeFirst();
  if (route?.ownerId) await announceChange(context, [route.ownerId], 'routes');
}
