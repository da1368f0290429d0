// Photos and voice notes in the outbox, each with its file on the phone.

import { mediaPath } from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import type { MediaToUpload } from '../commands/media';
import type { TemporaryFile } from '../device/media';
import { mediaFileName } from '../services/mediaFiles';
import { selectMyId } from '../store/account';
import { hasType, selectEntries } from '../store/outbox';
import type { Client } from './client';

/** Gives the media's id, which is also its entry's id. */
export async function queueMedia(
  { device, store, outbox }: Client,
  { uri, mimeType }: TemporaryFile,
  media: Pick<MediaToUpload, 'kind' | 'rideId' | 'groupId'>
): Promise<string> {
  const ownerId = selectMyId(store.getState());
  if (!ownerId) throw new Error('Nobody is signed in.');
  const mediaId = uuid();
  const file = {
    name: mediaFileName(mediaPath(mediaId), media.kind),
    mimeType,
  };
  await device.files.keep(uri, file.name);
  await outbox.add({ type: 'uploadMedia', ...media, mediaId, ownerId, file });
  return mediaId;
}

/** For a deleted ride. The server cannot delete what it never got. */
export function discardRideMedia(
  { outbox, store }: Client,
  rideId: string
): void {
  const uploads = selectEntries(store.getState()).filter(
    hasType('uploadMedia')
  );
  for (const { id, command } of uploads) {
    if (command.rideId === rideId) outbox.discard(id);
  }
}
