// Whether the server can be reached, as the socket finds it.

import { createSlice } from '@reduxjs/toolkit';
import { signInExpired } from './account';
import type { RootState } from './reducer';

export type ConnectionState = 'connecting' | 'online' | 'offline';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: 'connecting' as ConnectionState,
  reducers: {
    connected: (): ConnectionState => 'online',
    disconnected: (): ConnectionState => 'offline',
  },
  extraReducers: builder =>
    builder.addCase(signInExpired, (): ConnectionState => 'connecting'),
});

export const { connected, disconnected } = connectionSlice.actions;

export function selectIsOffline(state: RootState): boolean {
  return state.connection === 'offline';
}
