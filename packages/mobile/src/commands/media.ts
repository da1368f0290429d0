// The commands for photos and voice notes, and for posts to a group's feed.

import {
  mediaPath,
  MINUTE_MS,
  newPost,
  type MediaKind,
  type NewPost,
} from '@softpedal/shared';
import { defineCommand, type KeptFile } from './definition';

export interface MediaToUpload {
  mediaId: string;
  ownerId: string;
  kind: MediaKind;
  rideId?: string;
  groupId?: string;
  file: KeptFile;
}

export const mediaCommands = {
  uploadMedia: defineCommand<MediaToUpload>({
    request: ({ mediaId: id, ownerId, kind, rideId, groupId, file }) => ({
      method: 'POST',
      url: '/media',
      body: { id, ownerId, kind, rideId, groupId },
      file,
      timeout: 5 * MINUTE_MS,
    }),
    // A message or a post keeps its own order, by waiting for its media.
    queue: ({ rideId, mediaId }) => `media:${rideId ?? mediaId}`,
    shownAs: ({ kind }) => kind,
    id: ({ mediaId }) => mediaId,
    refreshes: () => ['media', 'account'],
  }),

  setInAlbum: defineCommand<{
    rideId: string;
    mediaId: string;
    inAlbum: boolean;
  }>({
    request: ({ mediaId, inAlbum }) => ({
      method: 'PATCH',
      url: mediaPath(mediaId),
      body: { inAlbum },
    }),
    queue: ({ mediaId }) => `album:${mediaId}`,
    shownAs: () => 'album',
    waitsFor: ({ mediaId }) => [mediaId],
    refreshes: () => ['media'],
    needlessAfter: ['not_found'],
    replacesUnsent: true,
  }),

  createPost: defineCommand<{ groupId: string; post: NewPost }>({
    request: ({ groupId, post }) => ({
      method: 'POST',
      url: `/groups/${groupId}/posts`,
      body: post,
    }),
    queue: ({ post }) => `post:${post.id}`,
    shownAs: () => 'post',
    id: ({ post }) => post.id,
    waitsFor: ({ post }) => post.mediaIds,
    // A shared ride's photos belong to the ride.
    ownMedia: ({ post }) => (post.rideId ? [] : post.mediaIds),
    withoutMedia({ groupId, post }, mediaId) {
      const mediaIds = post.mediaIds.filter(id => id !== mediaId);
      const rest = { ...post, mediaIds };
      return newPost.safeParse(rest).success ? { groupId, post: rest } : null;
    },
    refreshes: () => ['posts'],
  }),
};
