// Tells the server that a session is over, as soon as it can be reached. The
// outbox cannot, since it is erased with the account.

import { MINUTE_MS } from '@softpedal/shared';
import { isRetryable, toFailure } from '../helpers/failure';
import type { Core } from '../services/core';

const UNSENT_SIGN_OUT = 'unsentSignOut';

async function sendSignOut({ device, http }: Core): Promise<void> {
  const accessToken = await device.storage.getItem(UNSENT_SIGN_OUT);
  if (!accessToken) return;
  try {
    await http.request({
      method: 'POST',
      url: '/auth/sign-out',
      data: { accessToken },
    });
  } catch (error) {
    const failure = toFailure(error);
    if (isRetryable(failure) && failure.code !== 'unauthorized') throw error;
  }
  await device.storage.removeItem(UNSENT_SIGN_OUT);
}

function trySignOut(core: Core): void {
  sendSignOut(core).catch(core.device.log.errorIn('sign out'));
}

/** The access token is kept meanwhile, since it soon opens nothing. */
export async function endSession(
  core: Core,
  accessToken: string
): Promise<void> {
  await core.device.storage.setItem(UNSENT_SIGN_OUT, accessToken);
  trySignOut(core);
}

export function retrySignOuts(core: Core): void {
  const { clock, network } = core.device;
  trySignOut(core);
  network.watch(isConnected => isConnected && trySignOut(core));
  clock.every(MINUTE_MS, () => trySignOut(core));
}
