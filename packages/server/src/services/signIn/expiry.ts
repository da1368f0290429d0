// Forgets sign-in state that has run out.

import type { Context } from '../../context';

const EXPIRING = ['signInCodes', 'sessions', 'passkeyChallenges'] as const;

export async function removeExpired({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  for (const table of EXPIRING) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  await db
    .deleteFrom('rateLimits')
    .where('expire', '<=', now.getTime())
    .execute();
}
