// The platform's passkey prompts.

import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import type { Passkeys } from '../passkeys';

function nullIfDismissed(failure: PasskeyError): null {
  if (failure.error === 'UserCancelled') return null;
  throw failure;
}

export const passkeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  create: (options: object) =>
    Passkey.create(options as PasskeyCreateRequest).then(
      answer => ({ type: 'public-key', ...answer }),
      nullIfDismissed
    ),
  assert: (options: object) =>
    Passkey.get(options as PasskeyGetRequest).then(
      answer => ({ type: 'public-key', ...answer }),
      nullIfDismissed
    ),
};
