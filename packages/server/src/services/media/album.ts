// A ride's album: the photos that its riders have shared with each other.

import type { AlbumPhoto, Media, Page } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { dateAndId, PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { notFound } from '../../helpers/errors';
import { riderIn } from '../accounts/riders';
import { announceChange, announceChangeTo } from '../announce';
import { attendeeIds } from '../rides/attendees';
import { blockedEitherWay } from '../safety/blocks';
import { inAlbumOf } from './access';
import { toMedia } from './library';

/** Oldest first. It is empty for anyone who did not ride. */
export async function listAlbum(
  { db }: Context,
  userId: string,
  rideId: string,
  cursor: string | undefined
): Promise<Page<AlbumPhoto>> {
  let query = db
    .selectFrom('media')
    .select(['id', 'createdAt', riderIn('media.ownerId').as('owner')])
    .where('rideId', '=', rideId)
    .where(inAlbumOf(userId))
    .where(photo => photo.not(blockedEitherWay(userId, photo.ref('ownerId'))))
    .orderBy('createdAt')
    .orderBy('id')
    .limit(PAGE_LIMIT);
  const last = readCursor(cursor, dateAndId);
  if (last) {
    query = query.where(sql<boolean>`(created_at, id) > (${sql.join(last)})`);
  }
  const photos = (await query.execute()).map(photo => ({
    ...photo,
    createdAt: photo.createdAt.toISOString(),
  }));
  return toPage(photos, photo => [photo.createdAt, photo.id]);
}

export async function setInAlbum(
  context: Context,
  userId: string,
  mediaId: string,
  inAlbum: boolean
): Promise<Media> {
  const photo = await context.db
    .updateTable('media')
    .set({ inAlbum })
    .where(own => own.and({ id: mediaId, ownerId: userId, kind: 'photo' }))
    .where('rideId', 'is not', null)
    .returningAll()
    .executeTakeFirst();
  if (!photo?.rideId) throw notFound('photo of a ride');
  const riderIds = await attendeeIds(context, photo.rideId, ['going'], userId);
  await announceChangeTo(context, riderIds, 'media', [photo.rideId]);
  await announceChange(context, [userId], 'media');
  return toMedia(photo);
}
