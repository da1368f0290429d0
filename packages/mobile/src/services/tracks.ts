// A rider's track of a ride, as this viewer may see it.

import type { Track } from '@softpedal/shared';
import { api } from './api';

export type TrackKey = Pick<Track, 'rideId' | 'userId'>;

export function trackPath({ rideId, userId }: TrackKey): string {
  return `/rides/${rideId}/tracks/${userId}`;
}

const tracksApi = api.injectEndpoints({
  endpoints: build => ({
    getTrack: build.query<Track, TrackKey>({
      query: key => ({ url: trackPath(key) }),
      providesTags: ['tracks'],
    }),
  }),
});

export const { useGetTrackQuery } = tracksApi;
