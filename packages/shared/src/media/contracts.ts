// Photos and voice notes.

import { z } from 'zod';
import type { Rider } from '../accounts/users';
import { idField } from '../common/fields';
import { pageQuery } from '../common/lists';

const MEDIA_KINDS = ['photo', 'voice'] as const;
export const MEDIA_SIZES = ['full', 'thumbnail'] as const;

export type MediaKind = (typeof MEDIA_KINDS)[number];
export type MediaSize = (typeof MEDIA_SIZES)[number];
export type UploadState = 'queued' | 'uploading' | 'done' | 'failed';

export interface Media {
  id: string;
  ownerId: string;
  groupId: string | null;
  rideId: string | null;
  /** Its owner has shared it with everyone who rode that ride. */
  inAlbum: boolean;
  kind: MediaKind;
  /** As stored, which is what counts towards the quota. */
  sizeBytes: number;
  storagePath: string;
  durationMs: number | null;
  uploadState: UploadState;
  createdAt: string;
}

/**
 * The form fields beside `file`. A ride or group is only a label: it shows the
 * upload to nobody, and is never a reason to refuse it. `rideId` is kept even
 * if that ride is gone or has yet to arrive. `groupId` is dropped unless the
 * owner is a member.
 */
export const mediaUpload = z.object({
  id: idField,
  ownerId: idField,
  kind: z.enum(MEDIA_KINDS),
  rideId: idField.optional(),
  groupId: idField.optional(),
});
export type MediaUpload = z.infer<typeof mediaUpload>;

export const mediaChanges = z.object({ inAlbum: z.boolean() });

export interface AlbumPhoto extends Pick<Media, 'id' | 'createdAt'> {
  owner: Rider;
}

export const mediaListQuery = pageQuery.extend({ rideId: idField.optional() });
export type MediaListQuery = z.infer<typeof mediaListQuery>;

export const mediaFileQuery = z.object({
  size: z.enum(MEDIA_SIZES).default('full'),
});

export function mediaPath(mediaId: string): string {
  return `/media/${mediaId}`;
}
