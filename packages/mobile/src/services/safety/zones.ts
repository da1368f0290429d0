// The rider's security zones. Changes to them go through the outbox.

import type { Page, SecurityZone } from '@softpedal/shared';
import { api } from '../api';

export const zonesApi = api.injectEndpoints({
  endpoints: build => ({
    listZones: build.query<Page<SecurityZone>, void>({
      query: () => ({ url: '/zones' }),
      providesTags: ['zones'],
    }),
  }),
});

export const { useListZonesQuery } = zonesApi;
