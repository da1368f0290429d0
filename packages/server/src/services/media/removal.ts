// Deleting media, and clearing away what a crash left behind.

import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { fromNow } from '../../helpers/clock';
import { announceChange } from '../announce';
import { requireOwnMedia } from './access';
import { mediaFolder, removeLooseFiles, type MediaStore } from './files';

/** Far longer than an upload can take. */
const ABANDONED_AFTER_MS = HOUR_MS;

/** Whoever owns them. Files cannot be rolled back, so use no transaction. */
export async function removeMedia(
  store: MediaStore,
  mediaIds: string[]
): Promise<void> {
  if (mediaIds.length === 0) return;
  const removed = await store.db
    .deleteFrom('media')
    .where('id', 'in', mediaIds)
    .returning('storagePath')
    .execute();
  await removeLooseFiles(store, removed);
}

/** Frees its owner's space, unless it is still shown somewhere. */
export async function releaseMedia(
  store: MediaStore,
  mediaId: string
): Promise<void> {
  const { rows } = await sql<{ storagePath: string }>`
    select release_media(${mediaId}) as storage_path
  `.execute(store.db);
  await removeLooseFiles(store, rows);
}

/** The same for what a rider took on a ride. The sweep removes the files. */
export async function releaseRideMedia(
  { db }: MediaStore,
  ownerId: string,
  rideId: string
): Promise<void> {
  const taken = await db
    .updateTable('media')
    .set({ rideId: null })
    .where(media => media.and({ ownerId, rideId }))
    .returning('id')
    .execute();
  await sql`
    select release_media(id) from unnest(${taken.map(({ id }) => id)}::uuid[]) id
  `.execute(db);
}

export async function deleteOwnMedia(
  context: Context,
  userId: string,
  mediaId: string
): Promise<void> {
  await requireOwnMedia(context, userId, mediaId);
  await removeMedia(context, [mediaId]);
  await announceChange(context, [userId], 'media', 'account', 'posts');
}

export async function sweepLooseFiles(context: Context): Promise<void> {
  const abandoned = await context.db
    .selectFrom('looseFiles')
    .select('storagePath')
    .where('since', '<', fromNow(context.clock, -ABANDONED_AFTER_MS))
    .execute();
  await removeLooseFiles(context, abandoned);
}

export async function sweepIncomingFiles(context: Context): Promise<void> {
  const folder = mediaFolder(context, 'incoming');
  const cutoff = fromNow(context.clock, -ABANDONED_AFTER_MS);
  await mkdir(folder, { recursive: true });
  for (const name of await readdir(folder)) {
    const file = path.join(folder, name);
    // An upload that has finished meanwhile has removed its own file.
    const found = await stat(file).catch(() => null);
    if (found && found.mtime < cutoff) await rm(file, { force: true });
  }
}
