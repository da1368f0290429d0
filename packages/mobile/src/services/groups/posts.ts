// A group's feed, and a rider's posted rides. New posts go through the outbox.

import type { Page, Post } from '@softpedal/shared';
import { api, BY_CURSOR, tagsOf, type Cursor } from '../api';

export const postsApi = api.injectEndpoints({
  endpoints: build => ({
    listPosts: build.infiniteQuery<Page<Post>, string, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: groupId, pageParam }) => ({
        url: `/groups/${groupId}/posts`,
        params: { cursor: pageParam },
        offlineCopy: pageParam ? undefined : `feed-${groupId}`,
      }),
      providesTags: (_feed, _error, groupId) => [
        'posts',
        'follows',
        ...tagsOf('tracks', [groupId]),
      ],
    }),
    listPostedRides: build.infiniteQuery<Page<Post>, string, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: userId, pageParam }) => ({
        url: `/riders/${userId}/posts`,
        params: { cursor: pageParam },
      }),
      providesTags: ['posts', 'follows', 'tracks'],
    }),
    deletePost: build.mutation<void, Post>({
      query: ({ id }) => ({ method: 'DELETE', url: `/posts/${id}` }),
      invalidatesTags: ['posts'],
    }),
  }),
});

export const {
  useDeletePostMutation,
  useListPostedRidesInfiniteQuery,
  useListPostsInfiniteQuery,
} = postsApi;
