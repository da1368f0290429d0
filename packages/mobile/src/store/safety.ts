// The phone's copy of the rider's zones, which must work with no signal.

import { createSlice } from '@reduxjs/toolkit';
import type { NewZone } from '@softpedal/shared';
import type { RootState } from './reducer';

export interface SafetyState {
  zones: NewZone[] | null;
}

const initialState: SafetyState = { zones: null };

export const safetySlice = createSlice({
  name: 'safety',
  initialState,
  reducers: {},
});

/** Null until they have been downloaded. No position may be sent before that. */
export function selectZones(state: RootState): NewZone[] | null {
  return state.safety.zones;
}
