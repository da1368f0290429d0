// Signing in with a passkey. The phone finds it, so no address is typed.

import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
  type PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/server';
import type { AssertedCredential, SignedIn } from '@softpedal/shared';
import type { Context } from '../../context';
import type { RateLimit } from '../../db/rateLimiter';
import { ApiError } from '../../helpers/errors';
import {
  CHALLENGE_LIFETIME_MS,
  withCredentialDefaults,
  expectationsFor,
  rememberChallenge,
} from './passkeyChallenges';
import { relyingPartyId } from './relyingParty';
import { startSession } from './sessions';

const SIGN_INS_FROM_ONE_NETWORK: RateLimit = {
  name: 'passkey',
  tries: 300,
  perSeconds: 900,
};

function wrongPasskey(): ApiError {
  return new ApiError('wrong_passkey', 'That passkey was not accepted.');
}

export async function offerPasskeySignIn(
  context: Context,
  network: string
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  await context.rateLimiter.spend(SIGN_INS_FROM_ONE_NETWORK, network);
  const options = await generateAuthenticationOptions({
    rpID: relyingPartyId(context.settings),
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
  await rememberChallenge(context, null, options.challenge);
  return options;
}

export async function signInWithPasskey(
  context: Context,
  answer: AssertedCredential
): Promise<SignedIn> {
  const { userId, publicKey, counter } = await context.db
    .selectFrom('passkeys')
    .select(['userId', 'publicKey', 'counter'])
    .where('credentialId', '=', answer.id)
    .executeTakeFirstOrThrow(() => wrongPasskey());

  const result = await verifyAuthenticationResponse({
    ...expectationsFor(context, null),
    credential: {
      id: answer.id,
      publicKey: new Uint8Array(publicKey),
      counter,
    },
    response: withCredentialDefaults(answer),
  }).catch((error: unknown) => {
    throw wrongPasskey().causedBy(error);
  });
  if (!result.verified) throw wrongPasskey();

  await context.db
    .updateTable('passkeys')
    .set({
      counter: result.authenticationInfo.newCounter,
      lastUsedAt: context.clock.now(),
    })
    .where('credentialId', '=', answer.id)
    .execute();
  return startSession(context, userId);
}
