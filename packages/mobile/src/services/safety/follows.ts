// Other riders: finding them, following them, what they may see, and blocks.

import type {
  Follow,
  Page,
  RiderProfile,
  ScopeRequest,
} from '@softpedal/shared';
import { api, BY_CURSOR, type Cursor } from '../api';

const LIST_PATHS = {
  everyone: '/riders',
  friends: '/friends',
  fellowMembers: '/fellow-members',
  following: '/follows',
  followers: '/followers',
  requests: '/followers/requests',
  restricted: '/followers/restricted',
  blocked: '/blocks',
} as const;

export interface RiderSearch {
  list: keyof typeof LIST_PATHS;
  /** Narrows the list by name. Without it, `everyone` is empty. */
  q?: string;
}

type Grant = ScopeRequest & { userId: string };

const followsApi = api.injectEndpoints({
  endpoints: build => ({
    listRiders: build.infiniteQuery<Page<RiderProfile>, RiderSearch, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: { list, q }, pageParam }) => ({
        url: LIST_PATHS[list],
        params: { q, cursor: pageParam },
        offlineCopy: q || pageParam ? undefined : `riders-${list}`,
      }),
      providesTags: ['follows'],
    }),
    getRider: build.query<RiderProfile, string>({
      query: userId => ({ url: `/riders/${userId}` }),
      providesTags: ['follows'],
    }),
    follow: build.mutation<Follow, string>({
      query: followeeId => ({
        method: 'POST',
        url: '/follows',
        data: { followeeId },
      }),
      invalidatesTags: ['follows'],
    }),
    /** Also withdraws a request. */
    unfollow: build.mutation<void, string>({
      query: userId => ({ method: 'DELETE', url: `/follows/${userId}` }),
      invalidatesTags: ['follows'],
    }),
    acceptFollower: build.mutation<Follow, Grant>({
      query: ({ userId, ...data }) => ({
        method: 'POST',
        url: `/followers/${userId}/accept`,
        data,
      }),
      invalidatesTags: ['follows'],
    }),
    changeScope: build.mutation<Follow, Grant>({
      query: ({ userId, ...data }) => ({
        method: 'PATCH',
        url: `/followers/${userId}`,
        data,
      }),
      invalidatesTags: ['follows'],
    }),
    liftScope: build.mutation<void, string>({
      query: userId => ({
        method: 'DELETE',
        url: `/followers/${userId}/scope`,
      }),
      invalidatesTags: ['follows'],
    }),
    /** Also declines a request. */
    removeFollower: build.mutation<void, string>({
      query: userId => ({ method: 'DELETE', url: `/followers/${userId}` }),
      invalidatesTags: ['follows'],
    }),
    setBlocked: build.mutation<void, { userId: string; blocked: boolean }>({
      query: ({ userId, blocked }) => ({
        method: blocked ? 'PUT' : 'DELETE',
        url: `/blocks/${userId}`,
      }),
      invalidatesTags: ['follows', 'posts', 'rides', 'threads'],
    }),
  }),
});

export const {
  useAcceptFollowerMutation,
  useChangeScopeMutation,
  useFollowMutation,
  useGetRiderQuery,
  useLiftScopeMutation,
  useListRidersInfiniteQuery,
  useRemoveFollowerMutation,
  useSetBlockedMutation,
  useUnfollowMutation,
} = followsApi;
