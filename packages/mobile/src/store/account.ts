// Who is signed in on this phone, with the last copy of their account.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_ALERTS,
  mediaPath,
  type Settings,
  type Subscription,
  type User,
} from '@softpedal/shared';
import type { Failure } from '../helpers/failure';
import { hasType, isDeliveryOf, selectUnsentEntries } from './outbox';
import type { RootState } from './reducer';
import { createUnsentSelector, refusalsOf } from './unsent';

type Preferences = Pick<
  Settings,
  'style' | 'voice' | 'shareDefault' | 'alerts' | 'phone' | 'leadersSeeContacts'
>;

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
    voice: 'all',
    shareDefault: 'everyone',
    alerts: DEFAULT_ALERTS,
    phone: null,
    leadersSeeContacts: false,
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
    builder
      // The photo has a queue of its own, so either answer may be the older.
      .addMatcher(isDeliveryOf('changeProfile'), (state, { payload }) => {
        state.user &&= { ...payload.answer, photoUrl: state.user.photoUrl };
      })
      .addMatcher(
        isDeliveryOf('changeProfilePhoto'),
        ({ user }, { payload }) => {
          if (user) user.photoUrl = payload.answer.photoUrl;
        }
      )
      .addMatcher(isDeliveryOf('changeSettings'), (state, { payload }) => {
        state.settings = payload.answer;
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

export function selectMyId(state: RootState): string | undefined {
  return state.account.user?.id;
}

export function selectUnsentReceipt(state: RootState): string | null {
  return state.account.unsentReceipt;
}

/** The account with the changes that still wait to upload laid over it. */
export const selectUser = createUnsentSelector(
  state => state.account.user,
  (user, { command }) => {
    if (!user) return null;
    if (command.type === 'changeProfile')
      return { ...user, ...command.changes };
    if (command.type !== 'changeProfilePhoto') return user;
    return { ...user, photoUrl: command.photoId && mediaPath(command.photoId) };
  }
);

/** Why the photo that the rider last chose is not theirs. */
export function selectPhotoRefusal(state: RootState): Failure | undefined {
  const unsent = selectUnsentEntries(state);
  const change = unsent.find(hasType('changeProfilePhoto'));
  return change && refusalsOf(change, unsent)[0]?.failure;
}

/** The settings with the changes that still wait to upload laid over them. */
export const selectSettings = createUnsentSelector(
  state => state.account.settings,
  (settings, { command }) => {
    if (command.type !== 'changeSettings') return settings;
    const alerts = { ...settings.alerts, ...command.changes.alerts };
    return { ...settings, ...command.changes, alerts };
  }
);
