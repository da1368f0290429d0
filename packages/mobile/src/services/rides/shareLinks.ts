// The links that a rider makes and withdraws, and taking up a ride's link.

import type { Ride, RideLinkPreview, ShareLink } from '@softpedal/shared';
import { api } from '../api';

export type LinkSubject =
  { kind: 'ride' | 'followMe'; rideId: string } | { kind: 'calendar' };

function pathOf(subject: LinkSubject): string {
  switch (subject.kind) {
    case 'ride':
      return `/rides/${subject.rideId}/link`;
    case 'followMe':
      return `/rides/${subject.rideId}/follow-link`;
    case 'calendar':
      return '/me/calendar-link';
  }
}

export const {
  useAcceptRideLinkMutation,
  useGetLinkQuery,
  useMakeLinkMutation,
  usePreviewRideLinkQuery,
  useWithdrawLinkMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getLink: build.query<ShareLink, LinkSubject>({
      query: subject => ({ url: pathOf(subject) }),
      providesTags: ['links'],
    }),
    /** Gives the link that there is already, if any. */
    makeLink: build.mutation<{ url: string }, LinkSubject>({
      query: subject => ({ method: 'POST', url: pathOf(subject) }),
      invalidatesTags: ['links'],
    }),
    withdrawLink: build.mutation<void, LinkSubject>({
      query: subject => ({ method: 'DELETE', url: pathOf(subject) }),
      invalidatesTags: ['links'],
    }),
    previewRideLink: build.query<RideLinkPreview, string>({
      query: token => ({ url: `/ride-links/${token}` }),
    }),
    acceptRideLink: build.mutation<Ride, string>({
      query: token => ({ method: 'POST', url: `/ride-links/${token}/accept` }),
      invalidatesTags: ['rides'],
    }),
  }),
});
