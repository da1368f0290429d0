// The sensors on the rider's account. Changes to them go through the outbox.

import { createSelector } from '@reduxjs/toolkit';
import type { Page, Sensor } from '@softpedal/shared';
import { selectWaitingEntries } from '../store/outbox';
import { selectPairedSensors } from '../store/sensors';
import { api } from './api';

const sensorsApi = api.injectEndpoints({
  endpoints: build => ({
    listSensors: build.query<Page<Sensor>, void>({
      query: () => ({ url: '/sensors' }),
      providesTags: ['sensors'],
    }),
  }),
});

export const { useListSensorsQuery } = sensorsApi;

/** Paired on another phone or before a reinstall, and not being forgotten. */
export const selectUnpairedSensors = createSelector(
  [
    sensorsApi.endpoints.listSensors.select(),
    selectPairedSensors,
    selectWaitingEntries,
  ],
  ({ data }, paired, entries): Sensor[] =>
    (data?.items ?? []).filter(
      ({ id }) =>
        !paired.some(sensor => sensor.id === id) &&
        !entries.some(({ url }) => url.endsWith(id))
    )
);
