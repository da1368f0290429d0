// A rider's track of a ride, as this viewer may see it, and its owner's edits.

import type { RoutePlan, Track, TrackEdits } from '@softpedal/shared';
import { api } from '../api';

export type TrackKey = Pick<Track, 'rideId' | 'userId'>;

export function trackPath({ rideId, userId }: TrackKey): string {
  return `/rides/${rideId}/tracks/${userId}`;
}

const tracksApi = api.injectEndpoints({
  endpoints: build => ({
    getTrack: build.query<Track, TrackKey & { whole?: boolean }>({
      query: ({ whole, ...key }) => ({
        url: trackPath(key),
        params: { whole },
      }),
      providesTags: ['tracks'],
    }),
    editTrack: build.mutation<Track, TrackKey & Partial<TrackEdits>>({
      query: ({ rideId, userId, ...data }) => ({
        method: 'PATCH',
        url: trackPath({ rideId, userId }),
        data,
      }),
      invalidatesTags: ['rides', 'tracks'],
    }),
    planFromTrack: build.mutation<RoutePlan, TrackKey>({
      query: key => ({ url: `${trackPath(key)}/route` }),
    }),
    deleteTrack: build.mutation<void, TrackKey>({
      query: key => ({ method: 'DELETE', url: trackPath(key) }),
      invalidatesTags: ['rides', 'tracks'],
    }),
  }),
});

export const {
  useDeleteTrackMutation,
  useEditTrackMutation,
  useGetTrackQuery,
  usePlanFromTrackMutation,
} = tracksApi;
