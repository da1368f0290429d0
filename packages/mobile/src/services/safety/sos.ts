// The rider's own SOS, other riders', and what an SOS link shows. Sending and
// clearing one go through the outbox.

import {
  OWN_LISTS,
  type OpenSos,
  type Page,
  type SosAlert,
  type SosView,
} from '@softpedal/shared';
import { api, tagsOf, type Tag } from '../api';

/** Whom an SOS reaches changes as riders join its ride and leave it. */
function rideTagsOf(list?: Page<{ rideId: string }>): Tag[] {
  return tagsOf('rides', list?.items.map(sos => sos.rideId) ?? []);
}

export const sosApi = api.injectEndpoints({
  endpoints: build => ({
    listOpenSos: build.query<Page<OpenSos>, void>({
      query: () => ({ url: '/me/sos' }),
      providesTags: list => ['sos', ...rideTagsOf(list)],
    }),
    listSosAlerts: build.query<Page<SosAlert>, void>({
      query: () => ({ url: '/me/sos-alerts' }),
      providesTags: list => [
        'sos',
        ...rideTagsOf(list),
        ...tagsOf('rides', [OWN_LISTS]),
      ],
    }),
    /** Needs no account. */
    viewSos: build.query<SosView, string>({
      query: token => ({ url: `/sos/${token}/live` }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useViewSosQuery } = sosApi;
