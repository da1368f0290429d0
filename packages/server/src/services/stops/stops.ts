// Reading single stops, and saving them.

import type {
  Poi,
  PoiDetail,
  StopDetailQuery,
  StopListQuery,
  StopNote,
} from '@softpedal/shared';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { notFound } from '../../helpers/errors';
import { announceChange } from '../announce';
import { exactlyAt, openingOn, weekFrom, type ArrivalWindow } from './hours';
import { hoursIn, notesFor } from './notes';
import type { StopHours } from './parseHours';

export type StopRow = Tables['pois'] & {
  savedBy: string | null;
  savedCount: number | null;
  notes: StopNote[];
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
        notesFor(userId).as('notes'),
      ];
    });
}

export type StopFilter = Pick<StopListQuery, 'category' | 'saved'>;

/** A stop that has left the map is listed only where it is saved or planned. */
export function selectListed(
  db: Database,
  userId: string,
  { category, saved }: StopFilter,
  plannedIds: string[] = []
): StopSelection {
  const isSaved = sql<boolean>`id in (
    select poi_id from saved_pois where user_id = ${userId}
  )`;
  const stops = selectStops(db, userId).where(
    saved
      ? isSaved
      : sql<boolean>`(on_map or ${isSaved} or id = any(${plannedIds}))`
  );
  return category ? stops.where('category', '=', category) : stops;
}

function hoursOf({ lat, lng, hours, stateCode, notes }: StopRow): StopHours {
  return { lat, lng, hours, stateCode, notedHours: hoursIn(notes) };
}

/** The stop as so many riders will find it. Notes outrank the map. */
export function toPoi(
  row: StopRow,
  arrival: ArrivalWindow,
  riderCount = 1
): Poi {
  const seats = row.notes.find(note => note.seats)?.seats;
  return {
    id: row.id,
    sourceId: row.sourceId,
    name: row.name,
    category: row.category,
    lat: row.lat,
    lng: row.lng,
    address: row.address,
    phone: row.notes.find(note => note.phone)?.phone ?? row.phone,
    savedBy: row.savedBy,
    savedCount: row.savedCount ?? 0,
    notes: row.notes,
    suitsGroup: seats ? seats >= riderCount : !row.isCounter,
    opening: openingOn(hoursOf(row), arrival),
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
    .executeTakeFirstOrThrow(() => notFound('stop'));
  const at = query.at ? new Date(query.at) : context.clock.now();
  return { ...toPoi(row, exactlyAt(at)), week: weekFrom(hoursOf(row), at) };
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
