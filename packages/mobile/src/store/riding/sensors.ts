// The sensors that this phone has paired. A device's id means nothing to
// another phone, so the account's own list is only a reminder.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Sensor, SensorKind } from '@softpedal/shared';
import type { RootState } from '../reducer';

export type PairedSensor = Omit<Sensor, 'userId'>;

export interface SensorsState {
  paired: PairedSensor[];
}

const initialState: SensorsState = { paired: [] };

export const sensorsSlice = createSlice({
  name: 'sensors',
  initialState,
  reducers: {
    sensorSaved({ paired }, { payload }: PayloadAction<PairedSensor>) {
      const known = paired.find(({ id }) => id === payload.id);
      if (known) Object.assign(known, payload);
      else paired.push(payload);
    },
    sensorForgotten(state, { payload }: PayloadAction<string>) {
      state.paired = state.paired.filter(({ id }) => id !== payload);
    },
  },
});

export const { sensorSaved, sensorForgotten } = sensorsSlice.actions;

export function selectPairedSensors(state: RootState): PairedSensor[] {
  return state.sensors.paired;
}

export function selectHasSensor(state: RootState, kind: SensorKind): boolean {
  return selectPairedSensors(state).some(sensor => sensor.kind === kind);
}
