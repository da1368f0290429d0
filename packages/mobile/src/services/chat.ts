// Conversations and their messages. Sending and reacting go through the outbox
// instead, and the runtime keeps each history up to date.

import { createSelector } from '@reduxjs/toolkit';
import type {
  Channel,
  Message,
  Page,
  Thread,
  UnreadSummary,
} from '@softpedal/shared';
import { api, BY_CURSOR, tagsOf, type Cursor } from './api';

/** A channel, a ride's conversation, or a direct one with a rider. */
export type ConversationTarget =
  { channelId: string } | { rideId: string } | { userId: string };

export const chatApi = api.injectEndpoints({
  endpoints: build => ({
    listThreads: build.infiniteQuery<Page<Thread>, void, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({
        url: '/channels',
        params: { cursor: pageParam },
        offlineCopy: pageParam ? undefined : 'threads',
      }),
      providesTags: ['threads'],
    }),
    getUnreadSummary: build.query<UnreadSummary, void>({
      query: () => ({ url: '/channels/unread' }),
      providesTags: ['threads'],
    }),
    openChannel: build.query<Channel, ConversationTarget>({
      query(target) {
        if ('channelId' in target)
          return { url: `/channels/${target.channelId}` };
        if ('rideId' in target)
          return { method: 'POST', url: `/rides/${target.rideId}/channel` };
        return { method: 'POST', url: '/channels/direct', data: target };
      },
      providesTags: (channel, _error, target) => [
        'threads',
        'groups',
        ...tagsOf('rides', [
          'rideId' in target ? target.rideId : channel?.rideId,
        ]),
      ],
    }),
    muteChannel: build.mutation<Channel, Pick<Thread, 'id' | 'muted'>>({
      query: ({ id, ...data }) => ({
        method: 'PUT',
        url: `/channels/${id}/mute`,
        data,
      }),
      invalidatesTags: ['threads'],
    }),
    pinMessage: build.mutation<
      Channel,
      { channelId: string; messageId: string | null }
    >({
      query: ({ channelId, ...data }) => ({
        method: 'PUT',
        url: `/channels/${channelId}/pin`,
        data,
      }),
      invalidatesTags: ['threads'],
    }),
    getOlderMessages: build.query<
      Page<Message>,
      { channelId: string; cursor: string }
    >({
      query: ({ channelId, ...params }) => ({
        url: `/channels/${channelId}/messages`,
        params,
      }),
      keepUnusedDataFor: 0,
    }),
    /** An invite holds its ride as it was, so it is fetched as that changes. */
    getMessage: build.query<Message, string>({
      query: id => ({ url: `/messages/${id}` }),
      providesTags: message =>
        message?.rideId ? tagsOf('rides', [message.rideId]) : ['rides'],
    }),
    deleteMessage: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/messages/${id}` }),
    }),
  }),
});

export const {
  useDeleteMessageMutation,
  useGetMessageQuery,
  useGetUnreadSummaryQuery,
  useLazyGetOlderMessagesQuery,
  useListThreadsInfiniteQuery,
  useMuteChannelMutation,
  useOpenChannelQuery,
  usePinMessageMutation,
} = chatApi;

const selectThreadList = chatApi.endpoints.listThreads.select();

/** As many as have been fetched, the most recently active first. */
export const selectThreads = createSelector(
  [selectThreadList],
  ({ data }): Thread[] => data?.pages.flatMap(page => page.items) ?? []
);
