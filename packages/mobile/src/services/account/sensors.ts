// The sensors on the rider's account. Changes to them go through the outbox.

import { createSelector } from '@reduxjs/toolkit';
import type { Page, Sensor } from '@softpedal/shared';
import { withoutItem } from '../../helpers/lists';
import { selectPairedSensors } from '../../store/riding/sensors';
import { createUnsentSelector } from '../../store/unsent';
import { api } from '../api';

const sensorsApi = api.injectEndpoints({
  endpoints: build => ({
    listSensors: build.query<Page<Sensor>, void>({
      query: () => ({ url: '/sensors' }),
      providesTags: ['sensors'],
    }),
  }),
});

export const { useListSensorsQuery } = sensorsApi;

const selectList = sensorsApi.endpoints.listSensors.select();

const selectAccountSensors = createUnsentSelector(
  state => selectList(state).data?.items,
  (sensors, { command }) =>
    sensors && command.type === 'removeSensor'
      ? withoutItem(sensors, command.sensorId)
      : sensors
);

/** Paired on another phone or before a reinstall, and not being forgotten. */
export const selectUnpairedSensors = createSelector(
  [selectAccountSensors, selectPairedSensors],
  (onAccount = [], paired): Sensor[] =>
    onAccount.filter(({ id }) => !paired.some(sensor => sensor.id === id))
);
