import { createSlice } from '@reduxjs/toolkit';

export type LiveRideState = object;

const initialState: LiveRideState = {};

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {},
});
