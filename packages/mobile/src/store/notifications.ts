// What the phone must remember in order to show each notification once.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NOTIFICATION_BATCH } from '@softpedal/shared';

export interface NotificationsState {
  /** The server's latest, oldest first. It repeats any whose receipt was lost. */
  takenIds: string[];
  /** The ride reminders that the phone's system has been given to show. */
  reminderIds: string[];
  hasAskedPermission: boolean;
}

const TAKEN_IDS_KEPT = 2 * NOTIFICATION_BATCH;

const initialState: NotificationsState = {
  takenIds: [],
  reminderIds: [],
  hasAskedPermission: false,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationTaken(state, { payload: id }: PayloadAction<string>) {
      state.takenIds = [...state.takenIds, id].slice(-TAKEN_IDS_KEPT);
    },
    reminderScheduled({ reminderIds }, { payload: id }: PayloadAction<string>) {
      if (!reminderIds.includes(id)) reminderIds.push(id);
    },
    reminderWithdrawn(state, { payload }: PayloadAction<string>) {
      state.reminderIds = state.reminderIds.filter(id => id !== payload);
    },
    notificationPermissionAsked(state) {
      state.hasAskedPermission = true;
    },
  },
});

export const {
  notificationPermissionAsked,
  notificationTaken,
  reminderScheduled,
  reminderWithdrawn,
} = notificationsSlice.actions;

export const selectNotifications = notificationsSlice.selectSlice;
