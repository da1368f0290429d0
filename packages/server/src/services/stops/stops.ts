// Reading single stops, and saving them.

import type {
  Poi,
  PoiDetail,
  StopDetailQuery,
  StopListQuery,
} from '@softpedal/shared';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { notFound } from '../../helpers/errors';
import { announceChange } from '../announce';
import { openingAt, weekFrom } from './hours';
import { timeZoneOf } from './outing';

export type StopRow = Tables['pois'] & {
  savedBy: string | null;
  savedCount: number | null;
};

export type StopSelection = SelectQueryBuilder<Tables, 'pois', StopRow>;

export function selectStops(db: Database, userId: string): StopSelection {
  return db
    .selectFrom('pois')
    .selectAll('pois')
    .select(({ selectFrom, fn }) => {
      const saves = selectFrom('savedPois').whereRef('poiId', '=', 'pois.id');
      return [
        saves.select('userId').where('userId', '=', userId).as('savedBy'),
        saves.select(fn.countAll<number>().as('count')).as('savedCount'),
      ];
    });
}

export type StopFilter = Pick<StopListQuery, 'category' | 'saved'>;

/** A stop that has left the map is listed only for those who saved it. */
export function selectListed(
  db: Database,
  userId: string,
  { category, saved }: StopFilter
): StopSelection {
  const isSaved = sql<boolean>`id in (
    select poi_id from saved_pois where user_id = ${userId}
  )`;
  const stops = selectStops(db, userId).where(
    saved ? isSaved : sql<boolean>`(on_map or ${isSaved})`
  );
  return category ? stops.where('category', '=', category) : stops;
}

export function toPoi(row: StopRow, at: Date, timeZone: string): Poi {
  const { hours, onMap, savedCount, ...stop } = row;
  return {
    ...stop,
    savedCount: savedCount ?? 0,
    opening: openingAt(row, at, timeZone),
  };
}

export async function getStop(
  context: Context,
  userId: string,
  id: string,
  query: StopDetailQuery = {}
): Promise<PoiDetail> {
  const row = await selectStops(context.db, userId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound('stop');
  const at = query.at ? new Date(query.at) : context.clock.now();
  const timeZone = query.timeZone ?? (await timeZoneOf(context, userId));
  return { ...toPoi(row, at, timeZone), week: weekFrom(row, at, timeZone) };
}

export async function saveStop(
  context: Context,
  userId: string,
  poiId: string
): Promise<PoiDetail> {
  await context.db
    .insertInto('savedPois')
    .values({ userId, poiId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await announceChange(context, [userId], 'stops');
  return getStop(context, userId, poiId);
}

export async function unsaveStop(
  context: Context,
  userId: string,
  poiId: string
): Promise<void> {
  await context.db
    .deleteFrom('savedPois')
    .where(row => row.and({ userId, poiId }))
    .execute();
  await announceChange(context, [userId], 'stops');
}

export type StopOutline = Pick<Poi, 'id' | 'name' | 'category' | 'lat' | 'lng'>;

/** In the order asked for, once each, without any that the map has lost. */
export async function stopsByIds(
  { db }: Pick<Context, 'db'>,
  ids: string[]
): Promise<StopOutline[]> {
  if (ids.length === 0) return [];
  const stops = await db
    .selectFrom('pois')
    .select(['id', 'name', 'category', 'lat', 'lng'])
    .where('id', 'in', ids)
    .execute();
  return stops.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}
