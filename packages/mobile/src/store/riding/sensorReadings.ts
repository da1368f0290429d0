// What each connected sensor says now. A reading is taken away a few seconds
// after its sensor falls silent, so whatever is here is fresh.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../reducer';

export interface SensorReading {
  batteryPercent: number | null;
  powerW: number | null;
  cadenceRpm: number | null;
  /** Nearest first. Empty means clear, and null that the radar says nothing. */
  vehicleDistancesM: number[] | null;
}

/** By sensor id, for as long as that sensor is connected. */
export type SensorReadingsState = Record<string, SensorReading | undefined>;

const initialState: SensorReadingsState = {};

export const sensorReadingsSlice = createSlice({
  name: 'sensorReadings',
  initialState,
  reducers: {
    sensorConnected(state, { payload: id }: PayloadAction<string>) {
      state[id] = {
        batteryPercent: null,
        powerW: null,
        cadenceRpm: null,
        vehicleDistancesM: null,
      };
    },
    sensorRead(
      state,
      {
        payload: { id, changes },
      }: PayloadAction<{ id: string; changes: Partial<SensorReading> }>
    ) {
      const reading = state[id];
      if (reading) Object.assign(reading, changes);
    },
    sensorDisconnected(state, { payload: id }: PayloadAction<string>) {
      state[id] = undefined;
    },
  },
});

export const { sensorConnected, sensorRead, sensorDisconnected } =
  sensorReadingsSlice.actions;

/** A rider with two bikes has two of a kind, and rides with one. */
function fromAnySensor<Key extends keyof SensorReading>(
  state: RootState,
  key: Key
): SensorReading[Key] | null {
  const heard = Object.values(state.sensorReadings).find(
    reading => reading && reading[key] !== null
  );
  return heard ? heard[key] : null;
}

/** Null with no power meter, or a silent one. */
export function selectPowerW(state: RootState): number | null {
  return fromAnySensor(state, 'powerW');
}

export function selectVehicleDistancesM(state: RootState): number[] | null {
  return fromAnySensor(state, 'vehicleDistancesM');
}

export function selectSensorReading(
  state: RootState,
  sensorId: string
): SensorReading | undefined {
  return state.sensorReadings[sensorId];
}
