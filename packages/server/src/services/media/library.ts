// A rider's own photos and voice notes, newest first.

import type { Media, MediaListQuery, Page } from '@softpedal/shared';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../context';
import { dateAndId, PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import type { Tables } from '../../db/tables';

export function toMedia(row: Selectable<Tables['media']>): Media {
  return {
    ...row,
    uploadState: 'done',
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listMedia(
  { db }: Context,
  userId: string,
  { rideId, cursor }: MediaListQuery
): Promise<Page<Media>> {
  let query = db
    .selectFrom('media')
    .selectAll()
    .where('ownerId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_LIMIT);
  if (rideId) query = query.where('rideId', '=', rideId);

  const last = readCursor(cursor, dateAndId);
  if (last) {
    query = query.where(sql<boolean>`(created_at, id) < (${sql.join(last)})`);
  }
  const rows = await query.execute();
  return toPage(rows.map(toMedia), media => [media.createdAt, media.id]);
}
