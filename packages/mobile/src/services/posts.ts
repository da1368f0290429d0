// A group's feed. New posts go through the outbox instead.

import type { Page, Post } from '@softpedal/shared';
import { api, BY_CURSOR, type Cursor } from './api';

export const { useDeletePostMutation, useListPostsInfiniteQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      listPosts: build.infiniteQuery<Page<Post>, string, Cursor>({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ queryArg: groupId, pageParam }) => ({
          url: `/groups/${groupId}/posts`,
          params: { cursor: pageParam },
          offlineCopy: pageParam ? undefined : `feed-${groupId}`,
        }),
        providesTags: ['posts', 'follows', 'tracks'],
      }),
      deletePost: build.mutation<void, string>({
        query: id => ({ method: 'DELETE', url: `/posts/${id}` }),
        invalidatesTags: ['posts'],
      }),
    }),
  });
