// The rider's own SOS, and what an SOS link shows. Sending and clearing one go
// through the outbox.

import type { OpenSos, Page, SosView } from '@softpedal/shared';
import { api } from './api';

export const sosApi = api.injectEndpoints({
  endpoints: build => ({
    listOpenSos: build.query<Page<OpenSos>, void>({
      query: () => ({ url: '/me/sos' }),
      providesTags: ['sos'],
    }),
    /** Needs no account. */
    viewSos: build.query<SosView, string>({
      query: token => ({ url: `/sos/${token}/live` }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useViewSosQuery } = sosApi;
