// Passkeys through the browser's own WebAuthn.

import {
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import type { Passkeys } from '../../../src/device/passkeys';

function nullIfDismissed(error: Error): null {
  if (error.name === 'NotAllowedError') return null;
  throw error;
}

export const passkeys: Passkeys = {
  isSupported: () => true,
  create: options =>
    startRegistration({ optionsJSON: options as never }).then(
      answer => ({ ...answer }),
      nullIfDismissed
    ),
  assert: options =>
    startAuthentication({ optionsJSON: options as never }).then(
      answer => ({ ...answer }),
      nullIfDismissed
    ),
};
