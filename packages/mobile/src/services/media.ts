// The rider's own photos and voice notes, and a ride's album. Uploading and
// sharing go through the outbox.

import {
  mediaPath,
  type AlbumPhoto,
  type Media,
  type Page,
} from '@softpedal/shared';
import { api, BY_CURSOR, tagsOf, type Cursor } from './api';

export const mediaCopyName = (rideId = 'all'): string => `media-${rideId}`;

export const mediaApi = api.injectEndpoints({
  endpoints: build => ({
    listMedia: build.infiniteQuery<Page<Media>, { rideId?: string }, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: { rideId }, pageParam }) => ({
        url: '/media',
        params: { rideId, cursor: pageParam },
        offlineCopy: pageParam ? undefined : mediaCopyName(rideId),
      }),
      providesTags: ['media'],
    }),
    listAlbum: build.infiniteQuery<Page<AlbumPhoto>, string, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: rideId, pageParam }) => ({
        url: `/rides/${rideId}/album`,
        params: { cursor: pageParam },
        offlineCopy: pageParam ? undefined : `album-${rideId}`,
      }),
      providesTags: (_album, _error, rideId) => [
        'follows',
        ...tagsOf('media', [rideId]),
      ],
    }),
    deleteMedia: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: mediaPath(id) }),
      invalidatesTags: ['account', 'media', 'posts'],
    }),
  }),
});

export const {
  useDeleteMediaMutation,
  useListAlbumInfiniteQuery,
  useListMediaInfiniteQuery,
} = mediaApi;
