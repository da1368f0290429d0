// Stores an upload: its files first, then the record, which is also the charge.

import type { Media, MediaUpload } from '@softpedal/shared';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { ApiError, idTaken } from '../../helpers/errors';
import { announceChange } from '../announce';
import { fitsAllowance, tierLimit } from '../plans/quota';
import { removeLooseFiles, type WrittenMedia } from './files';
import { toMedia } from './library';

const STORE = { photo: 'storePhoto', voice: 'storeVoiceNote' } as const;

type WrittenUpload = MediaUpload & WrittenMedia;

async function findEarlierUpload(
  { db }: Context,
  { id, ownerId }: MediaUpload
): Promise<Media | undefined> {
  const earlier = await db
    .selectFrom('media')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (earlier && earlier.ownerId !== ownerId) throw idTaken('upload');
  return earlier && toMedia(earlier);
}

async function insertRecord(
  context: Context,
  upload: WrittenUpload
): Promise<Media> {
  const { db, clock } = context;
  const { ownerId, groupId, sizeBytes, storagePath } = upload;
  const fits = await fitsAllowance(context, ownerId, 'storageBytes', sizeBytes);
  // Asked again under the quota's lock: a repeat may have overtaken this one.
  const earlier = await findEarlierUpload(context, upload);
  if (earlier) return earlier;
  if (!fits) throw tierLimit('storageBytes');

  const groupIfMember =
    groupId &&
    db
      .selectFrom('memberships')
      .select('groupId')
      .where('groupId', '=', groupId)
      .where('userId', '=', ownerId);
  const row = await db
    .insertInto('media')
    .values({ ...upload, groupId: groupIfMember, createdAt: clock.now() })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => idTaken('upload'));
  await db
    .deleteFrom('looseFiles')
    .where('storagePath', '=', storagePath)
    .execute();
  return toMedia(row);
}

export async function saveUpload(
  context: Context,
  userId: string,
  upload: MediaUpload,
  file: string
): Promise<Media> {
  if (upload.ownerId !== userId)
    throw new ApiError('forbidden', 'ownerId must be your own id.');
  const earlier = await findEarlierUpload(context, upload);
  if (earlier) return earlier;

  const files = await context.workers.run(STORE[upload.kind], file, userId);
  const written = { ...upload, ...files };
  const media = await inTransaction(context, transaction =>
    insertRecord(transaction, written)
  ).catch(async (error: unknown) => {
    // After any other failure the commit may have happened: the sweep decides.
    if (error instanceof ApiError) await removeLooseFiles(context, [written]);
    throw error;
  });

  const wasOvertaken = media.storagePath !== written.storagePath;
  if (wasOvertaken) await removeLooseFiles(context, [written]);
  await announceChange(context, [userId], 'media', 'account');
  return media;
}
