import { createSlice } from '@reduxjs/toolkit';

export type ReadingsState = object;

const initialState: ReadingsState = {};

export const readingsSlice = createSlice({
  name: 'readings',
  initialState,
  reducers: {},
});
