// Entering and leaving an account on this phone.

import type { SignedIn } from '@softpedal/shared';
import { api } from '../services/api';
import { signedIn } from '../store/account';
import { accountForgotten } from '../store/actions';
import type { Core } from './createCore';

/** Leaves nothing of the account on the phone. */
export async function forgetAccount({
  device,
  http,
  store,
  flush,
}: Core): Promise<void> {
  store.dispatch(accountForgotten());
  store.dispatch(api.util.resetApiState());
  await Promise.all([
    http.setTokens(null),
    flush(),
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
  const data = { refreshToken: (await core.http.tokens())?.refreshToken };
  await forgetAccount(core);
  // With no signal the session runs out by itself, and its tokens are gone.
  core.http
    .request({ method: 'POST', url: '/auth/sign-out', data })
    .catch(() => null);
}
