// Adding, listing and removing a rider's passkeys.

import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type PublicKeyCredentialCreationOptionsJSON,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import { decodeAttestationObject } from '@simplewebauthn/server/helpers';
import {
  MAX_PASSKEYS,
  type NewCredential,
  type Passkey,
} from '@softpedal/shared';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { RateLimit } from '../../db/rateLimiter';
import type { Tables } from '../../db/tables';
import { ApiError, notFound } from '../../helpers/errors';
import { announceChange } from '../announce';
import {
  CHALLENGE_LIFETIME_MS,
  withCredentialDefaults,
  expectationsFor,
  rememberChallenge,
} from './passkeyChallenges';
import { relyingPartyId } from './relyingParty';
import { getUser } from '../accounts/users';

type PasskeyRow = Selectable<Tables['passkeys']>;

const ADDITIONS: RateLimit = { name: 'addPasskey', tries: 30, perSeconds: 900 };
// We ask for no attestation. Checking the other formats would have the server
// fetch the revocation lists that the caller's certificates name.
const ATTESTATION_FORMATS = ['none', 'packed'];

function toPasskey({ id, name, createdAt, lastUsedAt }: PasskeyRow): Passkey {
  return {
    id,
    name,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt?.toISOString() ?? null,
  };
}

function rowsOf({ db }: Context, userId: string): Promise<PasskeyRow[]> {
  return db
    .selectFrom('passkeys')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}

export async function listPasskeys(
  context: Context,
  userId: string
): Promise<Passkey[]> {
  return (await rowsOf(context, userId)).map(toPasskey);
}

export async function offerNewPasskey(
  context: Context,
  userId: string
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  await context.rateLimiter.spend(ADDITIONS, userId);
  const existing = await rowsOf(context, userId);
  // Refused now, before the phone makes a passkey that would never work.
  if (existing.length >= MAX_PASSKEYS)
    throw new ApiError(
      'too_many_passkeys',
      `An account can have ${MAX_PASSKEYS} passkeys.`
    );

  const { email, displayName } = await getUser(context, userId);
  const options = await generateRegistrationOptions({
    rpName: 'Softpedal',
    rpID: relyingPartyId(context.settings),
    userID: new TextEncoder().encode(userId),
    userName: email,
    userDisplayName: displayName || email,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: existing.map(row => ({ id: row.credentialId })),
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  });
  await rememberChallenge(context, userId, options.challenge);
  return options;
}

async function verifyNewCredential(
  context: Context,
  userId: string,
  answer: NewCredential
): Promise<WebAuthnCredential | null> {
  const attestation = decodeAttestationObject(
    Buffer.from(answer.response.attestationObject, 'base64url')
  );
  if (!ATTESTATION_FORMATS.includes(attestation.get('fmt'))) return null;

  const { registrationInfo: verified } = await verifyRegistrationResponse({
    ...expectationsFor(context, userId),
    response: withCredentialDefaults(answer),
  });
  return verified?.credential.id === answer.id ? verified.credential : null;
}

function notAdded(): ApiError {
  return new ApiError(
    'passkey_not_added',
    'The passkey could not be verified. Try adding it again.'
  );
}

export async function addPasskey(
  context: Context,
  userId: string,
  credential: NewCredential,
  name?: string
): Promise<Passkey> {
  const verified = await verifyNewCredential(context, userId, credential).catch(
    (error: unknown) => {
      throw notAdded().causedBy(error);
    }
  );
  if (!verified) throw notAdded();

  const row = await context.db
    .insertInto('passkeys')
    .values({
      userId,
      name,
      credentialId: verified.id,
      publicKey: Buffer.from(verified.publicKey),
      counter: verified.counter,
      createdAt: context.clock.now(),
    })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => notAdded());
  await announceChange(context, [userId], 'passkeys');
  return toPasskey(row);
}

export async function removePasskey(
  context: Context,
  userId: string,
  id: string
): Promise<void> {
  await context.db
    .deleteFrom('passkeys')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('passkey'));
  await announceChange(context, [userId], 'passkeys');
}
