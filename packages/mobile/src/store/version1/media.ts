// Upgrades the media that storage version 1 kept, by filling in the newer fields.

import type { Media } from '@softpedal/shared';

type MediaV1 = Pick<
  Media,
  | 'id'
  | 'ownerId'
  | 'groupId'
  | 'rideId'
  | 'kind'
  | 'sizeBytes'
  | 'storagePath'
  | 'durationMs'
  | 'uploadState'
  | 'createdAt'
>;

export function upgradeMedia(old: MediaV1): Media {
  return { ...old, inAlbum: false };
}
