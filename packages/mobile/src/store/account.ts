// Who is signed in on this phone, with the last copy of their account.

import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  DEFAULT_ALERTS,
  mediaPath,
  type Settings,
  type SettingsChanges,
  type Subscription,
  type User,
  type UserChanges,
} from '@softpedal/shared';
import { entryDelivered, selectWaitingEntries } from './outbox';
import type { RootState } from './reducer';

type Preferences = Pick<Settings, 'style' | 'shareDefault' | 'alerts'>;

export interface AccountState {
  isSignedIn: boolean;
  /** Stays when a sign-in runs out, to tell whose outbox this is. */
  user: User | null;
  settings: Preferences;
  /** True at a launch if the app was killed during the store's checkout. */
  isCheckingOut: boolean;
  /** Paid for, and not yet verified by the server. */
  unsentReceipt: string | null;
}

const initialState: AccountState = {
  isSignedIn: false,
  user: null,
  settings: {
    style: 'system',
    shareDefault: 'everyone',
    alerts: DEFAULT_ALERTS,
  },
  isCheckingOut: false,
  unsentReceipt: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<User>) {
      state.isSignedIn = true;
      state.user = payload;
    },
    signInExpired(state) {
      state.isSignedIn = false;
    },
    userFetched(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
    settingsFetched(state, { payload }: PayloadAction<Settings>) {
      if (state.user?.id === payload.userId) state.settings = payload;
    },
    checkoutOpened(state) {
      state.isCheckingOut = true;
    },
    checkoutClosed(state, { payload: receipt }: PayloadAction<string | null>) {
      state.isCheckingOut = false;
      if (receipt) state.unsentReceipt = receipt;
    },
    receiptAccepted(state, { payload }: PayloadAction<Subscription>) {
      state.unsentReceipt = null;
      if (state.user?.id === payload.userId) state.user.tier = payload.tier;
    },
    receiptRefused(state) {
      state.unsentReceipt = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(entryDelivered, (state, { payload: { entry, answer } }) => {
      if (entry.kind === 'profile') state.user = answer as User;
      if (entry.kind === 'settings') state.settings = answer as Settings;
    }),
});

export const {
  signedIn,
  signInExpired,
  userFetched,
  settingsFetched,
  checkoutOpened,
  checkoutClosed,
  receiptAccepted,
  receiptRefused,
} = accountSlice.actions;

export function selectIsSignedIn(state: RootState): boolean {
  return state.account.isSignedIn;
}

export function selectUnsentReceipt(state: RootState): string | null {
  return state.account.unsentReceipt;
}

/** The account with the changes that still wait to upload laid over it. */
export const selectUser = createSelector(
  [(state: RootState) => state.account.user, selectWaitingEntries],
  (stored, entries): User | null => {
    if (!stored) return null;
    let user = stored;
    for (const { kind, body } of entries) {
      if (kind !== 'profile') continue;
      const { photoId, ...changes } = body as UserChanges;
      user = { ...user, ...changes };
      if (photoId !== undefined) user.photoUrl = photoId && mediaPath(photoId);
    }
    return user;
  }
);

/** The settings with the changes that still wait to upload laid over them. */
export const selectSettings = createSelector(
  [(state: RootState) => state.account.settings, selectWaitingEntries],
  (stored, entries): Preferences => {
    let settings = stored;
    for (const { kind, body } of entries) {
      if (kind !== 'settings') continue;
      const changes = body as SettingsChanges;
      settings = {
        ...settings,
        ...changes,
        alerts: { ...settings.alerts, ...changes.alerts },
      };
    }
    return settings;
  }
);
