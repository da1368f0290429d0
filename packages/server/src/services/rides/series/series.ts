// A series: the plan and the leaders from which a repeating ride's dates are made.

import { TZDate } from '@date-fns/tz';
import { DAY_MS, managesRide, type RideRole } from '@softpedal/shared';
import { addWeeks } from 'date-fns/addWeeks';
import {
  sql,
  type Expression,
  type Selectable,
  type SqlBool,
  type Updateable,
} from 'kysely';
import type { Context } from '../../../context';
import type { Tables } from '../../../db/tables';
import { roleIn } from '../../groups/access';
import { leadersOnly } from '../access';

export type SeriesRow = Selectable<Tables['series']>;

/** At the same local time, whatever the clocks do in between. */
export function startOfOccurrence(series: SeriesRow, occurrence: number): Date {
  const weeks = (occurrence - series.occurrence) * series.everyWeeks;
  return new Date(
    addWeeks(new TZDate(series.startsAt, series.timeZone), weeks)
  );
}

/** Every occurrence before the one that it gives is past. */
export function occurrenceAround(series: SeriesRow, at: Date): number {
  const days = (at.getTime() - series.startsAt.getTime()) / DAY_MS;
  return series.occurrence + Math.floor(days / (7 * series.everyWeeks));
}

export function lockSeries(
  { db }: Context,
  which: Expression<SqlBool>
): Promise<SeriesRow[]> {
  return db
    .selectFrom('series')
    .selectAll()
    .where(which)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function updateSeries(
  { db }: Context,
  seriesId: string,
  changes: Updateable<Tables['series']>
): Promise<SeriesRow> {
  return db
    .updateTable('series')
    .set(changes)
    .where('id', '=', seriesId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function seriesRoles(
  { db }: Context,
  seriesId: string
): Promise<{ userId: string; role: RideRole }[]> {
  return db
    .selectFrom('seriesRoles')
    .select(['userId', 'role'])
    .where('seriesId', '=', seriesId)
    .orderBy('userId')
    .execute();
}

/** Leading one of its dates gives no say over the rest. */
export async function requireSeriesManager(
  context: Context,
  { id, organizerId, groupId, visibility }: SeriesRow,
  userId: string
): Promise<void> {
  const roles = await seriesRoles(context, id);
  const myRole = roles.find(held => held.userId === userId)?.role ?? null;
  const myGroupRole =
    groupId && visibility !== 'private'
      ? await roleIn(context, userId, groupId)
      : null;
  if (!managesRide({ organizerId, myRole, myGroupRole }, userId)) {
    throw leadersOnly();
  }
}

export async function dropSeriesRoles(
  { db }: Context,
  series: SeriesRow[],
  userId: string
): Promise<void> {
  await db
    .deleteFrom('seriesRoles')
    .where('userId', '=', userId)
    .where(sql<boolean>`series_id = any(${series.map(({ id }) => id)})`)
    .execute();
}

export async function writeSeriesRole(
  transaction: Context,
  series: SeriesRow,
  userId: string,
  role: RideRole | null
): Promise<void> {
  if (!role) return dropSeriesRoles(transaction, [series], userId);
  // Nobody rides with two pace groups of one event.
  await sql`
    delete from series_roles using series
    where series.id = series_id and event_seed = ${series.eventSeed}
      and user_id = ${userId}
  `.execute(transaction.db);
  await transaction.db
    .insertInto('seriesRoles')
    .values({ seriesId: series.id, userId, role })
    .execute();
}
