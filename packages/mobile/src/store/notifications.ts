import { createSlice } from '@reduxjs/toolkit';

export type NotificationsState = object;

const initialState: NotificationsState = {};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {},
});
