// Adding a passkey and signing in with one. Each takes two calls to the same
// address: with no `credential` for WebAuthn's options, then with the answer.

import { z } from 'zod';
import { nameField } from '../common/fields';

export const MAX_PASSKEYS = 20;

export interface Passkey {
  id: string;
  /** Such as the phone that it was made on. It may be empty. */
  name: string;
  createdAt: string;
  lastUsedAt: string | null;
}

const credentialId = z.base64url().max(1400);
const encodedBytes = z.string().max(20_000);

const newCredential = z.object({
  id: credentialId,
  response: z.object({
    clientDataJSON: encodedBytes,
    attestationObject: encodedBytes,
  }),
});
export type NewCredential = z.infer<typeof newCredential>;

const assertedCredential = z.object({
  id: credentialId,
  response: z.object({
    clientDataJSON: encodedBytes,
    authenticatorData: encodedBytes,
    signature: encodedBytes,
  }),
});
export type AssertedCredential = z.infer<typeof assertedCredential>;

export const passkeyRegistration = z
  .object({ credential: newCredential, name: nameField })
  .partial()
  .default({});

export const passkeyAssertion = z
  .object({ credential: assertedCredential.optional() })
  .default({});
