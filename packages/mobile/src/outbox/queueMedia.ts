// Keeps a new photo or voice note on the phone and queues its upload.

import { mediaPath, type MediaKind } from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import type { TemporaryFile } from '../device/media';
import { mediaFileName } from '../services/mediaFiles';
import type { Client } from './client';

interface NewMedia {
  kind: MediaKind;
  rideId?: string;
  groupId?: string;
}

/** Gives the media's id, which is also its entry's id for `waitsFor`. */
export async function queueMedia(
  { device, store, outbox }: Client,
  { uri, mimeType }: TemporaryFile,
  media: NewMedia
): Promise<string> {
  const id = uuid();
  const name = mediaFileName(mediaPath(id), media.kind);
  await device.files.keep(uri, name);
  await outbox.add({
    id,
    kind: media.kind,
    rideId: media.rideId,
    method: 'POST',
    url: '/media',
    body: { id, ownerId: store.getState().account.user?.id, ...media },
    file: { name, mimeType },
    refreshes: ['media', 'account'],
  });
  return id;
}
