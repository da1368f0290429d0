// Entering and leaving an account on this phone.

import { SECOND_MS, type SignedIn } from '@softpedal/shared';
import { api } from '../services/api';
import type { Core } from '../services/core';
import { meApi } from '../services/me';
import { signedIn } from '../store/account';
import { accountForgotten } from '../store/actions';
import { selectIsOffline } from '../store/connection';
import { selectWaitingEntries } from '../store/unsent';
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

/** With no signal the session runs out by itself, and its tokens are gone. */
export function endSession({ http }: Core, refreshToken?: string): void {
  http
    .request({ method: 'POST', url: '/auth/sign-out', data: { refreshToken } })
    .catch(() => null);
}

export async function leaveAccount(core: Core): Promise<void> {
  // Signing out is the rider's one way past a keychain that cannot be read.
  const tokens = await core.http.tokens().catch(() => null);
  await forgetAccount(core);
  endSession(core, tokens?.refreshToken);
}

export async function deleteAccount(core: Core): Promise<void> {
  await core.store.dispatch(meApi.endpoints.deleteMe.initiate()).unwrap();
  await forgetAccount(core);
}

/** Gives what waits in the outbox a few seconds to arrive, if there is signal. */
export function waitForUploads(core: Core): Promise<void> {
  return waitUntil(
    core,
    UPLOAD_WAIT_MS,
    state => selectIsOffline(state) || selectWaitingEntries(state).length === 0
  );
}
