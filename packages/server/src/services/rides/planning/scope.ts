// The rides that one change reaches: this one, the later dates of its series,
// the other pace groups of its event, or all of those.

import type { RideScope } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import {
  findRideAccess,
  findVisibleRide,
  requireManager,
  type RideAccess,
  type RideRow,
} from '../access';
import { lockEvent, lockRides } from '../locks';
import {
  lockSeries,
  requireSeriesManager,
  type SeriesRow,
} from '../series/series';

/** One pace group, from the date in question on. */
export interface RideDates {
  ride: RideAccess;
  /** Empty, and `series` null, unless the change is for the following dates too. */
  laterRides: RideRow[];
  series: SeriesRow | null;
}

/** All that the change may reach, at once, to keep to the order of locks. */
async function lockReach(
  transaction: Context,
  rideId: string,
  { following }: RideScope
): Promise<void> {
  const series = await lockSeries(
    transaction,
    sql`id in (
      select sibling.series_id from rides join rides sibling using (event_id)
      where rides.id = ${rideId}
    )`
  );
  const seriesIds = following ? series.map(({ id }) => id) : [];
  await lockRides(
    transaction,
    sql`(id = ${rideId} or (series_id = any(${seriesIds}) and state <> 'finished'))`
  );
}

async function datesFrom(
  transaction: Context,
  ride: RideAccess,
  { following }: RideScope
): Promise<RideDates> {
  const [series] = following
    ? await lockSeries(transaction, sql`id = ${ride.seriesId}`)
    : [];
  if (!series) return { ride, laterRides: [], series: null };
  const laterRides = await transaction.db
    .selectFrom('rides')
    .selectAll()
    .where('seriesId', '=', series.id)
    .where('occurrence', '>', ride.occurrence)
    .where('state', '!=', 'finished')
    .where('deletedAt', 'is', null)
    .orderBy('occurrence')
    .execute();
  return { ride, laterRides, series };
}

/** For a caller who can see the ride. */
export async function lockDates(
  transaction: Context,
  userId: string,
  rideId: string,
  scope: RideScope
): Promise<RideDates> {
  await lockReach(transaction, rideId, scope);
  const ride = await findVisibleRide(transaction, userId, rideId);
  return datesFrom(transaction, ride, scope);
}

/** The ride's own pace group comes first. The caller must manage them all. */
export async function lockManagedGroups(
  transaction: Context,
  userId: string,
  rideId: string,
  scope: RideScope
): Promise<[RideDates, ...RideDates[]]> {
  const own = await lockDates(transaction, userId, rideId, scope);
  requireManager(own.ride);
  const siblings = scope.allGroups
    ? await lockEvent(transaction, own.ride.eventId)
    : [];
  const others: RideDates[] = [];
  for (const { id } of siblings.filter(({ id }) => id !== rideId)) {
    const ride = requireManager(await findRideAccess(transaction, userId, id));
    others.push(await datesFrom(transaction, ride, scope));
  }
  for (const { series } of [own, ...others]) {
    if (series) await requireSeriesManager(transaction, series, userId);
  }
  return [own, ...others];
}
