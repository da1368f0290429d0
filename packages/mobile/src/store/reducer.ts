// Every slice of the app's state, and which of them survive a restart.

import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import type { Device } from '../device';
import type { api } from '../services/api';
import { accountSlice, type AccountState } from './account';
import { accountForgotten } from './actions';
import { chatSlice, type ChatState } from './chat/chat';
import { connectionSlice, type ConnectionState } from './connection';
import {
  conversationsSlice,
  type ConversationsState,
} from './chat/conversations';
import { keepOnPhone } from './kept';
import { liveSlice, type LiveRideState } from './riding/live';
import { notificationsSlice, type NotificationsState } from './notifications';
import { outboxSlice, type OutboxState } from './outbox';
import { readingsSlice, type ReadingsState } from './riding/readings';
import { recordingSlice, type RecordingState } from './riding/recording';
import { routeDraftSlice, type RouteDraftState } from './routeDraft';
import { safetySlice, type SafetyState } from './safety/safety';
import {
  sensorReadingsSlice,
  type SensorReadingsState,
} from './riding/sensorReadings';
import { sensorsSlice, type SensorsState } from './riding/sensors';
import { sosAlertsSlice, type SosAlertsState } from './safety/sosAlerts';
import { soundSlice, type SoundState } from './riding/sound';
import { toastSlice, type ToastState } from './toast';
import { upgradeAccount, upgradeSafety } from './version1/account';
import { upgradeOutbox } from './version1/outbox';
import { upgradeRouteDraft } from './version1/routes';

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
  sosAlerts: SosAlertsState;
  sound: SoundState;
  toast: ToastState;
}

interface NamedReducer<State> {
  name: string;
  reducer: Reducer<State>;
}

function inMemory<State>({ reducer }: NamedReducer<State>): Reducer<State> {
  return (state, action) =>
    reducer(accountForgotten.match(action) ? undefined : state, action);
}

export function createReducer(
  device: Device,
  apiReducer: typeof api.reducer
): Reducer<RootState> {
  const kept = <State, Old>(
    slice: NamedReducer<State>,
    upgradeVersion1?: (old: Old) => State
  ): Reducer<State> =>
    keepOnPhone(device, slice.name, inMemory(slice), upgradeVersion1);

  return combineReducers({
    api: apiReducer,
    account: kept(accountSlice, upgradeAccount),
    chat: kept(chatSlice),
    connection: inMemory(connectionSlice),
    conversations: inMemory(conversationsSlice),
    live: inMemory(liveSlice),
    notifications: kept(notificationsSlice),
    outbox: kept(outboxSlice, upgradeOutbox),
    readings: inMemory(readingsSlice),
    recording: kept(recordingSlice),
    routeDraft: kept(routeDraftSlice, upgradeRouteDraft),
    safety: kept(safetySlice, upgradeSafety),
    sensorReadings: inMemory(sensorReadingsSlice),
    sensors: kept(sensorsSlice),
    sosAlerts: kept(sosAlertsSlice),
    sound: inMemory(soundSlice),
    toast: inMemory(toastSlice),
  });
}
