// Every slice of the app's state, and which of them survive a restart.

import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { Storage } from '../device/storage';
import type { api } from '../services/api';
import { accountSlice, type AccountState } from './account';
import { accountForgotten } from './actions';
import { chatSlice, type ChatState } from './chat';
import { connectionSlice, type ConnectionState } from './connection';
import { conversationsSlice, type ConversationsState } from './conversations';
import { liveSlice, type LiveRideState } from './live';
import { notificationsSlice, type NotificationsState } from './notifications';
import { outboxSlice, type OutboxState } from './outbox';
import { readingsSlice, type ReadingsState } from './readings';
import { recordingSlice, type RecordingState } from './recording';
import { routeDraftSlice, type RouteDraftState } from './routeDraft';
import { safetySlice, type SafetyState } from './safety';
import {
  sensorReadingsSlice,
  type SensorReadingsState,
} from './sensorReadings';
import { sensorsSlice, type SensorsState } from './sensors';
import { toastSlice, type ToastState } from './toast';

export interface RootState {
  api: ReturnType<typeof api.reducer>;
  account: AccountState;
  chat: ChatState;
  connection: ConnectionState;
  conversations: ConversationsState;
  live: LiveRideState;
  notifications: NotificationsState;
  outbox: OutboxState;
  readings: ReadingsState;
  recording: RecordingState;
  routeDraft: RouteDraftState;
  safety: SafetyState;
  sensorReadings: SensorReadingsState;
  sensors: SensorsState;
  toast: ToastState;
}

interface NamedReducer<State> {
  name: string;
  reducer: Reducer<State>;
}

/** Raise it, with a migration, when a kept slice changes its shape. */
const STORAGE_VERSION = 1;

function inMemory<State>({ reducer }: NamedReducer<State>): Reducer<State> {
  return (state, action) =>
    reducer(accountForgotten.match(action) ? undefined : state, action);
}

export function createReducer(
  storage: Storage,
  apiReducer: typeof api.reducer
): Reducer<RootState> {
  // Each has a key of its own, since every change rewrites the whole key.
  function kept<State>(slice: NamedReducer<State>): Reducer<State> {
    // With a timeout, a slow read would come back empty and then be saved.
    const config = {
      key: slice.name,
      storage,
      version: STORAGE_VERSION,
      timeout: 0,
    };
    return persistReducer(config, inMemory(slice)) as Reducer;
  }

  return combineReducers({
    api: apiReducer,
    account: kept(accountSlice),
    chat: kept(chatSlice),
    connection: inMemory(connectionSlice),
    conversations: inMemory(conversationsSlice),
    live: inMemory(liveSlice),
    notifications: kept(notificationsSlice),
    outbox: kept(outboxSlice),
    readings: inMemory(readingsSlice),
    recording: kept(recordingSlice),
    routeDraft: kept(routeDraftSlice),
    safety: kept(safetySlice),
    sensorReadings: inMemory(sensorReadingsSlice),
    sensors: kept(sensorsSlice),
    toast: inMemory(toastSlice),
  });
}
