// The rider's own live figures during a recording.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { hasLostGps, type TotalsSoFar } from '@softpedal/shared';
import type { Fix, LocationPermission } from '../../device/location';
import { recordingFinished } from './recording';
import type { RootState } from '../reducer';

export interface ReadingsState {
  /** The latest good fix, also while paused or inside a zone. */
  fix: Fix | null;
  /** Falls to zero when fixes stop coming. */
  speedKmh: number;
  totals: TotalsSoFar;
  /** The rider has stood still for three minutes. */
  stopped: boolean;
  /** The rider seems to be in a car or a train. */
  carried: boolean;
  /** Short of `always`, the ride is tracked only while the screen is on. */
  permission: LocationPermission;
}

const initialState: ReadingsState = {
  fix: null,
  speedKmh: 0,
  totals: { distanceM: 0, movingSeconds: 0, elapsedSeconds: 0 },
  stopped: false,
  carried: false,
  permission: 'always',
};

export const readingsSlice = createSlice({
  name: 'readings',
  initialState,
  reducers: {
    readingsChanged(state, { payload }: PayloadAction<Partial<ReadingsState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(recordingFinished, () => initialState),
});

export const { readingsChanged } = readingsSlice.actions;

export function selectReadings(state: RootState): ReadingsState {
  return state.readings;
}

export function selectFix(state: RootState): Fix | null {
  return state.readings.fix;
}

export function selectHasGps(state: RootState, now: number): boolean {
  const fix = selectFix(state);
  if (!fix) return false;
  return !hasLostGps({ fixedAt: fix.t, speedKmh: fix.speedKmh ?? 0 }, now);
}
