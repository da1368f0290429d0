import { createSlice } from '@reduxjs/toolkit';

export type RecordingState = object;

const initialState: RecordingState = {};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {},
});
