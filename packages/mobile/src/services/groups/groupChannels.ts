// A group's channels, and their management by its admins.

import type { NewChannel, Page, Thread } from '@softpedal/shared';
import { api } from '../api';

interface ChannelOrder {
  groupId: string;
  channels: Thread[];
}

const groupChannelsApi = api.injectEndpoints({
  endpoints: build => ({
    listGroupChannels: build.query<Page<Thread>, string>({
      query: groupId => ({
        url: `/groups/${groupId}/channels`,
        offlineCopy: `group-channels-${groupId}`,
      }),
      providesTags: ['threads'],
    }),
    createChannel: build.mutation<Thread, NewChannel & { groupId: string }>({
      query: ({ groupId, ...data }) => ({
        method: 'POST',
        url: `/groups/${groupId}/channels`,
        data,
      }),
      invalidatesTags: ['threads'],
    }),
    renameChannel: build.mutation<Thread, NewChannel>({
      query: ({ id, name }) => ({
        method: 'PATCH',
        url: `/channels/${id}`,
        data: { name },
      }),
      invalidatesTags: ['threads'],
    }),
    reorderChannels: build.mutation<Page<Thread>, ChannelOrder>({
      query: ({ groupId, channels }) => ({
        method: 'PUT',
        url: `/groups/${groupId}/channels/order`,
        data: { channelIds: channels.map(({ id }) => id) },
      }),
      // Shown at once, so that the next move starts from this order.
      onQueryStarted({ groupId, channels }, { dispatch, queryFulfilled }) {
        const { undo } = dispatch(
          groupChannelsApi.util.updateQueryData(
            'listGroupChannels',
            groupId,
            page => ({ ...page, items: channels })
          )
        );
        queryFulfilled.catch(undo);
      },
      invalidatesTags: ['threads'],
    }),
    deleteChannel: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/channels/${id}` }),
      invalidatesTags: ['threads'],
    }),
  }),
});

export const {
  useCreateChannelMutation,
  useDeleteChannelMutation,
  useListGroupChannelsQuery,
  useRenameChannelMutation,
  useReorderChannelsMutation,
} = groupChannelsApi;
