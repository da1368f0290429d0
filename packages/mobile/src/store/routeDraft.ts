import { createSlice } from '@reduxjs/toolkit';

export type RouteDraftState = object;

const initialState: RouteDraftState = {};

export const routeDraftSlice = createSlice({
  name: 'routeDraft',
  initialState,
  reducers: {},
});
