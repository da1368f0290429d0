// A group's feed of photos and shared rides.

import { z } from 'zod';
import type { Rider } from '../accounts/users';
import { idField, textField } from '../common/fields';
import { LIMITS } from '../common/limits';

export const MAX_POST_PHOTOS = 30;

export const newPost = z
  .object({
    id: idField,
    /** Shares the author's own track of this ride. */
    rideId: idField.nullish(),
    mediaIds: z
      .array(idField)
      .max(MAX_POST_PHOTOS, 'tooManyPhotos')
      .default([]),
    caption: textField(LIMITS.descriptionCharacters).default(''),
  })
  .refine(post => post.rideId || post.mediaIds.length > 0 || post.caption, {
    path: ['caption'],
    error: 'emptyPost',
  });
export type NewPost = z.infer<typeof newPost>;

/** The part of a track outside its rider's zones. */
export interface SharedTrack {
  distanceM: number;
  movingSeconds: number;
  gainM: number | null;
  /** Encoded polylines for a thumbnail, never joined across a gap. */
  lines: string[];
}

export interface SharedRide {
  title: string;
  /** Null until it is finished, and for a viewer who was denied location. */
  track: SharedTrack | null;
}

export interface Post {
  id: string;
  groupId: string;
  authorId: string;
  author: Rider;
  caption: string;
  mediaIds: string[];
  rideId: string | null;
  ride: SharedRide | null;
  createdAt: string;
}
