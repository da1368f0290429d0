// Entering and leaving an account on this phone.

import { SECOND_MS, type SignedIn } from '@softpedal/shared';
import { api } from '../services/api';
import type { Core } from '../services/core';
import { meApi } from '../services/account/me';
import { signedIn } from '../store/account';
import { accountDeleted, accountForgotten } from '../store/actions';
import { selectIsOffline } from '../store/connection';
import { toastShown } from '../store/toast';
import { selectWaitingEntries } from '../store/unsent';
import { endSession } from './signOuts';
import { waitUntil } from './waitUntil';

const UPLOAD_WAIT_MS = 10 * SECOND_MS;

/** Leaves nothing of the account on the phone. */
async function forgetAccount({
  device,
  http,
  store,
  flush,
}: Core): Promise<void> {
  store.dispatch(accountForgotten());
  store.dispatch(api.util.resetApiState());
  await Promise.all([
    http.setTokens(null),
    flush().then(() => device.storage.eraseAll()),
    device.files.removeAll(),
    device.notifications.cancelAll(),
  ]);
}

export async function enterAccount(
  core: Core,
  { user, ...tokens }: SignedIn
): Promise<void> {
  const previous = core.store.getState().account.user;
  if (previous && previous.id !== user.id) await forgetAccount(core);
  await core.http.setTokens(tokens);
  core.store.dispatch(signedIn(user));
  await core.flush();
}

export async function leaveAccount(core: Core): Promise<void> {
  // Signing out is the rider's one way past a keychain that cannot be read.
  const tokens = await core.http.tokens().catch(() => null);
  await forgetAccount(core);
  if (tokens) await endSession(core, tokens.accessToken);
}

export async function deleteAccount(core: Core): Promise<void> {
  const { dispatch, getState } = core.store;
  const { error } = await dispatch(meApi.endpoints.deleteMe.initiate());
  // News of the deletion can overtake the answer, and has then done the rest.
  if (!getState().account.user) return;
  if (error) throw error;
  await forgetAccount(core);
}

/** It may have been deleted on the web, or on another phone. */
export function forgetDeletedAccount(core: Core): void {
  const { device, http, i18n, listen, store, watch } = core;
  listen({
    actionCreator: accountDeleted,
    async effect() {
      await forgetAccount(core);
      store.dispatch(toastShown(i18n.t('account.deletion.done')));
    },
  });
  // A phone whose sign-in has run out makes no other call that would tell it.
  watch(
    ({ account }) => account.user !== null && !account.isSignedIn,
    hasRunOut =>
      hasRunOut &&
      http
        .request({ url: '/me' })
        .catch(device.log.errorIn('renew the sign-in'))
  );
}

/** Gives what waits in the outbox a few seconds to arrive, if there is signal. */
export function waitForUploads(core: Core): Promise<void> {
  return waitUntil(
    core,
    UPLOAD_WAIT_MS,
    state => selectIsOffline(state) || selectWaitingEntries(state).length === 0
  );
}
