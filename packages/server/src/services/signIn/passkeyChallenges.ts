// WebAuthn challenges, each good for one answer. `userId` is the rider who is
// adding a passkey, or null for a sign-in.

import type { RegistrationResponseJSON } from '@simplewebauthn/server';
import { MINUTE_MS } from '@softpedal/shared';
import type { Context } from '../../context';
import { fromNow } from '../../helpers/clock';
import { passkeyOrigins, relyingPartyId } from './relyingParty';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

interface Expectations {
  expectedRPID: string;
  expectedOrigin: string[];
  expectedChallenge(challenge: string): Promise<boolean>;
}

export async function rememberChallenge(
  { db, clock }: Context,
  userId: string | null,
  challenge: string
): Promise<void> {
  const expiresAt = fromNow(clock, CHALLENGE_LIFETIME_MS);
  await db
    .insertInto('passkeyChallenges')
    .values({ challenge, userId, expiresAt })
    .execute();
}

/** What an answer is checked against. Checking uses its challenge up. */
export function expectationsFor(
  { db, clock, settings }: Context,
  userId: string | null
): Expectations {
  return {
    expectedRPID: relyingPartyId(settings),
    expectedOrigin: passkeyOrigins(settings),
    async expectedChallenge(challenge) {
      const { numDeletedRows } = await db
        .deleteFrom('passkeyChallenges')
        .where('challenge', '=', challenge)
        .where('userId', 'is not distinct from', userId)
        .where('expiresAt', '>', clock.now())
        .executeTakeFirst();
      return numDeletedRows > 0;
    },
  };
}

/** Fills in the fields that never vary, which some phones leave out. */
export function withCredentialDefaults<Answer extends { id: string }>(
  answer: Answer
): Answer & Omit<RegistrationResponseJSON, 'response'> {
  return {
    ...answer,
    rawId: answer.id,
    type: 'public-key',
    clientExtensionResults: {},
  };
}
