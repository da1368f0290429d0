// Makes a ride repeat, and stops it. Call with the caller's account and the
// ride locked.

import { sql, type Insertable } from 'kysely';
import type { Context } from '../../../context';
import type { Tables } from '../../../db/tables';
import { invalidField } from '../../../helpers/errors';
import { requireMember } from '../../groups/access';
import { mayPlanOnRoute } from '../../routes/access';
import type { RideRow } from '../access';
import { planOf } from '../planning/plan';
import { makeDueDates } from './dates';
import {
  lockSeries,
  requireSeriesManager,
  updateSeries,
  type SeriesRow,
} from './series';

type Repeat = Pick<SeriesRow, 'everyWeeks'>;

/** Stores a series that begins with this ride, and has its leaders. */
export async function insertSeries(
  { db }: Context,
  { id: rideId, occurrence }: Pick<RideRow, 'id' | 'occurrence'>,
  values: Insertable<Tables['series']>
): Promise<SeriesRow> {
  const series = await db
    .insertInto('series')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
  await db
    .updateTable('rides')
    .set({ seriesId: series.id, occurrence })
    .where('id', '=', rideId)
    .execute();
  await sql`
    insert into series_roles (series_id, user_id, role)
    select ${series.id}, user_id, role from attendees
    where ride_id = ${rideId} and role is not null
  `.execute(db);
  return series;
}

/** The later dates are the caller's own rides. Gives their ids. */
async function startSeries(
  transaction: Context,
  userId: string,
  ride: RideRow,
  { everyWeeks }: Repeat
): Promise<string[]> {
  if (ride.solo) throw invalidField('repeat', 'not for a solo ride');
  if (ride.groupId) await requireMember(transaction, userId, ride.groupId);
  const keepsRoute = await mayPlanOnRoute(transaction, userId, ride.routeId);
  // Pace groups that repeat in step stay one event on every date.
  const inStep = await transaction.db
    .selectFrom('rides')
    .innerJoin('series', 'series.id', 'rides.seriesId')
    .select(['rides.occurrence', 'eventSeed'])
    .where('eventId', '=', ride.eventId)
    .where('everyWeeks', '=', everyWeeks)
    .executeTakeFirst();
  const occurrence = inStep?.occurrence ?? 0;

  const series = await insertSeries(
    transaction,
    { id: ride.id, occurrence },
    {
      ...planOf(ride),
      routeId: keepsRoute ? ride.routeId : null,
      organizerId: userId,
      startsAt: ride.startsAt,
      occurrence,
      nextOccurrence: occurrence + 1,
      everyWeeks,
      eventSeed: inStep?.eventSeed,
    }
  );
  return makeDueDates(transaction, series);
}

/** Null adds no more dates, and leaves those that there are. Gives new ids. */
export async function setRepeat(
  transaction: Context,
  userId: string,
  ride: RideRow,
  repeat: Repeat | null
): Promise<string[]> {
  const [series] = await lockSeries(transaction, sql`id = ${ride.seriesId}`);
  if (!series) {
    return repeat ? startSeries(transaction, userId, ride, repeat) : [];
  }
  await requireSeriesManager(transaction, series, userId);
  if (!repeat) {
    await updateSeries(transaction, series.id, { status: 'ended' });
    return [];
  }
  if (repeat.everyWeeks !== series.everyWeeks) {
    throw invalidField('repeat', 'end this series and plan a new one');
  }
  return makeDueDates(transaction, series);
}
