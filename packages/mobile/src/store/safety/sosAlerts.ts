// Other riders' open SOS alerts, and which of them the rider has opened.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SosAlert } from '@softpedal/shared';
import type { RootState } from '../reducer';

export interface SosAlertsState {
  /** Oldest first. */
  alerts: SosAlert[];
  /** They outlast their alerts, since a quick repeat brings the same one back. */
  openedKeys: string[];
}

const OPENED_KEYS_KEPT = 50;

const initialState: SosAlertsState = { alerts: [], openedKeys: [] };

const keyOf = ({ userId, alertedAt }: SosAlert): string =>
  `${userId} ${alertedAt}`;

export const sosAlertsSlice = createSlice({
  name: 'sosAlerts',
  initialState,
  reducers: {
    sosAlertsFetched(state, { payload }: PayloadAction<SosAlert[]>) {
      state.alerts = payload;
    },
    /** The live map shows them all, so opening one opens every one of its ride. */
    sosOpened(state, { payload: rideId }: PayloadAction<string>) {
      const opened = state.alerts.filter(alert => alert.rideId === rideId);
      const keys = new Set([...state.openedKeys, ...opened.map(keyOf)]);
      state.openedKeys = [...keys].slice(-OPENED_KEYS_KEPT);
    },
  },
});

export const { sosAlertsFetched, sosOpened } = sosAlertsSlice.actions;

export function selectSosAlerts(state: RootState): SosAlert[] {
  return state.sosAlerts.alerts;
}

export function selectOpenedSosRiderIds(
  state: RootState,
  rideId: string
): string[] {
  const { alerts, openedKeys } = state.sosAlerts;
  return alerts
    .filter(
      alert => alert.rideId === rideId && openedKeys.includes(keyOf(alert))
    )
    .map(alert => alert.userId);
}
