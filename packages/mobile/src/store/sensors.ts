import { createSlice } from '@reduxjs/toolkit';

export type SensorsState = object;

const initialState: SensorsState = {};

export const sensorsSlice = createSlice({
  name: 'sensors',
  initialState,
  reducers: {},
});
