// The sensors on the rider's account. Changes to them go through the outbox.

import type { Page, Sensor } from '@softpedal/shared';
import { api } from './api';

export const { useListSensorsQuery } = api.injectEndpoints({
  endpoints: build => ({
    listSensors: build.query<Page<Sensor>, void>({
      query: () => ({ url: '/sensors', offlineCopy: 'sensors' }),
      providesTags: ['sensors'],
    }),
  }),
});
