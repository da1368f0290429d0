// The state of the voice on the ride being recorded.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { recordingFinished } from './recording';

export interface SoundState {
  isMuted: boolean;
  /** The last announcement could not be played. */
  hasFailed: boolean;
}

const initialState: SoundState = { isMuted: false, hasFailed: false };

export const soundSlice = createSlice({
  name: 'sound',
  initialState,
  reducers: {
    soundChanged(state, { payload }: PayloadAction<Partial<SoundState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(recordingFinished, () => initialState),
});

export const { soundChanged } = soundSlice.actions;

export const selectSound = soundSlice.selectSlice;
