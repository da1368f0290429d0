// A rider's own photos and voice notes, newest first.

import {
  dateTimeField,
  idField,
  type Media,
  type MediaListQuery,
  type Page,
} from '@softpedal/shared';
import { sql, type Selectable } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import type { Tables } from '../../db/tables';

const sortKey = z.tuple([dateTimeField, idField]);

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

  const last = readCursor(cursor, sortKey);
  if (last) {
    const [createdAt, id] = last;
    query = query.where(
      sql<boolean>`(created_at, id) < (${new Date(createdAt)}, ${id})`
    );
  }
  const rows = await query.execute();
  return toPage(rows.map(toMedia), media => [media.createdAt, media.id]);
}
