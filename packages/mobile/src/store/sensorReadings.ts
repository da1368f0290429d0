import { createSlice } from '@reduxjs/toolkit';

export type SensorReadingsState = object;

const initialState: SensorReadingsState = {};

export const sensorReadingsSlice = createSlice({
  name: 'sensorReadings',
  initialState,
  reducers: {},
});
