// The rider's own photos and voice notes. Uploads go through the outbox.

import { mediaPath, type Media, type Page } from '@softpedal/shared';
import { api, BY_CURSOR, type Cursor } from './api';

const mediaApi = api.injectEndpoints({
  endpoints: build => ({
    listMedia: build.infiniteQuery<Page<Media>, { rideId?: string }, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: { rideId }, pageParam }) => ({
        url: '/media',
        params: { rideId, cursor: pageParam },
        offlineCopy: pageParam ? undefined : `media-${rideId ?? 'all'}`,
      }),
      providesTags: ['media'],
    }),
    deleteMedia: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: mediaPath(id) }),
      invalidatesTags: ['account', 'media', 'posts'],
    }),
  }),
});

export const { useDeleteMediaMutation, useListMediaInfiniteQuery } = mediaApi;
